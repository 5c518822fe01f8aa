import { hasEventMention } from '../parsers/eventDays.js';
import { classifyUses } from '../parsers/kerbRules.js';
import { normalisePermitCodes } from '../parsers/permitCodes.js';
import { listMentionedUses, parseRestriction } from '../parsers/restriction.js';
import { toWeekMask } from '../parsers/week.js';
import { joinTexts, readCount, readDate, readRequiredText, readText } from './fields.js';
import { interpretKerbRecord } from './kerbRecord.js';

/** GML omits a null field, so only the fields that every order fills are required. */
export const ORDER_FIELDS = ['pm_id', 'restriction'];

const NO_END_DATE = '2199-01-01';
const NO_PAYMENT_CODE = '0';

function hasConflictingHours(restrictions) {
  const statedHours = restrictions.map((restriction) => restriction?.hours).filter(Boolean);
  const [firstMask, ...otherMasks] = statedHours.map(toWeekMask);
  return otherMasks.some((mask) => mask !== firstMask);
}

const isPayOrPermit = (uses) => classifyUses(uses)?.kind === 'paid' && uses.includes('permit');

/** `restriction` is the full text. The type and times fill in what it omits, and must not contradict it. */
function parseOrderTexts({ restrictionText, typeText, timesText }, zoneCode) {
  const restriction = parseRestriction(restrictionText ?? '');
  const times = parseRestriction(timesText ?? '');
  // Each council names its own order types, so an unparsed type is no error.
  const type = parseRestriction(typeText ?? '');
  if (!restriction || !times || hasConflictingHours([restriction, times, type])) {
    return null;
  }
  const parts = [restriction, times, type].filter(Boolean);
  const findValue = (property) => parts.find((part) => part[property] !== null)?.[property] ?? null;
  // The words of an unparsed type can make a use stricter, but cannot establish one.
  const mentionedUses = !type && restriction.uses.length > 0 ? listMentionedUses(typeText) : [];
  const uses = [...parts.flatMap((part) => part.uses), ...mentionedUses];
  if (restriction.uses.length > 0 && isPayOrPermit(uses) && !isPayOrPermit(restriction.uses)) {
    return null;
  }
  return {
    uses,
    hours: findValue('hours'),
    max_stay_min: findValue('max_stay_min'),
    no_return_min: findValue('no_return_min'),
    permit_zone: findValue('permit_zone') ?? (uses.includes('permit') ? zoneCode : null),
  };
}

/** Returns the restriction text, with the type and times where they add to it. */
function buildSourceText({ restrictionText, typeText, timesText }, restriction) {
  const textUses = parseRestriction(restrictionText ?? '')?.uses ?? [];
  const isKindFromText = restriction && classifyUses(textUses)?.kind === classifyUses(restriction.uses)?.kind;
  const isTypeRedundant = isKindFromText && textUses.length > 0 && !hasEventMention(typeText);
  const areTimesRedundant = restrictionText?.toLowerCase().includes(timesText?.toLowerCase());
  return joinTexts([
    isTypeRedundant ? null : typeText,
    restrictionText,
    areTimesRedundant ? null : timesText,
  ]);
}

// ParkMap stores names in upper case.
function formatStreetName(name) {
  if (name === null || name !== name.toUpperCase()) {
    return name;
  }
  return name.toLowerCase().replace(/(?<=^|[\s(.-])\p{L}/gu, (letter) => letter.toUpperCase());
}

/**
 * Maps a traffic order in ParkMap's fields.
 * @param {import('./fields.js').Properties} properties
 * @returns {import('./kerbRecord.js').KerbRecord}
 * @throws {import('../../OperatorError.js').OperatorError} If the id is empty or a date is unreadable.
 */
export function mapOrder(properties) {
  const texts = {
    restrictionText: readText(properties, 'restriction'),
    typeText: readText(properties, 'order_type'),
    timesText: readText(properties, 'times_of_enforcement'),
  };
  const zoneCode = normalisePermitCodes(readText(properties, 'zone_code'));
  const paymentCode = readText(properties, 'pbp_code');
  const endDate = readDate(properties, 'date_to');
  const validity = {
    valid_from: readDate(properties, 'date_from'),
    valid_to: endDate === NO_END_DATE ? null : endDate,
  };

  const restriction = parseOrderTexts(texts, zoneCode);
  const interpretation = interpretKerbRecord({
    restriction,
    tariffText: readText(properties, 'tariff'),
    paymentCode: paymentCode === NO_PAYMENT_CODE ? null : paymentCode,
    sourceText: buildSourceText(texts, restriction),
  });
  return {
    source_id: readRequiredText(properties, 'pm_id'),
    street_name: formatStreetName(readText(properties, 'street_name')),
    zone_code: zoneCode,
    space_count: readCount(properties, 'no_of_spaces'),
    last_verified: null,
    ...interpretation,
    rules: interpretation.rules.map((rule) => ({ ...rule, ...validity })),
  };
}
