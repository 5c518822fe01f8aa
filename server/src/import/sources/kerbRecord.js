import { hasEventMention } from '../parsers/eventDays.js';
import { classifyUses, createKerbRules } from '../parsers/kerbRules.js';
import { listMentionedUses } from '../parsers/restriction.js';
import { createUnknownRule } from '../parsers/rule.js';
import { parseTariff } from '../parsers/tariff.js';
import { formatSourceText, joinTexts } from './fields.js';

/**
 * @typedef {object} KerbInterpretation
 * @property {'bay' | 'line'} segment_type
 * @property {'high' | 'low'} confidence
 * @property {import('../parsers/week.js').HoursRange[] | null} hours Null if the record is unparsed.
 * @property {import('../parsers/rule.js').Rule[]} rules With `event_day` and `unstated_hours`.
 * @property {string | null} payment_code
 * @property {string | null} source_text
 * @property {string | null} unparsed_text Set exactly when `confidence` is low.
 */

/**
 * One council record of one kerb.
 * @typedef {KerbInterpretation & {
 *   source_id: string,
 *   street_name: string | null,
 *   zone_code: string | null,
 *   space_count: number | null,
 *   last_verified: string | null,
 * }} KerbRecord
 */

const LINE_KINDS = ['single_yellow', 'double_yellow', 'no_stopping'];
const EMPTY_RECORD_TEXT = '(no text)';

function getSegmentType(restriction, sourceText) {
  const uses = restriction?.uses ?? listMentionedUses(sourceText ?? '');
  return LINE_KINDS.includes(classifyUses(uses)?.kind) ? 'line' : 'bay';
}

/** Returns the rules, or the text that prevents them. */
function resolveRules({ restriction, tariffText, paymentCode, sourceText }) {
  const kind = restriction && classifyUses(restriction.uses)?.kind;
  // The tariff of any other kind is not for an ordinary car, such as a motorcycle's daily price.
  const price = kind === 'paid' && tariffText ? parseTariff(tariffText) : undefined;
  const isFreeContradicted = kind === 'free' && Boolean(tariffText ?? paymentCode ?? restriction.permit_zone);
  if (price === null || isFreeContradicted) {
    return { unparsedText: joinTexts([sourceText, tariffText]) };
  }
  // An EV bay that takes payment must not read as free to an EV driver.
  const impliedUses = kind === 'ev' && (tariffText ?? paymentCode) ? ['paid'] : [];
  const rules =
    restriction && createKerbRules({ ...restriction, uses: [...restriction.uses, ...impliedUses], price });
  return rules ? { rules } : { unparsedText: sourceText ?? EMPTY_RECORD_TEXT };
}

function listHours(rules) {
  return rules
    .filter((rule) => rule.kind !== 'unknown')
    .map(({ days, start_time, end_time }) => ({ days, start_time, end_time }));
}

/**
 * Derives a council record's rules and confidence.
 * @param {object} record
 * @param {import('../parsers/restriction.js').Restriction | null} record.restriction Null if unparsed.
 * @param {string | null} record.tariffText
 * @param {string | null} record.paymentCode
 * @param {string | null} record.sourceText
 * @returns {KerbInterpretation}
 */
export function interpretKerbRecord(record) {
  const { rules = [], unparsedText = null } = resolveRules(record);
  const hasEventDays = [record.sourceText, record.tariffText].some(hasEventMention);
  return {
    segment_type: getSegmentType(record.restriction, record.sourceText),
    confidence: unparsedText ? 'low' : 'high',
    hours: unparsedText ? null : listHours(rules),
    rules: hasEventDays ? [...rules, createUnknownRule('event_day')] : rules,
    payment_code: record.paymentCode,
    source_text: formatSourceText(record.sourceText),
    unparsed_text: formatSourceText(unparsedText),
  };
}
