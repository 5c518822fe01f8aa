// Fuse takes seconds over every name on a phone, and a few milliseconds over this many.
const MAX_CANDIDATE_COUNT = 150;
const TIERS = {
  wholeName: 0,
  leadingLocality: 1,
  locality: 2,
  leadingShortStreet: 3,
  leadingStreet: 4,
  street: 5,
};

/**
 * @typedef {import('./queryTerms').Term} Term
 * @typedef {import('./wordIndex').NamedEntry} NamedEntry
 */

function countEntries({ entriesByWord }, words) {
  let entryCount = 0;
  for (const word of words) {
    entryCount += entriesByWord.get(word).length;
  }
  return entryCount;
}

/** Every match holds the rarest term, so only that term's entries need checking. */
function listRarestTermEntries(wordIndex, wordSets) {
  const entryCounts = wordSets.map((words) => countEntries(wordIndex, words));
  const rarestWords = wordSets[entryCounts.indexOf(Math.min(...entryCounts))];
  return [].concat(...Array.from(rarestWords, (word) => wordIndex.entriesByWord.get(word)));
}

function hasEveryTerm({ words }, terms) {
  return (
    words.length >= terms.length &&
    terms.every(({ matchingWords }) => words.some((word) => matchingWords.has(word)))
  );
}

/**
 * Returns the entries whose name has a word for every term, in any order.
 * @param {import('./wordIndex').WordIndex} wordIndex
 * @param {Term[]} terms At least one.
 * @returns {NamedEntry[]}
 */
export function findEntries(wordIndex, terms) {
  const wordSets = terms.map(({ matchingWords }) => matchingWords);
  const entries = listRarestTermEntries(wordIndex, wordSets);
  return Array.from(
    new Set(terms.length === 1 ? entries : entries.filter((entry) => hasEveryTerm(entry, terms))),
  );
}

/**
 * Returns whether the terms spell the entry's whole name, in order.
 * @param {NamedEntry} entry
 * @param {Term[]} terms
 * @returns {boolean}
 */
export function isWholeName({ words }, terms) {
  return (
    words.length === terms.length && terms.every(({ spellings }, index) => spellings.includes(words[index]))
  );
}

/**
 * Returns the entries whose whole name the terms spell.
 * @param {import('./wordIndex').WordIndex} wordIndex
 * @param {Term[]} terms At least one.
 * @returns {NamedEntry[]}
 */
export function findWholeNames(wordIndex, terms) {
  const wordSets = terms.map(({ spellings, matchingWords }) =>
    spellings.filter((word) => matchingWords.has(word)),
  );
  const entries = listRarestTermEntries(wordIndex, wordSets);
  return Array.from(new Set(entries.filter((entry) => isWholeName(entry, terms))));
}

function getTier(entry, terms) {
  const hasNoExtraWord = entry.words.length === terms.length;
  if (hasNoExtraWord && isWholeName(entry, terms)) {
    return TIERS.wholeName;
  }
  const isLeadingMatch = terms[0].matchingWords.has(entry.words[0]);
  if (entry.group.type !== 'street') {
    return isLeadingMatch ? TIERS.leadingLocality : TIERS.locality;
  }
  if (isLeadingMatch) {
    return hasNoExtraWord ? TIERS.leadingShortStreet : TIERS.leadingStreet;
  }
  return TIERS.street;
}

/**
 * Keeps the entries that can rank highest, judged by tests that are much cheaper than Fuse.
 * @param {NamedEntry[]} entries
 * @param {Term[]} terms
 * @returns {NamedEntry[]}
 */
export function selectCandidates(entries, terms) {
  const entriesByTier = Object.values(TIERS).map(() => []);
  for (const entry of entries) {
    entriesByTier[getTier(entry, terms)].push(entry);
  }
  return [].concat(...entriesByTier).slice(0, MAX_CANDIDATE_COUNT);
}
