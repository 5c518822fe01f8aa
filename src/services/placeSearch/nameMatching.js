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

/** Returns the entries with a word from every set. Starting from the rarest set leaves few entries to check. */
function intersectEntries(wordIndex, wordSets) {
  const entryCounts = wordSets.map((wordSet) => countEntries(wordIndex, wordSet));
  const rarestSet = wordSets[entryCounts.indexOf(Math.min(...entryCounts))];
  let entries = [].concat(...Array.from(rarestSet, (word) => wordIndex.entriesByWord.get(word)));
  for (const otherSet of wordSets.filter((wordSet) => wordSet !== rarestSet)) {
    const isInSet = (word) => otherSet.has(word);
    entries = entries.filter(({ words }) => words.length >= wordSets.length && words.some(isInSet));
  }
  return entries;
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

function getTier(entry, terms) {
  const hasNoExtraWord = entry.words.length === terms.length;
  const isLeadingMatch = terms[0].matchingWords.has(entry.words[0]);
  if (isLeadingMatch && hasNoExtraWord && isWholeName(entry, terms)) {
    return TIERS.wholeName;
  }
  if (entry.group.type !== 'street') {
    return isLeadingMatch ? TIERS.leadingLocality : TIERS.locality;
  }
  if (isLeadingMatch) {
    return hasNoExtraWord ? TIERS.leadingShortStreet : TIERS.leadingStreet;
  }
  return TIERS.street;
}

/** Keeps the distinct entries that can rank highest, judged by tests that are much cheaper than Fuse. */
function selectCandidates(entries, terms) {
  const entriesByTier = Object.values(TIERS).map(() => []);
  for (const entry of entries) {
    entriesByTier[getTier(entry, terms)].push(entry);
  }
  return Array.from(new Set([].concat(...entriesByTier).slice(0, MAX_CANDIDATE_COUNT)));
}

/**
 * Returns up to 150 entries whose name has a word for every term, in any order.
 * @param {import('./wordIndex').WordIndex} wordIndex
 * @param {Term[]} terms At least one.
 * @returns {NamedEntry[]}
 */
export function findCandidates(wordIndex, terms) {
  const wordSets = terms.map(({ matchingWords }) => matchingWords);
  return selectCandidates(intersectEntries(wordIndex, wordSets), terms);
}

/**
 * Returns up to 150 entries whose whole name the terms spell.
 * @param {import('./wordIndex').WordIndex} wordIndex
 * @param {Term[]} terms At least one.
 * @returns {NamedEntry[]}
 */
export function findWholeNames(wordIndex, terms) {
  const wordSets = terms.map(
    ({ spellings, matchingWords }) => new Set(spellings.filter((word) => matchingWords.has(word))),
  );
  const entries = intersectEntries(wordIndex, wordSets).filter((entry) => isWholeName(entry, terms));
  return selectCandidates(entries, terms);
}
