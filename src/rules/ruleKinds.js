/** @typedef {'free' | 'free_soon' | 'paid' | 'restricted' | 'permit' | 'disabled' | 'ev' | 'unknown'} Status */
/** @typedef {'green' | 'amber' | 'red' | 'purple' | 'blue' | 'grey'} StatusColour */

/**
 * Among active rules, the highest precedence governs.
 * @type {Record<import('../services/apiTypes').Rule['kind'], { precedence: number, status: Status }>}
 */
export const RULE_KINDS = {
  double_yellow: { precedence: 11, status: 'restricted' },
  no_stopping: { precedence: 11, status: 'restricted' },
  reserved: { precedence: 10, status: 'restricted' },
  loading: { precedence: 9, status: 'restricted' },
  disabled: { precedence: 8, status: 'disabled' },
  ev: { precedence: 7, status: 'ev' },
  permit: { precedence: 6, status: 'permit' },
  single_yellow: { precedence: 5, status: 'restricted' },
  paid: { precedence: 4, status: 'paid' },
  unknown: { precedence: 1, status: 'unknown' },
  free: { precedence: 0, status: 'free' },
};

/** Replaces the kind of a rule from which the driver is exempt. It outranks `unknown` and nothing stricter. */
export const EXEMPT_KIND = { precedence: 2, status: 'free' };

/** Replaces the kind of an `unknown` rule of subtype `withdrawn`. No permit holds in a bay that may be gone. */
export const WITHDRAWN_KIND = { precedence: 3, status: 'unknown' };

/** @type {Record<Status, StatusColour>} */
export const STATUS_COLOURS = {
  free: 'green',
  free_soon: 'amber',
  paid: 'red',
  restricted: 'red',
  ev: 'red',
  permit: 'purple',
  disabled: 'blue',
  unknown: 'grey',
};

/**
 * @param {Status} status
 * @returns {boolean} Whether the driver may park, free or by paying.
 */
export function isParkingAllowed(status) {
  return status === 'free' || status === 'free_soon' || status === 'paid';
}

/**
 * @param {Status} status
 * @returns {boolean} Whether the driver is known to be barred from parking.
 */
export function isParkingProhibited(status) {
  return status !== 'unknown' && !isParkingAllowed(status);
}
