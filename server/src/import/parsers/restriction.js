import { splitEventClause } from './eventDays.js';
import { parseHours } from './hours.js';
import { memoiseParser } from './memoise.js';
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
const ALTERNATIVE_ENDING = /\bor $/i;
const TRUNCATED_ENDING = /(?:\b(?:and|or|with|for)|[&–—-])\s*$/i;

/** Joins each run of unknown tokens, which is the text between two recognised phrases. */
function joinUnknownTokens(tokens) {
  const joinedTokens = [];
  for (const token of tokens) {
    const isContinuation = token.type === 'unknown' && joinedTokens.at(-1)?.type === 'unknown';
    joinedTokens.push(isContinuation ? { ...token, text: joinedTokens.pop().text + token.text } : token);
  }
  return joinedTokens;
}

const getHoursText = ({ type, text }) => (type === 'unknown' ? text.replace(OUTER_CONNECTORS, '') : '');

// In "Pay and display 9am-5pm; permit holders only", the hours need not apply to the second use.
function hasUseWithoutHours(tokens) {
  const hoursIndex = tokens.findIndex(getHoursText);
  if (hoursIndex === -1 || ALTERNATIVE_ENDING.test(tokens[hoursIndex].text)) {
    return false;
  }
  const hasUse = (part) => part.some(({ type, isException }) => type === 'use' && !isException);
  return hasUse(tokens.slice(0, hoursIndex)) && hasUse(tokens.slice(hoursIndex));
}

function isTruncated(tokens) {
  return tokens.at(-1)?.type === 'unknown' && TRUNCATED_ENDING.test(tokens.at(-1).text);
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
export const parseRestriction = memoiseParser((text) => {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const { regularText, eventText } = splitEventClause(text);
  const tokens = joinUnknownTokens(tokenizeRestriction(regularText));
  if (isTruncated(tokens) || hasUseWithoutHours(tokens) || hasTermsInEventClause(eventText)) {
    return null;
  }

  const hoursTexts = tokens.map(getHoursText).filter(Boolean);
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
});

/**
 * Returns the uses that a text mentions, whether or not the rest of it can be parsed.
 * @param {string} text
 * @returns {string[]}
 */
export function listMentionedUses(text) {
  return listDistinctValues(tokenizeRestriction(text), 'use', 'use');
}
