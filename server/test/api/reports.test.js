import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countStatuses, setUpDatabase, startApi } from '../support/api.js';
import { createReport, insertSegment, listStoredReports } from '../support/fixtures.js';

const database = setUpDatabase();

async function postConcurrently(api, reportCount, getOverrides = () => ({})) {
  const reports = Array.from({ length: reportCount }, (_, index) => createReport(getOverrides(index)));
  return countStatuses(await Promise.all(reports.map(api.postReport)));
}

test("stores a report with its segment's street", async (t) => {
  await insertSegment(database.pool, { id: 'bay-1', source_text: 'mon-fri 08:30-18:30' });
  const api = await startApi(t, { pool: database.pool });
  const report = createReport({ note: 'The sign says 20:00' });

  await api.postReport(report).expect(201, { id: report.id });

  const [storedReport] = await listStoredReports(database.pool);
  assert.deepEqual(storedReport, {
    ...report,
    borough_id: 'camden',
    street_name: 'Alder Street',
    source_text: 'mon-fri 08:30-18:30',
    created_at: new Date(report.created_at),
    received_at: storedReport.received_at,
    resolved_at: null,
  });
});

for (const [description, note] of [
  ['500 emoji', '🚗'.repeat(500)],
  ['500 code points that mix letters and joined emoji', `${'a'.repeat(495)}👨‍👩‍👧`],
  ['SQL and line breaks', "'); DROP TABLE reports; --\r\n$1 \\"],
]) {
  test(`stores a note of ${description} unchanged`, async (t) => {
    const api = await startApi(t, { pool: database.pool });

    await api.postReport(createReport({ note })).expect(201);

    const [storedReport] = await listStoredReports(database.pool);
    assert.equal(storedReport.note, note);
  });
}

test('accepts 500 emoji that are written as JSON escapes', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const json = JSON.stringify(createReport({ note: '🚗'.repeat(500) })).replaceAll('🚗', '\\ud83d\\ude97');

  await api.post('/reports').type('json').send(json).expect(201);
});

test('keeps a report and its street after an import removes the segment', async (t) => {
  await insertSegment(database.pool, { id: 'bay-1' });
  const api = await startApi(t, { pool: database.pool });
  await api.postReport(createReport());

  await database.pool.query('DELETE FROM boroughs');

  const [storedReport] = await listStoredReports(database.pool);
  assert.equal(storedReport.street_name, 'Alder Street');
});

test('accepts a report whose segment was removed while it was queued', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  await api.postReport(createReport({ segment_id: 'removed-bay' })).expect(201);
});

test('stores exactly 5 of 50 concurrent reports from one install on one segment', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  assert.deepEqual(await postConcurrently(api, 50), { 201: 5, 429: 45 });
  assert.equal((await listStoredReports(database.pool)).length, 5);
});

test('counts an install id in upper and lower case as one install', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const installId = randomUUID();
  const getOverrides = (index) => ({ install_id: index % 2 ? installId : installId.toUpperCase() });

  assert.deepEqual(await postConcurrently(api, 50, getOverrides), { 201: 5, 429: 45 });
});

test('stores a report that is sent 50 times concurrently once', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const id = randomUUID();

  assert.deepEqual(await postConcurrently(api, 50, () => ({ id })), { 200: 49, 201: 1 });
  assert.equal((await listStoredReports(database.pool)).length, 1);
});

test('stores one of several concurrent reports that share only their id', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const id = randomUUID();

  const statusCounts = await postConcurrently(api, 20, (index) => ({ id, segment_id: `bay-${index}` }));

  assert.deepEqual(statusCounts, { 200: 19, 201: 1 });
});

test('answers 200 to a repeated id after the daily limit is reached', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const report = createReport();
  await api.postReport(report).expect(201);
  await postConcurrently(api, 4);

  await api.postReport(report).expect(200, { id: report.id });
});

for (const overrides of [{ install_id: randomUUID() }, { segment_id: 'bay-2' }]) {
  test(`counts the daily limit separately for another ${Object.keys(overrides)}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });
    await postConcurrently(api, 5);

    await api.postReport(createReport(overrides)).expect(201);
  });
}

for (const [description, firstFiveAt, sixthAt, expectedStatus] of [
  ['at the end of a winter day', '2026-01-05T00:00:00Z', '2026-01-05T23:59:59Z', 429],
  ['after midnight in winter', '2026-01-05T23:59:59Z', '2026-01-06T00:00:00Z', 201],
  ['after London midnight in summer', '2026-07-05T22:59:59Z', '2026-07-05T23:00:00Z', 201],
  ['after UTC midnight in summer', '2026-07-05T23:30:00Z', '2026-07-06T00:30:00Z', 429],
  ['at the end of the 25-hour day', '2026-10-24T23:00:00Z', '2026-10-25T23:59:59Z', 429],
  ["on the same day in another zone's offset", '2026-01-05T12:00:00Z', '2026-01-06T08:00:00+09:00', 429],
]) {
  test(`answers ${expectedStatus} to a sixth report created ${description}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });
    await postConcurrently(api, 5, () => ({ created_at: firstFiveAt }));

    await api.postReport(createReport({ created_at: sixthAt })).expect(expectedStatus);
  });
}

test('accepts 5 reports for each of 3 offline days when they arrive together', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const getOverrides = (index) => ({ created_at: `2026-12-0${1 + (index % 3)}T09:00:00Z` });

  assert.deepEqual(await postConcurrently(api, 18, getOverrides), { 201: 15, 429: 3 });
});
