import { clamp } from 'date-fns/clamp';
import { MINUTE_MS } from '../rules/londonTime';

/** @typedef {{ earliest: Date, latest: Date }} TimeLimits */

/**
 * Rounds a time to the nearest multiple of `stepMinutes`, then clamps it to the limits.
 * @param {Date} time
 * @param {number} stepMinutes
 * @param {TimeLimits} limits
 * @returns {Date}
 */
export function snapTime(time, stepMinutes, { earliest, latest }) {
  const stepMs = stepMinutes * MINUTE_MS;
  const roundedTime = new Date(Math.round(time.getTime() / stepMs) * stepMs);
  return clamp(roundedTime, { start: earliest, end: latest });
}
