import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { createRealData, createTemporaryProject } from '../scripts/testSupport/temporaryProject.mjs';
import { createTestDatabase } from '../server/test/support/database.js';
import { waitUntil } from '../server/test/support/waitUntil.js';

const PORT_VARIABLES = ['PORT', 'RCT_METRO_PORT', 'PREVIEW_PORT'];
const SEGMENTS_PATH = '/segments?bbox=-0.129,51.507,-0.127,51.508';

// Stands in for `npx expo start ... --port PORT`, and answers with the API address that it was given.
const NPX_STUB_SOURCE = `#!/usr/bin/env node
require('node:http')
  .createServer((request, response) => response.end(JSON.stringify(process.env.EXPO_PUBLIC_API_URL)))
  .listen(process.argv.at(-1), '127.0.0.1');
`;

async function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, release: () => once(server.close(), 'close') };
}

async function findFreePorts() {
  const listeners = await Promise.all(PORT_VARIABLES.map(occupyPort));
  await Promise.all(listeners.map(({ release }) => release()));
  return Object.fromEntries(PORT_VARIABLES.map((name, index) => [name, listeners[index].port]));
}

async function createProject(context) {
  const { resolvePath, startScript } = createTemporaryProject(context);
  mkdirSync(resolvePath('bin'));
  writeFileSync(resolvePath('bin/npx'), NPX_STUB_SOURCE, { mode: 0o755 });
  const ports = await findFreePorts();
  const defaults = {
    ...ports,
    PATH: resolvePath('bin') + path.delimiter + process.env.PATH,
    LISTEN_ADDRESS: '127.0.0.1',
    EXPO_PUBLIC_API_URL: undefined,
  };
  return {
    ports,
    resolvePath,
    startScript: (scriptPath, environment) => startScript(scriptPath, { ...defaults, ...environment }),
  };
}

/** Starts the script, calls `callback` once it is ready, interrupts it and returns `{ exitCode, output }`. */
async function runUntilReady(project, scriptPath, environment, callback) {
  const { child, getOutput, exit } = project.startScript(scriptPath, environment);
  try {
    await waitUntil(() => getOutput().includes('Kerblight is running') || child.exitCode !== null);
    assert.equal(child.exitCode, null, getOutput());
    await callback?.();
  } finally {
    child.kill('SIGINT');
    await exit;
  }
  return exit;
}

async function fetchJson(port, urlPath = '/') {
  return (await fetch(`http://127.0.0.1:${port}${urlPath}`)).json();
}

async function createDatabaseEnvironment(context) {
  const database = await createTestDatabase();
  context.after(database.drop);
  return { DATABASE_URL: database.url };
}

async function assertFailsWithOneLine(project, environment, expectedText) {
  const { exitCode, output } = await project.startScript('dev/start.mjs', environment).exit;

  assert.equal(exitCode, 1);
  assert.match(output, /^.+\n$/);
  assert.ok(output.includes(expectedText), output);
}

test('dev serves the sample from an empty database', async (context) => {
  const project = await createProject(context);

  await runUntilReady(project, 'dev/start.mjs', await createDatabaseEnvironment(context), async () => {
    const { segments } = await fetchJson(project.ports.PORT, SEGMENTS_PATH);
    assert.ok(segments.some((segment) => segment.street_name === 'Lavenby Square'));
  });
});

test("dev reports one borough's bad file and still starts", async (context) => {
  const project = await createProject(context);
  writeFileSync(project.resolvePath('dev/sample-data/council/wandsworth/zones.geojson'), '{"type":');

  const { output } = await runUntilReady(project, 'dev/start.mjs', await createDatabaseEnvironment(context));

  assert.match(output, /wandsworth\/zones\.geojson.*The import is incomplete/s);
});

test('dev keeps the real place index while the database holds real data', async (context) => {
  const project = await createProject(context);
  const environment = await createDatabaseEnvironment(context);
  createRealData(project, 'london');
  await runUntilReady(project, 'dev/start.mjs', { ...environment, DATA_DIR: 'london' });

  await runUntilReady(project, 'dev/start.mjs', environment);

  const index = JSON.parse(readFileSync(project.resolvePath('assets/generated/placeIndex.json'), 'utf8'));
  assert.equal(index.is_sample, false);
});

test('dev:fake serves segments without DATABASE_URL', async (context) => {
  const project = await createProject(context);

  await runUntilReady(project, 'dev/startFake.mjs', {}, async () => {
    const { segments } = await fetchJson(project.ports.PORT, SEGMENTS_PATH);
    assert.ok(segments.length > 0);
  });
});

test('the preview receives the address of an API on another PORT', async (context) => {
  const project = await createProject(context);

  await runUntilReady(project, 'dev/startFake.mjs', {}, async () => {
    assert.equal(await fetchJson(project.ports.PREVIEW_PORT), `http://localhost:${project.ports.PORT}`);
  });
});

test('SIGINT stops every service', async (context) => {
  const project = await createProject(context);

  const { exitCode } = await runUntilReady(
    project,
    'dev/start.mjs',
    await createDatabaseEnvironment(context),
  );

  assert.equal(exitCode, 0);
  for (const port of Object.values(project.ports)) {
    await assert.rejects(fetchJson(port), (error) => error.cause.code === 'ECONNREFUSED');
  }
});

for (const [environment, expectedText] of [
  [{}, 'DATABASE_URL is not set'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL is not a PostgreSQL URL'],
  [{ PREVIEW_PORT: 'auto' }, 'PREVIEW_PORT is "auto"'],
]) {
  test(`dev fails with one line: ${expectedText}`, async (context) => {
    await assertFailsWithOneLine(await createProject(context), environment, expectedText);
  });
}

test('dev fails with one line when the database refuses connections', async (context) => {
  const project = await createProject(context);
  const environment = { DATABASE_URL: `postgres://127.0.0.1:${project.ports.PORT}/kerblight` };

  await assertFailsWithOneLine(project, environment, 'Cannot connect');
});

test("dev fails with one line without the server's packages", async (context) => {
  const project = await createProject(context);
  rmSync(project.resolvePath('server/node_modules'));

  await assertFailsWithOneLine(project, {}, 'npm ci --prefix server');
});

for (const variableName of PORT_VARIABLES) {
  test(`dev fails with one line when ${variableName} is in use`, async (context) => {
    const { port, release } = await occupyPort();
    context.after(release);

    await assertFailsWithOneLine(
      await createProject(context),
      { [variableName]: port },
      `set ${variableName} `,
    );
  });
}
