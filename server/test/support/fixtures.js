import { randomUUID } from 'node:crypto';

/** The path of a zoom-15 tile that contains the default segment. */
export const TILE_PATH = '/segments?bbox=-0.142822,51.536086,-0.131836,51.542919';

// PostGIS parses a geometry column from its EWKT text.
async function insertRow(pool, tableName, row) {
  const columns = Object.keys(row).join(', ');
  await pool.query(
    `INSERT INTO ${tableName} (${columns}) SELECT ${columns} FROM json_populate_record(NULL::${tableName}, $1)`,
    [row],
  );
  return row;
}

/** Returns a rule as it is stored, without `id` and `segment_id`. */
export function createStoredRule(overrides) {
  return {
    kind: 'paid',
    subtype: null,
    days: [1, 2, 3, 4, 5],
    start_time: '08:30',
    end_time: '18:30',
    price_per_hour_pence: null,
    price_per_hour_max_pence: null,
    max_stay_min: null,
    no_return_min: null,
    permit_zone: null,
    valid_from: null,
    valid_to: null,
    ...overrides,
  };
}

export function createLineString(...positions) {
  return `SRID=4326;LINESTRING(${positions.map((position) => position.join(' ')).join(',')})`;
}

export function insertBorough(pool, overrides) {
  return insertRow(pool, 'boroughs', {
    id: 'camden',
    name: 'Camden',
    boundary: 'SRID=4326;MULTIPOLYGON(((-0.2 51.5,-0.1 51.5,-0.1 51.6,-0.2 51.6,-0.2 51.5)))',
    ...overrides,
  });
}

export function insertSegment(pool, overrides) {
  return insertRow(pool, 'segments', {
    id: randomUUID(),
    borough_id: 'camden',
    segment_type: 'bay',
    street_name: 'Alder Street',
    geometry: createLineString([-0.14, 51.54], [-0.1398, 51.5401]),
    confidence: 'high',
    last_verified: '2027-01-04',
    sources: ['council_order'],
    rules: [createStoredRule()],
    ...overrides,
  });
}

export function createReport(overrides) {
  return {
    id: randomUUID(),
    install_id: '7b0c6d0e-52a1-4f6b-9c3d-8e1f2a4b5c6d',
    segment_id: 'bay-1',
    issue_type: 'wrong_hours',
    created_at: '2027-01-05T14:20:00Z',
    ...overrides,
  };
}

export function insertReport(pool, overrides) {
  return insertRow(
    pool,
    'reports',
    createReport({ borough_id: 'camden', street_name: 'Alder Street', note: '', ...overrides }),
  );
}

export async function listStoredReports(pool) {
  const { rows } = await pool.query('SELECT * FROM reports ORDER BY received_at');
  return rows;
}
