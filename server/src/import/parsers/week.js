/**
 * Set operations on weekly hours. A week mask is a bigint with one bit for each minute from Monday 00:00,
 * so `|`, `&` and `& ~` are union, intersection and difference.
 */

/**
 * @typedef {object} HoursRange
 * @property {number[]} days ISO weekdays. An overnight range belongs to the day on which it starts.
 * @property {string} start_time `HH:MM`
 * @property {string} end_time `HH:MM`, exclusive, `24:00` at the latest.
 */

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const ALL_DAYS = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** @type {HoursRange} */
export const ALL_WEEK = { days: ALL_DAYS, start_time: '00:00', end_time: '24:00' };

const MINUTES_PER_WEEK = ALL_DAYS.length * MINUTES_PER_DAY;

function createMask(startMinute, minuteCount) {
  return ((1n << BigInt(minuteCount)) - 1n) << BigInt(startMinute);
}

export const ALL_WEEK_MASK = createMask(0, MINUTES_PER_WEEK);

function toMinuteOfDay(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * MINUTES_PER_HOUR + minute;
}

/**
 * @param {number} minuteOfDay 0 to 1440.
 * @returns {string} `HH:MM`
 */
export function formatTime(minuteOfDay) {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * @param {HoursRange[]} hours
 * @returns {bigint}
 */
export function toWeekMask(hours) {
  let mask = 0n;
  for (const range of hours) {
    const start = toMinuteOfDay(range.start_time);
    const end = toMinuteOfDay(range.end_time);
    const minuteCount = end > start ? end - start : end + MINUTES_PER_DAY - start;
    for (const day of range.days) {
      mask |= createMask((day - 1) * MINUTES_PER_DAY + start, minuteCount);
    }
  }
  // Sunday's overnight hours continue on Monday.
  const overflow = mask >> BigInt(MINUTES_PER_WEEK);
  return (mask | overflow) & ALL_WEEK_MASK;
}

/**
 * Converts a week mask to ranges that are split at midnight. Days with equal times share a range.
 * @param {bigint} mask
 * @returns {HoursRange[]}
 */
export function toHours(mask) {
  const bits = [...mask.toString(2)].reverse().join('');
  const rangesByTimes = new Map();
  for (const day of ALL_DAYS) {
    const dayBits = bits.slice((day - 1) * MINUTES_PER_DAY, day * MINUTES_PER_DAY);
    for (const run of dayBits.matchAll(/1+/g)) {
      const times = { start_time: formatTime(run.index), end_time: formatTime(run.index + run[0].length) };
      const key = `${times.start_time}-${times.end_time}`;
      const earlierDays = rangesByTimes.get(key)?.days ?? [];
      rangesByTimes.set(key, { days: [...earlierDays, day], ...times });
    }
  }
  return [...rangesByTimes.values()];
}

/**
 * @param {HoursRange[]} hours
 * @returns {boolean}
 */
export function isAllWeek(hours) {
  return toWeekMask(hours) === ALL_WEEK_MASK;
}

/**
 * Returns the minutes of `mask` that are in none of `periods`.
 * @param {bigint} mask
 * @param {{ mask: bigint }[]} periods
 * @returns {bigint}
 */
export function subtractPeriods(mask, periods) {
  return periods.reduce((remainingMask, period) => remainingMask & ~period.mask, mask);
}
