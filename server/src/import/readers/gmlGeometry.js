/** @typedef {Record<string, XmlElement[]> & { '#text'?: string }} XmlElement Attribute names start with `@_`. */

const POLYGON_NAMES = ['Polygon', 'PolygonPatch'];
const LINE_NAMES = ['LineString', 'Curve', 'CompositeCurve'];
const RING_NAMES = ['exterior', 'outerBoundaryIs', 'interior', 'innerBoundaryIs'];

function listChildren(element) {
  return Object.values(element).filter(Array.isArray).flat();
}

/** Returns the outermost descendants of `element` that have one of `names`. */
function findElements(element, names) {
  return Object.entries(element)
    .filter(([, children]) => Array.isArray(children))
    .flatMap(([name, children]) =>
      names.includes(name) ? children : children.flatMap((child) => findElements(child, names)),
    );
}

/**
 * Returns the first value of an attribute on `element` or below it.
 * @param {XmlElement} element
 * @param {string} name
 * @returns {string | undefined}
 */
export function findAttribute(element, name) {
  return (
    element[`@_${name}`] ??
    listChildren(element)
      .map((child) => findAttribute(child, name))
      .find(Boolean)
  );
}

function parsePosition(values) {
  const position = [Number(values[0] || NaN), Number(values[1] || NaN)];
  if (values.length > 3 || !position.every(Number.isFinite)) {
    throw new SyntaxError(`"${values.join(' ').slice(0, 40)}" is not a position`);
  }
  return position;
}

function parsePosList(posList, dimension) {
  const values = posList['#text'].match(/\S+/g) ?? [];
  if (![2, 3].includes(dimension) || values.length % dimension !== 0) {
    throw new SyntaxError(`a posList has ${values.length} values for srsDimension ${dimension}`);
  }
  return Array.from({ length: values.length / dimension }, (_, index) =>
    parsePosition(values.slice(index * dimension, (index + 1) * dimension)),
  );
}

/** Returns the positions of a line or ring. The segments of a curve are joined, and an arc keeps its control points. */
function parsePositions(element, dimension) {
  if (element.posList) {
    return parsePosList(element.posList[0], dimension);
  }
  if (element.pos) {
    return element.pos.map((pos) => parsePosition(pos['#text'].split(/\s+/)));
  }
  if (element.coordinates) {
    const tuples = element.coordinates[0]['#text'].match(/\S+/g) ?? [];
    return tuples.map((tuple) => parsePosition(tuple.split(',')));
  }
  if (element.coord) {
    return element.coord.map(({ X, Y }) => parsePosition([X?.[0]['#text'], Y?.[0]['#text']]));
  }
  return listChildren(element).flatMap((child) => parsePositions(child, dimension));
}

/**
 * Converts the areas, or else the lines, of a GML 2 or 3 feature to GeoJSON, in the file's axis order.
 * @param {XmlElement} feature
 * @returns {import('geojson').MultiPolygon | import('geojson').MultiLineString | null}
 * @throws {SyntaxError} If a position is malformed.
 */
export function parseGmlGeometry(feature) {
  const dimension = Number(findAttribute({ ...feature, boundedBy: [] }, 'srsDimension') ?? 2);

  const polygons = findElements(feature, POLYGON_NAMES);
  if (polygons.length > 0) {
    const parseRings = (polygon) =>
      RING_NAMES.flatMap((name) => polygon[name] ?? []).map((ring) => parsePositions(ring, dimension));
    return { type: 'MultiPolygon', coordinates: polygons.map(parseRings) };
  }

  const lines = findElements(feature, LINE_NAMES);
  if (lines.length > 0) {
    return { type: 'MultiLineString', coordinates: lines.map((line) => parsePositions(line, dimension)) };
  }
  return null;
}
