import { explainUnknownStatus, summariseStatus } from '../../src/utils/statusText';
import {
  CA_N_PERMIT,
  createBay,
  EVERY_PERMIT,
  HOURS_CONFLICT,
  SHARED_BAY,
  TUESDAY_AT_10,
  ZONE_ONLY_STREET,
} from '../rules/support/fixtures';
import { AT_ANY_TIME } from '../support/segments';

test.each([
  ['14:20', 'Pay or permit until 18:30', 'Changes next at 18:30 to Free', SHARED_BAY],
  ['20:00', 'Free until Wed 08:30', 'Changes next at Wed 08:30 to Paid', SHARED_BAY],
  ['07:10', 'Free until 08:00', 'Changes next at 08:00 to Restricted', createBay({ start_time: '08:00' })],
  ['10:00', 'Free now', 'No change this week', createBay({ kind: 'free', ...AT_ANY_TIME })],
  ['10:00', 'Free for up to 1 hour', 'No change this week', createBay({ kind: 'free', max_stay_min: 60 })],
  ['10:00', 'No stopping', 'No change this week', createBay({ kind: 'no_stopping', ...AT_ANY_TIME })],
  ['10:00', 'Controlled zone CA-N until 18:30', 'Changes next at 18:30 to Unknown', ZONE_ONLY_STREET],
  ['20:00', 'Unknown – check signs', 'Zone controls resume Wed 08:30', ZONE_ONLY_STREET],
  [
    '20:00',
    'Unknown – check signs',
    'We’re not confident about the rules here',
    { ...SHARED_BAY, confidence: 'low' },
  ],
])('says on Tuesday at %s: %s. %s', (time, headline, detail, segment) => {
  expect(summariseStatus(segment, { now: new Date(`2027-01-12T${time}Z`) })).toMatchObject({
    headline,
    detail,
  });
});

test.each([
  ['Your CA-N permit is valid here', SHARED_BAY, CA_N_PERMIT],
  ['Your Blue Badge is valid here', createBay({ kind: 'disabled' }), EVERY_PERMIT],
  ['You can park here while charging', createBay({ kind: 'ev' }), EVERY_PERMIT],
])('gives the reason for an exemption: %s', (expectedHeadline, segment, permits) => {
  expect(summariseStatus(segment, { now: TUESDAY_AT_10, permits }).headline).toBe(expectedHeadline);
});

test.each([
  ['That doesn’t mean it’s free', { ...createBay(), confidence: 'none' }],
  ['over a year ago', { ...SHARED_BAY, last_verified: '2025-01-01' }],
  ['we won’t guess', { ...SHARED_BAY, confidence: 'low' }],
  ['in force on this date', createBay({ valid_to: '2026-12-31' })],
  ['records disagree', createBay(HOURS_CONFLICT)],
  ['don’t show that this kerb is free', createBay({ ...HOURS_CONFLICT, subtype: 'roadworks' })],
])('explains an unknown status with "%s"', (expectedText, segment) => {
  const { period } = summariseStatus(segment, { now: TUESDAY_AT_10 });

  expect(explainUnknownStatus(segment, period, TUESDAY_AT_10)).toContain(expectedText);
});
