import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readGeoJsonFeatures } from '../../../src/import/readers/geoJson.js';
import { collectItems, writeTemporaryFile } from '../support/files.js';

const POINT = { type: 'Point', coordinates: [-0.14, 51.53] };

function formatCollection(overrides) {
  const features = [{ type: 'Feature', properties: { 'ZONES.Zone Code_': 'A' }, geometry: POINT }];
  return JSON.stringify({ type: 'FeatureCollection', features, ...overrides });
}

function readFeatures(contents) {
  return collectItems(readGeoJsonFeatures(writeTemporaryFile('zones.geojson', contents)));
}

test('reads a file with a byte order mark, and normalises its field names', async () => {
  assert.deepEqual(await readFeatures(`\uFEFF${formatCollection()}`), [
    { properties: { zones_zone_code: 'A' }, geometry: POINT, srid: 4326, location: 'feature 1' },
  ]);
});

test('takes the coordinate system from a crs member', async () => {
  const [feature] = await readFeatures(
    formatCollection({ crs: { properties: { name: 'urn:ogc:def:crs:EPSG::27700' } } }),
  );

  assert.equal(feature.srid, 27700);
});

for (const [name, contents, expectedMessage] of [
  ['a truncated file', formatCollection().slice(0, -5), /zones\.geojson: cannot be read as JSON/],
  ["a server's error", '{"error":{"code":400}}', /type: .*"FeatureCollection"/],
  [
    'one page of a longer ArcGIS result',
    formatCollection({ properties: { exceededTransferLimit: true } }),
    /only the first page/,
  ],
  [
    'text as a coordinate',
    formatCollection().replace('51.53', '"north"'),
    /features\.0\.geometry\.coordinates\.1/,
  ],
]) {
  test(`refuses ${name}`, async () => {
    await assert.rejects(readFeatures(contents), { name: 'FileError', message: expectedMessage });
  });
}
