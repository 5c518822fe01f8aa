export const WGS84_SRID = 4326;
export const BRITISH_NATIONAL_GRID_SRID = 27700;

/**
 * @typedef {object} Feature
 * @property {Record<string, unknown>} properties Keys are normalised; values are as in the file.
 * @property {import('geojson').Geometry | null} geometry Longitude or easting first.
 * @property {number} srid
 * @property {string} location For error messages, such as `line 12` or `feature 3`.
 */

/**
 * Converts a field name to snake case: `EPSG:4326 GeoJSON Geometry` to `epsg_4326_geojson_geometry`.
 * @param {string} name
 * @returns {string}
 */
export function normaliseFieldName(name) {
  return name
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^_|_$/g, '');
}

/**
 * Returns a copy of `properties` with normalised keys.
 * @param {Record<string, unknown>} properties
 * @returns {Record<string, unknown>}
 */
export function normaliseProperties(properties) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [normaliseFieldName(name), value]),
  );
}

/**
 * Returns the SRID of a coordinate system name in EPSG, URN or URL form.
 * @param {string} srsName
 * @returns {number}
 * @throws {RangeError} If it is neither EPSG:27700 nor EPSG:4326.
 */
export function parseSrsName(srsName) {
  if (/\b27700$/.test(srsName)) {
    return BRITISH_NATIONAL_GRID_SRID;
  }
  if (/\b(4326|CRS:?84)$/i.test(srsName)) {
    return WGS84_SRID;
  }
  throw new RangeError(`coordinate system "${srsName}" is not supported; use EPSG:27700 or EPSG:4326`);
}

/**
 * Returns every position of a geometry.
 * @param {import('geojson').Geometry} geometry
 * @returns {number[][]}
 */
export function listPositions(geometry) {
  if (geometry.type === 'GeometryCollection') {
    return geometry.geometries.flatMap(listPositions);
  }
  const flatten = (coordinates) =>
    typeof coordinates[0] === 'number' ? [coordinates] : coordinates.flatMap(flatten);
  return flatten(geometry.coordinates);
}
