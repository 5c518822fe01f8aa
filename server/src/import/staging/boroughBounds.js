import { BRITISH_NATIONAL_GRID_SRID, listPositions, WGS84_SRID } from '../readers/feature.js';

const SRIDS = [WGS84_SRID, BRITISH_NATIONAL_GRID_SRID];

const BOUNDS_SQL = `
  SELECT srid, ARRAY[ST_XMin(bounds), ST_YMin(bounds), ST_XMax(bounds), ST_YMax(bounds)] AS bounds
  FROM staged_boroughs, unnest($2::integer[]) AS srid, ST_Transform(ST_Expand(geometry, $3), srid) AS bounds
  WHERE id = $1`;

/** @typedef {Record<number, number[]>} BoroughBounds West, south, east and north, by SRID. */

/**
 * Returns a staged borough's bounding box in each supported coordinate system.
 * @param {import('pg').PoolClient} client
 * @param {string} boroughId
 * @param {number} marginMetres
 * @returns {Promise<BoroughBounds>}
 */
export async function getBoroughBounds(client, boroughId, marginMetres) {
  const { rows } = await client.query(BOUNDS_SQL, [boroughId, SRIDS, marginMetres]);
  return Object.fromEntries(rows.map((row) => [row.srid, row.bounds]));
}

/**
 * Returns whether the bounding box of a WGS84 line overlaps a borough's.
 * @param {number[][]} line
 * @param {BoroughBounds} boroughBounds
 * @returns {boolean}
 */
export function isLineNearBorough(line, boroughBounds) {
  const [west, south, east, north] = boroughBounds[WGS84_SRID];
  return (
    line.some(([longitude]) => longitude >= west) &&
    line.some(([longitude]) => longitude <= east) &&
    line.some(([, latitude]) => latitude >= south) &&
    line.some(([, latitude]) => latitude <= north)
  );
}

/**
 * Returns why a feature cannot be placed in a borough, or null if it can.
 * @param {import('../readers/feature.js').Feature} feature
 * @param {BoroughBounds} boroughBounds
 * @returns {string | null}
 */
export function findGeometryFault({ geometry, srid }, boroughBounds) {
  const positions = geometry ? listPositions(geometry) : [];
  if (positions.length === 0) {
    return 'no geometry';
  }
  const [west, south, east, north] = boroughBounds[srid];
  if (positions.some(([x, y]) => x < west || x > east || y < south || y > north)) {
    return `coordinates outside the borough when read as EPSG:${srid}`;
  }
  return null;
}
