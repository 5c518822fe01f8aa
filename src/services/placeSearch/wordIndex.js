import { readEntries } from './indexFormat';
import { normaliseLines } from './normaliseText';

/**
 * @typedef {import('./indexFormat').Entry & { words: string[] }} NamedEntry
 *
 * @typedef {object} WordIndex
 * @property {Map<string, NamedEntry[]>} entriesByWord
 * @property {string[]} sortedWords
 */

/**
 * Builds an inverted index from each normalised word to the places whose name holds it.
 * @param {import('./indexFormat').PlaceGroup[]} groups
 * @returns {WordIndex}
 */
export function buildWordIndex(groups) {
  const entriesByWord = new Map();
  for (const group of groups) {
    const wordsByRow = normaliseLines(group.names);
    for (const { name, rowIndex } of readEntries(group)) {
      const entry = { name, group, rowIndex, words: wordsByRow[rowIndex] };
      for (const word of entry.words) {
        const entries = entriesByWord.get(word);
        if (entries) {
          entries.push(entry);
        } else {
          entriesByWord.set(word, [entry]);
        }
      }
    }
  }
  return { entriesByWord, sortedWords: Array.from(entriesByWord.keys()).sort() };
}

/**
 * Returns the indexed words that start with `prefix`, by binary search.
 * @param {WordIndex} wordIndex
 * @param {string} prefix
 * @returns {string[]}
 */
export function findWordsByPrefix({ sortedWords }, prefix) {
  let startIndex = 0;
  let endIndex = sortedWords.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (sortedWords[middleIndex] < prefix) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  while (sortedWords[endIndex]?.startsWith(prefix)) {
    endIndex += 1;
  }
  return sortedWords.slice(startIndex, endIndex);
}
