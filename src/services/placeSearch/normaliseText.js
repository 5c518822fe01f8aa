const COMBINING_MARKS = '\\u0300-\\u036f';
const APOSTROPHES = "'‘’ʼ`´";
const IGNORED_CHARACTER_PATTERN = new RegExp(`[${COMBINING_MARKS}${APOSTROPHES}]`, 'g');
const WORD_PATTERN = /[a-z0-9]+/g;

/**
 * Splits each line into lower-case words without accents or punctuation. It takes many lines at once,
 * because one pass over a group of names is much faster than one pass for each name.
 * @param {string} text
 * @returns {string[][]} The words of each line.
 */
export function normaliseLines(text) {
  return text
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/&/g, ' and ')
    .toLowerCase()
    .split('\n')
    .map((line) => line.match(WORD_PATTERN) ?? []);
}
