// The order is total, so that equal data has an equal ETag. It also puts similar segments side by side,
// which compresses better.
const SEGMENT_LIST_SQL = `
  SELECT
    (SELECT is_sample FROM dataset) AS is_sample,
    string_agg(api_json, ',' ORDER BY segment_type, source_text, zone_code, street_name, id) AS segments_json
  FROM segments
  WHERE ST_Intersects(geometry, ST_MakeEnvelope($1, $2, $3, $4, 4326))`;

/**
 * Returns the API's SegmentList for a bounding box, as JSON text.
 * @param {import('pg').Pool} pool
 * @param {import('../parseBoundingBox.js').BoundingBox} boundingBox
 * @returns {Promise<string>}
 */
export async function getSegmentListJson(pool, { west, south, east, north }) {
  const { rows } = await pool.query(SEGMENT_LIST_SQL, [west, south, east, north]);
  return `{"segments":[${rows[0].segments_json ?? ''}],"is_sample":${rows[0].is_sample}}`;
}
