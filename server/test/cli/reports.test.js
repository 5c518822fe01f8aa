import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { setUpDatabase } from '../support/api.js';
import { insertBorough, insertReport, insertSegment, listStoredReports } from '../support/fixtures.js';
import { runScript } from '../support/processes.js';

const RESOLVED_AT = '2027-01-07T09:00:00.000Z';

const database = setUpDatabase();

function runReports(...commandArguments) {
  return runScript(['src/cli/reports.js', ...commandArguments], { DATABASE_URL: database.url });
}

async function createOutputPath(t) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kerblight-reports-'));
  t.after(() => rm(outputDirectory, { recursive: true }));
  return path.join(outputDirectory, 'reports.csv');
}

async function exportRows(t, ...options) {
  const outputPath = await createOutputPath(t);
  await runReports('export', outputPath, ...options);
  return parse(await readFile(outputPath), { bom: true, columns: true });
}

test('lists open reports by street, starting with the most reported', async () => {
  await insertSegment(database.pool, { id: 'bay-1' });
  const alder = await insertReport(database.pool, {
    source_text: 'mon-fri 08:30-18:30',
    note: 'Until 20:00 🚗',
  });
  const laterElm = await insertReport(database.pool, {
    street_name: 'Elm Row',
    created_at: '2027-01-06T08:00Z',
  });
  const earlierElm = await insertReport(database.pool, { street_name: 'Elm Row', issue_type: 'other' });
  const unknown = await insertReport(database.pool, {
    segment_id: 'bay-9',
    borough_id: null,
    street_name: null,
  });
  await insertReport(database.pool, { resolved_at: RESOLVED_AT });

  const { stdout } = await runReports('list');

  assert.equal(
    stdout,
    `Elm Row, camden (2)
  ${earlierElm.id}  2027-01-05T14:20:00.000Z  other
    Segment: bay-1
  ${laterElm.id}  2027-01-06T08:00:00.000Z  wrong_hours
    Segment: bay-1

Alder Street, camden (1)
  ${alder.id}  2027-01-05T14:20:00.000Z  wrong_hours
    Segment: bay-1
    Source:  mon-fri 08:30-18:30
    Note:    Until 20:00 🚗

Unknown street (1)
  ${unknown.id}  2027-01-05T14:20:00.000Z  wrong_hours
    Segment: bay-9 (removed)
`,
  );
});

test('lists only the borough in --borough', async () => {
  await insertBorough(database.pool, { id: 'hackney' });
  await insertReport(database.pool);

  const { stdout } = await runReports('list', '--borough', 'hackney');

  assert.equal(stdout, 'No open reports.\n');
});

test('refuses an unknown --borough', async () => {
  const { exitCode, stderr } = await runReports('list', '--borough', 'camdem');

  assert.equal(exitCode, 1);
  assert.match(stderr, /^No borough has the id "camdem"/);
});

test("prints a report's control characters as text", async () => {
  await insertReport(database.pool, {
    segment_id: '\x1b[2J',
    note: 'a\rb\x9b31m\u202e\r\nElm Row, camden (9)',
  });

  const { stdout } = await runReports('list');

  assert.deepEqual(stdout.split('\n').slice(2, -1), [
    '    Segment: \\u001b[2J (removed)',
    '    Note:    a\\u000db\\u009b31m\\u202e',
    '    Note:    Elm Row, camden (9)',
  ]);
});

test('exports every field of an open report except its install id', async (t) => {
  const note = 'It says "£5", not £4;\nsee the sign 👨‍👩‍👧';
  const { id } = await insertReport(database.pool, { note, received_at: '2027-01-06T10:00Z' });
  await insertReport(database.pool, { resolved_at: RESOLVED_AT });

  assert.deepEqual(await exportRows(t), [
    {
      id,
      borough_id: 'camden',
      street_name: 'Alder Street',
      segment_id: 'bay-1',
      is_segment_removed: 'true',
      issue_type: 'wrong_hours',
      note,
      source_text: '',
      created_at: '2027-01-05T14:20:00.000Z',
      received_at: '2027-01-06T10:00:00.000Z',
      resolved_at: '',
    },
  ]);
});

test('exports resolved reports with --all', async (t) => {
  await insertReport(database.pool, { resolved_at: RESOLVED_AT });

  const [row] = await exportRows(t, '--all');

  assert.equal(row.resolved_at, RESOLVED_AT);
});

test('exports formulas as text', async (t) => {
  for (const formula of ['=A1', '+A2', '-A3', '@A4', ' =A5', '\t=A6', '\n=A7']) {
    await insertReport(database.pool, { note: formula, segment_id: formula });
  }

  const rows = await exportRows(t);

  const expectedCells = new Set(["'=A1", "'+A2", "'-A3", "'@A4", "'=A5", "'=A6", "'=A7"]);
  assert.deepEqual(new Set(rows.flatMap((row) => [row.note, row.segment_id])), expectedCells);
});

test('does not overwrite an existing file', async (t) => {
  const outputPath = await createOutputPath(t);
  await writeFile(outputPath, 'annotated');

  const { stderr } = await runReports('export', outputPath);

  assert.match(stderr, /^Cannot create the CSV file .*already exists/);
  assert.equal(await readFile(outputPath, 'utf8'), 'annotated');
});

test('resolves only the open reports that are named', async () => {
  const openReport = await insertReport(database.pool);
  const resolvedReport = await insertReport(database.pool, { resolved_at: RESOLVED_AT });
  await insertReport(database.pool);

  const { stdout } = await runReports('resolve', openReport.id.toUpperCase(), resolvedReport.id);

  const [first, second, third] = await listStoredReports(database.pool);
  assert.equal(stdout, 'Reports resolved: 1\n');
  assert.notEqual(first.resolved_at, null);
  assert.deepEqual([second.resolved_at, third.resolved_at], [new Date(RESOLVED_AT), null]);
});

test('resolves nothing if an id is unknown', async () => {
  const { id } = await insertReport(database.pool);

  const { stderr } = await runReports('resolve', id, 'abc');

  const [report] = await listStoredReports(database.pool);
  assert.equal(stderr, 'No report has the id abc. Nothing was resolved.\n');
  assert.equal(report.resolved_at, null);
});
