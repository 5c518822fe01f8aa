import * as fc from 'fast-check';
import { getParkingDeadline } from '../../src/rules/deadline';
import { getSegmentStatus } from '../../src/rules/status';
import { getStayStatus } from '../../src/rules/stay';
import {
  addMinutes,
  createSegmentArbitrary,
  createTimeArbitrary,
  permitsArbitrary,
  stayMinutesArbitrary,
} from './support/arbitraries';
import { ZONE_ONLY_STREET } from './support/fixtures';
import { findFirstOverstayMinute, listMinutesUntilChange, listReferenceMinutes } from './support/reference';

const RUN_OPTIONS = { seed: 20270328, numRuns: 300 };

describe.each([
  ['spring', new Date('2027-03-28T01:00Z')],
  ['autumn', new Date('2027-10-31T01:00Z')],
])('around the %s clock change', (_season, clockChange) => {
  const segmentArbitrary = createSegmentArbitrary(clockChange);
  const queryArbitrary = fc
    .record({
      now: createTimeArbitrary(clockChange),
      stayMinutes: stayMinutesArbitrary,
      permits: permitsArbitrary,
    })
    .map((query) => ({
      ...query,
      stay: { startAt: query.now, endAt: addMinutes(query.now, query.stayMinutes) },
    }));

  function assertProperty(predicate) {
    fc.assert(fc.property(segmentArbitrary, queryArbitrary, predicate), RUN_OPTIONS);
  }

  test('the status and next change equal the minute-by-minute reference', () => {
    assertProperty((segment, { now, permits }) => {
      const minutes = listMinutesUntilChange(segment, now, permits);
      const change = minutes.find(({ status }) => status !== minutes[0].status);
      const isAmber = minutes[0].status === 'free' && minutes.slice(0, 61).includes(change);

      expect(getSegmentStatus(segment, now, { permits })).toMatchObject({
        status: isAmber ? 'free_soon' : minutes[0].status,
        next_change_at: change ? new Date(change.timeMs) : null,
        next_status: change?.status ?? null,
      });
    });
  });

  test('a stay is green if and only if every minute is free and within the maximum stay', () => {
    assertProperty((segment, { now, stay, stayMinutes, permits }) => {
      const minutes = listReferenceMinutes(segment, now, stayMinutes, permits);
      const isFree = minutes.every(({ status }) => status === 'free') && !findFirstOverstayMinute(minutes);

      expect(getStayStatus(segment, stay, { permits }).colour === 'green').toBe(isFree);
    });
  });

  test('a stay is allowed if and only if every minute is free or paid and within the maximum stay', () => {
    const isAllowed = ({ status }) => status === 'free' || status === 'paid';

    assertProperty((segment, { now, stay, stayMinutes, permits }) => {
      const minutes = listReferenceMinutes(segment, now, stayMinutes, permits);

      expect(isAllowed(getStayStatus(segment, stay, { permits }))).toBe(
        minutes.every(isAllowed) && !findFirstOverstayMinute(minutes),
      );
    });
  });

  test('the deadline of a car parked for free is its first minute that is not free or overstays', () => {
    assertProperty((segment, { now, permits }) => {
      fc.pre(listReferenceMinutes(segment, now, 1, permits)[0].status === 'free');
      const minutes = listMinutesUntilChange(segment, now, permits);
      const overstayMinute = findFirstOverstayMinute(minutes);
      const expectedMinute = minutes.find((minute) => minute.status !== 'free' || minute === overstayMinute);

      expect(getParkingDeadline(segment, now, now, permits)?.deadlineAt.getTime()).toBe(
        expectedMinute?.timeMs,
      );
    });
  });

  test.each(['low', 'none'])('no permit colours a segment of confidence %s', (confidence) => {
    assertProperty((segment, { now, stay, permits }) => {
      expect(getSegmentStatus({ ...segment, confidence }, now, { permits }).colour).toBe('grey');
      expect(getStayStatus({ ...segment, confidence }, stay, { permits }).colour).toBe('grey');
    });
  });

  test('no permit turns a zone-only street green or amber, whatever the hours of its zone', () => {
    const [zoneRule, unknownRule] = ZONE_ONLY_STREET.rules;

    assertProperty(({ rules }, { now, stay, permits }) => {
      const zoneRules = rules.map(({ days, start_time, end_time }) => ({
        ...zoneRule,
        days,
        start_time,
        end_time,
      }));
      const street = { ...ZONE_ONLY_STREET, rules: [...zoneRules, unknownRule] };

      expect(['purple', 'grey']).toContain(getSegmentStatus(street, now, { permits }).colour);
      expect(['purple', 'grey']).toContain(getStayStatus(street, stay, { permits }).colour);
    });
  });
});
