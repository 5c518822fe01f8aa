import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpDatabase, startApi } from '../support/api.js';
import { insertBorough, insertSegment } from '../support/fixtures.js';

const database = setUpDatabase();

async function insertStreets(boroughId, countsByConfidence) {
  for (const [confidence, streetCount] of Object.entries(countsByConfidence)) {
    await database.pool.query(
      `INSERT INTO segments
         (id, borough_id, segment_type, geometry, confidence, coverage_confidence, last_verified, sources)
       SELECT gen_random_uuid(), $1, 'street', 'LINESTRING(0 51.5, 0 51.501)', 'none', $2, '2027-01-04', '{osm}'
       FROM generate_series(1, $3)`,
      [boroughId, confidence, streetCount],
    );
  }
}

async function getBody(t, path) {
  const api = await startApi(t, { pool: database.pool });
  const response = await api.get(path).expect(200);
  return response.body;
}

test('acceptance check 10: a borough with 800 of 1,000 segments mapped has 80% coverage', async (t) => {
  const source = {
    publisher: 'Hackney Council',
    dataset: 'Zones',
    licence: 'Not stated',
    attribution: '© Hackney Council',
    retrieved_on: '2027-01-04',
  };
  const borough = {
    id: 'hackney',
    name: 'Hackney',
    sources: [source],
    permit_zones: ['A', 'B'],
    updated_at: '2027-01-04T03:00:00.000Z',
  };
  await insertBorough(database.pool, borough);
  await insertStreets('hackney', { high: 500, medium: 300, low: 150, none: 50 });

  assert.deepEqual(await getBody(t, '/boroughs/hackney'), {
    ...borough,
    coverage_pct: 80,
    segments_total: 1000,
    segments_mapped: 800,
    confidence_counts: { high: 500, medium: 300, low: 150, none: 50 },
  });
});

test("counts only the borough's own street segments", async (t) => {
  await insertBorough(database.pool, { id: 'hackney' });
  await insertStreets('hackney', { high: 1 });
  await insertStreets('camden', { none: 1 });
  await insertSegment(database.pool, { segment_type: 'bay' });
  await insertSegment(database.pool, { segment_type: 'line' });

  const borough = await getBody(t, '/boroughs/camden');

  assert.deepEqual(borough.confidence_counts, { high: 0, medium: 0, low: 0, none: 1 });
});

for (const [description, hasCompleteStreets, streetCounts, expectedPercentage] of [
  ['is rounded down', true, { high: 2, none: 1 }, 66.6],
  ['is 0 with no mapped street', true, { low: 1 }, 0],
  ['is null with no streets', true, {}, null],
  ['is null with an incomplete street network', false, { high: 1 }, null],
]) {
  test(`coverage_pct ${description}`, async (t) => {
    await insertBorough(database.pool, { id: 'barnet', has_complete_streets: hasCompleteStreets });
    await insertStreets('barnet', streetCounts);

    const borough = await getBody(t, '/boroughs/barnet');

    assert.equal(borough.coverage_pct, expectedPercentage);
  });
}

test('lists boroughs by name, each with its coverage', async (t) => {
  await insertBorough(database.pool, { id: 'barnet', name: 'Barnet' });
  await insertStreets('camden', { medium: 1, none: 1 });

  const { boroughs } = await getBody(t, '/boroughs');

  assert.deepEqual(
    boroughs.map((borough) => `${borough.name} ${borough.coverage_pct}`),
    ['Barnet null', 'Camden 50'],
  );
});

test('drops a vertex that moves the outline by a metre', async (t) => {
  const boundary = 'SRID=4326;MULTIPOLYGON(((0 51.5,0.05 51.50001,0.1 51.5,0.1 51.6,0 51.5)))';
  await insertBorough(database.pool, { id: 'barnet', name: 'Barnet', boundary });

  const { boroughs } = await getBody(t, '/boroughs');

  const [[ring]] = boroughs[0].outline.coordinates;
  assert.equal(ring.join(' '), '0,51.5 0.1,51.5 0.1,51.6 0,51.5');
});
