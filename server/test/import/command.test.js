import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { SERVER_DIRECTORY } from '../../src/config.js';
import { startApi } from '../support/api.js';
import { runScript } from '../support/processes.js';
import { lockTable } from '../support/tableLock.js';
import { waitUntil } from '../support/waitUntil.js';
import { ORDERS_PATH, setUpImporter, writeDataDirectory, STREETS_PATH } from './support/importer.js';
import { formatOrders, formatStreets } from './support/inputs.js';

const { database, getSegmentsById, importSegments, queryRows, runImport } = setUpImporter();

const RENAMED_STREET_FILES = { [STREETS_PATH]: formatStreets([{ name: 'New Road' }]) };
const BLOCKED_BACKENDS_SQL =
  "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

function createCommandArguments(contentsByPath) {
  return ['src/cli/import.js', '--data-dir', writeDataDirectory(contentsByPath)];
}

function runImportCommand(contentsByPath) {
  return runScript(createCommandArguments(contentsByPath), { DATABASE_URL: database.url });
}

/** Starts the command and blocks it after it has replaced Islington's segments, just before the commit. */
async function startBlockedImport(contentsByPath) {
  const lockClient = await database.pool.connect();
  await lockClient.query("BEGIN; SELECT FROM boroughs WHERE id = 'islington' FOR SHARE");
  const child = spawn(process.execPath, createCommandArguments(contentsByPath), {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: database.url },
    stdio: 'ignore',
  });
  const exit = once(child, 'exit');
  const { pid } = await waitUntil(async () => (await queryRows(BLOCKED_BACKENDS_SQL))[0]);

  async function unblockImport() {
    await lockClient.query('ROLLBACK');
    lockClient.release();
    await waitUntil(async () => (await queryRows(`SELECT FROM pg_locks WHERE pid = ${pid}`)).length === 0);
    await exit;
  }

  async function killImport() {
    child.kill('SIGKILL');
    await exit;
    await unblockImport();
  }

  return { unblockImport, killImport };
}

test('prints progress, counts, unparsed texts by frequency and ignored files', async () => {
  const orders = [
    {},
    { restriction: 'Ask the warden' },
    { restriction: 'See signs' },
    { restriction: 'See signs' },
    { line: '0 0, 0 0' },
  ];

  const { exitCode, stdout } = await runImportCommand({
    [ORDERS_PATH]: formatOrders(orders),
    'council/camden/orders.xml': '<a/>',
  });

  assert.equal(exitCode, 0);
  assert.deepEqual(stdout.trimEnd().split('\n'), [
    'Reading osm/streets.json',
    'Splitting streets at junctions and borough edges',
    '[1/2] Islington',
    'Reading council/islington/orders.gml',
    '[2/2] Camden',
    'osm/streets.json: 1 read, 1 imported, 0 unparsed, 0 skipped',
    'council/islington/orders.gml: 5 read, 4 imported, 3 unparsed, 1 skipped',
    '  2 unparsed: See signs',
    '  1 unparsed: Ask the warden',
    '  1 skipped: no line or area',
    'council/camden/orders.xml: ignored, because the importer reads no file of this name',
    'Boroughs: 2 imported, 0 failed.',
  ]);
});

test("exits with code 1 and one line that names the file, without the file's control characters", async () => {
  const { exitCode, stderr } = await runImportCommand({ [ORDERS_PATH]: '<\u001B[2J\nerased' });

  assert.equal(exitCode, 1);
  assert.match(stderr, /^Not imported, previous data kept: islington\. \S+orders\.gml: \P{Control}+\n$/u);
});

test('leaves the previous data whole when it is killed before a commit', async () => {
  const previousSegments = await importSegments({});
  const { killImport } = await startBlockedImport(RENAMED_STREET_FILES);

  await killImport();

  assert.deepEqual(await getSegmentsById(), previousSegments);
});

test('can run again after it is killed', async () => {
  await importSegments({});
  const { killImport } = await startBlockedImport({});
  await killImport();

  const segments = await importSegments(RENAMED_STREET_FILES);

  assert.equal(segments['islington-street-1-1'].street_name, 'New Road');
});

test('reports a lost connection in one line and stops', async (testContext) => {
  const lock = await lockTable(database.pool, 'segments');
  testContext.after(lock.release);
  const rejection = assert.rejects(runImport({}), {
    name: 'OperatorError',
    message: /database became unavailable/,
  });

  await database.pool.query('SELECT pg_terminate_backend($1)', [await lock.waitForBlockedPid()]);

  await rejection;
});

test('refuses a second import while one is running', async (testContext) => {
  await importSegments({});
  const { unblockImport } = await startBlockedImport({});
  testContext.after(unblockImport);

  await assert.rejects(runImport({}), /Another import is running/);
});

test('the API serves the old data until the commit, and the new data after it', async (testContext) => {
  await importSegments({});
  const api = await startApi(testContext, { pool: database.pool, versionTtlMs: 1 });
  const getStreetName = async () =>
    (await api.get('/segments?bbox=-0.15,51.52,-0.13,51.54')).body.segments[0].street_name;
  const { unblockImport } = await startBlockedImport(RENAMED_STREET_FILES);

  const nameBeforeCommit = await getStreetName();
  await unblockImport();

  assert.deepEqual([nameBeforeCommit, await getStreetName()], ['Mill Road', 'New Road']);
});
