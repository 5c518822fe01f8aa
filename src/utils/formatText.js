import { formatDuration } from './formatTime';

const LOWER_CASE_WORDS = ['and', 'of', 'upon'];

/**
 * Joins the parts that are present with a middle dot.
 * @param {(string | number | false | null | undefined)[]} parts
 * @returns {string}
 */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/**
 * @param {string} text
 * @returns {string}
 */
export function capitaliseText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * @param {number} value
 * @returns {string} Such as `1,000`.
 */
export function formatNumber(value) {
  return value.toLocaleString('en-GB');
}

/**
 * @param {number} count
 * @param {string} noun A singular noun whose plural adds `s`.
 * @returns {string}
 */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/**
 * @param {number} pence
 * @returns {string} Such as `£4.83`.
 */
export function formatPrice(pence) {
  return `£${(pence / 100).toFixed(2)}`;
}

/**
 * @param {number} minPence
 * @param {number | null} maxPence
 * @returns {string} Such as `£4.83–£11.30`, or one price if there is no range.
 */
export function formatPriceRange(minPence, maxPence) {
  return maxPence > minPence ? `${formatPrice(minPence)}–${formatPrice(maxPence)}` : formatPrice(minPence);
}

/**
 * @param {number} minutes
 * @returns {string} A limit as signs word it, such as `2 hours` or `20 min`.
 */
export function formatTimeLimit(minutes) {
  return minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatDuration(minutes);
}

/**
 * @param {string} boroughId A slug, such as `kingston-upon-thames`.
 * @returns {string}
 */
export function formatBoroughName(boroughId) {
  const words = boroughId.split('-');
  return words.map((word) => (LOWER_CASE_WORDS.includes(word) ? word : capitaliseText(word))).join(' ');
}

/**
 * @param {{ street_name: string | null }} record
 * @returns {string}
 */
export function formatStreetName({ street_name: streetName }) {
  return streetName ?? 'Unnamed street';
}
