import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpDatabase, startApi } from '../support/api.js';
import { createLineString, createStoredRule, insertSegment, TILE_PATH } from '../support/fixtures.js';

const database = setUpDatabase();

async function getTile(t) {
  const api = await startApi(t, { pool: database.pool });
  const response = await api.get(TILE_PATH).expect(200);
  return response.body;
}

test('returns every field of a segment, with ids on its rules', async (t) => {
  const paidRule = createStoredRule({
    price_per_hour_pence: 483,
    price_per_hour_max_pence: 1130,
    max_stay_min: 120,
    no_return_min: 60,
    permit_zone: 'CA-N',
    valid_from: '2026-04-01',
    valid_to: '2027-03-31',
  });
  const unknownRule = createStoredRule({ kind: 'unknown', subtype: 'event_day' });
  const segment = await insertSegment(database.pool, {
    id: 'bay-1',
    geometry: createLineString([-0.14, 51.54], [-0.139, 51.541]),
    zone_code: 'CA-N',
    has_kerb_data: false,
    space_count: 3,
    payment_code: '14165',
    source_text: 'mon-fri 08:30-18:30, "£4.83" \\ hour\n',
    rules: [paidRule, unknownRule],
  });

  const expectedSegment = {
    ...segment,
    geometry: {
      type: 'LineString',
      coordinates: [
        [-0.14, 51.54],
        [-0.139, 51.541],
      ],
    },
    rules: [
      { id: '1', segment_id: 'bay-1', ...paidRule },
      { id: '2', segment_id: 'bay-1', ...unknownRule },
    ],
  };
  assert.deepEqual(await getTile(t), { segments: [expectedSegment], is_sample: false });
});

test('returns an empty rule list for a segment without rules', async (t) => {
  await insertSegment(database.pool, { confidence: 'none', rules: [] });

  const { segments } = await getTile(t);

  assert.deepEqual(segments[0].rules, []);
});

test('rounds coordinates to 6 decimals', async (t) => {
  await insertSegment(database.pool, {
    geometry: createLineString([-0.14000049, 51.54000051], [-0.139, 51.541]),
  });

  const { segments } = await getTile(t);

  assert.deepEqual(segments[0].geometry.coordinates[0], [-0.14, 51.540001]);
});

for (const [description, positions, expectedVertexCount] of [
  ['drops a vertex that is 0.2 m off the line', '-0.14 51.54, -0.139 51.540002, -0.138 51.54', 2],
  ['keeps a vertex that is 0.5 m off the line', '-0.14 51.54, -0.139 51.540005, -0.138 51.54', 3],
  ['keeps a line that is 0.1 m long', '-0.14 51.54, -0.14 51.540001', 2],
]) {
  test(description, async (t) => {
    await insertSegment(database.pool, { geometry: `SRID=4326;LINESTRING(${positions})` });

    const { segments } = await getTile(t);

    assert.equal(segments[0].geometry.coordinates.length, expectedVertexCount);
  });
}

test('returns the current values of an updated row', async (t) => {
  await insertSegment(database.pool);
  await database.pool.query("UPDATE segments SET confidence = 'low'");

  const { segments } = await getTile(t);

  assert.equal(segments[0].confidence, 'low');
});

for (const [description, geometry, expectedCount] of [
  ['has one end in the box', createLineString([-0.14, 51.54], [-0.12, 51.54]), 1],
  ['crosses the box with no vertex in it', createLineString([-0.15, 51.54], [-0.12, 51.54]), 1],
  ['passes outside a corner of the box', createLineString([-0.16, 51.54], [-0.14, 51.56]), 0],
  ['is far from the box', createLineString([-0.18, 51.58], [-0.17, 51.58]), 0],
]) {
  test(`${expectedCount ? 'includes' : 'excludes'} a segment that ${description}`, async (t) => {
    await insertSegment(database.pool, { geometry });

    const { segments } = await getTile(t);

    assert.equal(segments.length, expectedCount);
  });
}

test('serialises a row under the empty search_path that pg_restore sets', async (t) => {
  await insertSegment(database.pool);
  await database.pool.query("SET LOCAL search_path = ''; UPDATE public.segments SET space_count = 4");

  const { segments } = await getTile(t);

  assert.equal(segments[0].space_count, 4);
});

test('marks sample data', async (t) => {
  await database.pool.query('UPDATE dataset SET is_sample = true');

  assert.deepEqual(await getTile(t), { segments: [], is_sample: true });
});

test('returns a whole list that is larger than the cache', async (t) => {
  await insertSegment(database.pool);
  await database.pool.query(`
    INSERT INTO segments (id, borough_id, segment_type, geometry, confidence, last_verified, sources, rules)
    SELECT copy_number, borough_id, segment_type, geometry, confidence, last_verified, sources, rules
    FROM segments, generate_series(2, 3000) AS copy_number`);
  const api = await startApi(t, { pool: database.pool, cacheSizeMb: 1 });

  const response = await api.get(TILE_PATH).set('Accept-Encoding', 'identity').expect(200);

  assert.equal(response.body.segments.length, 3000);
});
