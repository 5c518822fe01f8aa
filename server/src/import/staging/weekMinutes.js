import { memoiseParser } from '../parsers/memoise.js';
import { toWeekMask } from '../parsers/week.js';

const formatHoursJson = memoiseParser((hoursJson) => {
  const bits = [...toWeekMask(JSON.parse(hoursJson)).toString(2)].reverse().join('');
  const ranges = [...bits.matchAll(/1+/g)].map((run) => `[${run.index},${run.index + run[0].length})`);
  return `{${ranges.join(',')}}`;
});

/**
 * Formats hours as an int4multirange of minutes from Monday 00:00, so that SQL can test whether one set of hours
 * covers another.
 * @param {import('../parsers/week.js').HoursRange[] | null} hours
 * @returns {string | null}
 */
export function formatWeekMinutes(hours) {
  return hours && formatHoursJson(JSON.stringify(hours));
}
