import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { findCentralPoint, listMidpoints } from './planarGeometry.js';

const SAMPLES_PER_SIDE = 25;

/** The bounding box lets Turf reject most positions without visiting the outline. */
function createOutline({ name, geometry }) {
  const positions = geometry.coordinates.flat(geometry.type === 'Polygon' ? 1 : 2);
  const lngs = Float64Array.from(positions, ([lng]) => lng).sort();
  const lats = Float64Array.from(positions, ([, lat]) => lat).sort();
  return {
    type: 'Feature',
    properties: { name },
    geometry,
    bbox: [lngs[0], lats[0], lngs.at(-1), lats.at(-1)],
  };
}

function listGridPoints([west, south, east, north]) {
  const lats = listMidpoints(south, north, SAMPLES_PER_SIDE);
  return listMidpoints(west, east, SAMPLES_PER_SIDE).flatMap((lng) =>
    lats.map((lat) => ({ position: [lng, lat] })),
  );
}

/**
 * Returns a function that names the borough at a position, or returns undefined outside London.
 * @param {import('../import/boroughs.js').Borough[]} boroughs
 * @returns {(position: number[]) => string | undefined}
 */
export function createBoroughLocator(boroughs) {
  const outlines = boroughs.map(createOutline);
  return (position) => outlines.find((outline) => booleanPointInPolygon(position, outline))?.properties.name;
}

/**
 * @param {import('../import/boroughs.js').Borough} borough
 * @returns {import('./encodeIndex.js').SourcePlace}
 */
export function createBoroughPlace(borough) {
  const outline = createOutline(borough);
  const innerPoints = listGridPoints(outline.bbox).filter(({ position }) =>
    booleanPointInPolygon(position, outline),
  );
  const { position } = findCentralPoint(innerPoints);
  return { name: borough.name, type: 'borough', boroughs: [borough.name], position };
}
