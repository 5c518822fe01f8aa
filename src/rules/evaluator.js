import { getRuleSetKey } from './ruleSetKey';
import { FREE_SOON_THRESHOLD_MS, getSegmentStatus } from './status';
import { getStayStatus } from './stay';

/** @typedef {import('../services/apiTypes').Segment} Segment */

/**
 * The time and the driver for which segments are evaluated. A null `stay` means `now`.
 * @typedef {object} ParkingQuery
 * @property {Date} now
 * @property {import('./stay').Stay | null} stay
 * @property {import('./exemptions').Permits} permits
 */

/** @typedef {Pick<import('./status').StatusResult, 'status' | 'colour' | 'period'>} Evaluation */

// Compares every field of a segment that buildTimeline reads, other than `rules`.
function hasSameRuleContext(first, second) {
  return (
    first.borough_id === second.borough_id &&
    first.segment_type === second.segment_type &&
    first.confidence === second.confidence &&
    first.last_verified === second.last_verified
  );
}

function evaluateRuleSet(segment, { now, stay, permits }) {
  const { status, colour, period } = stay
    ? getStayStatus(segment, stay, { now, permits })
    : getSegmentStatus(segment, now, { permits, lookaheadMs: FREE_SOON_THRESHOLD_MS });
  return { status, colour, period };
}

/**
 * Returns a function that evaluates many segments for one query. Equal rule sets share one evaluation.
 * @param {ParkingQuery} query
 * @returns {(segment: Segment) => Evaluation}
 */
export function createEvaluator(query) {
  const entriesByRuleSet = new Map();
  return function evaluateSegment(segment) {
    const key = getRuleSetKey(segment.rules);
    let entry = entriesByRuleSet.get(key);
    if (entry === undefined || !hasSameRuleContext(entry.segment, segment)) {
      entry = { segment, evaluation: evaluateRuleSet(segment, query) };
      entriesByRuleSet.set(key, entry);
    }
    return entry.evaluation;
  };
}
