import { getParkingDeadline } from '../../src/rules/deadline';
import { AT_ANY_TIME } from '../support/segments';
import {
  CA_N_PERMIT,
  createBay,
  EVERY_PERMIT,
  HOURS_CONFLICT,
  SHARED_BAY,
  SHARED_USE,
  TUESDAY_AT_10,
  ZONE_ONLY_STREET,
} from './support/fixtures';

function createDeadline(time, deadlineType) {
  return { deadlineAt: new Date(time), deadlineType };
}

describe('in a 2-hour bay', () => {
  test.each([
    ['counts from arrival', '2027-01-12T10:00Z', '2027-01-12T12:00Z', 'max_stay'],
    ['drops the seconds of the arrival', '2027-01-12T10:00:59Z', '2027-01-12T12:00Z', 'max_stay'],
    [
      'applies a limit that ends a minute before the hours',
      '2027-01-12T16:29Z',
      '2027-01-12T18:29Z',
      'max_stay',
    ],
    ['ignores a limit that ends with the hours', '2027-01-12T16:30Z', '2027-01-13T08:30Z', 'restriction'],
    ['ends a weekend when payment starts', '2027-01-15T19:00Z', '2027-01-18T08:30Z', 'restriction'],
  ])('%s', (_name, parkedAt, expectedTime, expectedType) => {
    expect(getParkingDeadline(SHARED_BAY, new Date(parkedAt))).toEqual(
      createDeadline(expectedTime, expectedType),
    );
  });

  test('a permit holder has no deadline', () => {
    expect(getParkingDeadline(SHARED_BAY, TUESDAY_AT_10, TUESDAY_AT_10, CA_N_PERMIT)).toBeNull();
  });

  test('a change of tariff does not restart the count', () => {
    const bay = createBay({ ...SHARED_USE, end_time: '11:00' }, { ...SHARED_USE, start_time: '11:00' });

    expect(getParkingDeadline(bay, TUESDAY_AT_10)).toEqual(createDeadline('2027-01-12T12:00Z', 'max_stay'));
  });

  test('an earlier restriction comes first', () => {
    const bay = createBay(SHARED_USE, { kind: 'no_stopping', start_time: '11:00' });

    expect(getParkingDeadline(bay, TUESDAY_AT_10)).toEqual(
      createDeadline('2027-01-12T11:00Z', 'restriction'),
    );
  });

  test('a deadline that has passed is still returned', () => {
    expect(getParkingDeadline(SHARED_BAY, TUESDAY_AT_10, new Date('2027-01-14T10:00Z'))).toEqual(
      createDeadline('2027-01-12T12:00Z', 'max_stay'),
    );
  });
});

test('counts the limit of a free bay from the start of its hours', () => {
  const bay = createBay({ kind: 'free', max_stay_min: 60 });

  expect(getParkingDeadline(bay, new Date('2027-01-12T06:00Z'))).toEqual(
    createDeadline('2027-01-12T09:30Z', 'max_stay'),
  );
});

test('keeps the limit of a disabled bay for a Blue Badge holder', () => {
  const bay = createBay({ kind: 'disabled', ...AT_ANY_TIME, max_stay_min: 180 });

  expect(getParkingDeadline(bay, TUESDAY_AT_10, TUESDAY_AT_10, EVERY_PERMIT)).toEqual(
    createDeadline('2027-01-12T13:00Z', 'max_stay'),
  );
});

test('finds 07:00 UTC for a Sunday 08:00 restriction after the spring clock change', () => {
  const bay = createBay({ days: [7], start_time: '08:00' });

  expect(getParkingDeadline(bay, new Date('2027-03-27T22:00Z'))).toEqual(
    createDeadline('2027-03-28T07:00Z', 'restriction'),
  );
});

test.each([
  ['London', '2027-10-31T01:30:20Z', '2027-10-31T03:30Z'],
  ['New York', '2027-11-07T06:30:20Z', '2027-11-07T08:30Z'],
])('counts a limit from an arrival in the hour that repeats in %s', (_zone, parkedAt, expectedTime) => {
  const bay = createBay({ kind: 'free', ...AT_ANY_TIME, max_stay_min: 120 });

  expect(getParkingDeadline(bay, new Date(parkedAt))).toEqual(createDeadline(expectedTime, 'max_stay'));
});

test('finds the start of the zone hours on a zone-only street', () => {
  expect(getParkingDeadline(ZONE_ONLY_STREET, new Date('2027-01-12T20:00Z'))).toEqual(
    createDeadline('2027-01-13T08:30Z', 'restriction'),
  );
});

test('finds a change from paid to unknown', () => {
  const bay = createBay({ kind: 'paid', start_time: '10:00', end_time: '16:00' }, HOURS_CONFLICT);

  expect(getParkingDeadline(bay, new Date('2027-01-12T15:00Z'))).toEqual(
    createDeadline('2027-01-12T16:00Z', 'unknown'),
  );
});

test.each([
  ['is always free', createBay({ kind: 'free', ...AT_ANY_TIME })],
  ['is always restricted', createBay({ kind: 'double_yellow', ...AT_ANY_TIME })],
  ['has low confidence', { ...SHARED_BAY, confidence: 'low' }],
])('finds no deadline on a segment that %s', (_name, segment) => {
  expect(getParkingDeadline(segment, TUESDAY_AT_10)).toBeNull();
});

test.each([
  ['2027-01-12T10:00Z', null],
  ['2027-01-20T10:00Z', createDeadline('2027-01-25T00:00Z', 'restriction')],
])('looks 7 days ahead of now, %s', (now, expectedDeadline) => {
  const bay = createBay(SHARED_USE, { kind: 'reserved', ...AT_ANY_TIME, valid_from: '2027-01-25' });

  expect(getParkingDeadline(bay, TUESDAY_AT_10, new Date(now), CA_N_PERMIT)).toEqual(expectedDeadline);
});

test('keeps the deadline when the record turns 12 months old overnight', () => {
  const bay = { ...SHARED_BAY, last_verified: '2026-01-12' };

  expect(getParkingDeadline(bay, new Date('2027-01-12T20:00Z'), new Date('2027-01-13T07:00Z'))).toEqual(
    createDeadline('2027-01-13T08:30Z', 'restriction'),
  );
});
