import * as fc from 'fast-check';
import { RULE_KINDS } from '../../../src/rules/ruleKinds';
import { createRule, createSegment, EVERY_DAY } from '../../support/segments';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;

export function addMinutes(time, minuteCount) {
  return new Date(time.getTime() + minuteCount * MINUTE_MS);
}

// Half of the times lie around the hour that a clock change skips or repeats.
const timeOfDay = fc
  .oneof(fc.nat(MINUTES_PER_DAY - 1), fc.constantFrom(0, 30, 59, 60, 61, 90, 120, 150))
  .map((minuteOfDay) => new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16));

function createOptional(arbitrary) {
  return fc.oneof({ arbitrary: fc.constant(null), weight: 2 }, { arbitrary, weight: 1 });
}

export const permitsArbitrary = fc.record({
  resident_permits: fc.subarray([
    { borough_id: 'camden', zone_code: 'CA-N' },
    { borough_id: 'hackney', zone_code: 'CA-F' },
  ]),
  has_blue_badge: fc.boolean(),
  has_electric_vehicle: fc.boolean(),
});

export const stayMinutesArbitrary = fc.oneof(
  fc.integer({ min: 30, max: 300 }),
  fc.integer({ min: 30, max: 3 * MINUTES_PER_DAY }),
);

/** Generates minutes in the week before `anchor`, half of them within 3 hours of it. */
export function createTimeArbitrary(anchor) {
  return fc
    .oneof(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: -7 * MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
    )
    .map((minuteCount) => addMinutes(anchor, minuteCount));
}

/** Generates segments of up to 4 rules, whose validity dates lie within 3 days of `anchor`. */
export function createSegmentArbitrary(anchor) {
  const date = fc.integer({ min: -3, max: 3 }).map((dayCount) =>
    addMinutes(anchor, dayCount * MINUTES_PER_DAY)
      .toISOString()
      .slice(0, 10),
  );
  const rule = fc.record({
    // Most kinds prohibit parking, so without this weighting few stays would be allowed.
    kind: fc.oneof(
      fc.constantFrom(...Object.keys(RULE_KINDS)),
      fc.constantFrom('paid', 'free', 'permit', 'unknown'),
    ),
    days: fc.subarray(EVERY_DAY, { minLength: 1 }),
    start_time: timeOfDay,
    end_time: timeOfDay.map((time) => (time === '00:00' ? '24:00' : time)),
    max_stay_min: createOptional(fc.constantFrom(20, 120, 240)),
    permit_zone: fc.constantFrom(null, 'CA-N', 'CA-F'),
    valid_from: createOptional(date),
    valid_to: createOptional(date),
  });
  const segment = fc.record({
    segment_type: fc.constantFrom('bay', 'bay', 'bay', 'line', 'street'),
    confidence: fc.constantFrom('high', 'high', 'high', 'high', 'medium', 'medium', 'low', 'none'),
    rules: fc.array(rule.map(createRule), { minLength: 1, maxLength: 4 }),
  });
  return segment.map(createSegment);
}
