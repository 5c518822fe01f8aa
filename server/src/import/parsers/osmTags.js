import { isDeepStrictEqual } from 'node:util';
import { hasEventMention } from './eventDays.js';
import { parseCurrentSide } from './osmCurrentScheme.js';
import { parseOldSide } from './osmOldScheme.js';
import { createSideRules } from './osmSideRules.js';
import { createUnknownRule } from './rule.js';
import { MAX_TEXT_LENGTH } from './scanner.js';
import { isAllWeek } from './week.js';

/**
 * @typedef {object} OsmParking
 * @property {'medium' | 'low'} confidence Low if the tags are unparsed or state no rule.
 * @property {import('./rule.js').Rule[]} rules
 * @property {string} source_text
 * @property {string | null} unparsed_text
 */

const PARKING_KEY =
  /^parking(?::(?<group>lane|condition))?(?::(?<side>left|right|both))?(?::(?<subKey>.*))?$/s;
// Sub-keys that describe the layout or the survey, and say nothing of who may park.
const DESCRIPTIVE_WORDS = [
  'orientation|parallel|diagonal|perpendicular|markings|staggered|direction|surface|width',
  'reason|source|check_date|authentication:ticket|payment',
].join('|');
const DESCRIPTIVE_KEY = new RegExp(`:(?:${DESCRIPTIVE_WORDS})(?::|$)|:capacity$`);
const WAY_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const PUBLIC_ACCESS_VALUES = [undefined, 'yes', 'designated'];
// On the way itself these are not parking tags, but they cast doubt on any that say that parking is free.
const WAY_CONDITION_KEYS = ['fee', 'maxstay', ...WAY_ACCESS_KEYS.map((key) => `${key}:conditional`)];
const PROHIBITION_KINDS = ['double_yellow', 'no_stopping'];

/** Returns one side's values by sub-key. A tag for the side itself replaces the one for both sides. */
function selectSideTags(parkingTags, group, side) {
  const groupTags = parkingTags.filter((tag) => tag.group === group);
  const sideTags = [undefined, 'both', side].flatMap((name) => groupTags.filter((tag) => tag.side === name));
  return Object.fromEntries(sideTags.map(({ subKey = '', value }) => [subKey, value]));
}

function mergeSides(sides) {
  const rules = sides.flatMap((side) => side.rules);
  return {
    rules: rules.filter(
      (rule, index) => rules.findIndex((other) => isDeepStrictEqual(rule, other)) === index,
    ),
    isComplete: sides.every((side) => side.isComplete && isDeepStrictEqual(side.rules, sides[0].rules)),
  };
}

function parseSchemes(currentTags, laneTags, conditionTags) {
  if (Object.keys({ ...laneTags, ...conditionTags }).length === 0) {
    return [parseCurrentSide(currentTags)];
  }
  // Editors migrate the position and zone to the current scheme, and leave the condition in the old one.
  const { '': position, zone, ...otherTags } = currentTags;
  const oldSide = parseOldSide({ '': position, ...laneTags }, { residents: zone, ...conditionTags });
  const hasTwoPositions = position !== undefined && laneTags[''] !== undefined;
  const hasCurrentTerms = hasTwoPositions || Object.keys(otherTags).length > 0;
  return hasCurrentTerms ? [oldSide, parseCurrentSide(currentTags)] : [oldSide];
}

/** Returns a side's rules from whichever schemes it is tagged in, or null if any tag is unparsed. */
function parseSide(parkingTags, sideName, wayAccess) {
  const [currentTags, laneTags, conditionTags] = [undefined, 'lane', 'condition'].map((group) =>
    selectSideTags(parkingTags, group, sideName),
  );
  if (wayAccess === 'private') {
    currentTags.access ??= wayAccess;
  }
  const schemes = parseSchemes(currentTags, laneTags, conditionTags);
  const results = schemes.map((side) => side && createSideRules(side));
  return results.includes(null) ? null : mergeSides(results);
}

function isAlwaysProhibited(side) {
  return isAllWeek(side.rules.filter((rule) => PROHIBITION_KINDS.includes(rule.kind)));
}

// One prohibited side would colour the whole street red, and hide the parking on the other side.
function combineStreetSides(sides) {
  const parkingSides = sides.filter((side) => !isAlwaysProhibited(side));
  return parkingSides.length === 1 ? { ...parkingSides[0], isComplete: false } : mergeSides(sides);
}

const formatTags = (entries) => entries.map(([key, value]) => `${key}=${value}`).join('; ');

function parseStreet(entries, tags) {
  if (entries.some(([, value]) => value.length > MAX_TEXT_LENGTH)) {
    return null;
  }
  const parkingTags = entries.map(([key, value]) => ({ ...PARKING_KEY.exec(key).groups, value }));
  const wayAccess = WAY_ACCESS_KEYS.map((key) => tags[key]).find(Boolean);
  const sides = ['left', 'right'].map((sideName) => parseSide(parkingTags, sideName, wayAccess));
  if (sides.includes(null)) {
    return null;
  }
  const { rules, isComplete } = combineStreetSides(sides);
  const isWayUnrestricted =
    PUBLIC_ACCESS_VALUES.includes(wayAccess) && !WAY_CONDITION_KEYS.some((key) => key in tags);
  return { rules, isComplete: isComplete && isWayUnrestricted };
}

/**
 * Parses a way's street parking tags, in the current scheme and in the old `parking:lane` scheme.
 * @param {Record<string, string>} tags All of the way's tags.
 * @returns {OsmParking | null} Null if the way has no parking tags.
 */
export function parseOsmParkingTags(tags) {
  const keys = Object.keys(tags).filter((key) => key.startsWith('parking:') && !DESCRIPTIVE_KEY.test(key));
  if (keys.length === 0) {
    return null;
  }
  const entries = keys.sort().map((key) => [key, String(tags[key]).trim()]);
  const sourceText = formatTags(entries);
  const street = parseStreet(entries, tags);
  const statedRules = street?.rules ?? [];
  return {
    confidence: statedRules.length > 0 ? 'medium' : 'low',
    rules: [
      ...statedRules,
      ...(street?.isComplete ? [] : [createUnknownRule('partial_tags')]),
      ...(hasEventMention(sourceText) ? [createUnknownRule('event_day')] : []),
    ],
    source_text: sourceText,
    unparsed_text: street ? null : sourceText,
  };
}
