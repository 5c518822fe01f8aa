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

const ruleSetKeys = new WeakMap();

// Holds every field that buildTimeline reads, so segments with equal keys have equal timelines.
function getRuleSetKey(segment) {
  let key = ruleSetKeys.get(segment);
  if (key === undefined) {
    const rules = segment.rules.map(({ id, segment_id, ...fields }) => fields);
    const { borough_id, segment_type, confidence, last_verified } = segment;
    key = JSON.stringify([borough_id, segment_type, confidence, last_verified, rules]);
    ruleSetKeys.set(segment, key);
  }
  return key;
}

function evaluateRuleSet(segment, { now, stay, permits }) {
  const { status, colour, period } = stay
    ? getStayStatus(segment, stay, { now, permits })
    : getSegmentStatus(segment, now, { permits, lookaheadMs: FREE_SOON_THRESHOLD_MS });
  return { status, colour, period };
}

/**
 * Returns a function that evaluates many segments for one query, each distinct rule set once.
 * @param {ParkingQuery} query
 * @returns {(segment: Segment) => Evaluation}
 */
export function createEvaluator(query) {
  const evaluations = new Map();
  return function evaluateSegment(segment) {
    const key = getRuleSetKey(segment);
    let evaluation = evaluations.get(key);
    if (evaluation === undefined) {
      evaluation = evaluateRuleSet(segment, query);
      evaluations.set(key, evaluation);
    }
    return evaluation;
  };
}
