import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { OperatorError } from '../../OperatorError.js';
import { memoiseParser } from '../parsers/memoise.js';

/** @typedef {Record<string, unknown>} Properties A feature's values by normalised field name. */

const NULL_TEXT = /^(?:n\/a|\(none\)|<?null>?)?$/i;
const CONTROL_CHARACTER = /(?!\n)\p{Cc}/gu;
const NAMED_ENTITIES = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  nbsp: ' ',
  ndash: '–',
  pound: '£',
  quot: '"',
};
// ParkMap escapes its values as HTML before it escapes them as XML.
const ENTITY = new RegExp(
  String.raw`&(?:amp;)?(?:(${Object.keys(NAMED_ENTITIES).join('|')})|#0*([1-9]\d{0,3}));`,
  'g',
);

const TIME_SUFFIX = /[T ]\d{1,2}:\d\d.*$|Z$/;
// The separators of a date are replaced by spaces. A numeric date that ends in its year is day-first.
const DATE_FORMATS = [
  'yyyy M d',
  'd M yyyy',
  'd M yy',
  'd MMMM yyyy',
  'd MMMM yy',
  'yyyy MMMM d',
  'yyyyMMdd',
];
const MAX_FIELD_LENGTH = 10_000;
const MIN_YEAR = 1800;
const MAX_QUOTED_LENGTH = 40;

function decodeEntity(entity, name, codePoint) {
  return name ? NAMED_ENTITIES[name] : String.fromCodePoint(Number(codePoint));
}

const parseDate = memoiseParser((text) => {
  const dateText = text.replace(TIME_SUFFIX, '').replace(/[-/.]/g, ' ');
  for (const dateFormat of DATE_FORMATS) {
    const date = parse(dateText, dateFormat, new Date());
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) {
      return format(date, 'yyyy-MM-dd');
    }
  }
  return null;
});

/**
 * Returns a field as trimmed text, or null if it is absent, blank or a publisher's spelling of null.
 * @param {Properties} properties
 * @param {string} field
 * @returns {string | null}
 * @throws {OperatorError} If the value is too long.
 */
export function readText(properties, field) {
  const value = properties[field] ?? '';
  const rawText = typeof value === 'string' ? value : JSON.stringify(value);
  if (rawText.length > MAX_FIELD_LENGTH) {
    throw new OperatorError(`${field} exceeds the limit of ${MAX_FIELD_LENGTH} characters`);
  }
  const text = rawText.replace(ENTITY, decodeEntity).replace(CONTROL_CHARACTER, ' ').trim();
  return NULL_TEXT.test(text) ? null : text;
}

/**
 * @param {Properties} properties
 * @param {string} field
 * @returns {string}
 * @throws {OperatorError} If the field is null.
 */
export function readRequiredText(properties, field) {
  const text = readText(properties, field);
  if (text === null) {
    throw new OperatorError(`${field} is empty`);
  }
  return text;
}

/**
 * Returns a field as an integer from 1 to 9999, or null if it is anything else.
 * @param {Properties} properties
 * @param {string} field
 * @returns {number | null}
 */
export function readCount(properties, field) {
  const text = readText(properties, field) ?? '';
  return /^[1-9]\d{0,3}(?:\.0+)?$/.test(text) ? Number(text) : null;
}

/**
 * Returns a field as `YYYY-MM-DD` without its time of day, or null if the field is null.
 * @param {Properties} properties
 * @param {string} field
 * @returns {string | null}
 * @throws {OperatorError} If the value is not a year-first or day-first date.
 */
export function readDate(properties, field) {
  const text = readText(properties, field);
  if (text === null) {
    return null;
  }
  const date = parseDate(text);
  if (date) {
    return date;
  }
  const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
  throw new OperatorError(`${field} ${quotedText} is not a date. Use YYYY-MM-DD or DD/MM/YYYY`);
}

/**
 * Joins the non-empty texts with `; `, or returns null if there are none.
 * @param {(string | null)[]} texts
 * @returns {string | null}
 */
export function joinTexts(texts) {
  return texts.filter(Boolean).join('; ') || null;
}

/**
 * Formats a publisher's text as one line for display.
 * @param {string | null} text
 * @returns {string | null}
 */
export function formatSourceText(text) {
  return text?.replace(/\s+/g, ' ').replace(/ ?<br ?\/?> ?/gi, '; ') ?? null;
}
