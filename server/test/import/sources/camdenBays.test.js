import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRule } from '../../../src/import/parsers/rule.js';
import { mapCamdenBay } from '../../../src/import/sources/camdenBays.js';
import { formatRules } from '../parsers/formatRules.js';

const HOURS = '12345 09:00-17:00';

function mapBay(overrides) {
  return mapCamdenBay({
    unique_identifier: '101',
    restriction_type: 'paid-for',
    times_of_operation: 'mon-fri 09:00-17:00',
    maximum_stay: 'N/A',
    tariff: 'N/A',
    cashless_identifier: 'N/A',
    valid_parking_permits: 'ca_z',
    controlled_parking_zone: 'CA-Z',
    road_name: 'Mill Lane',
    parking_spaces: '4',
    last_uploaded: '2026-03-04T23:00:00.000',
    ...overrides,
  });
}

test('maps every field of a pay or permit bay', () => {
  const bay = mapBay({
    restriction_type: 'paid-for / permit holders',
    maximum_stay: '2 hours',
    tariff: 'EV: £2.00 / 1: £3.00 (AQ surcharge: Petrol: £0.50 / Diesel: £1.50)',
    cashless_identifier: '55501',
  });

  const range = { days: [1, 2, 3, 4, 5], start_time: '09:00', end_time: '17:00' };
  const price = { price_per_hour_pence: 200, price_per_hour_max_pence: 450 };
  assert.deepEqual(bay, {
    source_id: '101',
    segment_type: 'bay',
    street_name: 'Mill Lane',
    zone_code: 'CA-Z',
    confidence: 'high',
    hours: [range],
    rules: [createRule({ kind: 'paid', ...range, ...price, max_stay_min: 120, permit_zone: 'CA-Z' })],
    space_count: 4,
    payment_code: '55501',
    source_text: 'paid-for / permit holders; mon-fri 09:00-17:00; maximum stay 2 hours',
    last_verified: '2026-03-04',
    unparsed_text: null,
  });
});

for (const [type, expectedRules] of [
  ['paid-for', `paid ${HOURS}`],
  ['resident permit holders only', `permit ${HOURS} permit=CA-Z`],
  ['permit holders ev charging only', `ev/permit_only ${HOURS} permit=CA-Z + unknown/unstated_hours`],
]) {
  test(`keeps the permit only if the type admits it: ${type}`, () => {
    assert.equal(formatRules(mapBay({ restriction_type: type }).rules), expectedRules);
  });
}

for (const [type, expectedKind] of [
  ['disabled (blue badge)', 'disabled'],
  ['disabled (dedicated)', 'reserved/dedicated_disabled'],
  ['disabled (green permit)', 'reserved/dedicated_disabled'],
  ['electric vehicle recharging', 'ev/paid'],
  ['car club', 'reserved/car_club'],
  ['taxi rank', 'reserved/taxi'],
  ['free (buses)', 'reserved/bus'],
  ['free (bicycles)', 'reserved/cycle'],
  ['dockless bike hire', 'reserved/cycle'],
  ['paid-for (solo motorcycles only)', 'reserved/motorcycle'],
  ['loading / paid-for', 'loading'],
  ['loading / disabled (blue badge)', 'loading'],
  ['trader / permit holders', 'reserved/trader'],
]) {
  test(`is never free: ${type}`, () => {
    const { rules } = mapBay({ restriction_type: type, tariff: '£1.00 per day' });

    assert.equal(formatRules(rules), `${expectedKind} ${HOURS} + unknown/unstated_hours`);
  });
}

for (const [stay, expectedRules] of [
  ['14 minutes', `reserved/drop_off ${HOURS} stay=14 + unknown/unstated_hours`],
  ['15 minutes', `free ${HOURS} stay=15`],
]) {
  test(`classifies a free bay of ${stay}`, () => {
    assert.equal(formatRules(mapBay({ restriction_type: 'free', maximum_stay: stay }).rules), expectedRules);
  });
}

for (const [field, value] of [
  ['restriction_type', 'hovercraft'],
  ['times_of_operation', 'mon-fri 9-5'],
  ['maximum_stay', 'until dusk'],
  ['tariff', 'see machine'],
]) {
  test(`keeps a bay with an unparsed ${field}, with low confidence and no rules`, () => {
    const bay = mapBay({ [field]: value });

    assert.deepEqual([bay.confidence, bay.hours, bay.rules], ['low', null, []]);
    assert.ok(bay.unparsed_text.includes(value));
  });
}

test('gives low confidence to a bay without hours', () => {
  assert.equal(mapBay({ restriction_type: 'free', times_of_operation: 'N/A' }).confidence, 'low');
});

test("maps the portal's spellings like the API's", () => {
  const portalBay = mapBay({ last_uploaded: '04/03/2026 11:00:00 PM', maximum_stay: 'loading 20 minutes' });

  assert.deepEqual(portalBay, mapBay({ maximum_stay: '20 minutes' }));
});

test('refuses a row without an id', () => {
  assert.throws(() => mapBay({ unique_identifier: ' ' }), {
    name: 'OperatorError',
    message: 'unique_identifier is empty',
  });
});
