import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALL_DAYS, isAllWeek, toHours, toWeekMask } from '../../../src/import/parsers/week.js';
import { formatHours } from './formatRules.js';

test('continues Sunday overnight hours on Monday', () => {
  const mask = toWeekMask([{ days: [7], start_time: '22:00', end_time: '06:00' }]);

  assert.equal(formatHours(toHours(mask)), '1 00:00-06:00, 7 22:00-24:00');
});

for (const [nightEndTime, expected] of [
  ['07:00', true],
  ['06:59', false],
]) {
  test(`isAllWeek is ${expected} for 07:00-19:00 with 19:00-${nightEndTime}`, () => {
    const hours = [
      { days: ALL_DAYS, start_time: '07:00', end_time: '19:00' },
      { days: ALL_DAYS, start_time: '19:00', end_time: nightEndTime },
    ];

    assert.equal(isAllWeek(hours), expected);
  });
}
