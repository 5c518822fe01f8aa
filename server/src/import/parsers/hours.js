/**
 * The grammar of hours:
 *
 *   hours    = times | sentence { end sentence }
 *   sentence = { days times } | { times days }
 *   days     = day term { ("," | "and") day term }
 *   times    = time term { time term }
 */
import { HOLIDAY, parseTerms } from './hoursTerms.js';
import { tokenizeHours } from './hoursTokens.js';
import { memoiseParser } from './memoise.js';
import { ALL_DAYS, MONDAY_TO_FRIDAY, toWeekMask } from './week.js';

/** @typedef {import('./week.js').HoursRange} HoursRange */

function splitBefore(items, isBoundary) {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(item, items[index - 1])) {
      groups.push([]);
    }
    groups.at(-1).push(item);
  });
  return groups;
}

// "Mon Fri" and "Mon/Fri" can be a range as well as a list.
function isExplicitList(dayTerms) {
  return dayTerms.slice(1).every(({ separators }) => separators.length > 0 && !separators.includes('dash'));
}

// In "Mon 8-9am, 2-3pm Sat, Sun 1-2pm", the unseparated "2-3pm Sat" can be a clause of its own.
function isAmbiguousBoundary(previousList, list) {
  return previousList.length > 1 && list.length > 1 && list[0].separators.length === 0;
}

function parseClause(firstList, secondList) {
  if (!secondList || secondList[0].separators.includes('and')) {
    return null;
  }
  const isDaysFirst = firstList[0].type === 'days';
  const [dayTerms, timeTerms] = isDaysFirst ? [firstList, secondList] : [secondList, firstList];
  const hasOffAmongTimes = timeTerms.length > 1 && timeTerms.some((term) => term.values.length === 0);
  if (!isExplicitList(dayTerms) || hasOffAmongTimes) {
    return null;
  }
  const dayValues = dayTerms.flatMap((term) => term.values);
  return {
    days: ALL_DAYS.filter((day) => dayValues.includes(day)),
    hasHolidays: dayValues.includes(HOLIDAY),
    times: timeTerms.flatMap((term) => term.values),
  };
}

/** Returns the sentence's clauses, with null for each invalid one. */
function parseSentence(terms) {
  const lists = splitBefore(terms, (term, previousTerm) => term.type !== previousTerm.type);
  const clauses = [];
  for (let index = 0; index < lists.length; index += 2) {
    const isAmbiguous = index > 0 && isAmbiguousBoundary(lists[index - 1], lists[index]);
    clauses.push(isAmbiguous ? null : parseClause(lists[index], lists[index + 1]));
  }
  return clauses;
}

function parseClauses(terms) {
  if (terms.every((term) => term.type === 'times')) {
    // As on a sign, times without days apply every day.
    return [parseClause([{ type: 'days', values: ALL_DAYS }], terms)];
  }
  return splitBefore(terms, (term) => term.separators.includes('end')).flatMap(parseSentence);
}

const expandClause = ({ days, times }) => times.map((range) => ({ days, ...range }));

// Overlapping ranges on one day are alternatives for different streets, and the text does not say which.
function hasOverlap(hours) {
  const masks = hours.map((range) => toWeekMask([{ ...range, days: [1] }]));
  return hours.some((range, index) =>
    hours.slice(0, index).some((other, otherIndex) => {
      const hasCommonDay = range.days.some((day) => other.days.includes(day));
      return hasCommonDay && (masks[index] & masks[otherIndex]) !== 0n;
    }),
  );
}

function hasHoursOnOffDay(clauses, hours) {
  const offDays = clauses.filter(({ times }) => times.length === 0).flatMap(({ days }) => days);
  return hours.some(({ days }) => days.some((day) => offDays.includes(day)));
}

// A holiday is evaluated as its weekday, so holiday hours beyond the weekday's would be shown as free.
function hasExtraHolidayHours(clauses, hours, areHolidaysIncluded) {
  const holidayHours = clauses
    .filter(({ hasHolidays }) => hasHolidays || areHolidaysIncluded)
    .flatMap(({ times }) => expandClause({ days: MONDAY_TO_FRIDAY, times }));
  return holidayHours.length > 0 && (toWeekMask(holidayHours) & ~toWeekMask(hours)) !== 0n;
}

/**
 * Parses days and times. Returns null unless the whole of `text` has exactly one reading.
 * @param {string} text
 * @returns {HoursRange[] | null}
 */
export const parseHours = memoiseParser((text) => {
  const tokens = tokenizeHours(text);
  const areHolidaysIncluded = tokens.some((token) => token.type === 'holidayInclusion');
  const terms = parseTerms(tokens.filter((token) => token.type !== 'holidayInclusion'));
  if (!terms?.length) {
    return null;
  }
  const clauses = parseClauses(terms);
  if (clauses.includes(null)) {
    return null;
  }
  const hours = clauses.filter(({ days }) => days.length > 0).flatMap(expandClause);
  if (hours.length === 0 || hasOverlap(hours) || hasHoursOnOffDay(clauses, hours)) {
    return null;
  }
  return hasExtraHolidayHours(clauses, hours, areHolidaysIncluded) ? null : hours;
});
