import { isTrusted } from './confidence';
import { findExemption, NO_PERMITS } from './exemptions';
import { getDayByNumber, HOUR_MS, MINUTE_MS, splitByLondonDay } from './londonTime';
import { EXEMPT_KIND, RULE_KINDS, WITHDRAWN_KIND } from './ruleKinds';

/** @typedef {import('../services/apiTypes').Rule} Rule */

/**
 * A stretch of time under one governing rule.
 * @typedef {object} Period
 * @property {number} startMs
 * @property {number} endMs Exclusive.
 * @property {import('./ruleKinds').Status} status Never `free_soon`.
 * @property {Rule | null} rule Null if no rule is active.
 * @property {import('./exemptions').Exemption | null} exemption
 * @property {number | null} maxStayMinutes The shortest limit among all active rules.
 */

const NO_ACTIVE_RULE = { precedence: -1, status: 'free', rule: null, exemption: null };
const NO_VALID_RULE = { ...NO_ACTIVE_RULE, ...RULE_KINDS.unknown };

function parseTimeOfDayMs(time) {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

function compileRule(segment, rule, permits) {
  const exemption = findExemption(segment, rule, permits);
  const kind = rule.subtype === 'withdrawn' ? WITHDRAWN_KIND : RULE_KINDS[rule.kind];
  const { precedence, status } = exemption ? EXEMPT_KIND : kind;
  // On a shared bay, the maximum stay applies only to those who pay.
  const isMaxStayLifted = exemption !== null && rule.kind === 'paid';
  return {
    rule,
    exemption,
    precedence,
    status,
    maxStayMinutes: isMaxStayLifted ? null : rule.max_stay_min,
    fromMs: parseTimeOfDayMs(rule.start_time),
    untilMs: parseTimeOfDayMs(rule.end_time),
  };
}

function isValidOn(rule, { date }) {
  return (rule.valid_from ?? date) <= date && date <= (rule.valid_to ?? date);
}

// The hours after midnight apply if either date is valid, so a rule's last night runs to its end.
function continuesFromPreviousDay(rule, day) {
  const previousDay = getDayByNumber(day.dayNumber - 1);
  return rule.days.includes(previousDay.weekday) && (isValidOn(rule, previousDay) || isValidOn(rule, day));
}

function isActiveAt({ rule, fromMs, untilMs }, day, timeOfDayMs) {
  const hasStartedToday = timeOfDayMs >= fromMs && rule.days.includes(day.weekday) && isValidOn(rule, day);
  if (fromMs < untilMs) {
    return hasStartedToday && timeOfDayMs < untilMs;
  }
  return hasStartedToday || (timeOfDayMs < untilMs && continuesFromPreviousDay(rule, day));
}

function findNextBoundaryMs(compiledRules, timeOfDayMs) {
  let boundaryMs = Infinity;
  for (const { fromMs, untilMs } of compiledRules) {
    if (fromMs > timeOfDayMs) {
      boundaryMs = Math.min(boundaryMs, fromMs);
    }
    if (untilMs > timeOfDayMs) {
      boundaryMs = Math.min(boundaryMs, untilMs);
    }
  }
  return boundaryMs;
}

function createPeriod(compiledRules, defaultRule, slice, startMs) {
  const timeOfDayMs = startMs - slice.originMs;
  let governing = defaultRule;
  let maxStayMinutes = null;
  for (const candidate of compiledRules) {
    if (!isActiveAt(candidate, slice.day, timeOfDayMs)) {
      continue;
    }
    if (candidate.precedence > governing.precedence) {
      governing = candidate;
    }
    if (candidate.maxStayMinutes) {
      maxStayMinutes = Math.min(candidate.maxStayMinutes, maxStayMinutes ?? Infinity);
    }
  }
  const endMs = Math.min(slice.endMs, slice.originMs + findNextBoundaryMs(compiledRules, timeOfDayMs));
  const { status, rule, exemption } = governing;
  return { startMs, endMs, status, rule, exemption, maxStayMinutes };
}

function appendPeriod(periods, period) {
  const last = periods.at(-1);
  const isContinuation =
    last?.status === period.status &&
    last.rule === period.rule &&
    last.maxStayMinutes === period.maxStayMinutes;
  if (isContinuation) {
    last.endMs = period.endMs;
  } else {
    periods.push(period);
  }
}

/**
 * Turns a segment's rules into consecutive periods that cover a time range. This is the only evaluator.
 * @param {import('../services/apiTypes').Segment} segment
 * @param {{ startAt: Date, endAt: Date }} range
 * @param {object} [options]
 * @param {Date} [options.now] The time at which the age of the data is judged. Defaults to `startAt`.
 * @param {import('./exemptions').Permits} [options.permits]
 * @returns {Period[]}
 */
export function buildTimeline(segment, { startAt, endAt }, { now = startAt, permits = NO_PERMITS } = {}) {
  const rules = isTrusted(segment, now) ? segment.rules : [];
  const compiledRules = rules.map((rule) => compileRule(segment, rule, permits));

  const periods = [];
  for (const slice of splitByLondonDay(startAt.getTime(), endAt.getTime())) {
    const defaultRule = rules.some((rule) => isValidOn(rule, slice.day)) ? NO_ACTIVE_RULE : NO_VALID_RULE;
    let timeMs = slice.startMs;
    while (timeMs < slice.endMs) {
      const period = createPeriod(compiledRules, defaultRule, slice, timeMs);
      appendPeriod(periods, period);
      timeMs = period.endMs;
    }
  }
  return periods;
}

/**
 * Joins consecutive periods of the same status, whatever their rules.
 * @param {Period[]} periods
 * @returns {Pick<Period, 'startMs' | 'endMs' | 'status'>[]}
 */
export function mergeByStatus(periods) {
  const changes = periods.filter((period, index) => period.status !== periods[index - 1]?.status);
  return changes.map(({ startMs, status }, index) => ({
    startMs,
    endMs: changes[index + 1]?.startMs ?? periods.at(-1).endMs,
    status,
  }));
}
