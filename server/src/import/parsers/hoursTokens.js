import { defineToken, scanTokens } from './scanner.js';
import { ALL_DAYS, MONDAY_TO_FRIDAY } from './week.js';

const DAY_SPELLINGS = [
  'mondays?|mon|mo',
  'tuesdays?|tues?|tu',
  'wednesdays?|weds?|we',
  'thursdays?|thurs?|thu|th',
  'fridays?|fri|fr',
  'saturdays?|sats?|sa',
  'sundays?|suns?|su',
];

/** The source of a regular expression that matches the name of any weekday. */
export const DAY_NAME = `(?:${DAY_SPELLINGS.join('|')})`;

const HOLIDAY = String.raw`(?:(?:(?:bank|public)(?: and | & | or |/))?(?:bank|public) hol(?:iday)?s?|ph)`;
const HOLIDAY_QUALIFIER = String.raw`(?:except|excluding|excl?\.?|not|including|incl?\.?)(?: on| for)?`;
const MERIDIEM = String.raw` ?(?<meridiem>[ap])\.?m`;
const HOURS_SUFFIX = ' ?(?:hrs|hours)';
const SEPARATED_TIME = String.raw`(?<hour>\d{1,2})[:.](?<minute>\d\d)(?::00)?(?:${MERIDIEM}|${HOURS_SUFFIX})?`;
const COMPACT_TIME = String.raw`(?<hour>\d\d)(?<minute>\d\d)(?:${MERIDIEM}|${HOURS_SUFFIX})?`;
const WHOLE_HOUR = String.raw`(?<hour>\d{1,2})(?:${MERIDIEM})?`;
const OPTIONAL_TWELVE = '(?:12(?:[:.]00)? ?)?';

function defineTime(pattern) {
  return defineToken(`${pattern}(?!\\d)`, ({ groups }) => ({
    type: 'time',
    hour: Number(groups.hour),
    minute: Number(groups.minute ?? 0),
    meridiem: groups.meridiem ? `${groups.meridiem.toLowerCase()}m` : null,
    hasLeadingZero: groups.hour.startsWith('0'),
    hasFourDigits: groups.hour.length === 2 && groups.minute !== undefined,
  }));
}

const DEFINITIONS = [
  defineToken(' ', { type: 'filler' }),
  // Holidays are evaluated as their weekday, so including or excluding them changes no range.
  defineToken(`${HOLIDAY_QUALIFIER} ${HOLIDAY}`, { type: 'filler' }),
  defineToken(HOLIDAY, { type: 'holiday' }),
  defineToken(/daily|every ?day|all week|all days|(?:7|seven) days(?: a week| per week)?/, {
    type: 'days',
    days: ALL_DAYS,
  }),
  defineToken(/weekdays/, { type: 'days', days: MONDAY_TO_FRIDAY }),
  defineToken(/(?:at )?weekends?|sat(?:urday)? ?\/ ?sun(?:day)?/, { type: 'days', days: [6, 7] }),
  ...DAY_SPELLINGS.map((spellings, index) =>
    defineToken(`(?:${spellings})\\.?`, { type: 'day', day: index + 1 }),
  ),
  defineToken(/(?:at )?(?:any ?time|all times)|all day|24\/7/, { type: 'allDay' }),
  defineToken(/24 ?(?:hours?|hrs?|h)(?: a day| per day)?/, { type: 'allDay' }),
  defineToken(/no (?:restrictions?|controls?)|not controlled|uncontrolled|off/, { type: 'off' }),
  defineToken(`${OPTIONAL_TWELVE}(?:noon|mid-?day)`, { type: 'time', hour: 12, minute: 0, meridiem: 'pm' }),
  defineToken(`${OPTIONAL_TWELVE}mid-?night`, { type: 'time', hour: 12, minute: 0, meridiem: 'am' }),
  ...[SEPARATED_TIME, COMPACT_TIME, WHOLE_HOUR].map(defineTime),
  defineToken(/[-\u2010-\u2015\u2212]/, { type: 'dash' }),
  defineToken(/to|until|till?|through(?: to)?|thru/, { type: 'to' }),
  defineToken(/between(?: the hours of)?/, { type: 'between' }),
  defineToken(/and|&|\+/, { type: 'and' }),
  defineToken(/,/, { type: 'comma' }),
  defineToken(/;|<br ?\/?>/, { type: 'end' }),
  defineToken(/[:.()/|]|on|from|only|inclusive/, { type: 'filler' }),
];

/**
 * Splits an hours text into tokens, without spaces and the words and punctuation that carry no meaning.
 * @param {string} text
 * @returns {ReturnType<typeof scanTokens>}
 */
export function tokenizeHours(text) {
  return scanTokens(text, DEFINITIONS).filter((token) => token.type !== 'filler');
}
