import { MINUTE_MS } from './londonTime';

/**
 * Finds when a car that arrives at the start of `periods` first exceeds a maximum stay.
 * Adjacent limited periods count as one, so a change of tariff does not restart the count.
 * @param {import('./timeline').Period[]} periods
 * @returns {{ expiryMs: number, maxStayMinutes: number } | null}
 */
export function findMaxStayExpiry(periods) {
  let countStartMs = null;
  for (const { startMs, endMs, maxStayMinutes } of periods) {
    if (maxStayMinutes === null) {
      countStartMs = null;
      continue;
    }
    countStartMs ??= startMs;
    const expiryMs = Math.max(startMs, countStartMs + maxStayMinutes * MINUTE_MS);
    if (expiryMs < endMs) {
      return { expiryMs, maxStayMinutes };
    }
  }
  return null;
}
