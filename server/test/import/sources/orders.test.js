import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRule } from '../../../src/import/parsers/rule.js';
import { mapOrder } from '../../../src/import/sources/orders.js';
import { formatRules } from '../parsers/formatRules.js';

const TIMES = 'Mon-Fri 9am-5pm';
const HOURS = '12345 09:00-17:00';
const UNSTATED = 'unknown/unstated_hours';

const mapText = (restriction, overrides) => mapOrder({ pm_id: '7', restriction, ...overrides });

const CASES_BY_SEGMENT_TYPE = {
  line: [
    ['No waiting at any time', 'double_yellow all week'],
    ['Double yellow lines', 'double_yellow all week'],
    ['No loading at any time', 'double_yellow all week'],
    [`No waiting ${TIMES}`, `single_yellow ${HOURS}`],
    ['No waiting 9pm-7am', 'single_yellow 1234567 21:00-07:00'],
    [`No loading ${TIMES}`, `single_yellow ${HOURS} + ${UNSTATED}`],
    ['No stopping at any time except buses', 'no_stopping all week'],
    [`No stopping ${TIMES}`, `no_stopping ${HOURS} + ${UNSTATED}`],
    [`School Keep Clear ${TIMES}`, `no_stopping/school ${HOURS} + ${UNSTATED}`],
    ['Bus Stop', 'no_stopping/bus_stop all week'],
  ],
  bay: [
    [`Zone Q Resident Permit ${TIMES}`, `permit ${HOURS} permit=Q`],
    [`Permit holders only (Zones A and B2) ${TIMES}`, `permit ${HOURS} permit=A, B2`],
    ['Permit holders SA 9am-5pm', 'permit 1234567 09:00-17:00 permit=SA'],
    ['Zone Q permit holders 24 hours', 'permit all week permit=Q'],
    [
      `Zone Q Permit Holders ${TIMES} and Town Stadium events`,
      `permit ${HOURS} permit=Q + unknown/event_day`,
    ],
    [`Pay & Display ${TIMES} Max stay 1 hour 30 mins`, `paid ${HOURS} stay=90`],
    ['Pay by phone Mon-Fri 09.00-17.00 hrs', `paid ${HOURS}`],
    [
      `3hr Chargeable no return within 2hr or Zone Q permit ${TIMES}`,
      `paid ${HOURS} permit=Q stay=180 return=120`,
    ],
    [`Zone Q permit holders ${TIMES} or pay by phone`, `paid ${HOURS} permit=Q`],
    [`Limited waiting ${TIMES} 30 mins no return 2 hours`, `free ${HOURS} stay=30 return=120`],
    ['Unrestricted parking', 'free all week'],
    ['Free parking Sun 9am-5pm', `free 7 09:00-17:00 + ${UNSTATED}`],
    ['Free parking 7pm-7am max stay 2 hours', `free 1234567 19:00-07:00 stay=120 + ${UNSTATED}`],
    ['Disabled Badge Holders Only', 'disabled all week'],
    ['Disabled bay QX12', 'reserved/dedicated_disabled all week'],
    ['Disabled permit holders only', 'reserved/dedicated_disabled all week'],
    [
      'Electric Vehicle Charging Only 3 hour max stay no return within 1 hour',
      'ev all week stay=180 return=60',
    ],
    ['Zone Q Permit Holders Electric Vehicle Charging point', 'ev/permit_only all week permit=Q'],
    [`Loading bay ${TIMES}`, `loading ${HOURS} + ${UNSTATED}`],
    ['Car club permit holders only QC9', 'reserved/car_club all week'],
    ['Doctor Permit bay', 'reserved/doctor all week'],
    [`Zone Q business permit holders ${TIMES}`, `reserved/business ${HOURS} + ${UNSTATED}`],
  ],
};

for (const [segmentType, cases] of Object.entries(CASES_BY_SEGMENT_TYPE)) {
  describe(`classifies a ${segmentType}`, () => {
    for (const [text, expectedRules] of cases) {
      test(text, () => {
        const { segment_type, confidence, rules } = mapText(text);

        assert.deepEqual(
          [segment_type, confidence, formatRules(rules)],
          [segmentType, 'high', expectedRules],
        );
      });
    }
  });
}

test('marks an EV bay that has a tariff as paid', () => {
  const { rules } = mapText('Electric Vehicle Charging Only', { tariff: '£2.00 per hour' });

  assert.equal(formatRules(rules), 'ev/paid all week');
});

for (const text of [
  TIMES,
  'No waiting',
  'Permit holders only',
  'Free parking',
  'No free parking at any time',
  'Free parking Zone Q at any time',
  `Free parking except ${TIMES}`,
  `Free parking ${TIMES} max stay two hours`,
  `Free parking ${TIMES} no return within 1 hour`,
  `Limited waiting ${TIMES}`,
  `20 mins free, pay and display ${TIMES}`,
  `Pay and display ${TIMES} 1 hour or 2 hours`,
  `Pay and display ${TIMES}; permit holders only`,
  `Loading 7am-9am, permit holders ${TIMES}`,
  `No waiting ${TIMES}, max stay 2 hours`,
  `No waiting ${TIMES} and`,
  `No waiting ${TIMES} except permit holders`,
  `Double yellow line ${TIMES}`,
]) {
  test(`keeps as unparsed: ${text}`, () => {
    const { confidence, rules, source_text, unparsed_text } = mapText(text);

    assert.deepEqual([confidence, rules, source_text, unparsed_text], ['low', [], text, text]);
  });
}

for (const [text, overrides] of [
  [`No waiting ${TIMES}`, { times_of_enforcement: 'Mon-Sat 9am-5pm' }],
  [`No waiting ${TIMES}`, { times_of_enforcement: 'see schedule' }],
  [`No waiting ${TIMES}`, { order_type: 'No Waiting At Any Time' }],
  [`Permit holders ${TIMES}`, { order_type: 'Cashless' }],
  [`Pay and display ${TIMES}`, { order_type: 'Permit Bay' }],
  ['Unrestricted parking', { tariff: '£2 per hour' }],
  ['Unrestricted parking', { pbp_code: '55501' }],
  ['At any time', { order_type: 'Not free' }],
]) {
  test(`gives low confidence to "${text}" with ${JSON.stringify(overrides)}`, () => {
    assert.equal(mapText(text, overrides).confidence, 'low');
  });
}

for (const [text, overrides, expectedRules] of [
  ['No waiting', { times_of_enforcement: TIMES }, `single_yellow ${HOURS}`],
  [TIMES, { order_type: 'Resident bay', zone_code: 'q' }, `permit ${HOURS} permit=Q`],
  [
    `Free 3 hours ${TIMES}`,
    { order_type: 'Disabled (advisory)' },
    `disabled ${HOURS} stay=180 + ${UNSTATED}`,
  ],
  [`No waiting ${TIMES}`, { order_type: 'Match Day' }, `single_yellow ${HOURS} + unknown/event_day`],
]) {
  test(`completes "${text}" from ${JSON.stringify(overrides)}`, () => {
    assert.equal(formatRules(mapText(text, overrides).rules), expectedRules);
  });
}

test('does not discard a maximum stay with the event clause', () => {
  assert.equal(mapText(`Pay and display ${TIMES} and match days max stay 1 hour`).confidence, 'low');
});

test('maps an unparsed waiting restriction as a line', () => {
  assert.equal(mapText('No waiting when flooded').segment_type, 'line');
});

test('maps every field of an order', () => {
  const order = mapText(`Pay by phone ${TIMES}`, {
    order_type: 'Cashless',
    times_of_enforcement: TIMES,
    street_name: "ST ANNE'S ROAD",
    zone_code: 'Zone Q',
    date_from: '2020-05-01',
    date_to: '30/06/2030',
    no_of_spaces: 3,
    tariff: 'All vehicles: &pound;2.20 - hourly',
    pbp_code: '55501',
  });

  const range = { days: [1, 2, 3, 4, 5], start_time: '09:00', end_time: '17:00' };
  const price = { price_per_hour_pence: 220, price_per_hour_max_pence: 220 };
  assert.deepEqual(order, {
    source_id: '7',
    segment_type: 'bay',
    street_name: "St Anne's Road",
    zone_code: 'Q',
    confidence: 'high',
    hours: [range],
    rules: [
      createRule({ kind: 'paid', ...range, ...price, valid_from: '2020-05-01', valid_to: '2030-06-30' }),
    ],
    space_count: 3,
    payment_code: '55501',
    source_text: `Pay by phone ${TIMES}`,
    last_verified: null,
    unparsed_text: null,
  });
});

test("reads ParkMap's placeholders as null", () => {
  const order = mapText('Loading bay', {
    times_of_enforcement: '(None)',
    date_to: '2199-01-01',
    pbp_code: 0,
  });

  assert.deepEqual(order, mapText('Loading bay'));
});
