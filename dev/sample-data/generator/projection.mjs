// Local coordinates are metres from the app's fallback position, on axes rotated from the national grid's.

const ROTATION_RADIANS = (28 * Math.PI) / 180;
const ORIGIN = { easting: 530028.75, northing: 180380.09, lng: -0.1278, lat: 51.5074 };

// A linear fit of EPSG:27700 to WGS84 at the origin, within 0.3 m up to 1 km away.
const DEGREES_PER_METRE_EAST = { lng: 14.4007e-6, lat: -0.2308e-6 };
const DEGREES_PER_METRE_NORTH = { lng: 0.3685e-6, lat: 8.9866e-6 };

function rotatePoint([x, y]) {
  const cosine = Math.cos(ROTATION_RADIANS);
  const sine = Math.sin(ROTATION_RADIANS);
  return { east: x * cosine - y * sine, north: x * sine + y * cosine };
}

/**
 * @param {number[]} point Local coordinates.
 * @returns {number[]} EPSG:27700 easting and northing, to 0.1 m.
 */
export function projectToNationalGrid(point) {
  const { east, north } = rotatePoint(point);
  return [ORIGIN.easting + east, ORIGIN.northing + north].map((metres) => Number(metres.toFixed(1)));
}

/**
 * @param {number[]} point Local coordinates.
 * @returns {number[]} Longitude and latitude, to six decimal places.
 */
export function projectToWgs84(point) {
  const { east, north } = rotatePoint(point);
  return ['lng', 'lat'].map((axis) => {
    const degrees =
      ORIGIN[axis] + east * DEGREES_PER_METRE_EAST[axis] + north * DEGREES_PER_METRE_NORTH[axis];
    return Number(degrees.toFixed(6));
  });
}

/**
 * @param {number[]} bounds Local coordinates.
 * @returns {{ type: 'MultiPolygon', coordinates: number[][][][] }} The rectangle in WGS84.
 */
export function projectBounds([minX, minY, maxX, maxY]) {
  const ring = [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
    [minX, minY],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring.map(projectToWgs84)]] };
}
