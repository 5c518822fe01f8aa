import { getSegmentStatus } from '../../src/rules/status';
import { AT_ANY_TIME, createSegment, EVERY_DAY } from '../support/segments';
import { createBay, HOURS_CONFLICT, SHARED_BAY, TUESDAY_AT_10, ZONE_ONLY_STREET } from './support/fixtures';

const FREE_BAY = createBay({ kind: 'free', ...AT_ANY_TIME });

function getStatusAt(segment, time) {
  return getSegmentStatus(segment, new Date(time));
}

test('shows a shared bay as paid on Tuesday at 14:20, changing to free at 18:30', () => {
  expect(getStatusAt(SHARED_BAY, '2027-01-12T14:20Z')).toMatchObject({
    segment_id: 'camden-bay-1',
    status: 'paid',
    colour: 'red',
    next_change_at: new Date('2027-01-12T18:30Z'),
    next_status: 'free',
  });
});

test.each([
  ['free', 'free', 'green'],
  ['paid', 'paid', 'red'],
  ['permit', 'permit', 'purple'],
  ['disabled', 'disabled', 'blue'],
  ['ev', 'ev', 'red'],
  ['loading', 'restricted', 'red'],
  ['single_yellow', 'restricted', 'red'],
  ['double_yellow', 'restricted', 'red'],
  ['no_stopping', 'restricted', 'red'],
  ['reserved', 'restricted', 'red'],
  ['unknown', 'unknown', 'grey'],
])('maps an active %s rule to %s and %s', (kind, status, colour) => {
  expect(getSegmentStatus(createBay({ kind }), TUESDAY_AT_10)).toMatchObject({ status, colour });
});

test.each([
  ['double_yellow', 'reserved'],
  ['no_stopping', 'reserved'],
  ['reserved', 'loading'],
  ['loading', 'disabled'],
  ['disabled', 'ev'],
  ['ev', 'permit'],
  ['permit', 'single_yellow'],
  ['single_yellow', 'paid'],
  ['paid', 'unknown'],
  ['unknown', 'free'],
])('ranks %s above %s', (higherKind, lowerKind) => {
  const bay = createBay({ kind: lowerKind }, { kind: higherKind }, { kind: lowerKind });

  expect(getSegmentStatus(bay, TUESDAY_AT_10).period.rule.kind).toBe(higherKind);
});

test.each([
  ['06:59:59', 'green'],
  ['07:00:00', 'amber'],
  ['07:10:00', 'amber'],
  ['07:59:59', 'amber'],
  ['08:00:00', 'red'],
  ['18:29:59', 'red'],
  ['18:30:00', 'green'],
])('shows a restriction from 08:00 to 18:30 at %s as %s', (time, expectedColour) => {
  expect(getStatusAt(createBay({ start_time: '08:00' }), `2027-01-12T${time}Z`).colour).toBe(expectedColour);
});

test('shows amber under an explicit free rule too', () => {
  const bay = createBay({ kind: 'free', ...AT_ANY_TIME }, { start_time: '08:00' });

  expect(getStatusAt(bay, '2027-01-12T07:10Z')).toMatchObject({
    status: 'free_soon',
    next_status: 'restricted',
  });
});

test('reads hours as British Summer Time in July', () => {
  expect(getStatusAt(SHARED_BAY, '2027-07-13T07:30Z')).toMatchObject({
    status: 'paid',
    next_change_at: new Date('2027-07-13T17:30Z'),
  });
});

describe('an overnight rule', () => {
  const OVERNIGHT = { start_time: '22:00', end_time: '06:00' };

  test.each([
    ['Friday 02:00', '2027-01-15T02:00Z', 'free'],
    ['Friday 22:00', '2027-01-15T22:00Z', 'restricted'],
    ['Saturday 02:00', '2027-01-16T02:00Z', 'restricted'],
    ['Saturday 06:00', '2027-01-16T06:00Z', 'free'],
    ['Saturday 22:00', '2027-01-16T22:00Z', 'free'],
  ])('of Friday belongs to the night that starts on Friday: %s', (_name, time, expectedStatus) => {
    expect(getStatusAt(createBay({ ...OVERNIGHT, days: [5] }), time).status).toBe(expectedStatus);
  });

  test('of Sunday continues into Monday', () => {
    expect(getStatusAt(createBay({ ...OVERNIGHT, days: [7] }), '2027-01-18T02:00Z').status).toBe(
      'restricted',
    );
  });

  test('runs past midnight on its last valid date', () => {
    const bay = createBay({ kind: 'free', ...AT_ANY_TIME }, { ...OVERNIGHT, valid_to: '2027-01-12' });

    expect(getStatusAt(bay, '2027-01-13T02:00Z')).toMatchObject({
      status: 'restricted',
      next_change_at: new Date('2027-01-13T06:00Z'),
    });
  });

  test('of kind free does not stay green after every rule has expired', () => {
    const bay = createBay({ kind: 'free', ...OVERNIGHT, valid_to: '2027-01-12' });

    expect(getStatusAt(bay, '2027-01-13T02:00Z').status).toBe('unknown');
  });
});

test.each([
  ['2027-07-11T22:59Z', 'free_soon'],
  ['2027-07-11T23:00Z', 'restricted'],
  ['2027-07-13T22:59Z', 'restricted'],
  ['2027-07-13T23:00Z', 'free'],
])(
  'applies a suspension of 12 and 13 July from London midnight to London midnight: %s is %s',
  (time, expectedStatus) => {
    const suspension = { kind: 'reserved', ...AT_ANY_TIME, valid_from: '2027-07-12', valid_to: '2027-07-13' };

    expect(getStatusAt(createBay({ kind: 'free' }, suspension), time).status).toBe(expectedStatus);
  },
);

describe('the next change', () => {
  test('skips a change of rule that keeps the status', () => {
    const bay = createBay({ kind: 'loading', end_time: '12:00' }, { start_time: '12:00' });

    expect(getSegmentStatus(bay, TUESDAY_AT_10).next_change_at).toEqual(new Date('2027-01-12T18:30Z'));
  });

  test('is null for a rule that applies at any time', () => {
    const result = getSegmentStatus(createBay({ kind: 'double_yellow', ...AT_ANY_TIME }), TUESDAY_AT_10);

    expect(result).toMatchObject({ next_change_at: null, next_status: null });
  });

  test.each([
    ['2027-01-12T09:59Z', null],
    ['2027-01-12T10:00Z', new Date('2027-01-19T10:00Z')],
  ])('looks exactly 7 days ahead of %s', (time, expectedChange) => {
    const bay = createBay(
      { kind: 'free' },
      { days: EVERY_DAY, start_time: '10:00', valid_from: '2027-01-19' },
    );

    expect(getStatusAt(bay, time).next_change_at).toEqual(expectedChange);
  });
});

describe('incomplete data', () => {
  test.each([
    ['low confidence', { ...FREE_BAY, confidence: 'low' }],
    ['no confidence', { ...FREE_BAY, confidence: 'none' }],
    ['low confidence and an active restriction', { ...SHARED_BAY, confidence: 'low' }],
    ['a record over 12 months old', { ...FREE_BAY, last_verified: '2026-01-11' }],
    ['no rules', createSegment({ rules: [] })],
    ['only expired rules', createBay({ valid_to: '2027-01-11' })],
    ['only future rules', createBay({ valid_from: '2027-06-01' })],
    [
      'an inactive rule of an unsupported kind',
      createBay({ kind: 'free' }, { kind: 'school_street', days: [7] }),
    ],
    ['a kind that names an Object method', createBay({ kind: 'constructor' })],
  ])('is grey with no next change: %s', (_name, segment) => {
    expect(getSegmentStatus(segment, TUESDAY_AT_10)).toMatchObject({
      status: 'unknown',
      colour: 'grey',
      next_change_at: null,
    });
  });

  test.each([
    ['medium confidence', { confidence: 'medium' }],
    ['a record exactly 12 months old', { last_verified: '2026-01-12' }],
  ])('keeps its colour: %s', (_name, fields) => {
    expect(getSegmentStatus({ ...FREE_BAY, ...fields }, TUESDAY_AT_10).colour).toBe('green');
  });

  test.each([
    ['2027-01-12T10:00Z', 'purple'],
    ['2027-01-12T20:00Z', 'grey'],
    ['2027-01-13T08:00Z', 'grey'],
  ])('shows a zone-only street at %s as %s', (time, expectedColour) => {
    expect(getStatusAt(ZONE_ONLY_STREET, time).colour).toBe(expectedColour);
  });

  test('is grey on the day that a bay omits but its zone covers', () => {
    const bay = createBay({ kind: 'paid', days: [1, 2, 3, 5] }, HOURS_CONFLICT);

    expect(getStatusAt(bay, '2027-01-14T10:00Z').colour).toBe('grey');
  });
});
