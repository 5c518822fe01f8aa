import { parseHours } from './hours.js';
import { DAY_NAME } from './hoursTokens.js';
import { ALL_WEEK_MASK, subtractPeriods, toWeekMask } from './week.js';

/**
 * @typedef {object} TagPeriod
 * @property {string} value
 * @property {bigint} mask The minutes of the week in which the tag has `value`.
 * @property {boolean} hasHours False if the tag has no condition, so that all week is only a default.
 */

// A semicolon also occurs inside parentheses, and inside a value such as `ticket;residents`.
const CLAUSE_SEPARATOR = /(?<=\)\s*|@[^;()]*);/;
const CLAUSE = /^(?<value>[^@]+)@\s*(?:\((?<enclosed>[^()]+)\)|(?<bare>[^()]+))$/;
// The hours parser refuses two-letter days, which in a council's text can be zone codes.
const DAY_NAMES = { mo: 'Mon', tu: 'Tue', we: 'Wed', th: 'Thu', fr: 'Fri', sa: 'Sat', su: 'Sun' };
const ENDS_WITH_DAY = new RegExp(String.raw`\b(?:${DAY_NAME}|PH)\s*$`, 'i');

function expandSentence(sentence) {
  const text = sentence.replace(/\b[a-z]{2}\b/gi, (word) => DAY_NAMES[word.toLowerCase()] ?? word);
  return ENDS_WITH_DAY.test(text) ? `${text} 00:00-24:00` : text;
}

/** Parses weekly `opening_hours` syntax to a week mask, or returns null. */
function parseOpeningHours(text) {
  const sentences = text.split(';').map(expandSentence);
  const hours = parseHours(sentences.join(';'));
  if (!hours) {
    return null;
  }
  // The syntax lets a later sentence replace a day's hours, but mappers often mean it to add to them.
  const days = sentences.flatMap((sentence) => [
    ...new Set(parseHours(sentence)?.flatMap((range) => range.days)),
  ]);
  return new Set(days).size === days.length ? toWeekMask(hours) : null;
}

function parseClause(text) {
  const groups = CLAUSE.exec(text.trim())?.groups;
  const mask = groups && parseOpeningHours(groups.enclosed ?? groups.bare);
  return mask ? { value: groups.value.trim(), mask, hasHours: true } : null;
}

/**
 * Combines a tag with its `:conditional` tag. The base value applies outside every condition.
 * Returns null if a condition is anything but weekly hours.
 * @param {string | undefined} baseValue
 * @param {string | undefined} conditionalText Such as `yes @ (Mo-Fr 08:00-18:00)`.
 * @returns {TagPeriod[] | null}
 */
export function parseTagPeriods(baseValue, conditionalText) {
  const periods = conditionalText?.split(CLAUSE_SEPARATOR).map(parseClause) ?? [];
  if (periods.includes(null)) {
    return null;
  }
  const baseMask = subtractPeriods(ALL_WEEK_MASK, periods);
  if (baseValue === undefined || baseMask === 0n) {
    return periods;
  }
  return [...periods, { value: baseValue, mask: baseMask, hasHours: periods.length > 0 }];
}

/**
 * Replaces each period's value by its uses. Returns null if `periods` is null or a value is not listed.
 * @param {TagPeriod[] | null} periods
 * @param {Record<string, string[]>} usesByValue
 * @returns {(TagPeriod & { uses: string[] })[] | null}
 */
export function resolvePeriodUses(periods, usesByValue) {
  if (!periods?.every(({ value }) => Object.hasOwn(usesByValue, value))) {
    return null;
  }
  return periods.map((period) => ({ ...period, uses: usesByValue[period.value] }));
}
