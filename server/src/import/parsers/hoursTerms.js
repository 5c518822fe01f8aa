import { resolveTimeRange } from './timeRange.js';
import { ALL_DAYS, ALL_WEEK } from './week.js';

/**
 * @typedef {object} Term
 * @property {'days' | 'times'} type
 * @property {any[]} values ISO weekdays and HOLIDAY, or `{ start_time, end_time }` ranges.
 * @property {string[]} separators The types of the tokens between this term and the previous one.
 */

export const HOLIDAY = 'holiday';

const SEPARATOR_TYPES = ['comma', 'and', 'dash', 'end'];
const ALL_DAY = { start_time: ALL_WEEK.start_time, end_time: ALL_WEEK.end_time };

function expandDayRange([first, , last]) {
  if (first.day === last.day) {
    return null;
  }
  if (first.day < last.day) {
    return ALL_DAYS.filter((day) => day >= first.day && day <= last.day);
  }
  return ALL_DAYS.filter((day) => day >= first.day || day <= last.day);
}

function expandTimeRange(tokens, allTimes) {
  const [startTime, endTime] = tokens.filter((token) => token.type === 'time');
  const range = resolveTimeRange(startTime, endTime, allTimes);
  return range && [range];
}

// The first production whose token types match is taken. getValues returns null for invalid values.
const PRODUCTIONS = [
  { type: 'days', tokenTypes: ['day', 'dash', 'day'], getValues: expandDayRange },
  { type: 'days', tokenTypes: ['day', 'to', 'day'], getValues: expandDayRange },
  { type: 'days', tokenTypes: ['day'], getValues: ([token]) => [token.day] },
  { type: 'days', tokenTypes: ['days'], getValues: ([token]) => token.days },
  { type: 'days', tokenTypes: ['holiday'], getValues: () => [HOLIDAY] },
  { type: 'times', tokenTypes: ['time', 'dash', 'time'], getValues: expandTimeRange },
  { type: 'times', tokenTypes: ['time', 'to', 'time'], getValues: expandTimeRange },
  { type: 'times', tokenTypes: ['between', 'time', 'and', 'time'], getValues: expandTimeRange },
  { type: 'times', tokenTypes: ['between', 'time', 'dash', 'time'], getValues: expandTimeRange },
  { type: 'times', tokenTypes: ['between', 'time', 'to', 'time'], getValues: expandTimeRange },
  { type: 'times', tokenTypes: ['allDay'], getValues: () => [ALL_DAY] },
  { type: 'times', tokenTypes: ['off'], getValues: () => [] },
];

function findProduction(tokens, tokenIndex) {
  return PRODUCTIONS.find(({ tokenTypes }) =>
    tokenTypes.every((type, offset) => tokens[tokenIndex + offset]?.type === type),
  );
}

/**
 * Reduces tokens to day and time terms, or returns null if any token belongs to neither.
 * @param {ReturnType<typeof import('./hoursTokens.js').tokenizeHours>} tokens
 * @returns {Term[] | null}
 */
export function parseTerms(tokens) {
  const allTimes = tokens.filter((token) => token.type === 'time');
  const terms = [];
  let separators = [];
  let tokenIndex = 0;

  while (tokenIndex < tokens.length) {
    if (SEPARATOR_TYPES.includes(tokens[tokenIndex].type)) {
      separators.push(tokens[tokenIndex].type);
      tokenIndex += 1;
      continue;
    }
    const production = findProduction(tokens, tokenIndex);
    if (!production) {
      return null;
    }
    const endIndex = tokenIndex + production.tokenTypes.length;
    const values = production.getValues(tokens.slice(tokenIndex, endIndex), allTimes);
    if (!values) {
      return null;
    }
    terms.push({ type: production.type, values, separators });
    separators = [];
    tokenIndex = endIndex;
  }

  const isTruncated = separators.includes('and') || separators.includes('dash');
  return isTruncated ? null : terms;
}
