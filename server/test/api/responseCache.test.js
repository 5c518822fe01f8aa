import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { runInTransaction } from '../../src/database.js';
import { countStatuses, setUpDatabase, startApi } from '../support/api.js';
import { insertSegment, TILE_PATH } from '../support/fixtures.js';
import { lockTable } from '../support/tableLock.js';
import { waitUntil } from '../support/waitUntil.js';

const VERSION_TTL_MS = 1;
const APP_TIMEOUT_MS = 10_000;
const TEN_KB_IN_MB = 0.01;

const database = setUpDatabase();

function spyOnSegmentQueries(t) {
  const { mock } = t.mock.method(database.pool, 'query');
  return () =>
    mock.calls.filter((call) => JSON.stringify(call.arguments[0]).includes('FROM segments')).length;
}

async function importStreet(client) {
  await insertSegment(client, { segment_type: 'street', coverage_confidence: 'high' });
  await client.query('UPDATE dataset SET version = version + 1');
}

function createDistinctPaths(pathCount) {
  return Array.from({ length: pathCount }, (_, index) => `/segments?bbox=0,${index},0.01,${index}.01`);
}

function waitForVersionExpiry() {
  return delay(VERSION_TTL_MS + 10);
}

test('queries a tile once for concurrent and later requests', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const getQueryCount = spyOnSegmentQueries(t);

  await Promise.all(Array.from({ length: 20 }, () => api.get(TILE_PATH).expect(200)));
  await api.get(TILE_PATH).expect(200);

  assert.equal(getQueryCount(), 1);
});

test('serves an import under the default settings, with no restart', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const { headers } = await api.get(TILE_PATH);

  await runInTransaction(database.pool, importStreet);
  await waitUntil(async () => (await api.get(TILE_PATH).set('If-None-Match', headers.etag)).status === 200);

  const response = await api.get(TILE_PATH);
  assert.equal(response.body.segments.length, 1);
});

for (const [path, countStreets] of [
  [TILE_PATH, (body) => body.segments.length],
  ['/boroughs', (body) => body.boroughs[0].segments_total],
  ['/boroughs/camden', (body) => body.segments_total],
  ['/boroughs/camden/segments', (body) => body.streets.length],
]) {
  test(`serves old data at ${path} until an import commits, and new data afterwards`, async (t) => {
    const api = await startApi(t, { pool: database.pool, versionTtlMs: VERSION_TTL_MS });

    const responseBeforeCommit = await runInTransaction(database.pool, async (client) => {
      await importStreet(client);
      return api.get(path);
    });
    await waitForVersionExpiry();
    const responseAfterCommit = await api.get(path);

    assert.equal(countStreets(responseBeforeCommit.body), 0);
    assert.equal(countStreets(responseAfterCommit.body), 1);
  });
}

test('keeps the ETag of a tile that an import rewrites unchanged', async (t) => {
  await insertSegment(database.pool, { id: 'bay-1' });
  await insertSegment(database.pool, { id: 'bay-2' });
  const api = await startApi(t, { pool: database.pool, versionTtlMs: VERSION_TTL_MS });
  const { headers } = await api.get(TILE_PATH);

  await database.pool.query(
    "DELETE FROM segments WHERE id = 'bay-1'; UPDATE dataset SET version = version + 1",
  );
  await insertSegment(database.pool, { id: 'bay-1' });
  await waitForVersionExpiry();

  await api.get(TILE_PATH).set('If-None-Match', headers.etag).expect(304);
});

test('serves a cached tile while the dataset version query is blocked', async (t) => {
  const api = await startApi(t, { pool: database.pool, versionTtlMs: VERSION_TTL_MS });
  await api.get(TILE_PATH);
  await waitForVersionExpiry();
  const lock = await lockTable(database.pool, 'dataset');
  t.after(lock.release);

  await api.get(TILE_PATH).timeout(APP_TIMEOUT_MS).expect(200);
});

test('evicts the oldest entries when boxes with empty responses fill the cache', async (t) => {
  const api = await startApi(t, { pool: database.pool, cacheSizeMb: TEN_KB_IN_MB });
  const paths = createDistinctPaths(12);
  for (const path of paths) {
    await api.get(path).expect(200);
  }
  const getQueryCount = spyOnSegmentQueries(t);

  await api.get(paths.at(-1));
  assert.equal(getQueryCount(), 0);
  await api.get(paths[0]);
  assert.equal(getQueryCount(), 1);
});

test('answers every request when more are in progress than the cache holds', async (t) => {
  const api = await startApi(t, { pool: database.pool, cacheSizeMb: TEN_KB_IN_MB });

  const responses = await Promise.all(createDistinctPaths(80).map((path) => api.get(path)));

  assert.deepEqual(countStatuses(responses), { 200: 80 });
});
