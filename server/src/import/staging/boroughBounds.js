import { BRITISH_NATIONAL_GRID_SRID, listPositions, WGS84_SRID } from '../readers/feature.js';

const MARGIN_METRES = 2000;

const BOUNDS_SQL = `
  SELECT srid, ARRAY[ST_XMin(bounds), ST_YMin(bounds), ST_XMax(bounds), ST_YMax(bounds)] AS bounds
  FROM staged_boroughs, unnest($2::integer[]) AS srid, ST_Transform(ST_Expand(geometry, $3), srid) AS bounds
  WHERE id = $1`;

/** @typedef {Record<number, number[]>} BoroughBounds West, south, east and north, by SRID. */

/**
 * Returns a staged borough's bounding box, with a margin, in each supported coordinate system.
 * @param {import('pg').PoolClient} client
 * @param {string} boroughId
 * @returns {Promise<BoroughBounds>}
 */
export async function getBoroughBounds(client, boroughId) {
  const { rows } = await client.query(BOUNDS_SQL, [
    boroughId,
    [WGS84_SRID, BRITISH_NATIONAL_GRID_SRID],
    MARGIN_METRES,
  ]);
  return Object.fromEntries(rows.map((row) => [row.srid, row.bounds]));
}

/**
 * @param {number[]} position
 * @param {number[]} bounds
 * @returns {boolean}
 */
export function isWithinBounds([x, y], [west, south, east, north]) {
  return x >= west && x <= east && y >= south && y <= north;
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
  if (!positions.every((position) => isWithinBounds(position, boroughBounds[srid]))) {
    return `coordinates outside the borough when read as EPSG:${srid}`;
  }
  return null;
}
