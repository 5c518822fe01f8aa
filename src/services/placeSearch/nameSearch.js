import { searchTrailingLocality, searchWithinLocality } from './localitySearch';
import { findCandidates, findWholeNames, isWholeName } from './nameMatching';
import { rankEntries } from './nameRanking';
import { allowTypos, createTerm, listSpacingVariants } from './queryTerms';

const POSTCODE_AREA_PATTERN = /^[a-z]{1,2}$/;
const HOUSE_NUMBER_PATTERN = /^\d+[a-z]?$/;
const SEARCH_STAGES = [
  searchAsTyped,
  searchWithOtherSpacing,
  searchWithoutPostcodeLetters,
  searchWithTypos,
  searchWithUnfinishedLocality,
  searchWithLocalityAndTypos,
  searchTrailingLocality,
];
const FILLER_WORDS = ['the', 'flat', 'in', 'near', 'uk', 'england', 'united', 'kingdom'];

/** @typedef {{ index: import('./indexFormat').PlaceIndex, wordIndex: import('./wordIndex').WordIndex }} Indexes */

/** Drops the words of an address that no name holds: "10 Downing Street, London" becomes "Downing Street". */
function removeFillerTerms(terms) {
  const nameTerms = terms.filter(({ text }) => !FILLER_WORDS.includes(text));
  const startIndex = nameTerms.findIndex(({ text }) => !HOUSE_NUMBER_PATTERN.test(text));
  if (startIndex === -1) {
    return terms;
  }
  return nameTerms.slice(startIndex).filter(({ text }, termIndex) => termIndex === 0 || text !== 'london');
}

function searchByWords({ index, wordIndex }, terms) {
  return rankEntries(index, findCandidates(wordIndex, terms), terms);
}

function searchWholeNames({ index, wordIndex }, terms) {
  return rankEntries(index, findWholeNames(wordIndex, terms), terms);
}

function searchAsTyped(indexes, terms) {
  const entries = searchByWords(indexes, terms);
  if (entries.length > 0 && isWholeName(entries[0], terms)) {
    return entries;
  }
  // "the strand" means Strand before Strand on the Green, and "park road richmond" means Park Road in Richmond
  // before Richmond Park Road.
  const wholeNames = searchWholeNames(indexes, removeFillerTerms(terms));
  const localEntries = searchWithinLocality(indexes, terms, findWholeNames);
  return Array.from(new Set(wholeNames.concat(localEntries, entries)));
}

function searchWithOtherSpacing(indexes, terms) {
  const variant = listSpacingVariants(indexes.wordIndex, terms).find(
    (variantTerms) => findCandidates(indexes.wordIndex, variantTerms).length > 0,
  );
  return variant ? searchByWords(indexes, variant) : [];
}

function searchWithTypos(indexes, terms) {
  return searchByWords(indexes, allowTypos(indexes.wordIndex, terms));
}

function searchWithUnfinishedLocality(indexes, terms) {
  return searchWithinLocality(indexes, terms, findCandidates);
}

function searchWithLocalityAndTypos(indexes, terms) {
  return searchWithinLocality(indexes, allowTypos(indexes.wordIndex, terms), findCandidates);
}

/** Keeps the results of "murray street" on screen while "murray street nw" lacks its district number. */
function searchWithoutPostcodeLetters(indexes, terms) {
  const nameTerms = terms.slice(0, -1);
  if (nameTerms.length === 0 || !POSTCODE_AREA_PATTERN.test(terms[nameTerms.length].text)) {
    return [];
  }
  return searchWholeNames(indexes, nameTerms);
}

/**
 * Returns the entries of the most literal reading of the query that has any, best first. A query that matches as
 * typed is therefore never corrected.
 * @param {Indexes} indexes
 * @param {string[]} words Normalised, at least one.
 * @returns {import('./indexFormat').Entry[]}
 */
export function searchNames(indexes, words) {
  const terms = words.map((word) => createTerm(indexes.wordIndex, word));
  const nameTerms = removeFillerTerms(terms);
  const variants = nameTerms.length < terms.length ? [terms, nameTerms] : [terms];

  for (const search of SEARCH_STAGES) {
    for (const variant of variants) {
      const entries = search(indexes, variant);
      if (entries.length > 0) {
        return entries;
      }
    }
  }
  return [];
}
