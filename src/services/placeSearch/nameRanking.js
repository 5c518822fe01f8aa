import Fuse from 'fuse.js';
import { getDistanceMetres } from '../../utils/geometry';
import { CENTRAL_LONDON } from '../../utils/london';
import { readPosition } from './indexFormat';
import { isWholeName } from './nameMatching';

// The candidates match already, so Fuse only scores them: 0 is the same text and 1 is no likeness.
const FUSE_OPTIONS = { threshold: 1, includeScore: true, ignoreFieldNorm: true, shouldSort: false };
const STREET_PENALTY = 0.1;
const INEXACT_WORD_PENALTY = 0.02;
const EXTRA_WORD_PENALTY = 0.005;
const TYPE_ORDER = ['area', 'borough', 'station', 'street'];

/** Writes the name with the query's abbreviations, so that "rd" against "road" costs nothing. */
function getComparableName({ words }, terms) {
  return words.map((word) => terms.find(({ spellings }) => spellings.includes(word))?.text ?? word).join(' ');
}

function getScore(entry, terms, fuseScore) {
  if (isWholeName(entry, terms)) {
    return 0;
  }
  const inexactTerms = terms.filter(({ spellings }) => !entry.words.some((word) => spellings.includes(word)));
  return (
    fuseScore +
    (entry.group.type === 'street' ? STREET_PENALTY : 0) +
    inexactTerms.length * INEXACT_WORD_PENALTY +
    (entry.words.length - terms.length) * EXTRA_WORD_PENALTY
  );
}

/**
 * Orders matching entries, best first. Among places of one name, the most central is usually the best known.
 * @param {import('./indexFormat').PlaceIndex} index
 * @param {import('./wordIndex').NamedEntry[]} candidates
 * @param {import('./queryTerms').Term[]} terms
 * @param {{ lat: number, lng: number }} [centre]
 * @returns {import('./wordIndex').NamedEntry[]}
 */
export function rankEntries(index, candidates, terms, centre = CENTRAL_LONDON) {
  const names = candidates.map((entry) => getComparableName(entry, terms));
  const pattern = terms.map(({ text }) => text).join(' ');
  return new Fuse(names, FUSE_OPTIONS)
    .search(pattern)
    .map(({ refIndex, score }) => {
      const entry = candidates[refIndex];
      return {
        entry,
        score: getScore(entry, terms, score),
        typeRank: TYPE_ORDER.indexOf(entry.group.type),
        distance: getDistanceMetres(readPosition(index, entry), centre),
      };
    })
    .sort(
      (left, right) =>
        left.score - right.score || left.typeRank - right.typeRank || left.distance - right.distance,
    )
    .map(({ entry }) => entry);
}
