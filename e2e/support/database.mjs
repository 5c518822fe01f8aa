export const SHARED_BAY = {
  segment_type: 'bay',
  rules: [{ kind: 'paid', days: [1, 2, 3, 4, 5], end_time: '18:30' }],
};
export const PERMIT_BAY = {
  segment_type: 'bay',
  rules: [{ kind: 'permit', days: [1, 2, 3, 4, 5], end_time: '18:30' }],
};
export const TWO_HOUR_BAY = {
  segment_type: 'bay',
  rules: [{ kind: 'paid', max_stay_min: 120, end_time: '18:30' }],
};

// Camden Square for real data. The sample lies around the app's fallback position.
const FIND_SEGMENT_SQL = `
  WITH origin AS (
    SELECT CASE WHEN is_sample THEN ST_Point(-0.1278, 51.5074, 4326) ELSE ST_Point(-0.1326, 51.54361, 4326) END AS point
    FROM dataset
  )
  SELECT id, borough_id, street_name, zone_code, payment_code, rules,
         ST_Y(ST_LineInterpolatePoint(geometry, 0.5)) AS lat,
         ST_X(ST_LineInterpolatePoint(geometry, 0.5)) AS lng
  FROM segments
  WHERE street_name IS NOT NULL
    AND NOT has_kerb_data
    AND (segment_type <> 'street' OR ST_Length(geometry::geography) > 60)
    AND jsonb_build_object('segment_type', segment_type, 'confidence', confidence, 'rules', rules) @> $1
  ORDER BY geometry <-> (SELECT point FROM origin)
  LIMIT 1`;

/** Finds the most central segment whose fields contain `pattern`, with its midpoint as `lat` and `lng`. */
export async function findSegment(pool, pattern) {
  const { rows } = await pool.query(FIND_SEGMENT_SQL, [pattern]);
  return rows[0];
}

export async function countReports(pool, note) {
  const { rowCount } = await pool.query('SELECT id FROM reports WHERE note = $1', [note]);
  return rowCount;
}
