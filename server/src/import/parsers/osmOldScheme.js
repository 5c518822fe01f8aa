import { parseTagPeriods, resolvePeriodUses } from './osmConditional.js';
import { PARKING_POSITIONS, PROHIBITION_USES } from './osmCurrentScheme.js';

const PARKING_LANES = ['parallel', 'diagonal', 'perpendicular', 'marked', ...PARKING_POSITIONS];
const LANE_USES = {
  ...Object.fromEntries([...PARKING_LANES, 'no', 'separate'].map((value) => [value, []])),
  ...PROHIBITION_USES,
  fire_lane: ['no_stopping'],
};
const CONDITION_USES = {
  ...PROHIBITION_USES,
  free: [],
  disc: [],
  ticket: ['paid'],
  residents: ['permit'],
  permit_holders: ['permit'],
  residents_or_ticket: ['paid', 'permit'],
  'residents;ticket': ['paid', 'permit'],
  'ticket;residents': ['paid', 'permit'],
  disabled: ['disabled'],
  loading: ['loading'],
  customers: ['private'],
  private: ['private'],
};
const CONDITION_KEYS = [
  '',
  'conditional',
  'default',
  'time_interval',
  'residents',
  'maxstay',
  'maxstay:conditional',
];

/** Rewrites `time_interval`, which limits both the condition and the maximum stay, as conditional tags. */
function expandTimeInterval(tags) {
  if (!tags.time_interval) {
    return tags;
  }
  const addCondition = (value, conditionalText) =>
    [value && `${value} @ (${tags.time_interval})`, conditionalText].filter(Boolean).join('; ') || undefined;
  return {
    '': tags.default,
    conditional: addCondition(tags[''], tags.conditional),
    'maxstay:conditional': addCondition(tags.maxstay, tags['maxstay:conditional']),
  };
}

function isOtherwiseFree(lane, tags, periods) {
  const hasMaxStay = Boolean(tags.maxstay ?? tags['maxstay:conditional']);
  const isDiscLimitUnstated = periods.some(({ value }) => value === 'disc') && !hasMaxStay;
  return PARKING_LANES.includes(lane) && ['free', 'disc'].includes(tags['']) && !isDiscLimitUnstated;
}

/**
 * Reads one side's `parking:lane:<side>` and `parking:condition:<side>:*` tags.
 * Returns null if a key or value is not understood.
 * @param {Record<string, string>} laneTags By sub-key. The key `''` holds the tag without a sub-key.
 * @param {Record<string, string>} conditionTags Likewise.
 * @returns {import('./osmSideRules.js').Side | null}
 */
export function parseOldSide(laneTags, conditionTags) {
  const hasKnownKeys =
    Object.keys(laneTags).every((key) => key === '') &&
    Object.keys(conditionTags).every((key) => CONDITION_KEYS.includes(key));
  const tags = expandTimeInterval(conditionTags);
  const periods = [
    resolvePeriodUses(parseTagPeriods(laneTags['']), LANE_USES),
    resolvePeriodUses(parseTagPeriods(tags[''], tags.conditional), CONDITION_USES),
  ].flat();
  if (!hasKnownKeys || periods.includes(null) || (conditionTags.time_interval && !conditionTags[''])) {
    return null;
  }
  const zone = conditionTags.residents;
  const arePermitHoursUnstated = zone !== undefined && !periods.some(({ uses }) => uses.length > 0);
  return {
    periods,
    isOtherwiseFree: isOtherwiseFree(laneTags[''], tags, periods) && !arePermitHoursUnstated,
    maxStay: tags.maxstay,
    conditionalMaxStay: tags['maxstay:conditional'],
    zone,
  };
}
