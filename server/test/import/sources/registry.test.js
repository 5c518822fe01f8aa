import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeSource, SOURCE_REGISTRY } from '../../../src/import/sources/registry.js';

for (const [relativePath, ...expectedDescription] of [
  ['osm/extract.json', 'OpenStreetMap', 'Streets and parking tags', 'Open Database Licence 1.0'],
  ['postcodes/nw.csv', 'Ordnance Survey', 'Code-Point Open', 'Open Government Licence v3.0'],
  ['council/camden/bays.csv', 'Camden Council', 'Parking bays', 'Open Government Licence v3.0'],
  [
    'council/richmond-upon-thames/orders.gml',
    'Richmond upon Thames Council',
    'Traffic orders',
    'Licence not stated',
  ],
]) {
  test(`describes ${relativePath}`, () => {
    const { publisher, dataset, licence } = describeSource(relativePath);

    assert.deepEqual([publisher, dataset, licence], expectedDescription);
  });
}

test('refuses a path outside the layout', () => {
  assert.throws(() => describeSource('council/camden/notes.txt'), RangeError);
});

test('registers only HTTPS URLs', () => {
  const protocols = new Set(SOURCE_REGISTRY.map(({ url }) => new URL(url).protocol));

  assert.deepEqual([...protocols], ['https:']);
});
