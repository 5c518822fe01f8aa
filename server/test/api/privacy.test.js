import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subHours } from 'date-fns';
import { startInstallIdErasure } from '../../src/installIdErasure.js';
import { createLogger } from '../../src/logger.js';
import { setUpDatabase, startApi, startApiProcess } from '../support/api.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  createReport,
  insertReport,
  insertSegment,
  listStoredReports,
  TILE_PATH,
} from '../support/fixtures.js';

const CLIENT_ADDRESS = '203.0.113.77';
const NOTE = 'Outside my house';
const INSTALL_ID = createReport().install_id;
const TEN_MINUTES_MS = 600_000;

const database = setUpDatabase();

async function runJourney(api, proxy) {
  // Some proxies append the port, which makes the address invalid.
  const postReport = (overrides) =>
    api
      .postReport(createReport({ note: NOTE, ...overrides }))
      .set('X-Forwarded-For', `${CLIENT_ADDRESS}:4000`);

  const { headers } = await api.get(TILE_PATH).set('X-Forwarded-For', CLIENT_ADDRESS);
  await api.get(TILE_PATH).set('If-None-Match', headers.etag);
  await api.get(`${TILE_PATH}x`);
  await api.get('/boroughs');
  await api.get('/boroughs/camden/segments');
  await api.get(`/${INSTALL_ID}`);
  for (let reportIndex = 0; reportIndex < 6; reportIndex += 1) {
    await postReport();
  }
  await api.post('/reports').type('json').send(`{"install_id":${INSTALL_ID}}`);
  await proxy.stop();
  await postReport();
  await postReport();
}

test('the most verbose log of a full journey holds no bbox, address, install id or note', async (t) => {
  await insertSegment(database.pool, { id: 'bay-1' });
  const proxy = await startDatabaseProxy(t, database.url);
  const api = await startApiProcess(t, {
    DATABASE_URL: proxy.url,
    LOG_LEVEL: 'debug',
    TRUSTED_PROXY_COUNT: '1',
    REPORTS_PER_MINUTE: '7',
  });

  await runJourney(api, proxy);
  api.sendSignal('SIGTERM');
  const { stdout, stderr } = await api.exit;

  const loggedStatuses = stdout.match(/(?<="status":)\d+/g).join(' ');
  assert.equal(loggedStatuses, '200 304 400 200 200 404 201 201 201 201 201 429 400 503 503');
  const bboxEdges = TILE_PATH.split('=')[1].split(',');
  const privateValues = [...bboxEdges, CLIENT_ADDRESS, '127.0.0.1', INSTALL_ID, NOTE, 'bay-1', 'camden'];
  assert.deepEqual(
    privateValues.filter((value) => (stdout + stderr).includes(value)),
    [],
  );
});

test('an unexpected error is logged and answered without the values in its message', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const error = Object.assign(new Error(`invalid input\n${INSTALL_ID}`), {
    code: 'XX000',
    detail: INSTALL_ID,
  });
  t.mock.method(database.pool, 'connect', () => Promise.reject(error));

  const response = await api.postReport(createReport()).expect(500);

  const [logLine] = api.logLines;
  assert.match(logLine, /"level":"error".*"code":"XX000".*privacy\.test\.js/);
  assert.doesNotMatch(logLine + response.text, new RegExp(INSTALL_ID));
});

test('start-up erases the install ids of reports received over 25 hours ago', async (t) => {
  await insertReport(database.pool, { received_at: subHours(new Date(), 25.1) });
  await insertReport(database.pool, {
    received_at: subHours(new Date(), 24.9),
    created_at: '2026-01-01T00:00Z',
  });

  await startApiProcess(t, { DATABASE_URL: database.url });

  const reports = await listStoredReports(database.pool);
  assert.deepEqual(
    reports.map((report) => report.install_id),
    [null, INSTALL_ID],
  );
});

test('erasure repeats every 10 minutes, also after a failure', async (t) => {
  await insertReport(database.pool, { received_at: subHours(new Date(), 26) });
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { mock } = t.mock.method(database.pool, 'query');
  mock.mockImplementationOnce(() => Promise.reject(new Error('Connection terminated')));
  await startInstallIdErasure(database.pool, createLogger('silent'));

  t.mock.timers.tick(TEN_MINUTES_MS);
  await mock.calls[1].result;

  const [report] = await listStoredReports(database.pool);
  assert.equal(report.install_id, null);
});
