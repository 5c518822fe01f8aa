import assert from 'node:assert/strict';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import test from 'node:test';
import { runScript } from '../support/processes.js';
import { BOROUGHS, createPostcodeRow, createSourceDirectory, createWay } from './sourceFixtures.js';

const INDEX_FILE = 'generated/placeIndex.json';
const SOURCE_FILES = {
  'manifest.json': JSON.stringify({ is_sample: true }),
  'boroughs.geojson': JSON.stringify({
    type: 'FeatureCollection',
    features: BOROUGHS.map(({ geometry, ...properties }) => ({ type: 'Feature', properties, geometry })),
  }),
  'osm/streets.json': JSON.stringify({ elements: [createWay({ name: 'Murray Street' }, -0.135, -0.13)] }),
  'postcodes/nw.csv': createPostcodeRow(),
  'postcodes/licence.txt': 'Open Government Licence',
};

function runPlaceIndex(directory, outputPath = INDEX_FILE) {
  const commandArguments = ['--data-dir', '.', '--output', outputPath, '--if-changed'];
  return runScript(['src/cli/placeIndex.js', ...commandArguments], { INIT_CWD: directory, DATABASE_URL: '' });
}

async function createIndexedDirectory(testContext) {
  const directory = await createSourceDirectory(testContext, SOURCE_FILES);
  const { exitCode, stderr } = await runPlaceIndex(directory);
  assert.equal(exitCode, 0, stderr);
  return directory;
}

async function readIndex(directory) {
  return JSON.parse(await readFile(path.join(directory, INDEX_FILE), 'utf8'));
}

test('writes an index without a database', async (testContext) => {
  const index = await readIndex(await createIndexedDirectory(testContext));

  const groups = [...index.named_places, ...index.districts, ...index.postcodes.NW1];
  assert.deepEqual(
    groups.map(({ names }) => names),
    ['Camden', 'Islington', 'Murray Street', 'NW1', '9BR'],
  );
  assert.equal(index.format_version, 1);
  assert.equal(index.is_sample, true);
});

test('--if-changed keeps a current index', async (testContext) => {
  const { stdout } = await runPlaceIndex(await createIndexedDirectory(testContext));

  assert.match(stdout, /up to date/);
});

for (const [description, relativePath, text] of [
  ['a new source file', 'postcodes/n.csv', createPostcodeRow({ postcode: 'N1 1AA' })],
  ['a change to the manifest', 'manifest.json', '{}'],
  ['damage to the index', INDEX_FILE, '{"format_ver'],
]) {
  test(`--if-changed rebuilds after ${description}`, async (testContext) => {
    const directory = await createIndexedDirectory(testContext);
    await writeFile(path.join(directory, relativePath), text);

    assert.match((await runPlaceIndex(directory)).stdout, /^Wrote /);
  });
}

for (const [description, relativePath, damageFile, expectedMessage] of [
  [
    'a truncated OSM file',
    'osm/streets.json',
    (filePath) => writeFile(filePath, '{"elem'),
    /streets\.json: /,
  ],
  ['no streets', 'osm/streets.json', (filePath) => writeFile(filePath, '{"elements":[]}'), /no named street/],
  ['no postcodes', 'postcodes/nw.csv', (filePath) => writeFile(filePath, '\n'), /no row in postcodes/],
  ['no postcode file', 'postcodes/nw.csv', rm, /postcodes: has no \.csv file/],
]) {
  test(`fails on ${description} and keeps the previous index`, async (testContext) => {
    const directory = await createIndexedDirectory(testContext);
    const previousIndex = await readIndex(directory);
    await damageFile(path.join(directory, relativePath));

    const { exitCode, stderr } = await runPlaceIndex(directory);

    assert.equal(exitCode, 1);
    assert.match(stderr, expectedMessage);
    assert.deepEqual(await readIndex(directory), previousIndex);
  });
}

test('names an output path that cannot be written', async (testContext) => {
  const { stderr } = await runPlaceIndex(await createSourceDirectory(testContext, SOURCE_FILES), 'osm');

  assert.match(stderr, /osm: cannot be written/);
});
