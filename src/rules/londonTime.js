import { formatInTimeZone } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const TIME_ZONE = 'Europe/London';

/**
 * A London calendar day.
 * @typedef {object} LondonDay
 * @property {number} dayNumber Days since 1970-01-01.
 * @property {string} date `YYYY-MM-DD`.
 * @property {number} weekday ISO weekday, 1 is Monday.
 */

const offsetsByWindow = new Map();
const daysByNumber = new Map();

// London's clocks change at 01:00 UTC, so the offset is constant from one 01:00 UTC to the next.
function getOffsetWindowStartMs(timeMs) {
  return Math.floor((timeMs - HOUR_MS) / DAY_MS) * DAY_MS + HOUR_MS;
}

// Only the offset token is independent of the device's zone. The library's zoned dates are an hour
// out during the device's own spring gap.
function getOffsetMs(timeMs) {
  const windowStartMs = getOffsetWindowStartMs(timeMs);
  if (!offsetsByWindow.has(windowStartMs)) {
    offsetsByWindow.set(windowStartMs, Number(formatInTimeZone(windowStartMs, TIME_ZONE, 'x')) * HOUR_MS);
  }
  return offsetsByWindow.get(windowStartMs);
}

/**
 * Drops the seconds. date-fns's startOfMinute goes through the device's wall clock, so it is an hour
 * early during the hour that repeats in autumn.
 * @param {Date} time
 * @returns {Date}
 */
export function truncateToMinute(time) {
  return new Date(Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS);
}

/**
 * @param {number} dayNumber
 * @returns {LondonDay}
 */
export function getDayByNumber(dayNumber) {
  if (!daysByNumber.has(dayNumber)) {
    const midnight = new Date(dayNumber * DAY_MS);
    const date = midnight.toISOString().slice(0, 10);
    daysByNumber.set(dayNumber, { dayNumber, date, weekday: midnight.getUTCDay() || 7 });
  }
  return daysByNumber.get(dayNumber);
}

/**
 * @param {Date | number} time
 * @returns {LondonDay}
 */
export function getLondonDay(time) {
  const timeMs = Number(time);
  return getDayByNumber(Math.floor((timeMs + getOffsetMs(timeMs)) / DAY_MS));
}

/**
 * Returns the London wall-clock time as minutes after 00:00.
 * @param {Date} time
 * @returns {number}
 */
export function getLondonMinuteOfDay(time) {
  const timeMs = time.getTime();
  return Math.floor(((timeMs + getOffsetMs(timeMs)) % DAY_MS) / MINUTE_MS);
}

/**
 * Converts a London wall-clock time to an instant.
 * @param {number} dayNumber
 * @param {number} [minuteOfDay]
 * @returns {Date}
 */
export function createLondonTime(dayNumber, minuteOfDay = 0) {
  const wallClockMs = dayNumber * DAY_MS + minuteOfDay * MINUTE_MS;
  return new Date(wallClockMs - getOffsetMs(wallClockMs - HOUR_MS));
}

/**
 * Splits a range at London midnights and clock changes. Within a slice, the wall clock reads the
 * time elapsed since `originMs`.
 * @param {number} rangeStartMs
 * @param {number} rangeEndMs
 * @returns {{ day: LondonDay, originMs: number, startMs: number, endMs: number }[]}
 */
export function splitByLondonDay(rangeStartMs, rangeEndMs) {
  const slices = [];
  let startMs = rangeStartMs;
  while (startMs < rangeEndMs) {
    const day = getLondonDay(startMs);
    const offsetMs = getOffsetMs(startMs);
    const originMs = day.dayNumber * DAY_MS - offsetMs;
    const nextWindowMs = getOffsetWindowStartMs(startMs) + DAY_MS;
    const clockChangeMs = getOffsetMs(nextWindowMs) === offsetMs ? Infinity : nextWindowMs;
    const endMs = Math.min(rangeEndMs, originMs + DAY_MS, clockChangeMs);
    slices.push({ day, originMs, startMs, endMs });
    startMs = endMs;
  }
  return slices;
}
