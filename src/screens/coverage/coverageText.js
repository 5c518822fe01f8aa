import { formatCount } from '../../utils/formatText';

/**
 * Rounds down, so that a borough reads 100% only when it is complete.
 * @param {number} percent
 * @returns {string}
 */
export function formatPercent(percent) {
  return percent > 0 && percent < 1 ? '<1%' : `${Math.floor(percent)}%`;
}

/**
 * @param {import('../../services/apiTypes').Borough} borough
 * @returns {string} Such as `80% mapped`.
 */
export function summariseCoverage({ coverage_pct: percent, segments_mapped: mappedCount }) {
  if (mappedCount === 0) {
    return 'Not mapped yet';
  }
  return `${percent === null ? formatCount(mappedCount, 'street section') : formatPercent(percent)} mapped`;
}
