import { formatTime, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './week.js';

/**
 * @typedef {object} TimeToken
 * @property {number} hour
 * @property {number} minute
 * @property {'am' | 'pm' | null} meridiem
 * @property {boolean} [hasFourDigits]
 */

const NOON_HOUR = 12;
const HALF_DAY_MINUTES = NOON_HOUR * MINUTES_PER_HOUR;
// Controls commonly start from 7am, so "8-10pm" can mean 8am whereas "2-4pm" cannot mean 2am.
const EARLIEST_MORNING_START_HOUR = 7;
// A longer overnight range, such as "8am to 6am", is more likely a mistyped daytime range.
const MAX_OVERNIGHT_MINUTES = 19 * MINUTES_PER_HOUR;

const is24HourTime = ({ hour }) => hour === 0 || hour > NOON_HOUR;

function isValidTime({ hour, minute, meridiem }) {
  if (minute >= MINUTES_PER_HOUR) {
    return false;
  }
  if (meridiem === 'am') {
    return hour <= NOON_HOUR;
  }
  const minimumHour = meridiem === 'pm' ? 1 : 0;
  return hour >= minimumHour && hour * MINUTES_PER_HOUR + minute <= MINUTES_PER_DAY;
}

/** Returns the minutes of the day that `time` can mean, in ascending order. */
function listCandidates(time, is24HourClock) {
  const literalMinute = time.hour * MINUTES_PER_HOUR + time.minute;
  const morningMinute = literalMinute % HALF_DAY_MINUTES;
  if (is24HourTime(time)) {
    return [literalMinute % MINUTES_PER_DAY];
  }
  if (time.meridiem) {
    return [time.meridiem === 'am' ? morningMinute : morningMinute + HALF_DAY_MINUTES];
  }
  if (is24HourClock) {
    return [literalMinute];
  }
  return [morningMinute, morningMinute + HALF_DAY_MINUTES];
}

// Publishers write midnight as 00:00, 24:00, 00:01 or 23:59.
const normaliseStart = (minute) => (minute === 1 ? 0 : minute);
const normaliseEnd = (minute) => (minute === 0 || minute === MINUTES_PER_DAY - 1 ? MINUTES_PER_DAY : minute);

function isPlausibleRange({ start, end }) {
  return end > start || end + MINUTES_PER_DAY - start <= MAX_OVERNIGHT_MINUTES;
}

/** Selects among the two readings of a range in which one time lacks its meridiem. */
function selectReading(readings, endTime) {
  const sameDayReadings = readings.filter(({ start, end }) => start < end);
  if (sameDayReadings.length < 2) {
    return sameDayReadings[0];
  }
  const [morningReading, afternoonReading] = sameDayReadings;
  const isMeridiemShared =
    endTime.meridiem === 'pm' && morningReading.start < EARLIEST_MORNING_START_HOUR * MINUTES_PER_HOUR;
  return isMeridiemShared ? afternoonReading : undefined;
}

function isOn24HourClock(startTime, endTime, allTimes) {
  if (startTime.meridiem || endTime.meridiem) {
    return false;
  }
  if (is24HourTime(startTime) || is24HourTime(endTime)) {
    return true;
  }
  if (allTimes.some((time) => time.meridiem)) {
    return false;
  }
  const isMorningRange = startTime.hour >= EARLIEST_MORNING_START_HOUR && startTime.hour <= endTime.hour;
  return (
    (startTime.hasFourDigits && endTime.hasFourDigits) || (isMorningRange && allTimes.some(is24HourTime))
  );
}

/**
 * Resolves two times to a range, or returns null if they are invalid or have several readings.
 * @param {TimeToken} startTime
 * @param {TimeToken} endTime
 * @param {TimeToken[]} allTimes Every time in the same text, as evidence of the clock that it uses.
 * @returns {{ start_time: string, end_time: string } | null}
 */
export function resolveTimeRange(startTime, endTime, allTimes) {
  if (!isValidTime(startTime) || !isValidTime(endTime)) {
    return null;
  }
  const is24HourClock = isOn24HourClock(startTime, endTime, allTimes);
  const starts = listCandidates(startTime, is24HourClock).map(normaliseStart);
  const ends = listCandidates(endTime, is24HourClock).map(normaliseEnd);
  if (starts.length > 1 && ends.length > 1) {
    return null;
  }

  const readings = starts.flatMap((start) => ends.map((end) => ({ start, end })));
  const range = readings.length === 1 ? readings[0] : selectReading(readings, endTime);
  if (!range || !isPlausibleRange(range)) {
    return null;
  }
  return { start_time: formatTime(range.start), end_time: formatTime(range.end) };
}
