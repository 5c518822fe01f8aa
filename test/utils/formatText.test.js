import {
  formatBoroughName,
  formatCount,
  formatPriceRange,
  formatTimeLimit,
  joinDetails,
} from '../../src/utils/formatText';

test.each([
  [483, 1130, '£4.83–£11.30'],
  [500, 500, '£5.00'],
  [80, null, '£0.80'],
])('formats prices of %s to %s pence as %s', (minPence, maxPence, expectedText) => {
  expect(formatPriceRange(minPence, maxPence)).toBe(expectedText);
});

test.each([
  [20, '20 min'],
  [60, '1 hour'],
  [90, '1 h 30 min'],
  [120, '2 hours'],
])('formats a limit of %i minutes as %s', (minutes, expectedText) => {
  expect(formatTimeLimit(minutes)).toBe(expectedText);
});

test.each([
  ['camden', 'Camden'],
  ['kingston-upon-thames', 'Kingston upon Thames'],
  ['hammersmith-and-fulham', 'Hammersmith and Fulham'],
])('formats borough %s as %s', (boroughId, expectedName) => {
  expect(formatBoroughName(boroughId)).toBe(expectedName);
});

test('groups the thousands of a count', () => {
  expect(formatCount(1000, 'segment')).toBe('1,000 segments');
});

test('joins only the details that are present', () => {
  expect(joinDetails(['Camden', null, false, 'CA-N'])).toBe('Camden · CA-N');
});
