import { splitEventClause } from './eventDays.js';
import { parseHours } from './hours.js';
import { normalisePermitCodes } from './permitCodes.js';
import { tokenizeRestriction } from './restrictionTokens.js';
import { MAX_TEXT_LENGTH } from './scanner.js';

/**
 * What a text states. Whatever it leaves unstated is empty or null.
 * @typedef {object} Restriction
 * @property {string[]} uses Such as `paid`, `permit` or `no_waiting`. restrictionTokens.js lists them.
 * @property {import('./week.js').HoursRange[] | null} hours
 * @property {number | null} max_stay_min
 * @property {number | null} no_return_min
 * @property {string | null} permit_zone
 */

const CONNECTOR = String.raw`(?:[ ,;:./()&–—-]|\b(?:and|or|with|for)\b|<br ?/?>)`;
const OUTER_CONNECTORS = new RegExp(`^${CONNECTOR}+|${CONNECTOR}+$`, 'gi');
const TRUNCATED_ENDING = /(?:\b(?:and|or|with|for)|[&–—-])\s*$/i;

/** Returns the text before, between and after the recognised phrases. */
function listRemainders(tokens) {
  const remainders = [''];
  for (const token of tokens) {
    remainders.push(token.type === 'unknown' ? remainders.pop() + token.text : '');
  }
  return remainders;
}

function listDistinctValues(tokens, type, property) {
  return [...new Set(tokens.filter((token) => token.type === type).map((token) => token[property]))];
}

// A use or limit inside the event clause may apply on other days too.
function hasTermsInEventClause(eventText) {
  return tokenizeRestriction(eventText).some(({ type }) => type !== 'unknown' && type !== 'filler');
}

/**
 * Parses a bay type, or the full text of an order without its event clause. Returns null unless every
 * word is read and the text holds at most one set of hours, one maximum stay and one no-return period.
 * @param {string} text
 * @returns {Restriction | null}
 */
export function parseRestriction(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const { regularText, eventText } = splitEventClause(text);
  const tokens = tokenizeRestriction(regularText);
  const remainders = listRemainders(tokens);
  if (TRUNCATED_ENDING.test(remainders.at(-1)) || hasTermsInEventClause(eventText)) {
    return null;
  }

  const hoursTexts = remainders.map((remainder) => remainder.replace(OUTER_CONNECTORS, '')).filter(Boolean);
  const maxStays = listDistinctValues(tokens, 'maxStay', 'minutes');
  const noReturns = listDistinctValues(tokens, 'noReturn', 'minutes');
  if ([hoursTexts, maxStays, noReturns].some(({ length }) => length > 1)) {
    return null;
  }

  const hours = hoursTexts.length === 1 ? parseHours(hoursTexts[0]) : null;
  if (hoursTexts.length === 1 && !hours) {
    return null;
  }
  return {
    uses: listDistinctValues(tokens, 'use', 'use'),
    hours,
    max_stay_min: maxStays[0] ?? null,
    no_return_min: noReturns[0] ?? null,
    permit_zone: normalisePermitCodes(tokens.flatMap((token) => token.codes ?? []).join(', ')),
  };
}
