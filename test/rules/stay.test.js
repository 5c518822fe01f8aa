import { estimateCost, getStayStatus } from '../../src/rules/stay';
import {
  CA_N_PERMIT,
  createBay,
  createStay,
  HOURS_CONFLICT,
  SHARED_BAY,
  SHARED_USE,
} from './support/fixtures';

const TUESDAY_EVENING = createStay('2027-01-12T17:30Z', '2027-01-12T20:30Z');
const TUESDAY_MORNING = createStay('2027-01-12T10:00Z', '2027-01-12T13:00Z');
const WHOLE_WEEK = createStay('2027-01-11T00:00Z', '2027-01-18T00:00Z');

describe('in a shared 2-hour bay', () => {
  test.each([
    ['Tuesday 17:30 for 3 hours', 'paid', TUESDAY_EVENING],
    ['Tuesday 10:00 for exactly 2 hours', 'paid', createStay('2027-01-12T10:00Z', '2027-01-12T12:00Z')],
    ['Tuesday 17:00 to Wednesday 10:00', 'paid', createStay('2027-01-12T17:00Z', '2027-01-13T10:00Z')],
    ['Friday 19:00 to Monday 08:00', 'free', createStay('2027-01-15T19:00Z', '2027-01-18T08:00Z')],
    ['Friday 19:00 to Monday 08:30', 'free', createStay('2027-01-15T19:00Z', '2027-01-18T08:30Z')],
    ['Friday 19:00 to Monday 09:00', 'paid', createStay('2027-01-15T19:00Z', '2027-01-18T09:00Z')],
  ])('%s is %s', (_name, expectedStatus, stay) => {
    expect(getStayStatus(SHARED_BAY, stay).status).toBe(expectedStatus);
  });

  test('Tuesday 10:00 for 3 hours exceeds the maximum stay', () => {
    expect(getStayStatus(SHARED_BAY, TUESDAY_MORNING)).toMatchObject({
      status: 'restricted',
      colour: 'red',
      exceededMaxStayMinutes: 120,
    });
  });

  test('a CA-N permit makes the whole week green and is given as the reason', () => {
    expect(getStayStatus(SHARED_BAY, WHOLE_WEEK, { permits: CA_N_PERMIT })).toMatchObject({
      colour: 'green',
      period: { exemption: { type: 'resident_permit', zoneCode: 'CA-N' } },
    });
  });

  test('a permit of the same code from another borough changes nothing', () => {
    const permits = { ...CA_N_PERMIT, resident_permits: [{ borough_id: 'hackney', zone_code: 'CA-N' }] };

    expect(getStayStatus(SHARED_BAY, WHOLE_WEEK, { permits })).toEqual(getStayStatus(SHARED_BAY, WHOLE_WEEK));
  });
});

test('a permit does not lift the maximum stay of a permit bay', () => {
  const bay = createBay({ kind: 'permit', permit_zone: 'CA-N', max_stay_min: 120 });

  expect(getStayStatus(bay, TUESDAY_MORNING, { permits: CA_N_PERMIT }).exceededMaxStayMinutes).toBe(120);
});

test.each([
  ['paid', undefined],
  ['exempt', CA_N_PERMIT],
])('one unknown minute makes a %s stay unknown', (_name, permits) => {
  const stay = createStay('2027-01-12T17:30Z', '2027-01-12T18:31Z');

  expect(getStayStatus(createBay(SHARED_USE, HOURS_CONFLICT), stay, { permits }).status).toBe('unknown');
});

test('a prohibition outranks unknown minutes', () => {
  expect(getStayStatus(createBay({ kind: 'permit' }, HOURS_CONFLICT), TUESDAY_EVENING).status).toBe('permit');
});

test('the prohibition of the highest precedence governs', () => {
  const bay = createBay({ kind: 'permit' }, { kind: 'loading', start_time: '19:00', end_time: '20:00' });

  expect(getStayStatus(bay, TUESDAY_EVENING).period.rule.kind).toBe('loading');
});

test.each([
  ['only the chargeable hour', SHARED_USE, { minPence: 483, maxPence: 1130 }],
  ['part of an hour pro rata', { ...SHARED_USE, end_time: '18:00' }, { minPence: 242, maxPence: 565 }],
  ['a single price', { kind: 'paid', price_per_hour_pence: 300 }, { minPence: 300, maxPence: 300 }],
  ['an unknown price as null', { kind: 'paid' }, null],
])('estimates %s', (_name, rule, expectedCost) => {
  expect(estimateCost(getStayStatus(createBay(rule), TUESDAY_EVENING).periods)).toEqual(expectedCost);
});
