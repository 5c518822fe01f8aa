/** @typedef {{ lat: number, lng: number }} LatLng */
/** @typedef {{ west: number, south: number, east: number, north: number }} Bounds */
/** @typedef {import('../services/apiTypes').Segment['geometry']} LineString */

// Distances use a flat projection, which is accurate to well under 1% across a neighbourhood.
export const METRES_PER_DEGREE_LATITUDE = 111_260;

/**
 * @param {number} lat
 * @returns {number}
 */
export function getMetresPerDegreeLongitude(lat) {
  return METRES_PER_DEGREE_LATITUDE * Math.cos((lat * Math.PI) / 180);
}

/**
 * @param {LatLng} first
 * @param {LatLng} second
 * @returns {number}
 */
export function getDistanceMetres(first, second) {
  return Math.hypot(
    (second.lng - first.lng) * getMetresPerDegreeLongitude(first.lat),
    (second.lat - first.lat) * METRES_PER_DEGREE_LATITUDE,
  );
}

function projectOntoEdge(position, [startLng, startLat], [endLng, endLat]) {
  const lngScale = getMetresPerDegreeLongitude(position.lat) / METRES_PER_DEGREE_LATITUDE;
  const edgeX = (endLng - startLng) * lngScale;
  const edgeY = endLat - startLat;
  const squaredLength = edgeX ** 2 + edgeY ** 2;
  const dotProduct = (position.lng - startLng) * lngScale * edgeX + (position.lat - startLat) * edgeY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { lat: startLat + fraction * edgeY, lng: startLng + fraction * (endLng - startLng) };
}

/**
 * Finds the point on a line that is nearest to `position`.
 * @param {LineString} line
 * @param {LatLng} position
 * @returns {{ point: LatLng, distanceMetres: number }}
 */
export function findNearestPoint({ coordinates }, position) {
  let nearest = null;
  for (let index = 1; index < coordinates.length; index += 1) {
    const point = projectOntoEdge(position, coordinates[index - 1], coordinates[index]);
    const distanceMetres = getDistanceMetres(position, point);
    if (!nearest || distanceMetres < nearest.distanceMetres) {
      nearest = { point, distanceMetres };
    }
  }
  return nearest;
}

const boundsByLine = new WeakMap();

function getLineBounds(line) {
  if (!boundsByLine.has(line)) {
    const lngs = line.coordinates.map((coordinate) => coordinate[0]);
    const lats = line.coordinates.map((coordinate) => coordinate[1]);
    boundsByLine.set(line, {
      west: Math.min(...lngs),
      south: Math.min(...lats),
      east: Math.max(...lngs),
      north: Math.max(...lats),
    });
  }
  return boundsByLine.get(line);
}

/**
 * @param {LineString} line
 * @returns {LatLng} The point on the line nearest to the centre of its bounding box.
 */
export function getLineCentre(line) {
  const { west, south, east, north } = getLineBounds(line);
  return findNearestPoint(line, { lat: (south + north) / 2, lng: (west + east) / 2 }).point;
}

/**
 * @param {LineString} line
 * @param {Bounds} bounds
 * @returns {boolean} Whether the line's bounding box overlaps `bounds`.
 */
export function isLineInBounds(line, bounds) {
  const { west, south, east, north } = getLineBounds(line);
  return west <= bounds.east && east >= bounds.west && south <= bounds.north && north >= bounds.south;
}

/**
 * @param {LatLng} centre
 * @param {number} radiusMetres
 * @returns {Bounds}
 */
export function getBoundsAround({ lat, lng }, radiusMetres) {
  const latRadius = radiusMetres / METRES_PER_DEGREE_LATITUDE;
  const lngRadius = radiusMetres / getMetresPerDegreeLongitude(lat);
  return { west: lng - lngRadius, south: lat - latRadius, east: lng + lngRadius, north: lat + latRadius };
}

/**
 * Converts a position to the shape that react-native-maps uses.
 * @param {LatLng} position
 * @returns {{ latitude: number, longitude: number }}
 */
export function toMapCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
