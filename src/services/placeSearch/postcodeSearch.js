import { readEntries } from './indexFormat';

/** @typedef {import('./indexFormat').Entry} Entry */

const OUTWARD_CODE = '[A-Z]{1,2}\\d[A-Z\\d]?';
const INWARD_CODE = '\\d[A-Z]{2}';
const INWARD_PREFIX = '\\d[A-Z]{0,2}';
const POSTCODE_PREFIX_PATTERN = new RegExp(`^${OUTWARD_CODE}(${INWARD_PREFIX})?$`);
const SPACED_PREFIX_PATTERN = new RegExp(`^${OUTWARD_CODE} ${INWARD_PREFIX}$`);
const EMBEDDED_POSTCODE_PATTERN = new RegExp(`\\b${OUTWARD_CODE} ?${INWARD_CODE}\\b`);
const OUTWARD_CODE_LENGTHS = [4, 3, 2];

/** Returns the full postcode within a longer address, or else all the words, in upper case. */
function getPostcodeWords(words) {
  const text = words.join(' ').toUpperCase();
  // "S E1 7PB" is one postcode with a stray space, not an address in E1.
  const isPostcodeAlone = POSTCODE_PREFIX_PATTERN.test(text.replace(/ /g, ''));
  const embeddedMatch = isPostcodeAlone ? null : EMBEDDED_POSTCODE_PATTERN.exec(text);
  return (embeddedMatch?.[0] ?? text).split(' ');
}

/** Pads the district number, so that W1A sorts before W2 and W2 before W10. */
function getDistrictSortKey({ name }) {
  return name.replace(/\d+/, (digits) => digits.padStart(2, '0'));
}

function findDistricts(index, prefix) {
  return index.districts
    .flatMap(readEntries)
    .filter(({ name }) => name.startsWith(prefix))
    .sort((left, right) => (getDistrictSortKey(left) < getDistrictSortKey(right) ? -1 : 1));
}

function findPostcodes(index, outwardCode, inwardPrefix) {
  return (index.postcodes[outwardCode] ?? [])
    .flatMap(readEntries)
    .filter(({ name }) => name.startsWith(inwardPrefix))
    .sort((left, right) => (left.name < right.name ? -1 : 1))
    .map(({ name, group, rowIndex }) => ({ name: `${outwardCode} ${name}`, group, rowIndex }));
}

/**
 * Returns whether the words are the start of a UK postcode, or an address that holds a full one.
 * @param {string[]} words Normalised.
 * @returns {boolean}
 */
export function isPostcodeQuery(words) {
  return POSTCODE_PREFIX_PATTERN.test(getPostcodeWords(words).join(''));
}

/**
 * Returns the districts, then the postcodes, that start with the query. Typos are never corrected,
 * because one changed character is another valid address.
 * @param {import('./indexFormat').PlaceIndex} index
 * @param {string[]} words Normalised, at least one.
 * @returns {Entry[]}
 */
export function searchPostcodes(index, words) {
  const postcodeWords = getPostcodeWords(words);
  if (SPACED_PREFIX_PATTERN.test(postcodeWords.join(' '))) {
    const [outwardCode, inwardPrefix] = postcodeWords;
    return findPostcodes(index, outwardCode, inwardPrefix);
  }

  // Without its space, "N11" is both the district N11 and the start of N1 1AA.
  const prefix = postcodeWords.join('');
  const postcodes = OUTWARD_CODE_LENGTHS.filter((length) => length <= prefix.length).flatMap((length) =>
    findPostcodes(index, prefix.slice(0, length), prefix.slice(length)),
  );
  return findDistricts(index, prefix).concat(postcodes);
}
