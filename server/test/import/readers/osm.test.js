import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readOsmElements } from '../../../src/import/readers/osm.js';
import { isPublicStreet } from '../../../src/import/streetTags.js';
import { collectItems, writeTemporaryFile } from '../support/files.js';
import { parseLine } from '../support/inputs.js';

const PBF = readFileSync(new URL('../fixtures/streets.osm.pbf', import.meta.url));

const STATION = { type: 'node', id: 3, tags: { railway: 'station', name: 'Millgate' } };
const STREET = { type: 'way', id: 10, tags: { highway: 'residential', name: 'Millside' } };
const CLIPPED_STREET = { type: 'way', id: 12, tags: { highway: 'residential' } };
const [WEST, EAST, NORTH] = parseLine('-0.14 51.53, -0.139 51.53, -0.138 51.531').map(([lon, lat]) => ({
  lon,
  lat,
}));

function readElements(fileName, contents) {
  const filters = { isWayIncluded: isPublicStreet, isNodeIncluded: (tags) => tags.railway === 'station' };
  return collectItems(readOsmElements(writeTemporaryFile(fileName, contents), filters));
}

function formatResponse(...elements) {
  return JSON.stringify({ elements });
}

for (const [name, fileName, contents] of [
  ['a PBF file', 'streets.osm.pbf', PBF],
  [
    'Overpass JSON whose nodes follow their ways',
    'streets.json',
    formatResponse(
      { ...STREET, nodes: [1, 2] },
      { ...CLIPPED_STREET, nodes: [2, 4] },
      { type: 'node', id: 2, ...EAST },
      { type: 'node', id: 1, ...WEST },
      { ...STATION, ...NORTH },
    ),
  ],
  [
    'Overpass JSON from "out geom"',
    'streets.json',
    formatResponse(
      { ...STATION, ...NORTH },
      { ...STREET, geometry: [WEST, EAST] },
      { ...CLIPPED_STREET, geometry: [EAST, null] },
    ),
  ],
]) {
  test(`reads the selected elements of ${name}`, async () => {
    assert.deepEqual(await readElements(fileName, contents), [
      { ...STATION, coordinates: [-0.138, 51.531] },
      { ...STREET, coordinates: parseLine('-0.14 51.53, -0.139 51.53') },
      { ...CLIPPED_STREET, coordinates: null },
    ]);
  });
}

for (const [name, contents] of Object.entries({
  truncated: PBF.subarray(0, -20),
  corrupt: Buffer.from(PBF).fill(0xff, PBF.length - 40),
  'an HTML page': '<html>Not found</html>',
})) {
  test(`refuses a PBF file that is ${name}`, async () => {
    await assert.rejects(
      readElements('streets.osm.pbf', contents),
      /streets\.osm\.pbf: the PBF data is truncated or corrupt/,
    );
  });
}

test('refuses an Overpass response that timed out', async () => {
  const response = JSON.stringify({ elements: [], remark: 'runtime error: Query timed out' });

  await assert.rejects(
    readElements('streets.json', response),
    /incomplete \(runtime error: Query timed out\)/,
  );
});

for (const [tags, expected] of [
  [{ highway: 'living_street' }, true],
  [{ highway: 'service', name: 'Mill Mews' }, true],
  [{ highway: 'residential', access: 'no', motorcar: 'yes' }, true],
  [{ highway: 'service' }, false],
  [{ highway: 'service', service: 'parking_aisle', name: 'Row A' }, false],
  [{ highway: 'motorway' }, false],
  [{ highway: 'footway', name: 'Mill Walk' }, false],
  [{ highway: 'residential', access: 'private' }, false],
  [{ highway: 'residential', area: 'yes' }, false],
]) {
  test(`isPublicStreet is ${expected} for ${JSON.stringify(tags)}`, () => {
    assert.equal(isPublicStreet(tags), expected);
  });
}
