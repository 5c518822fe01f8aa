import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getLondonDay, getLondonMinuteOfDay } from '../rules/londonTime';

const MINUTES_PER_DAY = 24 * 60;

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/**
 * @param {number} weekday ISO weekday.
 * @returns {string} Such as `Mon`.
 */
export function formatWeekday(weekday) {
  return WEEKDAY_NAMES[weekday - 1];
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @returns {string} Such as `3 Sep`.
 */
export function formatDayAndMonth(date) {
  return format(parseISO(date), 'd MMM');
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @returns {string} Such as `3 Sep 2026`.
 */
export function formatDate(date) {
  return format(parseISO(date), 'd MMM yyyy');
}

/**
 * @param {Date} time
 * @returns {string} London time, such as `08:30`.
 */
export function formatClockTime(time) {
  const minuteOfDay = getLondonMinuteOfDay(time);
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * Formats a London time with as much of its date as distinguishes it from `reference`.
 * @param {Date} time
 * @param {Date} reference
 * @returns {string} Such as `08:30`, `Mon 08:30` or `Mon 18 Jan 08:30`.
 */
export function formatTime(time, reference) {
  const day = getLondonDay(time);
  const dayDifference = Math.abs(day.dayNumber - getLondonDay(reference).dayNumber);
  if (dayDifference === 0) {
    return formatClockTime(time);
  }
  const date = dayDifference >= 7 ? ` ${formatDayAndMonth(day.date)}` : '';
  return `${formatWeekday(day.weekday)}${date} ${formatClockTime(time)}`;
}

/**
 * @param {number} totalMinutes
 * @returns {string} The two largest units, such as `45 min`, `1 h 12 min` or `2 d 13 h`.
 */
export function formatDuration(totalMinutes) {
  const units = [
    [Math.floor(totalMinutes / MINUTES_PER_DAY), 'd'],
    [Math.floor((totalMinutes % MINUTES_PER_DAY) / 60), 'h'],
    [totalMinutes % 60, 'min'],
  ];
  const largestUnits = units.filter(([count]) => count > 0).slice(0, 2);
  return largestUnits.flat().join(' ') || '0 min';
}

/**
 * @param {number[]} days ISO weekdays.
 * @returns {string} Such as `Every day` or `Mon–Wed, Fri, Sat`.
 */
export function formatDays(days) {
  const sortedDays = [...new Set(days)].sort();
  if (sortedDays.length === 7) {
    return 'Every day';
  }
  const runs = [];
  for (const day of sortedDays) {
    if (sortedDays.includes(day - 1)) {
      runs.at(-1).push(formatWeekday(day));
    } else {
      runs.push([formatWeekday(day)]);
    }
  }
  return runs.map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', '))).join(', ');
}
