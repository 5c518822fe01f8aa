import { createRule, createUnknownRule } from './rule.js';
import { ALL_WEEK, isAllWeek, MONDAY_TO_FRIDAY, toWeekMask } from './week.js';

/** @typedef {{ kind: string, subtype?: string }} Classification */

// A shorter free stay is for setting down, not parking.
const MIN_PARKING_STAY_MINUTES = 15;
const WEEKDAY_NOON_MASK = toWeekMask([{ days: MONDAY_TO_FRIDAY, start_time: '12:00', end_time: '12:01' }]);

const RESERVED_SUBTYPES = [
  'dedicated_disabled',
  'car_club',
  'motorcycle',
  'taxi',
  'bus',
  'coach',
  'cycle',
  'scooter',
  'doctor',
  'ambulance',
  'police',
  'diplomatic',
  'trader',
  'business',
  'drop_off',
  'private',
  'other',
];

// Strictest first. The first row whose uses are all present applies. A null kind is a contradiction.
const CLASSIFICATIONS = [
  { uses: ['school'], kind: 'no_stopping', subtype: 'school' },
  { uses: ['bus_stop'], kind: 'no_stopping', subtype: 'bus_stop' },
  { uses: ['no_stopping'], kind: 'no_stopping' },
  { uses: ['double_yellow'], kind: 'double_yellow' },
  ...RESERVED_SUBTYPES.map((subtype) => ({ uses: [subtype], kind: 'reserved', subtype })),
  { uses: ['loading'], kind: 'loading' },
  { uses: ['disabled', 'permit'], kind: 'reserved', subtype: 'dedicated_disabled' },
  { uses: ['disabled', 'ev'], kind: 'reserved', subtype: 'other' },
  { uses: ['disabled'], kind: 'disabled' },
  { uses: ['ev', 'permit'], kind: 'ev', subtype: 'permit_only' },
  { uses: ['ev', 'paid'], kind: 'ev', subtype: 'paid' },
  { uses: ['ev'], kind: 'ev' },
  ...['no_waiting', 'no_loading'].flatMap((prohibition) => [
    ...['paid', 'permit', 'shared', 'limited', 'free', 'unrestricted'].map((use) => ({
      uses: [prohibition, use],
      kind: null,
    })),
    { uses: [prohibition], kind: 'single_yellow' },
  ]),
  { uses: ['paid', 'free'], kind: null },
  { uses: ['paid'], kind: 'paid' },
  { uses: ['permit'], kind: 'permit' },
  { uses: ['shared'], kind: null },
  { uses: ['limited'], kind: 'free' },
  { uses: ['free'], kind: 'free' },
  { uses: ['unrestricted'], kind: 'free' },
];

// Outside the hours of these kinds the kerb is free. Any other kind applies at all times by default.
const PART_TIME_KINDS = ['free', 'paid', 'permit', 'single_yellow'];

/**
 * Returns the strictest kind among `uses`, or null if there is none or they contradict each other.
 * @param {string[]} uses
 * @returns {Classification | null}
 */
export function classifyUses(uses) {
  const row = CLASSIFICATIONS.find((candidate) => candidate.uses.every((use) => uses.includes(use)));
  return row?.kind ? { kind: row.kind, subtype: row.subtype } : null;
}

/**
 * Creates one rule for each range of `hours`. The price and permit are kept only where they apply.
 * @param {Partial<import('./restriction.js').Restriction> & { price?: import('./tariff.js').Price }} restriction
 *   `hours` is required, and `uses` must have a classification.
 * @returns {import('./rule.js').Rule[]}
 */
export function createStatedRules({ uses, hours, price, permit_zone, max_stay_min, no_return_min }) {
  let classification = classifyUses(uses);
  if (classification.kind === 'single_yellow' && isAllWeek(hours)) {
    classification = { kind: 'double_yellow' };
  }
  if (classification.kind === 'free' && max_stay_min && max_stay_min < MIN_PARKING_STAY_MINUTES) {
    classification = { kind: 'reserved', subtype: 'drop_off' };
  }
  const isPermitAccepted = uses.includes('permit') && ['paid', 'permit', 'ev'].includes(classification.kind);
  const fields = {
    ...classification,
    ...(classification.kind === 'paid' ? price : null),
    max_stay_min,
    no_return_min,
    permit_zone: isPermitAccepted ? permit_zone : null,
  };
  return hours.map((range) => createRule({ ...fields, ...range }));
}

function resolveHours({ uses, hours }, kind) {
  if (hours) {
    return kind === 'double_yellow' && !isAllWeek(hours) ? null : hours;
  }
  const isUnrestricted = kind === 'free' && uses.includes('unrestricted');
  return isUnrestricted || !PART_TIME_KINDS.includes(kind) ? [ALL_WEEK] : null;
}

function hasValidStayLimit({ uses, max_stay_min, no_return_min }, kind) {
  // A limit on a yellow line belongs to parking at other times, which the text does not describe.
  if (kind === 'single_yellow') {
    return max_stay_min === null && no_return_min === null;
  }
  const isLimited = uses.includes('limited') || no_return_min !== null;
  return kind !== 'free' || !isLimited || max_stay_min !== null;
}

function isFreeOutsideHours({ uses, hours, max_stay_min }, kind) {
  // A loading ban lies on a waiting restriction, whose hours are usually longer.
  if (uses.includes('no_loading')) {
    return false;
  }
  // Without a daytime limit the hours say when the bay is free, which implies that otherwise it is not.
  if (kind === 'free') {
    return max_stay_min !== null && (WEEKDAY_NOON_MASK & ~toWeekMask(hours)) === 0n;
  }
  return PART_TIME_KINDS.includes(kind);
}

/**
 * Creates the rules of a council's bay or line, with `unstated_hours` where the end of its hours does not
 * prove that the kerb is free. Returns null if the restriction is incomplete or contradictory.
 * @param {import('./restriction.js').Restriction & { price?: import('./tariff.js').Price }} restriction
 * @returns {import('./rule.js').Rule[] | null}
 */
export function createKerbRules(restriction) {
  const kind = classifyUses(restriction.uses)?.kind;
  const hours = kind && resolveHours(restriction, kind);
  if (!hours || !hasValidStayLimit(restriction, kind)) {
    return null;
  }
  const rules = createStatedRules({ ...restriction, hours });
  if (isAllWeek(hours) || isFreeOutsideHours(restriction, rules[0].kind)) {
    return rules;
  }
  return [...rules, createUnknownRule('unstated_hours')];
}
