import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseHours } from '../../../src/import/parsers/hours.js';
import { parseOsmParkingTags } from '../../../src/import/parsers/osmTags.js';
import { mapCamdenBay } from '../../../src/import/sources/camdenBays.js';
import { mapOrder } from '../../../src/import/sources/orders.js';
import { mapZone } from '../../../src/import/sources/zones.js';

const RUN_OPTIONS = { seed: 2718, numRuns: 3000 };
const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const VOCABULARY = [
  ...['Mon', 'Mon-Fri', 'Sun', '8am', '8am-6pm', '22:00-06:00', '24:00', '12', 'noon', 'at any time', 'off'],
  ...[
    '-',
    'to',
    'and',
    'or',
    ',',
    ';',
    '(',
    ')',
    '<br>',
    'except',
    'bank holidays',
    'events',
    '&pound;2 hourly',
  ],
  ...[
    'No waiting',
    'Free',
    'Pay',
    'Permit holders',
    'Zone A',
    'Loading',
    'Disabled',
    '0 mins',
    'max stay 2 hours',
  ],
];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fc.constantFrom(...VOCABULARY), { maxLength: 6 }).map((words) => words.join(' ')),
);

const padNumber = (number) => String(number).padStart(2, '0');
const format24Hour = (minute) => `${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}`;
const format12Hour = (minute) =>
  `${Math.floor(minute / 60) % 12 || 12}.${padNumber(minute % 60)}${minute < 720 ? 'am' : 'pm'}`;

function createHoursCase({
  days,
  startMinute,
  minuteCount,
  formatTime,
  dayNameLength,
  connector,
  isDaysFirst,
}) {
  const endMinute = (startMinute + minuteCount) % 1440;
  const dayWords = days
    .map((day) => DAY_NAMES[day - 1].slice(0, dayNameLength))
    .join(', ')
    .split(' ');
  const timeWords = [formatTime(startMinute), connector, formatTime(endMinute)];
  return {
    words: isDaysFirst ? [...dayWords, ...timeWords] : [...timeWords, ...dayWords],
    expectedHours: [
      { days, start_time: format24Hour(startMinute), end_time: format24Hour(endMinute || 1440) },
    ],
  };
}

const hoursCaseArbitrary = fc
  .record({
    days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    startMinute: fc.integer({ min: 0, max: 95 }).map((quarterCount) => quarterCount * 15),
    minuteCount: fc.integer({ min: 1, max: 76 }).map((quarterCount) => quarterCount * 15),
    formatTime: fc.constantFrom(format12Hour, format24Hour),
    dayNameLength: fc.constantFrom(3, Infinity),
    connector: fc.constantFrom('-', '–', 'to', 'UNTIL'),
    isDaysFirst: fc.boolean(),
  })
  .map(createHoursCase);

// No word of any vocabulary contains a z, and a permit code has at most three letters.
const unknownWordArbitrary = fc.oneof(
  fc.stringMatching(/^[a-z]{2,5}z[a-z]{1,4}$/),
  fc.constantFrom('except', 'not', 'summer', 'alternate', 'month', 'sunset'),
);
const corruptHoursArbitrary = fc
  .tuple(hoursCaseArbitrary, unknownWordArbitrary, fc.nat())
  .map(([{ words }, word, index]) => words.toSpliced(index % (words.length + 1), 0, word).join(' '));

const osmValueArbitrary = fc.oneof(
  fc.string(),
  fc.constantFrom('lane', 'yes', 'no', 'free', 'residents', 'private', 'no_parking', '1 hour', 'Mo-Fr'),
  fc
    .tuple(fc.constantFrom('yes', 'ticket', 'none'), textArbitrary)
    .map(([value, text]) => `${value} @ (${text})`),
);
const osmKeyArbitrary = fc
  .tuple(
    fc.constantFrom('parking', 'parking:lane', 'parking:condition'),
    fc.constantFrom(':left', ':both'),
    fc.constantFrom('', ':fee', ':access', ':restriction', ':maxstay', ':zone', ':charge', ':time_interval'),
    fc.constantFrom('', ':conditional'),
  )
  .map((parts) => parts.join(''));

function assertValidRules({ confidence, rules }) {
  assert.ok(confidence === 'low' || rules.length > 0);
  for (const rule of rules) {
    assert.match(rule.days.join(''), /^[1-7]{1,7}$/);
    assert.match(rule.start_time, /^([01]\d|2[0-3]):[0-5]\d$/);
    assert.match(rule.end_time, /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
    assert.notEqual(rule.start_time, rule.end_time);
  }
}

function testProperty(title, arbitrary, checkValue) {
  test(title, () => fc.assert(fc.property(arbitrary, checkValue), RUN_OPTIONS));
}

testProperty('formatted hours parse to the same hours', hoursCaseArbitrary, ({ words, expectedHours }) => {
  assert.deepEqual(parseHours(words.join(' ')), expectedHours);
});

testProperty('valid hours with an unknown word are unparsed', corruptHoursArbitrary, (text) => {
  assert.equal(parseHours(text), null);
});

testProperty('an order with an unknown word has low confidence', corruptHoursArbitrary, (text) => {
  assert.equal(mapOrder({ pm_id: '1', restriction: `Permit holders Zone A ${text}` }).confidence, 'low');
});

testProperty(
  'an order that mentions events has an event_day rule',
  fc.tuple(textArbitrary, textArbitrary),
  (texts) => {
    const { rules } = mapOrder({ pm_id: '1', restriction: texts.join(' match days ') });

    assert.equal(rules.at(-1).subtype, 'event_day');
  },
);

for (const [name, fields, mapRecord] of [
  ['mapZone', ['code', 'name', 'hours'], (properties) => mapZone(properties, 'sutton')],
  ['mapOrder', ['restriction', 'order_type', 'times_of_enforcement', 'tariff', 'zone_code'], mapOrder],
  ['mapCamdenBay', ['restriction_type', 'times_of_operation', 'maximum_stay', 'tariff'], mapCamdenBay],
]) {
  const propertiesArbitrary = fc.dictionary(fc.constantFrom(...fields), textArbitrary);
  testProperty(`${name} returns valid rules for arbitrary text`, propertiesArbitrary, (properties) => {
    const result = mapRecord({
      ...properties,
      pm_id: '1',
      unique_identifier: '1',
      code: `A${properties.code}`,
    });

    assertValidRules(result);
  });
}

testProperty(
  'parseOsmParkingTags returns valid rules for arbitrary tags',
  fc.dictionary(osmKeyArbitrary, osmValueArbitrary, { minKeys: 1, maxKeys: 3 }),
  (tags) => assertValidRules(parseOsmParkingTags(tags)),
);
