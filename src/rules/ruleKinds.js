/** @typedef {'free' | 'free_soon' | 'paid' | 'restricted' | 'permit' | 'disabled' | 'ev' | 'unknown'} Status */
/** @typedef {'green' | 'amber' | 'red' | 'purple' | 'blue' | 'grey'} StatusColour */

/**
 * Among active rules, the highest precedence governs.
 * @type {Record<import('../services/apiTypes').Rule['kind'], { precedence: number, status: Status }>}
 */
export const RULE_KINDS = {
  double_yellow: { precedence: 10, status: 'restricted' },
  no_stopping: { precedence: 10, status: 'restricted' },
  reserved: { precedence: 9, status: 'restricted' },
  loading: { precedence: 8, status: 'restricted' },
  disabled: { precedence: 7, status: 'disabled' },
  ev: { precedence: 6, status: 'ev' },
  permit: { precedence: 5, status: 'permit' },
  single_yellow: { precedence: 4, status: 'restricted' },
  paid: { precedence: 3, status: 'paid' },
  unknown: { precedence: 1, status: 'unknown' },
  free: { precedence: 0, status: 'free' },
};

/** Replaces the kind of a rule from which the driver is exempt. It outranks `unknown` and nothing stricter. */
export const EXEMPT_KIND = { precedence: 2, status: 'free' };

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
