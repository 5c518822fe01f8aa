/** @typedef {{ top: number, bottom: number }} Padding */

/**
 * Moves the camera as Google's map does: its centre lies midway between the paddings.
 * @param {import('leaflet').Map} map
 * @param {import('react-native-maps').Camera} camera
 * @param {Padding} padding
 * @returns {void}
 */
export function applyCamera(map, { center, zoom }, padding) {
  const target = map.project([center.latitude, center.longitude], zoom);
  const viewCentre = target.add([0, (padding.bottom - padding.top) / 2]);
  map.setView(map.unproject(viewCentre, zoom), zoom, { animate: false });
}

/**
 * Returns the region inside the paddings, as react-native-maps reports it.
 * @param {import('leaflet').Map} map
 * @param {Padding} padding
 * @returns {import('react-native-maps').Region}
 */
export function getRegion(map, padding) {
  const size = map.getSize();
  const northWest = map.containerPointToLatLng([0, padding.top]);
  const southEast = map.containerPointToLatLng([size.x, size.y - padding.bottom]);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lng + southEast.lng) / 2,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}
