import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getZoneFields, mapZone } from '../../../src/import/sources/zones.js';
import { formatHours, formatRules } from '../parsers/formatRules.js';

const UNREGISTERED_BOROUGH = 'sutton';
const TIMES = 'Mon-Fri 9am-5pm';
const HOURS = '12345 09:00-17:00';
const ZONE_RULES = `permit/zone ${HOURS} permit=Q + unknown/zone_only`;

const mapDefaultZone = (overrides) =>
  mapZone({ code: 'Zone Q', name: 'Mill End', hours: TIMES, ...overrides }, UNREGISTERED_BOROUGH);

test("gives a street its zone's hours and zone_only, with medium confidence", () => {
  const { confidence, has_event_days, rules } = mapDefaultZone();

  assert.deepEqual([confidence, has_event_days, formatRules(rules)], ['medium', false, ZONE_RULES]);
});

for (const [boroughId, properties, expectedCode, expectedHours] of [
  [
    'camden',
    { sub_zone_name: 'CA-Z(a)/Y', control_monday_to_friday: '09:00-17:00', control_sunday: '10:00-14:00' },
    'CA-Z',
    `${HOURS}, 7 10:00-14:00`,
  ],
  ['hammersmith-and-fulham', { zone: 'Q', days: 'Monday to Friday', time: '9am to 5pm' }, 'Q', HOURS],
  ['kensington-and-chelsea', { control: 'Control 9', control_1: TIMES, control_2: ' ' }, 'Control 9', HOURS],
  ['kingston-upon-thames', { timeofoperation: `CPZ ${TIMES} Zone Q - Mill End` }, 'Q', HOURS],
  ['lambeth', { name: 'Mill (Outer) (Q)', hours: `${TIMES} (Check individual bays)` }, 'Q', HOURS],
]) {
  test(`reads the fields of ${boroughId}`, () => {
    const zone = mapZone(properties, boroughId);

    assert.deepEqual([zone.zone_code, formatHours(zone.hours)], [expectedCode, expectedHours]);
  });
}

for (const eventClause of [
  '<br>Town Stadium events',
  ', and on event days: Sat and Sun noon to 8pm',
  '; 1pm-5pm Sunday on special occasions',
  ', Sat and Sun 1pm-5pm (on match days)',
  ' (event days 8am-9pm)',
  ' Matchdays 8am-9pm',
]) {
  test(`parses the hours before "${eventClause}" and adds event_day`, () => {
    const { has_event_days, rules } = mapDefaultZone({ hours: TIMES + eventClause });

    assert.deepEqual([has_event_days, formatRules(rules)], [true, `${ZONE_RULES} + unknown/event_day`]);
  });
}

for (const overrides of [
  { hours: `Event days: ${TIMES}` },
  { hours: `${TIMES}, event days only` },
  { hours: 'Mon-Fri 9 a.m. to 5 p.m. on event days' },
  { name: 'Mill End Event Day' },
]) {
  test(`gives an event-only zone event_day alone: ${JSON.stringify(overrides)}`, () => {
    const { hours, rules } = mapDefaultZone(overrides);

    assert.deepEqual([hours, formatRules(rules)], [null, 'unknown/event_day']);
  });
}

test('keeps the regular hours when the status mentions events', () => {
  const { rules } = mapZone({ name: 'Q', times: TIMES, cpz_status: 'Event day zone' }, 'newham');

  assert.equal(formatRules(rules), `${ZONE_RULES} + unknown/event_day`);
});

for (const hours of ['Mon-Fri 9-5', `Pay and display ${TIMES}`, null]) {
  test(`keeps a zone whose hours are ${JSON.stringify(hours)}, with low confidence`, () => {
    const zone = mapDefaultZone({ hours });

    assert.deepEqual(
      [zone.confidence, zone.hours, formatRules(zone.rules), zone.unparsed_text],
      ['low', null, 'unknown/zone_only', hours],
    );
  });
}

test('does not read an empty days field as every day', () => {
  assert.equal(mapZone({ zone: 'Q', days: '', time: '9am to 5pm' }, 'hammersmith-and-fulham').hours, null);
});

test('gives low confidence to a stale source', () => {
  assert.equal(mapZone({ zones: 'Q', times: TIMES }, 'hillingdon').confidence, 'low');
});

for (const properties of [
  { name: ' ', times: null },
  { name: 'Q', times: TIMES, cpz_status: 'Proposed' },
]) {
  test(`returns null for a feature that is not a zone in force: ${JSON.stringify(properties)}`, () => {
    assert.equal(mapZone(properties, 'newham'), null);
  });
}

for (const [boroughId, expectedFields] of [
  [UNREGISTERED_BOROUGH, ['code', 'name', 'hours']],
  ['hammersmith-and-fulham', ['zone', 'days', 'time']],
  ['kingston-upon-thames', ['timeofoperation']],
]) {
  test(`lists the required fields of ${boroughId}`, () => {
    assert.deepEqual(getZoneFields(boroughId), expectedFields);
  });
}
