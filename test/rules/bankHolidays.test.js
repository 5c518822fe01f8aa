import { listBankHolidayDates } from './support/bankHolidayDates';

test.each([
  [2027, 'Christmas is a Saturday', '01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28'],
  [2033, 'Christmas is a Sunday', '01-03 04-15 04-18 05-02 05-30 08-29 12-26 12-27'],
  [2038, 'Easter is at its latest', '01-01 04-23 04-26 05-03 05-31 08-30 12-27 12-28'],
  [2049, 'the paschal full moon is moved back a day', '01-01 04-16 04-19 05-03 05-31 08-30 12-27 12-28'],
])('finds the eight bank holidays of %i, when %s', (year, _case, expectedDates) => {
  expect(listBankHolidayDates(year)).toEqual(expectedDates.split(' ').map((date) => `${year}-${date}`));
});
