import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/** @typedef {import('./geometry').LatLng} LatLng */
/** @typedef {import('../services/apiTypes').BoroughWithOutline} BoroughWithOutline */

/** @type {LatLng} */
export const CENTRAL_LONDON = { lat: 51.5074, lng: -0.1278 };

const LONDON_BOUNDS = { west: -0.52, south: 51.28, east: 0.34, north: 51.7 };

/**
 * @param {LatLng} position
 * @returns {boolean} Whether the position is inside Greater London's bounding box.
 */
export function isInLondon({ lat, lng }) {
  const { west, south, east, north } = LONDON_BOUNDS;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/**
 * @param {BoroughWithOutline[]} boroughs
 * @param {LatLng} position
 * @returns {BoroughWithOutline | undefined}
 */
export function findBoroughAt(boroughs, { lat, lng }) {
  return boroughs.find((borough) => booleanPointInPolygon([lng, lat], borough.outline));
}
