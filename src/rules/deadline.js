import { MINUTE_MS, truncateToMinute, WEEK_MS } from './londonTime';
import { findMaxStayExpiry } from './maxStay';
import { isParkingAllowed } from './ruleKinds';
import { buildTimeline } from './timeline';

/**
 * @typedef {object} Deadline
 * @property {Date} deadlineAt
 * @property {'restriction' | 'max_stay' | 'unknown' | 'own_time'} deadlineType
 */

function getTransitionType(previous, period) {
  if (period.status === 'unknown') {
    return isParkingAllowed(previous.status) ? 'unknown' : null;
  }
  const isSameRestriction = previous.status === period.status && previous.rule?.kind === period.rule?.kind;
  return period.status === 'free' || isSameRestriction ? null : 'restriction';
}

function findTransitionDeadline(periods) {
  for (let index = 1; index < periods.length; index += 1) {
    const deadlineType = getTransitionType(periods[index - 1], periods[index]);
    if (deadlineType) {
      return { deadlineAt: new Date(periods[index].startMs), deadlineType };
    }
  }
  return null;
}

/**
 * Returns the first time after `parkedAt` at which a restriction starts, the maximum stay ends, or
 * the rules become unknown. It may be before `now`.
 * @param {import('../services/apiTypes').Segment} segment
 * @param {Date} parkedAt
 * @param {Date} [now] The search ends 7 days after this time.
 * @param {import('./exemptions').Permits} [permits]
 * @returns {Deadline | null}
 */
export function getParkingDeadline(segment, parkedAt, now = parkedAt, permits) {
  const startAt = truncateToMinute(parkedAt);
  const endAt = new Date(Math.max(now, parkedAt) + WEEK_MS + MINUTE_MS);
  // A record that turns 12 months old while the car is parked must not cancel the reminder.
  const assessedAt = new Date(Math.min(now, parkedAt));
  const periods = buildTimeline(segment, { startAt, endAt }, { now: assessedAt, permits });

  const transition = findTransitionDeadline(periods);
  const expiry = findMaxStayExpiry(periods);
  if (expiry && (!transition || expiry.expiryMs < transition.deadlineAt.getTime())) {
    return { deadlineAt: new Date(expiry.expiryMs), deadlineType: 'max_stay' };
  }
  return transition;
}
