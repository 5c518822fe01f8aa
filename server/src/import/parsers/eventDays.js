import { DAY_NAME } from './hoursTokens.js';
import { MAX_TEXT_LENGTH } from './scanner.js';

const EVENT_WORDS = [
  '(?:event|match)(?:days?|e?s)?',
  '(?:game|race)[ -]?days?',
  String.raw`special\s+occasions?`,
  'concerts?',
  'fixtures?',
  'carnival',
];
const EVENT_WORD = new RegExp(`(?<![a-z])(?:${EVENT_WORDS.join('|')})(?![a-z])`, 'i');

const CONJUNCTION = String.raw`(?:[,&+]|\b(?:and|or|plus|also)\b)`;
// A list of days is matched first, so that its conjunctions do not count as separators.
const DAY_LIST = String.raw`\b${DAY_NAME}(?:\s*${CONJUNCTION}\s*${DAY_NAME}\b)+`;
const SEPARATOR = String.raw`${CONJUNCTION}|[;\n]|<br\s*/?>|(?<![ap]\.m)\.\s`;
// "(event days 8am-9pm)" is a clause, whereas "(on event days)" qualifies the hours before it.
const START_OF_EVENT_HOURS = String.raw`\((?=[^)]*\d)|(?<=\d\s?[ap]m|\d)\s(?=(?:event|match)\D*\d)`;
const CLAUSE_BOUNDARY = new RegExp(
  String.raw`${DAY_LIST}|(?<boundary>(?:(?:${SEPARATOR}|${START_OF_EVENT_HOURS})\s*)+)`,
  'gi',
);
// These hours are the regular ones, so the clause that holds them must not be discarded.
const NEGATED_EVENT = /\b(?:non|not|except|excluding)[ -](?:on )?(?:event|match)/i;
const TRAILING_QUALIFIER = /^,\s*(?:on\s+)?(?:event|match)\s*days?(?:\s+only)?\W*$/i;

/**
 * Tests whether `text` mentions events, match days or special occasions.
 * @param {string | null} text
 * @returns {boolean}
 */
export function hasEventMention(text) {
  return text !== null && EVENT_WORD.test(text);
}

/**
 * Splits `text` before the first clause that mentions events. Either part can be empty.
 * @param {string} text
 * @returns {{ regularText: string, eventText: string }}
 */
export function splitEventClause(text) {
  const eventIndex = text.search(EVENT_WORD);
  if (eventIndex === -1 || text.length > MAX_TEXT_LENGTH || NEGATED_EVENT.test(text)) {
    return { regularText: text, eventText: '' };
  }
  const boundary = [...text.matchAll(CLAUSE_BOUNDARY)].findLast(
    ({ groups, index }) =>
      groups.boundary && index < eventIndex && !TRAILING_QUALIFIER.test(text.slice(index)),
  );
  const splitIndex = boundary?.index ?? 0;
  return { regularText: text.slice(0, splitIndex).trim(), eventText: text.slice(splitIndex) };
}
