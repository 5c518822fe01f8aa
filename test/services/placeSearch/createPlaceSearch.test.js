import * as fc from 'fast-check';
import Fuse from 'fuse.js';
import { createPlaceSearch } from '../../../src/services/placeSearch/createPlaceSearch';
import { createIndex, createPlace, createSearch } from './placeFixtures';

const PLACES = [
  ...Array.from({ length: 2000 }, (_, index) => createPlace('street', `Park ${index} Road`)),
  createPlace('street', 'Park Road'),
  createPlace('street', 'Park Road', { position: [0.1, 51.4] }),
  createPlace('area', 'Park Royal'),
  createPlace('postcode', 'NW1 9BR'),
];
const searchPlaces = createSearch(PLACES);

afterEach(() => jest.restoreAllMocks());

test('does not load the index before the first word is typed', () => {
  const loadIndex = jest.fn();

  createPlaceSearch(loadIndex)(' ');

  expect(loadIndex).not.toHaveBeenCalled();
});

test('loads the index once', () => {
  const loadIndex = jest.fn(() => createIndex(PLACES));

  ['nw1', 'park'].forEach(createPlaceSearch(loadIndex));

  expect(loadIndex).toHaveBeenCalledTimes(1);
});

test('rejects an index of another format version', () => {
  const searchOutdatedIndex = createPlaceSearch(() => ({ format_version: 0 }));

  expect(() => searchOutdatedIndex('park')).toThrow('format_version is 0, expected 1');
});

test('returns at most 20 results, with distinct ids', () => {
  const ids = searchPlaces('park road').map(({ id }) => id);

  expect([ids.length, new Set(ids).size]).toEqual([20, 20]);
});

test.each(['p', 'road', 'the park raod'])('hands Fuse at most 300 entries for %j', (query) => {
  const setCollection = jest.spyOn(Fuse.prototype, 'setCollection');

  searchPlaces(query);

  const entryCount = setCollection.mock.calls.flatMap(([entries]) => entries).length;
  expect(entryCount).toBeGreaterThan(0);
  expect(entryCount).toBeLessThanOrEqual(300);
});

test.each([
  ['park rd', 'Park Road'],
  ['park roa', 'Park Road'],
  ['park raod', 'Park Road'],
  ['par', 'Park Royal'],
])('keeps the best match for %j among thousands', (query, expectedName) => {
  expect(searchPlaces(query)[0].name).toBe(expectedName);
});

test.each([
  ['nothing', ''],
  ['punctuation', "'.*[(\\"],
  ['another script', '東京 🚗'],
  ['a property name', '__proto__ constructor'],
  ['a long word', 'p'.repeat(200)],
  ['too many words', 'p '.repeat(13)],
  ['too many characters', 'park '.repeat(200_000)],
])('returns no results for %s', (_description, query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test('accepts any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom('park', 'rd', 'the', 'london', '1', 'nw1', '9br'),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(fc.property(fc.array(fragment), (fragments) => searchPlaces(fragments.join(' ')).length <= 20));
});
