import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { startHttpServer } from '../../server/src/httpServer.js';
import { assertMatchesContract } from '../../server/test/support/contract.js';
import { createFakeApi } from './app.mjs';
import { createSegments } from './segments.mjs';

const FALLBACK_POSITION_BBOX = '-0.1283,51.5071,-0.1273,51.5077';
const WHOLE_SAMPLE_BBOX = '-0.15,51.495,-0.11,51.52';

let server;

before(async () => {
  server = await startHttpServer(createFakeApi(createSegments()), { port: 0, listenAddress: '127.0.0.1' });
});

after(() => server.close());

/** Sends a request, and asserts that the response matches openapi.yaml. */
async function sendRequest(path, json) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  const method = json ? 'POST' : 'GET';
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(json) });
  const [type] = response.headers.get('Content-Type').split(';');
  const result = { request: { method, url }, status: response.status, type, body: await response.json() };
  assertMatchesContract(result);
  return result;
}

function createReport(overrides) {
  return {
    id: randomUUID(),
    install_id: randomUUID(),
    segment_id: 'fake-order-1001',
    issue_type: 'wrong_hours',
    created_at: '2026-07-01T12:00:00Z',
    ...overrides,
  };
}

async function sendFiveReports() {
  const installId = randomUUID();
  const reports = Array.from({ length: 5 }, () => createReport({ install_id: installId }));
  for (const report of reports) {
    assert.equal((await sendRequest('/reports', report)).status, 201);
  }
  return reports[0];
}

for (const [path, expectedStatus] of [
  ['/health', 200],
  [`/segments?bbox=${WHOLE_SAMPLE_BBOX}`, 200],
  ['/segments', 400],
  ['/segments?bbox=a,b,c,d', 400],
  ['/segments?bbox=-1,51,1,52', 400],
  ['/boroughs', 200],
  ['/boroughs/westminster', 200],
  ['/boroughs/westminster/segments', 200],
  ['/boroughs/city-of-london', 200],
  ['/boroughs/unknown', 404],
  ['/boroughs/unknown/segments', 404],
  ['/unknown', 404],
]) {
  test(`GET ${path} answers ${expectedStatus} as the contract defines`, async () => {
    assert.equal((await sendRequest(path)).status, expectedStatus);
  });
}

test('returns only the segments around the bbox', async () => {
  const { body } = await sendRequest(`/segments?bbox=${FALLBACK_POSITION_BBOX}`);

  const bays = body.segments.filter((segment) => segment.segment_type === 'bay');

  assert.deepEqual(
    new Set(bays.map((bay) => bay.street_name)),
    new Set(['Fenwright Street', 'Lavenby Square', 'Lavenby Street']),
  );
});

test('lists each street name once, in alphabetical order', async () => {
  const { body } = await sendRequest('/boroughs/westminster/segments');

  const names = body.streets.map((street) => street.street_name);

  assert.equal(names[0], 'Aldermere High Street');
  assert.deepEqual(names, [...new Set(names)].sort());
});

test('rejects a note of 501 characters', async () => {
  assert.equal((await sendRequest('/reports', createReport({ note: 'a'.repeat(501) }))).status, 400);
});

for (const [description, overrides, expectedStatus] of [
  ['a sixth report', { id: randomUUID() }, 429],
  ['a repeated id', {}, 200],
  ['another segment', { id: randomUUID(), segment_id: 'fake-order-1002' }, 201],
  ['another install', { id: randomUUID(), install_id: randomUUID() }, 201],
  ['the next London day', { id: randomUUID(), created_at: '2026-07-01T23:30:00Z' }, 201],
]) {
  test(`after five reports, answers ${expectedStatus} for ${description}`, async () => {
    const report = await sendFiveReports();

    const { status } = await sendRequest('/reports', { ...report, ...overrides });

    assert.equal(status, expectedStatus);
  });
}
