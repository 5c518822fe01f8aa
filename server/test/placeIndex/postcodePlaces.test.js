import assert from 'node:assert/strict';
import path from 'node:path';
import test from 'node:test';
import {
  createDistrictPlaces,
  disambiguatePlaces,
  readPostcodePlaces,
} from '../../src/placeIndex/postcodePlaces.js';
import { BOROUGHS, createPostcodeRow, createSourceDirectory } from './sourceFixtures.js';

async function readPlaces(testContext, text) {
  const directory = await createSourceDirectory(testContext, { 'nw.csv': text });
  return readPostcodePlaces([path.join(directory, 'nw.csv')], BOROUGHS);
}

function createPlace(type, name, lng) {
  return { type, name, boroughs: ['Camden'], position: [lng, 51.5] };
}

test('projects a postcode as PostGIS does', async (testContext) => {
  const [{ position }] = await readPlaces(testContext, createPostcodeRow());

  assert.deepEqual(
    position.map((degrees) => degrees.toFixed(5)),
    ['-0.12835', '51.50399'],
  );
});

const cleanRow = createPostcodeRow();

for (const [description, text] of [
  ['a byte order mark and blank rows', `\ufeff${cleanRow}\r\n\r\n,,,\r\n`],
  ['a header row', `PC,PQ,EA,NO,CY,RH,LH,CC,DC,WC\n${cleanRow}`],
  ['another spelling of the postcode', createPostcodeRow({ postcode: 'nw19br' })],
  ['a repeated row', `${cleanRow}\n${cleanRow}`],
  [
    'a postcode outside London',
    `${cleanRow}\n${createPostcodeRow({ postcode: 'WD17 1AA', boroughCode: 'E07000103' })}`,
  ],
  [
    'a postcode without a position',
    `${cleanRow}\n${createPostcodeRow({ postcode: 'NW1 9ZZ', quality: 90, easting: 0 })}`,
  ],
]) {
  test(`gives the same result with ${description}`, async (testContext) => {
    assert.deepEqual(await readPlaces(testContext, text), await readPlaces(testContext, cleanRow));
  });
}

for (const [description, text, expectedMessage] of [
  ['semicolons', cleanRow.replaceAll(',', ';'), /nw\.csv: .* has 1 of 10 comma-separated columns/],
  ['a truncated row', `${cleanRow}\nNW1 9BS,10,52`, /row "NW1 9BS" has 3 of 10/],
  ['an invalid postcode', createPostcodeRow({ postcode: 'NW1' }), /"NW1" is not a postcode/],
  ['a missing easting', createPostcodeRow({ easting: '' }), /NW1 9BR has easting 0/],
]) {
  test(`rejects a file with ${description}`, async (testContext) => {
    await assert.rejects(readPlaces(testContext, text), expectedMessage);
  });
}

test('creates each district, and the whole of a lettered one, at its central postcode', () => {
  const postcodes = [
    createPlace('postcode', 'W1A 1AA', -0.16),
    createPlace('postcode', 'W1B 1AA', -0.15),
    createPlace('postcode', 'W1C 1AA', -0.13),
  ];

  const lngsByName = Object.fromEntries(
    createDistrictPlaces(postcodes).map(({ name, position }) => [name, position[0]]),
  );

  assert.deepEqual(lngsByName, { W1: -0.15, W1A: -0.16, W1B: -0.15, W1C: -0.13 });
});

test('adds the nearest district only to names that repeat within a borough', () => {
  const postcodes = [createPlace('postcode', 'NW1 1AA', -0.13), createPlace('postcode', 'NW6 1AA', -0.19)];
  const streets = [
    createPlace('street', 'Mill Lane', -0.18),
    createPlace('street', 'Mill Lane', -0.14),
    createPlace('street', 'Parkway', -0.14),
  ];

  assert.deepEqual(
    disambiguatePlaces(streets, postcodes).map(({ district }) => district),
    ['NW6', 'NW1', undefined],
  );
});
