import assert from 'node:assert/strict';
import { utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { formatIsoDate } from '../../src/import/dataFiles.js';
import {
  ORDERS_PATH,
  setUpImporter,
  STREETS_PATH,
  writeDataDirectory,
  ZONES_PATH,
} from './support/importer.js';
import { formatOrders, formatStreets, formatZones } from './support/inputs.js';

const { getSegmentsById, importSegments, queryRows, runImport } = setUpImporter();

const SAMPLE_FILES = {
  'manifest.json': JSON.stringify({
    is_sample: true,
    files: { [ORDERS_PATH]: { retrieved_on: '2020-01-01' } },
  }),
  [ORDERS_PATH]: formatOrders([{}]),
};

async function isSampleStored() {
  return (await queryRows('SELECT is_sample FROM dataset'))[0].is_sample;
}

test('dates sample data by its import', async () => {
  const segments = await importSegments(SAMPLE_FILES);

  assert.equal(segments['islington-order-1'].last_verified, formatIsoDate(new Date()));
});

test('dates a file that the manifest omits by its modification time', async () => {
  const dataDirectory = writeDataDirectory({ [ORDERS_PATH]: formatOrders([{}]) });
  const modifiedAt = new Date(2025, 2, 4, 12);
  utimesSync(path.join(dataDirectory, ORDERS_PATH), modifiedAt, modifiedAt);

  const segments = await importSegments({}, { dataDirectory });

  assert.equal(segments['islington-order-1'].last_verified, '2025-03-04');
});

test('removes all sample data when one real borough is imported', async () => {
  await importSegments(SAMPLE_FILES);

  const segments = await importSegments({}, { boroughId: 'camden' });

  assert.deepEqual([segments, await isSampleStored()], [{}, false]);
});

test('keeps the sample, marked as such, when no real borough imports', async () => {
  const sampleSegments = await importSegments(SAMPLE_FILES);

  await runImport({ [ORDERS_PATH]: '' }, { boroughId: 'islington' });

  assert.deepEqual([await getSegmentsById(), await isSampleStored()], [sampleSegments, true]);
});

test('refuses to replace real data with the sample', async () => {
  await importSegments({});

  await assert.rejects(runImport(SAMPLE_FILES), /the database holds real data.*--force/);
});

for (const [options, expectedOutcome, expectedIsSample] of [
  [{ isOnlyIfChanged: true }, 'kept_real_data', false],
  [{ isForced: true }, 'imported', true],
]) {
  test(`the sample over real data with ${JSON.stringify(options)} is ${expectedOutcome}`, async () => {
    await importSegments({});

    const { outcome } = await runImport(SAMPLE_FILES, options);

    assert.deepEqual([outcome, await isSampleStored()], [expectedOutcome, expectedIsSample]);
  });
}

for (const [name, initialFiles, changedFiles, expectedOutcome] of [
  ['no change', {}, {}, 'unchanged'],
  ['a changed file', {}, { [STREETS_PATH]: formatStreets([{}, {}]) }, 'imported'],
  ['a changed manifest', {}, { 'manifest.json': '{"complete_boroughs":[]}' }, 'imported'],
  ['a failed borough', { [ORDERS_PATH]: '' }, {}, 'imported'],
]) {
  test(`isOnlyIfChanged after ${name} is ${expectedOutcome}`, async () => {
    const dataDirectory = writeDataDirectory(initialFiles);
    await runImport({}, { dataDirectory });
    for (const [relativePath, contents] of Object.entries(changedFiles)) {
      writeFileSync(path.join(dataDirectory, relativePath), contents);
    }

    const { outcome } = await runImport({}, { dataDirectory, isOnlyIfChanged: true });

    assert.equal(outcome, expectedOutcome);
  });
}

test("records a borough's sources, permit codes and completeness", async () => {
  const datedPaths = ['boroughs.geojson', STREETS_PATH, ORDERS_PATH, ZONES_PATH];
  const files = Object.fromEntries(
    datedPaths.map((name, index) => [name, { retrieved_on: `2026-05-0${index + 1}` }]),
  );

  await importSegments({
    'manifest.json': JSON.stringify({ complete_boroughs: ['camden'], files }),
    [ORDERS_PATH]: formatOrders([{ restriction: 'Zone B permit holders only Mon-Fri 8am-6pm' }]),
    [ZONES_PATH]: formatZones([{ code: 'C' }, { code: 'A' }]),
  });

  const [borough] = await queryRows("SELECT * FROM boroughs WHERE id = 'islington'");
  assert.deepEqual(borough.permit_zones, ['A', 'B', 'C']);
  assert.equal(borough.has_complete_streets, false);
  assert.deepEqual(
    borough.sources.map((source) => `${source.publisher} ${source.retrieved_on}`),
    [
      'Office for National Statistics 2026-05-01',
      'OpenStreetMap 2026-05-02',
      'Islington Council 2026-05-03',
      'Islington Council 2026-05-04',
    ],
  );
});
