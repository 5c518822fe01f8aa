import { RULE_KINDS, STATUS_COLOURS } from '../rules/ruleKinds';
import { formatPriceRange } from './formatText';
import { formatDate, formatDays } from './formatTime';

/** @typedef {import('../services/apiTypes').Rule} Rule */

// Keyed by `kind` or `kind:subtype`.
const RULE_TYPES = {
  free: { label: 'Free parking', icon: 'check-bold' },
  paid: { label: 'Pay to park', icon: 'currency-gbp' },
  permit: { label: 'Permit only', icon: 'card-account-details-outline' },
  'permit:zone': { label: 'Controlled zone', icon: 'card-account-details-outline' },
  disabled: { label: 'Blue Badge holders only', icon: 'wheelchair-accessibility' },
  ev: { label: 'EV charging only', icon: 'ev-station' },
  'ev:permit_only': { label: 'EV permit holders only', icon: 'ev-station' },
  loading: { label: 'Restricted – loading bay', icon: 'truck-outline' },
  single_yellow: { label: 'Restricted – single yellow', icon: 'cancel' },
  double_yellow: { label: 'Restricted – double yellow', icon: 'cancel' },
  no_stopping: { label: 'No stopping', icon: 'close-octagon-outline' },
  'no_stopping:school': { label: 'No stopping – school', icon: 'close-octagon-outline' },
  'no_stopping:bus_stop': { label: 'No stopping – bus stop', icon: 'bus' },
  reserved: { label: 'Reserved bay', icon: 'cancel' },
  'reserved:ambulance': { label: 'Ambulance bay', icon: 'ambulance' },
  'reserved:bus': { label: 'Bus bay', icon: 'bus' },
  'reserved:business': { label: 'Business permit bay', icon: 'briefcase-outline' },
  'reserved:car_club': { label: 'Car club bay', icon: 'car-key' },
  'reserved:coach': { label: 'Coach bay', icon: 'bus' },
  'reserved:cycle': { label: 'Cycle bay', icon: 'bike' },
  'reserved:dedicated_disabled': { label: 'Reserved disabled bay', icon: 'wheelchair-accessibility' },
  'reserved:diplomatic': { label: 'Diplomatic bay', icon: 'flag-outline' },
  'reserved:doctor': { label: 'Doctor’s bay', icon: 'stethoscope' },
  'reserved:drop_off': { label: 'Drop-off only', icon: 'timer-sand' },
  'reserved:motorcycle': { label: 'Motorcycle bay', icon: 'motorbike' },
  'reserved:police': { label: 'Police bay', icon: 'police-badge-outline' },
  'reserved:private': { label: 'Private parking', icon: 'lock-outline' },
  'reserved:scooter': { label: 'Scooter and bike hire bay', icon: 'scooter' },
  'reserved:suspension': { label: 'Bay suspended', icon: 'traffic-cone' },
  'reserved:taxi': { label: 'Taxi rank', icon: 'taxi' },
  'reserved:trader': { label: 'Market traders’ bay', icon: 'storefront-outline' },
  unknown: { label: 'Unknown – check signs', icon: 'help' },
};

/**
 * Returns the name, icon and map colour of a rule's type. A kind that this version lacks reads as unknown.
 * @param {Pick<Rule, 'kind'> & Partial<Rule>} rule
 * @returns {{ label: string, icon: string, colour: import('../rules/ruleKinds').StatusColour }}
 */
export function describeRuleType(rule) {
  const kind = Object.hasOwn(RULE_KINDS, rule.kind) ? rule.kind : 'unknown';
  const { label, icon } = RULE_TYPES[`${kind}:${rule.subtype}`] ?? RULE_TYPES[kind];
  const isSharedBay = kind === 'paid' && Boolean(rule.permit_zone);
  return {
    label: isSharedBay ? 'Pay or permit' : label,
    icon,
    colour: STATUS_COLOURS[RULE_KINDS[kind].status],
  };
}

/**
 * @param {Rule} rule
 * @returns {string} Who may park, such as `Pay, or permit CA-N`.
 */
export function formatRuleTerms(rule) {
  const { label } = describeRuleType(rule);
  if (!rule.permit_zone) {
    return label;
  }
  return rule.kind === 'paid' ? `Pay, or permit ${rule.permit_zone}` : `${label} (${rule.permit_zone})`;
}

/**
 * @param {Rule} rule
 * @returns {string} Such as `Mon–Fri 08:30–18:30` or `At any time`.
 */
export function formatRuleHours({ days, start_time: startTime, end_time: endTime }) {
  if (startTime !== '00:00' || endTime !== '24:00') {
    return `${formatDays(days)} ${startTime}–${endTime}`;
  }
  return days.length === 7 ? 'At any time' : `${formatDays(days)} all day`;
}

/**
 * Formats the validity dates that still matter on `today`.
 * @param {Pick<Rule, 'valid_from' | 'valid_to'>} rule
 * @param {string} today `YYYY-MM-DD`.
 * @returns {string | null} Such as `from 12 Jan 2027 until 14 Jan 2027`.
 */
export function formatRuleDates({ valid_from: validFrom, valid_to: validTo }, today) {
  if (validFrom && validFrom === validTo) {
    return `on ${formatDate(validFrom)}`;
  }
  const from = validFrom && validFrom > today && `from ${formatDate(validFrom)}`;
  const until = validTo && `until ${formatDate(validTo)}`;
  return [from, until].filter(Boolean).join(' ') || null;
}

/**
 * @param {Rule} rule
 * @returns {string | null} The hourly price or price range, or null if it is unknown.
 */
export function formatRulePrice(rule) {
  if (rule.price_per_hour_pence === null) {
    return null;
  }
  return formatPriceRange(rule.price_per_hour_pence, rule.price_per_hour_max_pence);
}
