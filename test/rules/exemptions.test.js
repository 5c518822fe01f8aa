import { NO_PERMITS } from '../../src/rules/exemptions';
import { getSegmentStatus } from '../../src/rules/status';
import {
  CA_N_PERMIT,
  createBay,
  EVERY_PERMIT,
  HOURS_CONFLICT,
  SHARED_USE,
  TUESDAY_AT_10,
} from './support/fixtures';

const BLUE_BADGE = { ...NO_PERMITS, has_blue_badge: true };
const ELECTRIC_VEHICLE = { ...NO_PERMITS, has_electric_vehicle: true };
const PERMIT_ONLY = { kind: 'permit', permit_zone: 'CA-N' };
const EV_PERMIT_ONLY = { kind: 'ev', subtype: 'permit_only', permit_zone: 'CA-N' };

function getStatus(segment, permits) {
  return getSegmentStatus(segment, TUESDAY_AT_10, { permits });
}

test.each([
  ['a permit bay', PERMIT_ONLY, CA_N_PERMIT, 'resident_permit'],
  ['a bay of several zones', { kind: 'permit', permit_zone: 'CA-F, CA-N' }, CA_N_PERMIT, 'resident_permit'],
  ['a shared bay', SHARED_USE, CA_N_PERMIT, 'resident_permit'],
  ['a disabled bay', { kind: 'disabled' }, BLUE_BADGE, 'blue_badge'],
  ['an EV bay', { kind: 'ev' }, ELECTRIC_VEHICLE, 'electric_vehicle'],
  ['an EV permit bay', EV_PERMIT_ONLY, EVERY_PERMIT, 'electric_vehicle'],
])('turns %s green for a driver who may use it', (_name, rule, permits, type) => {
  expect(getStatus(createBay(rule), permits)).toMatchObject({
    colour: 'green',
    period: { exemption: { type } },
  });
});

test.each([
  ['a bay of another zone', { kind: 'permit', permit_zone: 'CA-F' }, EVERY_PERMIT],
  ['a bay whose code starts with the code held', { kind: 'permit', permit_zone: 'CA-NW' }, EVERY_PERMIT],
  ['a permit bay that names no zone', { kind: 'permit' }, EVERY_PERMIT],
  ['a pay-only bay', { kind: 'paid' }, EVERY_PERMIT],
  ['a single yellow line', { kind: 'single_yellow', permit_zone: 'CA-N' }, EVERY_PERMIT],
  ['a double yellow line', { kind: 'double_yellow' }, EVERY_PERMIT],
  ['a loading bay', { kind: 'loading', permit_zone: 'CA-N' }, EVERY_PERMIT],
  ['a dedicated disabled bay', { kind: 'reserved', subtype: 'dedicated_disabled' }, EVERY_PERMIT],
  ['a bay of an unsupported subtype', { ...PERMIT_ONLY, subtype: 'teachers' }, EVERY_PERMIT],
  ['a permit bay, with only a Blue Badge', PERMIT_ONLY, BLUE_BADGE],
  ['an EV permit bay, with only the vehicle', EV_PERMIT_ONLY, ELECTRIC_VEHICLE],
  ['an EV permit bay, with only the permit', EV_PERMIT_ONLY, CA_N_PERMIT],
  ['an EV permit bay that names no zone', { ...EV_PERMIT_ONLY, permit_zone: null }, EVERY_PERMIT],
  ['an EV bay with a price', { kind: 'ev', price_per_hour_pence: 200 }, EVERY_PERMIT],
])('grants no exemption on %s', (_name, rule, permits) => {
  expect(getStatus(createBay(rule), permits)).toEqual(getStatus(createBay(rule), NO_PERMITS));
});

test.each(['street', 'line'])('grants no exemption on a segment of type %s', (segmentType) => {
  expect(getStatus({ ...createBay(PERMIT_ONLY), segment_type: segmentType }, EVERY_PERMIT).status).toBe(
    'permit',
  );
});

test.each([
  ['a single yellow line', { kind: 'single_yellow' }, 'restricted'],
  ['a suspension', { kind: 'reserved', subtype: 'suspension' }, 'restricted'],
  ['a charge', { kind: 'paid' }, 'paid'],
  ['the withdrawal of the record', { ...HOURS_CONFLICT, subtype: 'withdrawn' }, 'unknown'],
])('still applies %s to a permit holder', (_name, rule, expectedStatus) => {
  expect(getStatus(createBay(PERMIT_ONLY, rule), CA_N_PERMIT).status).toBe(expectedStatus);
});

test('outranks an unknown rule only while its own rule is active', () => {
  expect(getStatus(createBay(PERMIT_ONLY, HOURS_CONFLICT), CA_N_PERMIT)).toMatchObject({
    status: 'free',
    next_change_at: new Date('2027-01-12T18:30Z'),
    next_status: 'unknown',
  });
});
