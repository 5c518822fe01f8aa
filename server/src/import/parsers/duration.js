import { MINUTES_PER_HOUR } from './week.js';

const HOURS = String.raw`\d{1,2}(?:\.5)?[ -]?(?:hours?|hrs?|h)`;
const MINUTES = String.raw`\d{1,3}[ -]?(?:minutes?|mins?)`;

/** The source of a regular expression that matches what `parseDuration` accepts. */
export const DURATION = `(?:${HOURS}(?: ?${MINUTES})?|${MINUTES})`;

const DURATION_PARTS = new RegExp(`^(?<hours>${HOURS})? ?(?<minutes>${MINUTES})?$`, 'i');

/**
 * Parses a duration such as `2 hours`, `40 mins` or `1hr 30min`.
 * @param {string} text
 * @returns {number | null} Minutes, or null if `text` is not a positive duration.
 */
export function parseDuration(text) {
  const { hours = '0', minutes = '0' } = DURATION_PARTS.exec(text)?.groups ?? {};
  const totalMinutes = Number.parseFloat(hours) * MINUTES_PER_HOUR + Number.parseInt(minutes, 10);
  return totalMinutes > 0 ? totalMinutes : null;
}
