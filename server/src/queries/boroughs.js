// About 10 m.
const OUTLINE_TOLERANCE_DEGREES = 0.0001;
const OUTLINE_DECIMALS = 5;

// coverage_pct is truncated, so that 100 means every segment.
const BOROUGH_COLUMNS_SQL = `
  id,
  name,
  CASE WHEN has_complete_streets AND total > 0 THEN trunc(100.0 * (high + medium) / total, 1)::float8 END
    AS coverage_pct,
  total::integer AS segments_total,
  (high + medium)::integer AS segments_mapped,
  json_build_object('high', high, 'medium', medium, 'low', low, 'none', total - high - medium - low)
    AS confidence_counts,
  updated_at,
  sources,
  permit_zones`;

const BOROUGHS_WITH_COUNTS_SQL = `
  boroughs
  CROSS JOIN LATERAL (
    SELECT
      count(*) AS total,
      count(*) FILTER (WHERE coverage_confidence = 'high') AS high,
      count(*) FILTER (WHERE coverage_confidence = 'medium') AS medium,
      count(*) FILTER (WHERE coverage_confidence = 'low') AS low
    FROM segments
    WHERE borough_id = boroughs.id AND segment_type = 'street'
  ) AS street_counts`;

/**
 * Returns every borough by name, as the API's BoroughWithOutline.
 * @param {import('pg').Pool} pool
 * @returns {Promise<object[]>}
 */
export async function listBoroughs(pool) {
  const { rows } = await pool.query(
    `SELECT
       ${BOROUGH_COLUMNS_SQL},
       ST_AsGeoJSON(ST_Multi(ST_SimplifyPreserveTopology(boundary, $1)), $2::integer)::json AS outline
     FROM ${BOROUGHS_WITH_COUNTS_SQL}
     ORDER BY name`,
    [OUTLINE_TOLERANCE_DEGREES, OUTLINE_DECIMALS],
  );
  return rows;
}

/**
 * Returns the API's Borough, or null if no borough has this id.
 * @param {import('pg').Pool} pool
 * @param {string} boroughId
 * @returns {Promise<object | null>}
 */
export async function findBorough(pool, boroughId) {
  const { rows } = await pool.query(
    `SELECT ${BOROUGH_COLUMNS_SQL} FROM ${BOROUGHS_WITH_COUNTS_SQL} WHERE id = $1`,
    [boroughId],
  );
  return rows[0] ?? null;
}
