import { assertFormatVersion, readPlace } from './indexFormat';
import { searchNames } from './nameSearch';
import { normaliseLines } from './normaliseText';
import { isPostcodeQuery, searchPostcodes } from './postcodeSearch';
import { buildWordIndex } from './wordIndex';

const MAX_RESULT_COUNT = 20;
const MAX_QUERY_LENGTH = 200;
const MAX_NAME_WORD_COUNT = 12;

/**
 * Creates the synchronous search over the bundled place index.
 * @param {() => import('./indexFormat').PlaceIndex} loadIndex Called once, on the first search.
 * @returns {(query: string) => import('./indexFormat').Place[]} The best matches first; none outside London.
 */
export function createPlaceSearch(loadIndex) {
  let index;
  let wordIndex;

  function searchEntries(words) {
    if (isPostcodeQuery(words)) {
      return searchPostcodes(index, words);
    }
    if (words.length > MAX_NAME_WORD_COUNT) {
      return [];
    }
    wordIndex ??= buildWordIndex(index.named_places);
    // Letters alone, such as "nw" or "se", may also be the start of a postcode.
    return searchNames({ index, wordIndex }, words).concat(searchPostcodes(index, words));
  }

  return function searchPlaces(query) {
    const words = query.length > MAX_QUERY_LENGTH ? [] : normaliseLines(query).flat();
    if (words.length === 0) {
      return [];
    }
    index ??= loadIndex();
    assertFormatVersion(index);
    return searchEntries(words)
      .slice(0, MAX_RESULT_COUNT)
      .map((entry) => readPlace(index, entry));
  };
}
