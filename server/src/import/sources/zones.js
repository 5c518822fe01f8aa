import { hasEventMention, splitEventClause } from '../parsers/eventDays.js';
import { normalisePermitCodes } from '../parsers/permitCodes.js';
import { parseRestriction } from '../parsers/restriction.js';
import { createRule, createUnknownRule } from '../parsers/rule.js';
import { COUNCILS } from './councils.js';
import { formatSourceText, joinTexts, readText } from './fields.js';

/**
 * @typedef {object} Zone
 * @property {string | null} zone_code
 * @property {'medium' | 'low'} confidence
 * @property {import('../parsers/week.js').HoursRange[] | null} hours Null if unstated, unparsed or event-only.
 * @property {boolean} has_event_days
 * @property {import('../parsers/rule.js').Rule[]} rules The rules of a street known only by this zone.
 * @property {string | null} source_text
 * @property {string | null} unparsed_text
 */

/** @type {import('./councils.js').ZoneFields} */
const DEFAULT_ZONE_FIELDS = { code: 'code', name: 'name', hours: ['{hours}'] };

const PLACEHOLDER = /\{(\w+)\}/g;
const NOT_IN_FORCE_STATUS = /^(?:proposed|draft|revoked|withdrawn)\b/i;
// The zone_only rule already gives this advice.
const SIGNS_ADVICE = /\((?:please )?check (?:individual bays|(?:local |street )?signs)\)/i;

function getFieldMapping(boroughId) {
  return COUNCILS[boroughId]?.zones?.fields ?? DEFAULT_ZONE_FIELDS;
}

function listTemplateFields(template) {
  return [...template.matchAll(PLACEHOLDER)].map(([, field]) => field);
}

function fillTemplate(template, properties) {
  if (listTemplateFields(template).every((field) => readText(properties, field) === null)) {
    return null;
  }
  return template.replace(PLACEHOLDER, (placeholder, field) => readText(properties, field) ?? '?');
}

function readZoneCode(properties, { code, codePattern }) {
  const text = readText(properties, code);
  return normalisePermitCodes(codePattern ? text?.match(codePattern)?.[1] : text);
}

/** Returns the hours and stay limits, or null if `text` says anything else. */
function parseZoneText(text) {
  const restriction = parseRestriction(text.replace(SIGNS_ADVICE, ''));
  const isPlainHours = restriction?.hours && restriction.uses.every((use) => use === 'permit');
  return isPlainHours ? restriction : null;
}

function createZoneRules(restriction, zoneCode) {
  const { hours, max_stay_min, no_return_min } = restriction ?? { hours: [] };
  const fields = { kind: 'permit', subtype: 'zone', permit_zone: zoneCode, max_stay_min, no_return_min };
  return [...hours.map((range) => createRule({ ...fields, ...range })), createUnknownRule('zone_only')];
}

/**
 * Returns the fields that a borough's zones file must have.
 * @param {string} boroughId
 * @returns {string[]}
 */
export function getZoneFields(boroughId) {
  const { code, name, status, hours } = getFieldMapping(boroughId);
  return [...new Set([code, name, status, ...hours.flatMap(listTemplateFields)].filter(Boolean))];
}

/**
 * Maps a controlled parking zone. Returns null for a feature that is blank or whose status is not in force.
 * @param {import('./fields.js').Properties} properties
 * @param {string} boroughId
 * @returns {Zone | null}
 */
export function mapZone(properties, boroughId) {
  const fields = getFieldMapping(boroughId);
  const zoneCode = readZoneCode(properties, fields);
  const name = fields.name ? readText(properties, fields.name) : null;
  const status = fields.status ? readText(properties, fields.status) : null;
  const fullText = joinTexts(fields.hours.map((template) => fillTemplate(template, properties)));
  if (!(zoneCode || name || fullText) || NOT_IN_FORCE_STATUS.test(status ?? '')) {
    return null;
  }

  const hoursText = fields.hoursPattern?.exec(fullText)?.[1] ?? fullText ?? '';
  const { regularText, eventText } = splitEventClause(hoursText);
  const eventName = [readText(properties, fields.code), name].find(
    (text) => text !== fullText && hasEventMention(text),
  );
  // A zone that is named for its events lists its event hours, with or without saying so.
  const isEventOnly = Boolean(eventName) || (eventText !== '' && regularText === '');
  const sourceText = joinTexts([eventName, fullText, status]);
  const hasEventDays = hasEventMention(sourceText);
  const restriction = isEventOnly ? null : parseZoneText(regularText);
  const isParsed = isEventOnly || restriction !== null;

  return {
    zone_code: zoneCode,
    confidence: isParsed && !COUNCILS[boroughId]?.zones?.isStale ? 'medium' : 'low',
    hours: restriction?.hours ?? null,
    has_event_days: hasEventDays,
    rules: [
      ...(isEventOnly ? [] : createZoneRules(restriction, zoneCode)),
      ...(hasEventDays ? [createUnknownRule('event_day')] : []),
    ],
    source_text: formatSourceText(sourceText),
    unparsed_text: isParsed ? null : formatSourceText(fullText),
  };
}
