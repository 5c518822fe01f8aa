import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { findChromium } from './findChromium.mjs';
import { createTemporaryDirectory } from './testSupport/temporaryProject.mjs';

function createExecutable(context, name) {
  const executablePath = path.join(createTemporaryDirectory(context), name);
  writeFileSync(executablePath, '', { mode: 0o755 });
  return executablePath;
}

test('prefers CHROMIUM_PATH to PATH', (context) => {
  const expectedPath = createExecutable(context, 'browser');
  const searchPath = path.dirname(createExecutable(context, 'chromium'));

  assert.equal(findChromium({ CHROMIUM_PATH: expectedPath, PATH: searchPath }), expectedPath);
});

test('searches every directory of PATH', (context) => {
  const expectedPath = createExecutable(context, 'chromium-browser');
  const searchPath = [createTemporaryDirectory(context), path.dirname(expectedPath)].join(path.delimiter);

  assert.equal(findChromium({ PATH: searchPath }), expectedPath);
});

test('rejects a CHROMIUM_PATH that is not a file', (context) => {
  assert.throws(() => findChromium({ CHROMIUM_PATH: createTemporaryDirectory(context) }), /is not a file/);
});

test('throws when PATH holds only a directory named chromium', (context) => {
  const directory = createTemporaryDirectory(context);
  mkdirSync(path.join(directory, 'chromium'));

  assert.throws(() => findChromium({ PATH: directory }), /Install it, or set CHROMIUM_PATH/);
});
