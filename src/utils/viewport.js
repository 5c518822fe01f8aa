import { getMetresPerDegreeLongitude, METRES_PER_DEGREE_LATITUDE } from './geometry';

/** @typedef {{ centre: import('./geometry').LatLng, zoom: number }} Camera */

// At zoom 0, Google's map is 256 points wide.
const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 256;

/**
 * Converts the region that the map reports, which excludes its padding.
 * @param {import('react-native-maps').Region} region
 * @param {number} width The map's width in points.
 * @returns {Camera}
 */
export function getCameraFromRegion({ latitude, longitude, longitudeDelta }, width) {
  const zoom = Math.log2((DEGREES_PER_POINT_AT_ZOOM_0 * width) / longitudeDelta);
  return { centre: { lat: latitude, lng: longitude }, zoom };
}

/**
 * @param {Camera} camera
 * @returns {number}
 */
export function getMetresPerPoint({ centre, zoom }) {
  return (DEGREES_PER_POINT_AT_ZOOM_0 / 2 ** zoom) * getMetresPerDegreeLongitude(centre.lat);
}

/**
 * Returns the area that the whole map shows. The camera's centre lies midway between the paddings.
 * @param {Camera} camera
 * @param {{ width: number, height: number }} size
 * @param {{ top: number, bottom: number }} [padding]
 * @returns {import('./geometry').Bounds}
 */
export function getVisibleBounds(camera, { width, height }, padding = { top: 0, bottom: 0 }) {
  const { lat, lng } = camera.centre;
  const latPerPoint = getMetresPerPoint(camera) / METRES_PER_DEGREE_LATITUDE;
  const lngPerPoint = getMetresPerPoint(camera) / getMetresPerDegreeLongitude(lat);
  const centreY = (height + padding.top - padding.bottom) / 2;
  return {
    west: lng - (width / 2) * lngPerPoint,
    east: lng + (width / 2) * lngPerPoint,
    north: lat + centreY * latPerPoint,
    south: lat - (height - centreY) * latPerPoint,
  };
}
