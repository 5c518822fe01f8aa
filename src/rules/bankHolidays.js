import { DAY_MS, getDayByNumber } from './londonTime';

const MONDAY = 1;
const FRIDAY = 5;
const SUNDAY = 7;

function getDayNumber(year, month, dayOfMonth) {
  return Date.UTC(year, month - 1, dayOfMonth) / DAY_MS;
}

function findWeekdayOnOrAfter(dayNumber, weekday) {
  return dayNumber + ((weekday - getDayByNumber(dayNumber).weekday + 7) % 7);
}

function skipWeekend(dayNumber) {
  return getDayByNumber(dayNumber).weekday > FRIDAY ? findWeekdayOnOrAfter(dayNumber, MONDAY) : dayNumber;
}

// Gauss's method for 1900 to 2199: Easter is the Sunday after the paschal full moon.
function findEasterSunday(year) {
  const lunarOffset = (19 * (year % 19) + 24) % 30;
  const fullMoon = getDayNumber(year, 3, 21) + (lunarOffset >= 28 ? lunarOffset - 1 : lunarOffset);
  return findWeekdayOnOrAfter(fullMoon + 1, SUNDAY);
}

function listBankHolidays(year) {
  const easterSunday = findEasterSunday(year);
  const christmasHoliday = skipWeekend(getDayNumber(year, 12, 25));
  return [
    skipWeekend(getDayNumber(year, 1, 1)),
    easterSunday - 2,
    easterSunday + 1,
    findWeekdayOnOrAfter(getDayNumber(year, 5, 1), MONDAY),
    findWeekdayOnOrAfter(getDayNumber(year, 5, 25), MONDAY),
    findWeekdayOnOrAfter(getDayNumber(year, 8, 25), MONDAY),
    christmasHoliday,
    skipWeekend(christmasHoliday + 1),
  ];
}

/**
 * Tests for one of England's eight regular bank holidays. One-off proclamations are not known.
 * @param {import('./londonTime').LondonDay} day
 * @returns {boolean}
 */
export function isBankHoliday({ date, dayNumber }) {
  return listBankHolidays(Number(date.slice(0, 4))).includes(dayNumber);
}
