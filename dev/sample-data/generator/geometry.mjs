// Planar geometry in metres. An offset is a distance along a line from its first point.

/** @typedef {number[]} Point */

function getDistance([x1, y1], [x2, y2]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

function interpolatePoint([x1, y1], [x2, y2], fraction) {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

function subtractPoints([x1, y1], [x2, y2]) {
  return [x1 - x2, y1 - y2];
}

function getCrossProduct([x1, y1], [x2, y2]) {
  return x1 * y2 - y1 * x2;
}

/**
 * @param {Point[]} line
 * @returns {{ start: Point, end: Point, vector: Point, length: number, offset: number }[]}
 */
export function listEdges(line) {
  let offset = 0;
  return line.slice(1).map((end, index) => {
    const start = line[index];
    const edge = { start, end, vector: subtractPoints(end, start), length: getDistance(start, end), offset };
    offset += edge.length;
    return edge;
  });
}

/**
 * @param {Point[]} line
 * @returns {number}
 */
export function getLength(line) {
  return listEdges(line).reduce((total, edge) => total + edge.length, 0);
}

/**
 * @param {Point[]} line
 * @param {number} offset
 * @returns {Point}
 */
export function getPointAt(line, offset) {
  const edge = listEdges(line).findLast((candidate) => candidate.offset <= offset);
  return interpolatePoint(edge.start, edge.end, (offset - edge.offset) / edge.length);
}

/**
 * @param {Point[]} line
 * @param {number} startOffset
 * @param {number} endOffset
 * @returns {Point[]}
 */
export function sliceLine(line, startOffset, endOffset) {
  const innerEdges = listEdges(line).filter(({ offset }) => offset > startOffset && offset < endOffset);
  return [
    getPointAt(line, startOffset),
    ...innerEdges.map((edge) => edge.start),
    getPointAt(line, endOffset),
  ];
}

/**
 * @param {Point[]} line A line without sharp corners.
 * @param {number} distance Positive to the left.
 * @returns {Point[]}
 */
export function getParallelLine(line, distance) {
  return line.map((point, index) => {
    const [deltaX, deltaY] = subtractPoints(line[index + 1] ?? point, line[index - 1] ?? point);
    const scale = distance / Math.hypot(deltaX, deltaY);
    return [point[0] - deltaY * scale, point[1] + deltaX * scale];
  });
}

/**
 * @param {Point} point
 * @param {Point[]} line
 * @returns {number}
 */
export function getDistanceToLine(point, line) {
  const distances = listEdges(line).map(({ start, end, vector, length }) => {
    const [deltaX, deltaY] = subtractPoints(point, start);
    const fraction = (deltaX * vector[0] + deltaY * vector[1]) / length ** 2;
    return getDistance(point, interpolatePoint(start, end, Math.min(1, Math.max(0, fraction))));
  });
  return Math.min(...distances);
}

/**
 * @param {Point[]} line
 * @param {Point[]} otherLine
 * @returns {number[]} The offsets on `line` at which `otherLine` meets it.
 */
export function findIntersectionOffsets(line, otherLine) {
  return listEdges(line).flatMap((edge) =>
    listEdges(otherLine).flatMap((otherEdge) => {
      const startVector = subtractPoints(otherEdge.start, edge.start);
      const determinant = getCrossProduct(edge.vector, otherEdge.vector);
      const fraction = getCrossProduct(startVector, otherEdge.vector) / determinant;
      const otherFraction = getCrossProduct(startVector, edge.vector) / determinant;
      const isOnBothEdges = [fraction, otherFraction].every((value) => value >= 0 && value <= 1);
      return isOnBothEdges ? [edge.offset + fraction * edge.length] : [];
    }),
  );
}

/**
 * @template {{ bounds: number[] }} Area
 * @param {Area[]} areas
 * @param {Point} point
 * @returns {Area | undefined}
 */
export function findAreaAt(areas, [x, y]) {
  return areas.find(({ bounds: [minX, minY, maxX, maxY] }) => x >= minX && x < maxX && y >= minY && y < maxY);
}
