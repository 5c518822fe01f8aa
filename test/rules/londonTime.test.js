import {
  createLondonTime,
  getLondonDay,
  getLondonMinuteOfDay,
  truncateToMinute,
} from '../../src/rules/londonTime';

test.each([
  ['2027-01-17T23:30Z', '2027-01-17', 7],
  ['2027-07-11T22:59Z', '2027-07-11', 7],
  ['2027-07-11T23:00Z', '2027-07-12', 1],
])('places %s on the London date %s, weekday %i', (time, date, weekday) => {
  expect(getLondonDay(new Date(time))).toMatchObject({ date, weekday });
});

test('agrees with Intl on the London hour for every hour of 2027', () => {
  const hourFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  const times = Array.from({ length: 365 * 24 }, (_, hour) => new Date(Date.UTC(2027, 0, 1, hour)));

  expect(times.filter((time) => getLondonMinuteOfDay(time) !== Number(hourFormat.format(time)) * 60)).toEqual(
    [],
  );
});

test.each([
  ['2027-03-28', 0, '2027-03-28T00:00Z'],
  ['2027-03-28', 2, '2027-03-28T01:00Z'],
  ['2027-03-28', 8, '2027-03-28T07:00Z'],
  ['2027-10-31', 0, '2027-10-30T23:00Z'],
  ['2027-10-31', 1, '2027-10-31T00:00Z'],
  ['2027-10-31', 2, '2027-10-31T02:00Z'],
])('converts %s at hour %i in London to %s', (date, hour, expectedTime) => {
  const { dayNumber } = getLondonDay(new Date(date));

  expect(createLondonTime(dayNumber, hour * 60)).toEqual(new Date(expectedTime));
});

test('truncates to the minute within the repeated autumn hour', () => {
  expect(truncateToMinute(new Date('2027-10-31T01:30:59.999Z'))).toEqual(new Date('2027-10-31T01:30Z'));
});
