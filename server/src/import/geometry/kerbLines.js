import { BRITISH_NATIONAL_GRID_SRID, WGS84_SRID } from '../readers/feature.js';
import { getCentreLine } from './centreLine.js';
import { joinStrokes } from './joinStrokes.js';
import { getLength, removeRepeatedPositions } from './plane.js';

// The degree's figures are for London's latitude.
const METRES_PER_UNIT = { [WGS84_SRID]: [69_400, 111_250], [BRITISH_NATIONAL_GRID_SRID]: [1, 1] };
// A loose stroke up to this length divides two spaces. A longer one is a separate stretch of the bay.
const MAX_DIVIDER_LENGTH_METRES = 8;
const MIN_LINE_LENGTH_METRES = 0.01;

/**
 * @typedef {object} KerbLine
 * @property {number[][]} line
 * @property {number} halfDepthMetres How far the bay extends to each side of `line`. Zero if unknown.
 */

function listStrokes(geometry) {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'Polygon':
      return geometry.coordinates.slice(0, 1);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap((rings) => rings.slice(0, 1));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listStrokes);
    default:
      return [];
  }
}

function reduceOutlines(strokes) {
  return joinStrokes(strokes)
    .sort((first, second) => getLength(second) - getLength(first))
    .filter((outline, index) => index === 0 || getLength(outline) > MAX_DIVIDER_LENGTH_METRES)
    .map(getCentreLine)
    .filter(({ line }) => getLength(line) >= MIN_LINE_LENGTH_METRES);
}

/**
 * Reduces a record's geometry to one line for each stretch of kerb that it covers. A bay or an area gives the
 * line along its middle. The line of a waiting restriction stays as drawn, since it may turn a street corner.
 * @param {import('geojson').Geometry} geometry
 * @param {{ srid: number, isBay: boolean }} options
 * @returns {KerbLine[]} In the coordinate system of `geometry`, a bay's largest first.
 */
export function reduceToKerbLines(geometry, { srid, isBay }) {
  const [xScale, yScale] = METRES_PER_UNIT[srid];
  const strokes = listStrokes(geometry)
    .map((stroke) => removeRepeatedPositions(stroke.map(([x, y]) => [x * xScale, y * yScale])))
    .filter((stroke) => stroke.length >= 2);

  const isOutline = isBay || geometry.type.endsWith('Polygon');
  const kerbLines = isOutline
    ? reduceOutlines(strokes)
    : strokes.map((line) => ({ line, halfDepthMetres: 0 }));
  return kerbLines.map(({ line, halfDepthMetres }) => ({
    line: line.map(([x, y]) => [x / xScale, y / yScale]),
    halfDepthMetres,
  }));
}
