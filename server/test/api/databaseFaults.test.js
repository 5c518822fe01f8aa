import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectDatabase } from '../../src/database.js';
import { countStatuses, setUpDatabase, startApi } from '../support/api.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createReport, listStoredReports, TILE_PATH } from '../support/fixtures.js';
import { lockTable } from '../support/tableLock.js';
import { waitUntil } from '../support/waitUntil.js';

const REQUESTS = [
  { name: 'health', table: 'dataset', send: (api) => api.get('/health') },
  { name: 'a tile', table: 'segments', send: (api) => api.get(TILE_PATH) },
  { name: 'boroughs', table: 'boroughs', send: (api) => api.get('/boroughs') },
  { name: 'a report', table: 'reports', send: (api) => api.postReport(createReport()) },
];

const database = setUpDatabase();

async function startApiBehindProxy(t, poolOptions) {
  const proxy = await startDatabaseProxy(t, database.url);
  const pool = await connectDatabase(proxy.url, poolOptions);
  t.after(() => pool.end());
  const api = await startApi(t, { pool, versionTtlMs: 1, reportsPerMinute: 100_000 });
  return { api, proxy };
}

test('health answers 200 when the database answers', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  await api.get('/health').expect(200, { status: 'ok' });
});

for (const { name, table, send } of REQUESTS) {
  test(`${name} gets 503 while the database is down, and succeeds once it is back`, async (t) => {
    const { api, proxy } = await startApiBehindProxy(t);

    await proxy.stop();
    await send(api).expect(503).expect('Retry-After', '5');
    await proxy.restart();

    assert.ok((await send(api)).ok);
  });

  test(`${name} gets 503 when PostgreSQL terminates its query`, async (t) => {
    const api = await startApi(t, { pool: database.pool });
    const lock = await lockTable(database.pool, table);
    const terminateQuery = async () =>
      database.pool.query('SELECT pg_terminate_backend($1)', [await lock.waitForBlockedPid()]);

    const [response] = await Promise.all([send(api), terminateQuery()]).finally(lock.release);

    assert.equal(response.status, 503);
  });
}

test('serves a cached tile while the database is down', async (t) => {
  const { api, proxy } = await startApiBehindProxy(t);
  await api.get(TILE_PATH).expect(200);

  await proxy.stop();
  await api.get('/health').expect(503);

  await api.get(TILE_PATH).expect(200);
});

test('answers 503 on a connection that stops responding, and does not reuse it', async (t) => {
  const { api, proxy } = await startApiBehindProxy(t, { query_timeout: 2000 });

  proxy.stallConnections();

  await api.postReport(createReport()).expect(503);
  await api.get('/health').expect(200);
});

test('answers 503 to a report while the database is read-only', async (t) => {
  const { api } = await startApiBehindProxy(t, { options: '-c default_transaction_read_only=on' });

  await api.postReport(createReport()).expect(503);
});

test('stores a report once when the reply to its commit is lost', async (t) => {
  const { api, proxy } = await startApiBehindProxy(t);
  const report = createReport();

  proxy.dropNextCommitReply();
  await api.postReport(report).expect(503);
  await api.postReport(report).expect(200);

  assert.equal((await listStoredReports(database.pool)).length, 1);
});

test('stores every acknowledged report once across an outage under load', async (t) => {
  const { api, proxy } = await startApiBehindProxy(t);
  const reports = Array.from({ length: 60 }, (_, index) => createReport({ segment_id: `bay-${index}` }));
  const responses = [];

  async function interruptDatabase() {
    await proxy.stop();
    await waitUntil(() => countStatuses(responses)[503]);
    await proxy.restart();
  }

  async function tryReport(report) {
    const response = await api.postReport(report);
    responses.push(response);
    if (responses.length === 5) {
      await interruptDatabase();
    }
    return response.ok;
  }

  await Promise.all(reports.map((report) => waitUntil(() => tryReport(report))));

  const getSortedIds = (rows) => rows.map((row) => row.id).sort();
  assert.deepEqual(getSortedIds(await listStoredReports(database.pool)), getSortedIds(reports));
  assert.ok(responses.every((response) => response.ok || response.status === 503));
});
