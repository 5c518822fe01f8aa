import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { applyMigrations } from '../../src/migrations.js';
import { setUpDatabase, startApi } from '../support/api.js';
import { createTestDatabase } from '../support/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { runScript } from '../support/processes.js';

const START_SCRIPT = 'src/index.js';
const MIGRATE_SCRIPT = 'src/cli/migrate.js';

const database = setUpDatabase();

async function assertFailsWithOneLine(script, environment, expectedMessage) {
  const { exitCode, stdout, stderr } = await runScript([script], {
    DATABASE_URL: database.url,
    ...environment,
  });

  assert.match(stderr, expectedMessage);
  assert.equal((stdout + stderr).trimEnd().split('\n').length, 1);
  assert.equal(exitCode, 1);
}

for (const [script, environment, expectedMessage] of [
  [START_SCRIPT, { DATABASE_URL: '' }, /^DATABASE_URL is not set\. Export it or add it to server\/\.env/],
  [MIGRATE_SCRIPT, { DATABASE_URL: '' }, /^DATABASE_URL is not set/],
  [MIGRATE_SCRIPT, { DATABASE_URL: 'kerblight' }, /^DATABASE_URL is not a PostgreSQL URL\. Use the form/],
  [START_SCRIPT, { PORT: 'http' }, /^PORT is "http"\. Set it to an integer from 0 to 65535/],
  [START_SCRIPT, { PORT: '65536' }, /^PORT is "65536"/],
  [START_SCRIPT, { CACHE_SIZE_MB: '0' }, /^CACHE_SIZE_MB is "0"\. Set it to an integer from 1/],
  [START_SCRIPT, { LOG_LEVEL: 'verbose' }, /^LOG_LEVEL is "verbose"\. Set it to one of debug/],
  [START_SCRIPT, { LISTEN_ADDRESS: 'any' }, /^LISTEN_ADDRESS is "any"\. Set it to an IP address/],
]) {
  test(`${script} explains ${JSON.stringify(environment)}`, async () => {
    await assertFailsWithOneLine(script, environment, expectedMessage);
  });
}

test('explains a database that does not exist', async () => {
  const url = new URL(database.url);
  url.pathname += '_absent';

  await assertFailsWithOneLine(
    MIGRATE_SCRIPT,
    { DATABASE_URL: url.href },
    /_absent" does not exist.*DATABASE_URL/,
  );
});

test('explains a database that is down, without printing credentials', async (t) => {
  const proxy = await startDatabaseProxy(t, database.url);
  await proxy.stop();

  await assertFailsWithOneLine(
    START_SCRIPT,
    { DATABASE_URL: proxy.url },
    /^Cannot connect to 127\.0\.0\.1:\d+\/\w+ \(connect ECONNREFUSED [\d.:]+\)\. Start PostgreSQL/,
  );
});

test('exits if DATABASE_URL lacks the password that the server asks for', { timeout: 60_000 }, async (t) => {
  const saslMessages = ['R\0\0\0\x17\0\0\0\x0aSCRAM-SHA-256\0\0', 'R\0\0\0\x0b\0\0\0\x0br=a'];
  const server = net.createServer((socket) => {
    socket.on('data', () => socket.write(saslMessages.shift() ?? ''));
    t.after(() => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const environment = { DATABASE_URL: `postgres://driver@127.0.0.1:${server.address().port}/parking` };

  await assertFailsWithOneLine(MIGRATE_SCRIPT, environment, /^Cannot connect .*SASL.*password/);
});

test('explains an occupied PORT', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  await assertFailsWithOneLine(
    START_SCRIPT,
    { PORT: new URL(api.url).port },
    /^Port \d+ is in use.*set PORT/,
  );
});

for (const [description, sql] of [
  ['a database that was never migrated', 'DROP TABLE migrations'],
  ['a pending migration', "DELETE FROM migrations WHERE name = '0004_reports'"],
]) {
  test(`explains ${description}`, async (t) => {
    const { pool, url, drop } = await createTestDatabase();
    t.after(drop);
    await pool.query(sql);

    await assertFailsWithOneLine(
      START_SCRIPT,
      { DATABASE_URL: url },
      /out of date.*npm --prefix server run migrate/,
    );
  });
}

// The test server has PostGIS, and its user may be a superuser, so the client is a stub.
for (const [code, message, expectedMessage] of [
  ['0A000', 'extension "postgis" is not available', /^PostGIS is missing .*Install PostGIS 3/],
  ['42501', 'permission denied', /^PostGIS is not enabled.*psql -d parking -c 'CREATE EXTENSION postgis'$/],
]) {
  test(`explains "${message}" from CREATE EXTENSION`, async () => {
    const error = Object.assign(new Error(message), { code });
    const client = { database: 'parking', query: () => Promise.reject(error), release: () => {} };

    await assert.rejects(applyMigrations({ connect: () => client }), {
      name: 'OperatorError',
      message: expectedMessage,
    });
  });
}

test('explains a user who cannot create tables', async () => {
  const query = async () => ({ rows: [{ has_privilege: false }] });
  const client = { database: 'parking', user: 'api', query, release: () => {} };

  await assert.rejects(applyMigrations({ connect: () => client }), {
    name: 'OperatorError',
    message: /^User api cannot create tables.*-d parking -c 'GRANT CREATE ON SCHEMA public TO "api"'$/,
  });
});

test('migrate changes nothing in a migrated database', async () => {
  const result = await runScript([MIGRATE_SCRIPT], { DATABASE_URL: database.url });

  assert.deepEqual(result, { exitCode: 0, stdout: 'The database schema is up to date.\n', stderr: '' });
});
