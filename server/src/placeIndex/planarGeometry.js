// At London's latitude. The error across London is under 1%.
const METRES_PER_DEGREE_LNG = 69_400;
const METRES_PER_DEGREE_LAT = 111_300;
const SAMPLE_INTERVAL_METRES = 40;

/**
 * @param {number[]} position Longitude, latitude.
 * @returns {number[]} Metres east and north.
 */
export function convertToMetres([lng, lat]) {
  return [lng * METRES_PER_DEGREE_LNG, lat * METRES_PER_DEGREE_LAT];
}

function getDistanceMetres([startLng, startLat], [endLng, endLat]) {
  return Math.hypot(...convertToMetres([endLng - startLng, endLat - startLat]));
}

/**
 * Returns positions along a line, at most 40 m apart. The vertices alone would put a straight street's centre
 * at one of its junctions.
 * @param {number[][]} vertices
 * @returns {number[][]}
 */
export function sampleLine(vertices) {
  return vertices.slice(1).flatMap((end, edgeIndex) => {
    const start = vertices[edgeIndex];
    const sampleCount = Math.ceil(getDistanceMetres(start, end) / SAMPLE_INTERVAL_METRES);
    const lats = listMidpoints(start[1], end[1], sampleCount);
    return listMidpoints(start[0], end[0], sampleCount).map((lng, index) => [lng, lats[index]]);
  });
}

/**
 * Divides a range into `count` equal parts and returns the middle of each.
 * @param {number} start
 * @param {number} end
 * @param {number} count
 * @returns {number[]}
 */
export function listMidpoints(start, end, count) {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * (index + 0.5)) / count);
}

/**
 * @template {{ position: number[] }} Point
 * @param {Point[]} points At least one.
 * @param {number[]} position
 * @returns {Point}
 */
export function findNearestPoint(points, position) {
  const distances = points.map((point) => getDistanceMetres(point.position, position));
  const minDistance = distances.reduce((minimum, distance) => Math.min(minimum, distance));
  return points[distances.indexOf(minDistance)];
}

/**
 * Returns the point nearest to the mean of all. Unlike the mean, it lies on a curved street or within a
 * concave borough.
 * @template {{ position: number[] }} Point
 * @param {Point[]} points At least one.
 * @returns {Point}
 */
export function findCentralPoint(points) {
  const meanLng = points.reduce((sum, { position }) => sum + position[0], 0) / points.length;
  const meanLat = points.reduce((sum, { position }) => sum + position[1], 0) / points.length;
  return findNearestPoint(points, [meanLng, meanLat]);
}
