import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { createRealData, createTemporaryProject } from './testSupport/temporaryProject.mjs';

const SCRIPT_PATH = 'scripts/buildPlaceIndex.mjs';

async function buildIndex(project, environment) {
  const { exitCode, output } = await project.startScript(SCRIPT_PATH, environment).exit;
  assert.equal(exitCode, 0, output);
  return JSON.parse(readFileSync(project.resolvePath('assets/generated/placeIndex.json'), 'utf8'));
}

test('uses the sample when server/data does not exist', async (context) => {
  const project = createTemporaryProject(context);

  assert.equal((await buildIndex(project)).is_sample, true);
});

test('uses the sample when DATA_DIR holds only hidden files', async (context) => {
  const project = createTemporaryProject(context);
  mkdirSync(project.resolvePath('empty'));
  writeFileSync(project.resolvePath('empty/.DS_Store'), '');

  assert.equal((await buildIndex(project, { DATA_DIR: 'empty' })).is_sample, true);
});

test('uses server/data when it holds files', async (context) => {
  const project = createTemporaryProject(context);
  createRealData(project, 'server/data');

  assert.equal((await buildIndex(project)).is_sample, false);
});

test('uses DATA_DIR from the environment', async (context) => {
  const project = createTemporaryProject(context);
  createRealData(project, "London's $data");

  assert.equal((await buildIndex(project, { DATA_DIR: "London's $data" })).is_sample, false);
});

test('uses DATA_DIR from server/.env', async (context) => {
  const project = createTemporaryProject(context);
  createRealData(project, 'london');
  writeFileSync(project.resolvePath('server/.env'), `DATA_DIR=${project.resolvePath('london')}`);

  assert.equal((await buildIndex(project)).is_sample, false);
});

for (const dataDirectory of ['missing', 'server/package.json']) {
  test(`rejects DATA_DIR=${dataDirectory} in one line`, async (context) => {
    const project = createTemporaryProject(context);

    const { exitCode, output } = await project.startScript(SCRIPT_PATH, { DATA_DIR: dataDirectory }).exit;

    assert.equal(exitCode, 1);
    assert.match(output, /^DATA_DIR is .*, which is not a directory\..*\n$/);
  });
}
