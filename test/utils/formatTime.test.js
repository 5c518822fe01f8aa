import { formatDate, formatDays, formatDuration, formatTime } from '../../src/utils/formatTime';

test.each([
  ['2027-01-12T18:30Z', '2027-01-12T10:00Z', '18:30'],
  ['2027-01-18T08:30Z', '2027-01-12T10:00Z', 'Mon 08:30'],
  ['2027-01-11T08:30Z', '2027-01-12T10:00Z', 'Mon 08:30'],
  ['2027-01-19T08:30Z', '2027-01-12T10:00Z', 'Tue 19 Jan 08:30'],
  ['2027-07-13T23:05Z', '2027-07-13T22:00Z', 'Wed 00:05'],
  ['2027-03-14T02:30Z', '2027-03-14T01:00Z', '02:30'],
  ['2027-03-28T07:00Z', '2027-03-27T22:00Z', 'Sun 08:00'],
])('formats %s, seen from %s, as %s', (time, reference, expectedText) => {
  expect(formatTime(new Date(time), new Date(reference))).toBe(expectedText);
});

test('formats a date without shifting it to the zone of the device', () => {
  expect(formatDate('2026-09-03')).toBe('3 Sep 2026');
});

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [72, '1 h 12 min'],
  [120, '2 h'],
  [3665, '2 d 13 h'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[1, 2, 3, 5, 6], 'Mon–Wed, Fri, Sat'],
  [[7, 1, 7], 'Mon, Sun'],
])('formats days %j as %s', (days, expectedText) => {
  expect(formatDays(days)).toBe(expectedText);
});
