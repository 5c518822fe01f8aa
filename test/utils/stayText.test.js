import { formatStayLength, formatStayRange, summariseSegment } from '../../src/utils/stayText';
import {
  CA_N_PERMIT,
  createBay,
  createStay,
  SHARED_BAY,
  TUESDAY_AT_10,
  ZONE_ONLY_STREET,
} from '../rules/support/fixtures';

const MORNING = createStay('2027-01-12T10:00Z', '2027-01-12T13:00Z');
const EVENING = createStay('2027-01-12T17:30Z', '2027-01-12T20:30Z');
const WEEKEND = createStay('2027-01-15T19:00Z', '2027-01-18T08:00Z');

test.each([
  ['Pay until 18:30, then free', 'About £4.83–£11.30 for your stay', SHARED_BAY, { stay: EVENING }],
  ['Pay for your whole stay', 'See the sign for the price', createBay({ kind: 'paid' }), { stay: MORNING }],
  ['Too long for this bay', 'Your stay exceeds the max stay of 2 hours', SHARED_BAY, { stay: MORNING }],
  ['Free for your whole stay', 'You can stay until Mon 08:30', SHARED_BAY, { stay: WEEKEND }],
  [
    'Your CA-N permit is valid here',
    'No restriction that week',
    SHARED_BAY,
    { stay: MORNING, permits: CA_N_PERMIT },
  ],
  ['Permit only', 'Permit only until 18:30, then free', createBay({ kind: 'permit' }), { stay: EVENING }],
  ['Unknown – check signs', 'Unknown for your whole stay', ZONE_ONLY_STREET, { stay: WEEKEND }],
  ['Pay or permit until 18:30', 'Changes next at 18:30 to Free', SHARED_BAY, { stay: null }],
])('says: %s. %s', (headline, detail, segment, query) => {
  expect(summariseSegment(segment, { now: TUESDAY_AT_10, ...query })).toMatchObject({ headline, detail });
});

test.each([
  ['17:30–20:30', EVENING],
  ['Fri 19:00–Mon 08:00', WEEKEND],
])('formats the range %s', (expectedText, stay) => {
  expect(formatStayRange(stay, TUESDAY_AT_10)).toBe(expectedText);
});

test('formats the arrival and length', () => {
  expect(formatStayLength(WEEKEND, TUESDAY_AT_10)).toBe('Fri 19:00 · 2 d 13 h');
});
