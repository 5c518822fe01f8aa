import { buildTimeline } from '../../src/rules/timeline';
import { createBay, createStay, SHARED_BAY } from './support/fixtures';

function listPeriods(segment, start, end) {
  const formatUtcTime = (timeMs) => new Date(timeMs).toISOString().slice(8, 16);
  return buildTimeline(segment, createStay(start, end)).map(
    ({ startMs, endMs, status }) => `${formatUtcTime(startMs)} ${formatUtcTime(endMs)} ${status}`,
  );
}

test('merges a weekend into one period', () => {
  expect(listPeriods(SHARED_BAY, '2027-01-15T18:00Z', '2027-01-18T09:00Z')).toEqual([
    '15T18:00 15T18:30 paid',
    '15T18:30 18T08:30 free',
    '18T08:30 18T09:00 paid',
  ]);
});

test('starts a rule from the skipped spring hour when the clocks change', () => {
  const bay = createBay({ days: [7], start_time: '01:30', end_time: '03:00' });

  expect(listPeriods(bay, '2027-03-28T00:00Z', '2027-03-28T03:00Z')).toEqual([
    '28T00:00 28T01:00 free',
    '28T01:00 28T02:00 restricted',
    '28T02:00 28T03:00 free',
  ]);
});

test('applies a rule twice in the repeated autumn hour', () => {
  const bay = createBay({ days: [7], start_time: '01:00', end_time: '01:30' });

  expect(listPeriods(bay, '2027-10-31T00:00Z', '2027-10-31T02:00Z')).toEqual([
    '31T00:00 31T00:30 restricted',
    '31T00:30 31T01:00 free',
    '31T01:00 31T01:30 restricted',
    '31T01:30 31T02:00 free',
  ]);
});

test('reads equal start and end times as 24 hours', () => {
  const bay = createBay({ days: [2], start_time: '08:00', end_time: '08:00' });

  expect(listPeriods(bay, '2027-01-12T08:00Z', '2027-01-13T09:00Z')).toEqual([
    '12T08:00 13T08:00 restricted',
    '13T08:00 13T09:00 free',
  ]);
});
