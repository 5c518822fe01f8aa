const PLACES = [
  { name: 'Camden Town', type: 'area', area: 'Camden', lat: 51.5392, lng: -0.1426 },
  { name: 'Camden Road station', type: 'station', area: 'Camden', lat: 51.5418, lng: -0.1387 },
  { name: 'Murray Street', type: 'street', area: 'Camden', lat: 51.5436, lng: -0.1336 },
  { name: 'Brixton', type: 'area', area: 'Lambeth', lat: 51.4626, lng: -0.1147 },
  { name: 'NW1 9BR', type: 'postcode', area: 'Camden', lat: 51.543613, lng: -0.132598 },
].map((place) => ({ id: `${place.type}:${place.name}`, ...place }));

function toSearchKey(text) {
  return text.toLowerCase().replace(/\s/g, '');
}

/**
 * Returns the fixed places whose name starts with `query`, ignoring case and spaces.
 * @param {string} query
 * @returns {import('../../src/services/placeSearch/indexFormat').Place[]}
 */
export function searchPlaces(query) {
  const prefix = toSearchKey(query);
  return prefix === '' ? [] : PLACES.filter((place) => toSearchKey(place.name).startsWith(prefix));
}
