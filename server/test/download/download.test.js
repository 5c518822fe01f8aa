import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createDownloadCommand } from '../../src/download/command.js';
import { createCollection, startMockServer, TEST_LIMITS } from './mockServer.js';

const COLLECTION = createCollection(2);
const PREVIOUS_MANIFEST = {
  is_sample: false,
  complete_boroughs: ['camden'],
  files: { 'zones.geojson': { retrieved_on: '2020-01-01' }, postcodes: { retrieved_on: '2020-02-02' } },
};

function writeJson(server, relativePath, value) {
  return writeFile(path.join(server.dataDirectory, relativePath), JSON.stringify(value));
}

function sendStatus(response, status) {
  response.writeHead(status).end();
}

const serveUnlessMissing = ({ url, response }) =>
  url.pathname === '/missing' ? sendStatus(response, 404) : COLLECTION;

function sendPartialBody({ response }) {
  response.write('{"type":');
}

function sendTruncatedBody({ response }) {
  response.write('{"type":', () => response.destroy());
}

function runDownloadCommand(server, sourceOverrides, commandArguments = []) {
  const command = createDownloadCommand(sourceOverrides.map(server.createSource), {
    log: server.log,
    limits: TEST_LIMITS,
  });
  return command.parseAsync(['--data-dir', server.dataDirectory, ...commandArguments], { from: 'user' });
}

test('dates the file in the manifest and keeps the other entries', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date(2027, 2, 4, 12) });
  const server = await startMockServer(t, () => COLLECTION);
  await writeJson(server, 'manifest.json', PREVIOUS_MANIFEST);

  await server.runDownload();

  const files = { ...PREVIOUS_MANIFEST.files, 'zones.geojson': { retrieved_on: '2027-03-04' } };
  assert.deepEqual(await server.readJson('manifest.json'), { ...PREVIOUS_MANIFEST, files });
});

test('removes complete_boroughs after a source that has all streets', async (t) => {
  const server = await startMockServer(t, () => COLLECTION);
  await writeJson(server, 'manifest.json', PREVIOUS_MANIFEST);

  await server.runDownload([{ hasAllStreets: true }]);

  assert.deepEqual(Object.keys(await server.readJson('manifest.json')), ['is_sample', 'files']);
});

for (const [title, handleRequest, expectedMessage, limits] of [
  ['an error status', ({ response }) => sendStatus(response, 500), /^HTTP status 500$/],
  ['a maintenance page', () => '<html>Back soon</html>', /^invalid response: cannot be read as JSON/],
  ['an empty body', () => '', /^invalid response: the file is empty$/],
  ['an empty collection', () => createCollection(0), /^the response has no records$/],
  ['a closed connection', sendTruncatedBody, /closed|ECONNRESET/],
  ['no response', () => undefined, /^no data for 50 ms$/, { idleTimeoutMs: 50 }],
  ['a stalled body', sendPartialBody, /^no data for 50 ms$/, { idleTimeoutMs: 50 }],
  ['a slow attempt', sendPartialBody, /^not complete after 50 ms$/, { attemptTimeoutMs: 50 }],
  ['an oversized body', () => COLLECTION, /exceeds the limit of 10 bytes$/, { maxSizeBytes: 10 }],
]) {
  test(`reports ${title} and leaves the data directory unchanged`, async (t) => {
    const server = await startMockServer(t, handleRequest);
    await writeJson(server, 'manifest.json', PREVIOUS_MANIFEST);
    await writeJson(server, 'zones.geojson', 'previous');

    const [message] = await server.runDownload([{}], { limits });

    assert.match(message, expectedMessage);
    assert.deepEqual(await readdir(server.dataDirectory), ['manifest.json', 'zones.geojson']);
    assert.equal(await server.readJson('zones.geojson'), 'previous');
    assert.deepEqual(await server.readJson('manifest.json'), PREVIOUS_MANIFEST);
  });
}

for (const status of [202, 429, 503]) {
  test(`retries after status ${status}`, async (t) => {
    const server = await startMockServer(t, ({ response, requestNumber }) =>
      requestNumber < 3 ? sendStatus(response, status) : COLLECTION,
    );

    await server.runDownload();

    assert.deepEqual(await server.readJson('zones.geojson'), COLLECTION);
  });
}

test('does not retry after status 404', async (t) => {
  const server = await startMockServer(t, serveUnlessMissing);

  await server.runDownload([{ urlPath: '/missing' }]);

  assert.equal(server.requestUrls.length, 1);
});

test('stops on abort and removes the partial file', async (t) => {
  const controller = new AbortController();
  const server = await startMockServer(t, ({ response }) => {
    response.write('{', () => controller.abort(new Error('stopped')));
  });

  const messages = await server.runDownload([{}, {}], { signal: controller.signal });

  assert.deepEqual(messages, ['stopped', 'stopped']);
  assert.equal(server.requestUrls.length, 1);
  assert.deepEqual(await readdir(server.dataDirectory), []);
});

test('refuses a directory of sample data', async (t) => {
  const server = await startMockServer(t, () => COLLECTION);
  await writeJson(server, 'manifest.json', { is_sample: true });

  await assert.rejects(server.runDownload(), { name: 'OperatorError', message: /holds sample data/ });
});

test('the command continues after a failure and then names it', async (t) => {
  const server = await startMockServer(t, serveUnlessMissing);
  const sources = [
    { path: 'boroughs.geojson', urlPath: '/missing' },
    { path: 'council/merton/zones.geojson' },
  ];

  await assert.rejects(runDownloadCommand(server, sources), {
    name: 'OperatorError',
    message: /boroughs.geojson: HTTP status 404$/,
  });
  assert.deepEqual(await server.readJson('council/merton/zones.geojson'), COLLECTION);
});

test('the command fetches only the files of --borough', async (t) => {
  const server = await startMockServer(t, () => COLLECTION);

  await runDownloadCommand(
    server,
    [{}, { boroughId: 'merton', urlPath: '/merton' }],
    ['--borough', 'merton'],
  );

  assert.deepEqual(
    server.requestUrls.map((url) => url.pathname),
    ['/merton'],
  );
});

test('the command lists the registered boroughs for an unknown --borough', async (t) => {
  const server = await startMockServer(t, () => COLLECTION);

  await assert.rejects(runDownloadCommand(server, [{ boroughId: 'merton' }], ['--borough', 'marton']), {
    message: '--borough "marton" has no registered download. Use one of: merton',
  });
});
