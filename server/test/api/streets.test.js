import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpDatabase, startApi } from '../support/api.js';
import { createLineString, insertBorough, insertSegment } from '../support/fixtures.js';

const DEGREES_PER_LENGTH_UNIT = 0.001;

const database = setUpDatabase();

function insertStreet({ length = 1, confidence = 'medium', ...overrides }) {
  return insertSegment(database.pool, {
    segment_type: 'street',
    geometry: createLineString([-0.14, 51.54], [-0.14, 51.54 + length * DEGREES_PER_LENGTH_UNIT]),
    confidence,
    coverage_confidence: confidence,
    ...overrides,
  });
}

async function getStreets(t) {
  const api = await startApi(t, { pool: database.pool });
  const response = await api.get('/boroughs/camden/segments').expect(200);
  return response.body.streets;
}

test('lists each street name once, alphabetically in any case', async (t) => {
  for (const streetName of ['Elm Row', 'de Lacy Walk', 'Birch Way', 'Elm Row']) {
    await insertStreet({ street_name: streetName });
  }

  const streets = await getStreets(t);

  assert.deepEqual(
    streets.map((street) => street.street_name),
    ['Birch Way', 'de Lacy Walk', 'Elm Row'],
  );
});

test('leaves out unnamed streets, other boroughs and names that only a bay has', async (t) => {
  await insertBorough(database.pool, { id: 'hackney' });
  await insertStreet({ street_name: null });
  await insertStreet({ borough_id: 'hackney' });
  await insertSegment(database.pool, { segment_type: 'bay' });

  assert.deepEqual(await getStreets(t), []);
});

for (const [description, lengthsByConfidence, expectedConfidence] of [
  ['mostly high', { high: [6], none: [4] }, 'high'],
  ['high on many short segments', { high: [1, 1, 1], none: [7] }, 'none'],
  ['split evenly', { high: [2, 3], low: [5] }, 'low'],
  ['high on its largest share but under half', { high: [4], low: [3], none: [3] }, 'low'],
  ['mostly mapped, by high and medium together', { high: [3], medium: [3], none: [4] }, 'medium'],
]) {
  test(`a street that is ${description} has confidence ${expectedConfidence}`, async (t) => {
    for (const [confidence, lengths] of Object.entries(lengthsByConfidence)) {
      await Promise.all(lengths.map((length) => insertStreet({ confidence, length })));
    }

    const [street] = await getStreets(t);

    assert.equal(street.confidence, expectedConfidence);
  });
}

test("opens the midpoint of the longest segment that has the street's confidence", async (t) => {
  await insertStreet({ id: 'short-medium', length: 2 });
  await insertStreet({ id: 'long-medium', length: 4 });
  await insertStreet({ id: 'longest-none', length: 5, confidence: 'none' });

  assert.deepEqual(await getStreets(t), [
    { street_name: 'Alder Street', confidence: 'medium', segment_id: 'long-medium', lat: 51.542, lng: -0.14 },
  ]);
});

for (const [description, bayStreetName, expectedSegmentId] of [
  ['a bay of the same name', 'Alder Street', 'bay-1'],
  ['the centre line if no bay has its name', 'Alder St', 'street-1'],
]) {
  test(`a street that is high because of its bays opens ${description}`, async (t) => {
    await insertStreet({ id: 'street-1', confidence: 'medium', coverage_confidence: 'high' });
    await insertSegment(database.pool, { id: 'bay-1', street_name: bayStreetName });

    const [street] = await getStreets(t);

    assert.equal(street.segment_id, expectedSegmentId);
  });
}
