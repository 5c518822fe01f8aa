import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BAYS_PATH,
  ISLINGTON,
  ORDERS_PATH,
  setUpImporter,
  STREETS_PATH,
  ZONES_PATH,
} from './support/importer.js';
import { formatAreas, formatCamdenBays, formatOrders, formatStreets, formatZones } from './support/inputs.js';

const { getSegmentsById, importSegments, queryRows, runImport } = setUpImporter();

const CAMDEN_FILES = { [BAYS_PATH]: formatCamdenBays([{ line: '1100 4, 1120 4' }]) };
const ORDERS = formatOrders(Array(4).fill({}));
const ISLINGTON_FILES = {
  [STREETS_PATH]: formatStreets(Array(4).fill({})),
  [ORDERS_PATH]: ORDERS,
  [ZONES_PATH]: formatZones([{}]),
};

for (const [name, changedFiles, expectedMessage] of [
  ['an empty file', { [ORDERS_PATH]: '' }, /orders\.gml: the file is empty/],
  ['a truncated file', { [ORDERS_PATH]: ORDERS.slice(0, -100) }, /orders\.gml: .*truncated/],
  ['a file without records', { [ORDERS_PATH]: formatOrders([]) }, /orders\.gml: the file has no records/],
  [
    'a renamed field',
    { [ORDERS_PATH]: ORDERS.replaceAll('pm_id', 'ref') },
    /required fields are missing: pm_id/,
  ],
  [
    'a bad date',
    { [ORDERS_PATH]: formatOrders([{}, { date_to: 'soon' }]) },
    /orders\.gml: feature 2: date_to "soon"/,
  ],
  [
    'the wrong coordinate system',
    { [ORDERS_PATH]: ORDERS.replaceAll('EPSG:4326', 'EPSG:27700') },
    /4 of 4 records are unusable \(coordinates outside/,
  ],
  [
    'text that cannot be stored',
    { [ZONES_PATH]: formatZones([{ hours: '\uD800' }]) },
    /zones\.geojson: a value cannot be stored/,
  ],
  [
    'two zone files',
    { 'council/islington/zones.gml': ORDERS },
    /zones\.gml: .*zones\.geojson holds the same dataset/,
  ],
  [
    'under half of its orders',
    { [ORDERS_PATH]: formatOrders([{}]) },
    /orders\.gml: .* fell from 4 to 1.*--force/,
  ],
  [
    'under half of its streets',
    { [STREETS_PATH]: formatStreets([{}]) },
    /streets\.json: .* fell from 4 to 1/,
  ],
]) {
  test(`keeps a borough that has ${name}, and imports the next`, async () => {
    const previousSegments = await importSegments(ISLINGTON_FILES);

    const { failures } = await runImport({ ...ISLINGTON_FILES, ...CAMDEN_FILES, ...changedFiles });

    const { 'camden-bay-1': camdenBay, ...islingtonSegments } = await getSegmentsById();
    assert.match(failures[0].message, expectedMessage);
    assert.deepEqual(islingtonSegments, previousSegments);
    assert.equal(camdenBay.confidence, 'high');
  });
}

for (const [name, changedFiles, expectedMessage] of [
  ['the OSM file is truncated', { [STREETS_PATH]: '{"elements":[' }, /streets\.json: cannot be read as JSON/],
  [
    'the OSM file has no streets',
    { [STREETS_PATH]: formatStreets([]) },
    /streets\.json: the file has no street/,
  ],
  [
    'a boundary is not in degrees',
    { 'boroughs.geojson': formatAreas([ISLINGTON]).replaceAll(',51.', ',180000.') },
    /not a polygon in EPSG:4326/,
  ],
  ['a borough has gone', { 'boroughs.geojson': formatAreas([ISLINGTON]) }, /boroughs are missing \(camden\)/],
  [
    'the manifest has a bad date',
    { 'manifest.json': '{"files":{"a":{"retrieved_on":"May"}}}' },
    /manifest\.json: files\.a\.retrieved_on/,
  ],
]) {
  test(`changes nothing if ${name}`, async () => {
    await importSegments(ISLINGTON_FILES);
    const previousDataset = await queryRows('SELECT * FROM dataset');

    await assert.rejects(runImport({ ...ISLINGTON_FILES, ...changedFiles }), expectedMessage);

    assert.deepEqual(await queryRows('SELECT * FROM dataset'), previousDataset);
  });
}

test('refuses a borough whose zones file has gone', async () => {
  await importSegments({ [ZONES_PATH]: formatZones([{}]) });

  const { failures } = await runImport({});

  assert.match(failures[0].message, /zones in islington fell from 1 to 0/);
});

for (const [name, orderCount, options] of [
  ['half of the previous records', 2, {}],
  ['under half of the previous records when forced', 1, { isForced: true }],
]) {
  test(`accepts ${name}`, async () => {
    await importSegments({ [ORDERS_PATH]: ORDERS });

    const segments = await importSegments(
      { [ORDERS_PATH]: formatOrders(Array(orderCount).fill({})) },
      options,
    );

    assert.equal(Object.keys(segments).filter((id) => id.includes('-order-')).length, orderCount);
  });
}

test('gives the same segments when the same files are imported again', async () => {
  const previousSegments = await importSegments(ISLINGTON_FILES);

  assert.deepEqual(await importSegments(ISLINGTON_FILES), previousSegments);
});

test('imports only the selected borough', async () => {
  const segments = await importSegments({ ...ISLINGTON_FILES, ...CAMDEN_FILES }, { boroughId: 'camden' });

  assert.deepEqual(Object.keys(segments), ['camden-bay-1']);
});

test('refuses an unknown borough id', async () => {
  await assert.rejects(runImport({}, { boroughId: 'Camden' }), /"Camden"\. Use one of: islington, camden/);
});

test('reports a council directory that names no borough', async () => {
  const { failures } = await runImport({ 'council/islingtn/orders.gml': ORDERS });

  assert.match(failures[0].message, /islingtn: no borough in boroughs\.geojson has this id/);
});

test('lists a borough whose first import fails, without a coverage figure', async () => {
  await runImport({ [ORDERS_PATH]: '' });

  assert.deepEqual(await queryRows('SELECT id, has_complete_streets FROM boroughs ORDER BY id'), [
    { id: 'camden', has_complete_streets: true },
    { id: 'islington', has_complete_streets: false },
  ]);
});
