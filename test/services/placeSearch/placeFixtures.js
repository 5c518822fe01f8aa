import { encodeIndex } from '../../../server/src/placeIndex/encodeIndex';
import { createPlaceSearch } from '../../../src/services/placeSearch/createPlaceSearch';

export function createPlace(type, name, overrides) {
  return { type, name, boroughs: ['Camden'], position: [-0.14, 51.54], ...overrides };
}

/** Uses the server's encoder, so that the tests also prove that both sides agree on the format. */
export function createIndex(places) {
  return JSON.parse(JSON.stringify(encodeIndex(places)));
}

export function createSearch(places) {
  return createPlaceSearch(() => createIndex(places));
}

export function getNames(results) {
  return results.map(({ name }) => name);
}
