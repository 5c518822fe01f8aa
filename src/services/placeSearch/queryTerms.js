import { findWordsByPrefix } from './wordIndex';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');
// A shorter word is one edit away from too many others, more so with no second word to confirm it.
const MIN_TYPO_LENGTHS = { inPhrase: 3, alone: 5, unfinished: 7 };
const MAX_TYPO_LENGTH = 20;
const MIN_DISTINCTIVE_WORD_LENGTH = 6;

const SYNONYM_GROUPS = [
  ['st', 'street'],
  ['st', 'saint'],
  ['rd', 'road'],
  ['av', 'ave', 'avenue'],
  ['ln', 'lane'],
  ['sq', 'square'],
  ['pl', 'place'],
  ['cl', 'close'],
  ['ct', 'court'],
  ['dr', 'drive'],
  ['cres', 'crescent'],
  ['gdn', 'garden'],
  ['gdns', 'gardens'],
  ['pk', 'park'],
  ['gt', 'great'],
  ['jct', 'junction'],
  ['mt', 'mount'],
  ['stn', 'tube', 'station'],
];

/**
 * @typedef {import('./wordIndex').WordIndex} WordIndex
 *
 * @typedef {object} Term One word of the query.
 * @property {string} text
 * @property {string[]} spellings The word itself and its synonyms.
 * @property {Set<string>} matchingWords The indexed words that it may stand for.
 */

/** Returns every string that is one deletion, transposition, substitution or insertion away. */
function listSingleEdits(word) {
  const edits = [];
  for (let offset = 0; offset <= word.length; offset += 1) {
    const head = word.slice(0, offset);
    const tail = word.slice(offset);
    const shortenedTail = tail.slice(1);
    edits.push(head + shortenedTail, head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.push(head + letter + shortenedTail, head + letter + tail);
    }
  }
  return edits;
}

function listCorrections(wordIndex, text, isLastWord) {
  const isCorrectable =
    text.length >= MIN_TYPO_LENGTHS.inPhrase && text.length <= MAX_TYPO_LENGTH && !/\d/.test(text);
  // The last word often names a town, and "high street barnet" is no typo of Barnes High Street.
  const isKnownName =
    isLastWord && text.length >= MIN_DISTINCTIVE_WORD_LENGTH && wordIndex.entriesByWord.has(text);
  if (!isCorrectable || isKnownName) {
    return [];
  }
  const edits = listSingleEdits(text);
  const isUnfinished = isLastWord && text.length >= MIN_TYPO_LENGTHS.unfinished;
  const prefixes = isUnfinished ? edits.filter((edit) => edit[0] === text[0]) : [];
  return edits
    .filter((edit) => wordIndex.entriesByWord.has(edit))
    .concat(prefixes.flatMap((prefix) => findWordsByPrefix(wordIndex, prefix)));
}

/** Most towns outside London are one edit from some street: Slough from Plough Way, Wigan from Witan Street. */
function listLoneWordCorrections(wordIndex, text) {
  if (text.length < MIN_TYPO_LENGTHS.alone) {
    return [];
  }
  return listCorrections(wordIndex, text, true).filter(
    (word) =>
      (text.length >= MIN_DISTINCTIVE_WORD_LENGTH && word[0] === text[0]) ||
      wordIndex.entriesByWord.get(word).some(({ group }) => group.type !== 'street'),
  );
}

/**
 * Creates a term that matches the words that start with `text`, and its synonyms.
 * @param {WordIndex} wordIndex
 * @param {string} text A normalised word.
 * @returns {Term}
 */
export function createTerm(wordIndex, text) {
  const synonyms = SYNONYM_GROUPS.filter((group) => group.includes(text)).flat();
  const indexedSynonyms = synonyms.filter((word) => wordIndex.entriesByWord.has(word));
  return {
    text,
    spellings: [text, ...synonyms],
    matchingWords: new Set(indexedSynonyms.concat(findWordsByPrefix(wordIndex, text))),
  };
}

/**
 * Widens each term to the words that are one edit away. The last word may also be unfinished.
 * @param {WordIndex} wordIndex
 * @param {Term[]} terms
 * @returns {Term[]}
 */
export function allowTypos(wordIndex, terms) {
  return terms.map((term, termIndex) => {
    const corrections =
      terms.length === 1
        ? listLoneWordCorrections(wordIndex, term.text)
        : listCorrections(wordIndex, term.text, termIndex === terms.length - 1);
    return { ...term, matchingWords: new Set([...term.matchingWords, ...corrections]) };
  });
}

/**
 * Returns the readings of the query in which one space is missing ("bricklane"), mistyped ("brickblane") or
 * surplus ("white chapel").
 * @param {WordIndex} wordIndex
 * @param {Term[]} terms
 * @returns {Term[][]}
 */
export function listSpacingVariants(wordIndex, terms) {
  const variants = [];

  function addVariant(startIndex, replacedCount, words) {
    if (words.every((word) => word.length > 1 && wordIndex.entriesByWord.has(word))) {
      const wholeWordTerms = words.map((text) => ({
        text,
        spellings: [text],
        matchingWords: new Set([text]),
      }));
      variants.push([
        ...terms.slice(0, startIndex),
        ...wholeWordTerms,
        ...terms.slice(startIndex + replacedCount),
      ]);
    }
  }

  terms.forEach(({ text }, termIndex) => {
    if (termIndex > 0) {
      addVariant(termIndex - 1, 2, [terms[termIndex - 1].text + text]);
    }
    for (let offset = 1; offset < text.length; offset += 1) {
      addVariant(termIndex, 1, [text.slice(0, offset), text.slice(offset)]);
      addVariant(termIndex, 1, [text.slice(0, offset), text.slice(offset + 1)]);
    }
  });
  return variants;
}
