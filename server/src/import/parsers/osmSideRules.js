import { parseDuration } from './duration.js';
import { classifyUses, createStatedRules } from './kerbRules.js';
import { parseTagPeriods } from './osmConditional.js';
import { normalisePermitCodes } from './permitCodes.js';
import { ALL_WEEK_MASK, subtractPeriods, toHours } from './week.js';

/**
 * One side of a street, in terms common to both tagging schemes.
 * @typedef {object} Side
 * @property {{ uses: string[], mask: bigint, hasHours: boolean }[]} periods No uses means no restriction.
 * @property {boolean} isOtherwiseFree Whether the tags state that parking is free outside the restrictions.
 * @property {string} [maxStay]
 * @property {string} [conditionalMaxStay]
 * @property {string} [zone]
 * @property {import('./tariff.js').Price} [price]
 */

const NO_LIMIT_VALUES = ['no', 'none', 'unlimited'];
// Outside the hours of any other use, such as a school's no stopping, a yellow line often remains.
const SELF_CONTAINED_USES = ['paid', 'permit', 'no_waiting'];
const STAY_LIMITED_USES = ['free', 'paid', 'disabled', 'ev', 'loading'];

const hasAnyUse = (period, uses) => period.uses.some((use) => uses.includes(use));

/** Returns periods that cover the week, each with its maximum stay or null. Returns null if unparsed. */
function parseStayLimits({ maxStay = 'no', conditionalMaxStay }) {
  const periods = parseTagPeriods(maxStay, conditionalMaxStay);
  if (!periods?.every(({ value }) => NO_LIMIT_VALUES.includes(value) || parseDuration(value))) {
    return null;
  }
  // Where conditions overlap, the last one applies.
  return periods.map(({ value, mask }, index) => ({
    minutes: parseDuration(value),
    mask: subtractPeriods(mask, periods.slice(index + 1)),
  }));
}

function createPeriodRules(period, stayLimits, side) {
  const limits = hasAnyUse(period, STAY_LIMITED_USES) ? stayLimits : [{ minutes: null, mask: ALL_WEEK_MASK }];
  return limits.flatMap((limit) =>
    createStatedRules({
      uses: period.uses,
      hours: toHours(period.mask & limit.mask),
      price: side.price,
      permit_zone: normalisePermitCodes(side.zone),
      max_stay_min: limit.minutes,
    }),
  );
}

/**
 * Creates the rules that one side states. Returns null if its maximum stay is unparsed.
 * @param {Side} side
 * @returns {{ rules: import('./rule.js').Rule[], isComplete: boolean } | null}
 *   `isComplete` is true if the rules account for every minute of the week.
 */
export function createSideRules(side) {
  const stayLimits = parseStayLimits(side);
  if (!stayLimits) {
    return null;
  }
  const restrictions = side.periods.filter(({ uses }) => uses.length > 0);
  // A residents' scheme rarely applies all week, so without hours it states no rule.
  const periods = restrictions.filter(
    ({ uses, hasHours }) => hasHours || classifyUses(uses).kind !== 'permit',
  );
  const remainingMask = subtractPeriods(ALL_WEEK_MASK, periods);
  const isRemainderFree =
    side.isOtherwiseFree &&
    restrictions.every((period) => period.hasHours && hasAnyUse(period, SELF_CONTAINED_USES));
  const rules = periods.flatMap((period) => createPeriodRules(period, stayLimits, side));
  if (!isRemainderFree) {
    const areFeeHoursUnstated = periods.some(({ uses, hasHours }) => uses.includes('paid') && !hasHours);
    return { rules, isComplete: remainingMask === 0n && !areFeeHoursUnstated };
  }

  const freeRules = createPeriodRules({ uses: ['free'], mask: remainingMask }, stayLimits, side);
  // No active rule already means free, so an unlimited free rule is needed only where it is the sole rule.
  const limitingRules = [...rules, ...freeRules.filter((rule) => rule.max_stay_min !== null)];
  return { rules: limitingRules.length > 0 ? limitingRules : freeRules, isComplete: true };
}
