import { defineToken, scanTokens } from './scanner.js';
import { ALL_DAYS, MONDAY_TO_FRIDAY } from './week.js';

const DAY_SPELLINGS = [
  'mondays?|mon',
  'tuesdays?|tues?',
  'wednesdays?|weds?',
  'thursdays?|thurs?|thu',
  'fridays?|fri',
  'saturdays?|sats?',
  'sundays?|suns?',
];

/** The source of a regular expression that matches the name of any weekday. */
export const DAY_NAME = `(?:${DAY_SPELLINGS.join('|')})`;

const HOLIDAY = String.raw`(?:(?:(?:bank|public)(?: and | & | or |/))?(?:bank|public) hol(?:iday)?s?|ph)`;
const NAMED_HOLIDAY = `(?:${HOLIDAY}|christmas day|boxing day|good friday)`;
const HOLIDAY_LIST = `(?: on| for)? ${NAMED_HOLIDAY}(?:(?:,|,? and| &| or) ${NAMED_HOLIDAY})*`;
const HOLIDAY_EXCLUSION = String.raw`(?:except|excluding|excl?\.?|not)${HOLIDAY_LIST}`;
const HOLIDAY_INCLUSION = String.raw`(?:including|incl?\.?)${HOLIDAY_LIST}`;
const MERIDIEM = String.raw` ?(?<meridiem>[ap])\.?m`;
const HOURS_SUFFIX = ' ?(?:hrs|hours)';
const SEPARATED_TIME = String.raw`(?<hour>\d{1,2})[:.](?<minute>\d\d)(?::00)?(?:${MERIDIEM}|${HOURS_SUFFIX})?`;
const COMPACT_TIME = String.raw`(?<hour>\d{1,2})(?<minute>00|01|15|30|45|59)(?:${MERIDIEM}|${HOURS_SUFFIX})?`;
const WHOLE_HOUR = String.raw`(?<hour>\d{1,2})(?:${MERIDIEM})?`;
const OPTIONAL_TWELVE = '(?:12(?:[:.]00)? ?)?';

function defineTime(pattern) {
  return defineToken(`${pattern}(?!\\d)`, ({ groups }) => ({
    type: 'time',
    hour: Number(groups.hour),
    minute: Number(groups.minute ?? 0),
    meridiem: groups.meridiem ? `${groups.meridiem.toLowerCase()}m` : null,
    hasFourDigits: groups.hour.length === 2 && groups.minute !== undefined,
  }));
}

const DEFINITIONS = [
  defineToken(' ', { type: 'filler' }),
  // A holiday is evaluated as its weekday, which is the stricter reading of an exclusion.
  defineToken(HOLIDAY_EXCLUSION, { type: 'filler' }),
  defineToken(HOLIDAY_INCLUSION, { type: 'holidayInclusion' }),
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
