// A street's confidence is the best that more than half of its length reaches, so that one well-mapped
// stretch does not speak for the rest. Lengths are whole centimetres, so that an even split is an exact tie.
// The segment to open has that confidence itself where possible, so that its sheet agrees with the list.
const STREET_LIST_SQL = `
  WITH named_segments AS (
    SELECT
      id,
      street_name,
      segment_type,
      confidence,
      coverage_confidence,
      geometry,
      greatest(round(100 * ST_Length(geometry::geography, use_spheroid => false)), 1) AS length_cm
    FROM segments
    WHERE borough_id = $1 AND street_name IS NOT NULL
  ),
  cumulative_lengths AS (
    SELECT
      street_name,
      coverage_confidence,
      sum(sum(length_cm)) OVER (PARTITION BY street_name ORDER BY coverage_confidence DESC) AS cumulative_cm,
      sum(sum(length_cm)) OVER (PARTITION BY street_name) AS total_cm
    FROM named_segments
    WHERE segment_type = 'street'
    GROUP BY street_name, coverage_confidence
  ),
  streets AS (
    SELECT street_name, max(coverage_confidence) AS confidence
    FROM cumulative_lengths
    WHERE cumulative_cm > total_cm / 2
    GROUP BY street_name
  ),
  streets_with_segment AS (
    SELECT DISTINCT ON (street_name) street_name, streets.confidence, segment.id AS segment_id, segment.geometry
    FROM streets
    JOIN named_segments AS segment USING (street_name)
    WHERE streets.confidence IN (segment.confidence, segment.coverage_confidence)
    ORDER BY street_name, segment.confidence = streets.confidence DESC, segment.length_cm DESC, segment.id
  )
  SELECT
    street_name,
    confidence,
    segment_id,
    round(ST_Y(midpoint)::numeric, 6)::float8 AS lat,
    round(ST_X(midpoint)::numeric, 6)::float8 AS lng
  FROM streets_with_segment, ST_LineInterpolatePoint(geometry, 0.5) AS midpoint
  ORDER BY lower(street_name), street_name`;

/**
 * Returns one API Street for each street name in a borough, in alphabetical order.
 * @param {import('pg').Pool} pool
 * @param {string} boroughId
 * @returns {Promise<object[]>}
 */
export async function listStreets(pool, boroughId) {
  const { rows } = await pool.query(STREET_LIST_SQL, [boroughId]);
  return rows;
}
