import { getDistanceMetres } from '../../utils/geometry';
import { readPosition } from './indexFormat';
import { findWholeNames } from './nameMatching';
import { rankEntries } from './nameRanking';
import { isPostcodeQuery, searchPostcodes } from './postcodeSearch';

const LOCALITY_WORD_COUNTS = [1, 2, 3];
const LOCALITY_RADIUS_METRES = 2000;
const MAX_CENTRE_COUNT = 20;

function listSplits(terms) {
  return LOCALITY_WORD_COUNTS.filter((wordCount) => wordCount < terms.length).map((wordCount) => ({
    nameTerms: terms.slice(0, -wordCount),
    localityTerms: terms.slice(-wordCount),
  }));
}

function findLocalities({ index, wordIndex }, terms, findMatches) {
  const words = terms.map(({ text }) => text);
  if (isPostcodeQuery(words)) {
    return searchPostcodes(index, words).slice(0, 1);
  }
  return findMatches(wordIndex, terms).filter(({ group }) => group.type !== 'street');
}

function filterByLocality(index, entries, localities) {
  const boroughNames = localities.filter(({ group }) => group.type === 'borough').map(({ name }) => name);
  const centres = localities
    .filter(({ group }) => group.type !== 'borough')
    .slice(0, MAX_CENTRE_COUNT)
    .map((entry) => readPosition(index, entry));
  return entries.filter((entry) => {
    const position = readPosition(index, entry);
    return (
      localities.some(({ name }) => name === entry.group.district) ||
      entry.group.boroughs.some((name) => boroughNames.includes(name)) ||
      centres.some((centre) => getDistanceMetres(position, centre) <= LOCALITY_RADIUS_METRES)
    );
  });
}

/**
 * Reads the query as a name followed by a borough, neighbourhood, station or postal district:
 * "high street barnet", "church road sw19".
 * @param {import('./nameSearch').Indexes} indexes
 * @param {import('./queryTerms').Term[]} terms
 * @param {typeof findWholeNames} findMatches Matches each of the two parts.
 * @returns {import('./wordIndex').NamedEntry[]}
 */
export function searchWithinLocality(indexes, terms, findMatches) {
  for (const { nameTerms, localityTerms } of listSplits(terms)) {
    const localities = findLocalities(indexes, localityTerms, findMatches);
    if (localities.length === 0) {
      continue;
    }
    const entries = findMatches(indexes.wordIndex, nameTerms);
    const localEntries = filterByLocality(indexes.index, entries, localities);
    if (localEntries.length > 0) {
      return rankEntries(indexes.index, localEntries, nameTerms, readPosition(indexes.index, localities[0]));
    }
  }
  return [];
}

/**
 * Returns the locality that ends the query, so that an unlisted street in Barnet does not read as outside London.
 * @param {import('./nameSearch').Indexes} indexes
 * @param {import('./queryTerms').Term[]} terms
 * @returns {import('./indexFormat').Entry[]}
 */
export function searchTrailingLocality(indexes, terms) {
  for (const { localityTerms } of listSplits(terms).reverse()) {
    const localities = findLocalities(indexes, localityTerms, findWholeNames);
    if (localities.length > 0) {
      return localities;
    }
  }
  return [];
}
