import { createEvaluator } from '../../src/rules/evaluator';
import { NO_PERMITS } from '../../src/rules/exemptions';
import {
  CA_N_PERMIT,
  createBay,
  createStay,
  SHARED_BAY,
  SHARED_USE,
  TUESDAY_AT_10,
} from './support/fixtures';

const QUERY = { now: TUESDAY_AT_10, stay: null, permits: NO_PERMITS };

test('evaluates rule sets that differ only in their ids once', () => {
  const evaluateSegment = createEvaluator(QUERY);
  const otherBay = createBay({ ...SHARED_USE, id: '2', segment_id: 'camden-bay-2' });

  expect(evaluateSegment(otherBay)).toBe(evaluateSegment(SHARED_BAY));
});

test.each([
  [{ borough_id: 'hackney' }, 'red'],
  [{ segment_type: 'street' }, 'red'],
  [{ confidence: 'low' }, 'grey'],
  [{ last_verified: '2020-01-01' }, 'grey'],
])('does not share a green with a segment of equal rules and %j', (fields, expectedColour) => {
  const evaluateSegment = createEvaluator({ ...QUERY, permits: CA_N_PERMIT });
  const segments = [SHARED_BAY, { ...SHARED_BAY, ...fields }, SHARED_BAY];

  expect(segments.map((segment) => evaluateSegment(segment).colour)).toEqual([
    'green',
    expectedColour,
    'green',
  ]);
});

test.each([
  ['07:29', 'green'],
  ['07:30', 'amber'],
])('looks far enough ahead for amber: %s is %s', (time, expectedColour) => {
  const evaluateSegment = createEvaluator({ ...QUERY, now: new Date(`2027-01-12T${time}Z`) });

  expect(evaluateSegment(SHARED_BAY).colour).toBe(expectedColour);
});

test('evaluates the stay instead of now', () => {
  const evaluateSegment = createEvaluator({
    ...QUERY,
    stay: createStay('2027-01-16T10:00Z', '2027-01-16T12:00Z'),
  });

  expect(evaluateSegment(SHARED_BAY).colour).toBe('green');
});
