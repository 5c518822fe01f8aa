import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpDatabase, startApi } from '../support/api.js';
import { createReport, listStoredReports, TILE_PATH } from '../support/fixtures.js';

const LIMITED_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

const database = setUpDatabase();

async function startApiAtFloodLimit(t, appOptions) {
  const api = await startApi(t, { pool: database.pool, reportsPerMinute: 1, ...appOptions });
  await api.postReport(createReport()).set('X-Forwarded-For', LIMITED_ADDRESS).expect(201);
  return api;
}

test('answers a flood with 503 and Retry-After, and stores nothing', async (t) => {
  const api = await startApiAtFloodLimit(t);

  await api
    .postReport(createReport())
    .expect(503)
    .expect('Retry-After', /^[1-9]\d?$/);

  assert.equal((await listStoredReports(database.pool)).length, 1);
});

test('still serves tiles to an address at the flood limit', async (t) => {
  const api = await startApiAtFloodLimit(t);

  await api.get(TILE_PATH).expect(200);
});

for (const [description, trustedProxyCount, forwardedFor, expectedStatus] of [
  ['ignores X-Forwarded-For with no trusted proxy', 0, OTHER_ADDRESS, 503],
  ['counts each client behind a trusted proxy separately', 1, OTHER_ADDRESS, 201],
  ["ignores an entry that precedes the trusted proxy's own", 1, `${OTHER_ADDRESS}, ${LIMITED_ADDRESS}`, 503],
]) {
  test(description, async (t) => {
    const api = await startApiAtFloodLimit(t, { trustedProxyCount });

    await api.postReport(createReport()).set('X-Forwarded-For', forwardedFor).expect(expectedStatus);
  });
}
