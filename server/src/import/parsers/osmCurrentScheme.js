import { parseTagPeriods, resolvePeriodUses } from './osmConditional.js';
import { parseTariff } from './tariff.js';
import { subtractPeriods } from './week.js';

/** The values of `parking:<side>` that mean that cars park there. */
export const PARKING_POSITIONS = ['lane', 'street_side', 'on_kerb', 'half_on_kerb', 'shoulder', 'yes'];
const OTHER_POSITIONS = [undefined, 'no', 'separate'];

/** The uses of the `restriction` values, which the old scheme shares. */
export const PROHIBITION_USES = {
  no_parking: ['no_waiting'],
  no_standing: ['no_stopping'],
  no_stopping: ['no_stopping'],
};

const USES_BY_KEY = {
  fee: { no: [], yes: ['paid'] },
  restriction: { ...PROHIBITION_USES, none: [], loading_only: ['loading'], charging_only: ['ev'] },
  access: {
    yes: [],
    permit: ['permit'],
    residents: ['permit'],
    private: ['private'],
    customers: ['private'],
    delivery: ['loading'],
    no: ['other'],
  },
  disabled: { designated: ['disabled'] },
  taxi: { designated: ['taxi'] },
  bus: { designated: ['bus'] },
  motorcycle: { designated: ['motorcycle'] },
  car_sharing: { designated: ['car_club'] },
};
const CONDITIONAL_KEYS = [...Object.keys(USES_BY_KEY), 'maxstay'];
const KNOWN_KEYS = [
  '',
  'zone',
  'charge',
  'private',
  'permit',
  'authentication:disc',
  ...CONDITIONAL_KEYS.flatMap((key) => [key, `${key}:conditional`]),
];

function applyZone(uses, zone) {
  if (zone && uses.includes('private')) {
    return ['permit'];
  }
  // A zone's permit holders are exempt from its fee.
  return zone && uses.includes('paid') ? ['paid', 'permit'] : uses;
}

// `access=no` with `disabled=designated` is one disabled bay, which a `reserved` rule would outrank.
function removeDesignatedHours(period, periods) {
  if (!period.uses.includes('other')) {
    return period.mask;
  }
  const designatedPeriods = periods.filter(({ value }) => value === 'designated');
  return subtractPeriods(period.mask, designatedPeriods);
}

function isOtherwiseFree(tags, periods) {
  const hasPermitHint = Boolean(tags.zone ?? tags.private ?? tags.permit);
  if (tags.charge && !periods.some(({ uses }) => uses.includes('paid'))) {
    return false;
  }
  if (hasPermitHint && !periods.some(({ uses }) => uses.includes('permit'))) {
    return false;
  }
  const maxStay = tags.maxstay ?? tags['maxstay:conditional'];
  if (tags['authentication:disc'] === 'yes' && !maxStay) {
    return false;
  }
  // Residents' bays are also tagged `fee=no`, so that tag alone does not say who may park, or when.
  const hasTerms = Boolean(tags.access ?? tags.restriction ?? maxStay);
  const hasHours = periods.some((period) => period.hasHours);
  return PARKING_POSITIONS.includes(tags['']) && tags.fee !== undefined && (hasTerms || hasHours);
}

/**
 * Reads one side's `parking:<side>:*` tags. Returns null if a key or value is not understood.
 * @param {Record<string, string>} tags By sub-key. The key `''` holds `parking:<side>` itself.
 * @returns {import('./osmSideRules.js').Side | null}
 */
export function parseCurrentSide(tags) {
  const hasKnownKeys = Object.keys(tags).every((key) => KNOWN_KEYS.includes(key));
  const hasKnownPosition = [...PARKING_POSITIONS, ...OTHER_POSITIONS].includes(tags['']);
  const tagPeriods = Object.entries(USES_BY_KEY).flatMap(([key, usesByValue]) =>
    resolvePeriodUses(parseTagPeriods(tags[key], tags[`${key}:conditional`]), usesByValue),
  );
  const price = tags.charge ? parseTariff(tags.charge) : undefined;
  if (!hasKnownKeys || !hasKnownPosition || tagPeriods.includes(null) || price === null) {
    return null;
  }
  const periods = tagPeriods.map((period) => ({
    uses: applyZone(period.uses, period.value === 'customers' ? undefined : tags.zone),
    mask: removeDesignatedHours(period, tagPeriods),
    // Unlike a residents' scheme, private access holds at all times unless a condition lifts it.
    hasHours: period.hasHours || period.value === 'private',
  }));
  return {
    periods,
    isOtherwiseFree: isOtherwiseFree(tags, periods),
    maxStay: tags.maxstay,
    conditionalMaxStay: tags['maxstay:conditional'],
    zone: tags.zone,
    price,
  };
}
