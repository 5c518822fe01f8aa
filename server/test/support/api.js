import { after, before, beforeEach } from 'node:test';
import supertest from 'supertest';
import { createApp } from '../../src/app.js';
import { drainHttpServer, startHttpServer } from '../../src/httpServer.js';
import { createLogger } from '../../src/logger.js';
import { assertMatchesContract } from './contract.js';
import { createTestDatabase } from './database.js';
import { insertBorough } from './fixtures.js';
import { startServerProcess } from './processes.js';

/** Gives the file a temporary database that holds one empty borough before each test. Returns `{ pool, url }`. */
export function setUpDatabase() {
  const database = {};
  before(async () => Object.assign(database, await createTestDatabase()));
  beforeEach(async () => {
    await database.pool.query(
      'DELETE FROM reports; DELETE FROM boroughs; UPDATE dataset SET is_sample = false',
    );
    await insertBorough(database.pool);
  });
  after(() => database.drop());
  return database;
}

// The client checks every response against openapi.yaml.
function createApiClient(port) {
  const url = `http://127.0.0.1:${port}`;
  const sendRequest = (method, path) => supertest(url)[method](path).expect(assertMatchesContract);
  return {
    url,
    get: (path) => sendRequest('get', path),
    post: (path) => sendRequest('post', path),
    postReport: (report) => sendRequest('post', '/reports').send(report),
  };
}

/** Serves `createApp(appOptions)` until the test ends. Returns a client, with the log's lines in `logLines`. */
export async function startApi(testContext, appOptions) {
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const app = createApp({ logger, ...appOptions });
  const server = await startHttpServer(app, { port: 0, listenAddress: '127.0.0.1' });
  testContext.after(() => drainHttpServer(server));
  return { ...createApiClient(server.address().port), logLines };
}

/** Runs the API's own process until the test ends. Returns a client, with the process's controls. */
export async function startApiProcess(testContext, environment) {
  const apiProcess = await startServerProcess('src/index.js', environment);
  testContext.after(apiProcess.stop);
  return { ...createApiClient(apiProcess.port), ...apiProcess };
}

/** Returns how many responses have each status. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
