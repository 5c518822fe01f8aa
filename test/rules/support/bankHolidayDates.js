import { isBankHoliday } from '../../../src/rules/bankHolidays';
import { getLondonDay } from '../../../src/rules/londonTime';

/** Lists the `YYYY-MM-DD` dates of `year` for which isBankHoliday is true. */
export function listBankHolidayDates(year) {
  const days = Array.from({ length: 366 }, (_, index) => getLondonDay(Date.UTC(year, 0, index + 1)));
  return days.filter((day) => day.date.startsWith(year) && isBankHoliday(day)).map(({ date }) => date);
}
