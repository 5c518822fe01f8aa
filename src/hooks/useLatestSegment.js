import { useMemo } from 'react';
import { getBoundsAround, getLineCentre } from '../utils/geometry';
import { useSegments } from './useSegments';

const WITHDRAWN_RULE = {
  kind: 'unknown',
  subtype: 'withdrawn',
  days: [1, 2, 3, 4, 5, 6, 7],
  start_time: '00:00',
  end_time: '24:00',
  price_per_hour_pence: null,
  price_per_hour_max_pence: null,
  max_stay_min: null,
  no_return_min: null,
  permit_zone: null,
  valid_from: null,
  valid_to: null,
};

// The last known restrictions still set the reminder, but the segment can no longer be free.
function markWithdrawn(segment) {
  const isMarked = segment.rules.some((rule) => rule.subtype === WITHDRAWN_RULE.subtype);
  return isMarked ? segment : { ...segment, rules: [WITHDRAWN_RULE, ...segment.rules] };
}

/**
 * Returns the API's current version of a segment, or the given copy while the API has not answered.
 * @param {import('../services/apiTypes').Segment | null} segment
 * @returns {import('../services/apiTypes').Segment | null} The same object if nothing has changed.
 */
export function useLatestSegment(segment) {
  const { segments, status, isComplete } = useSegments(
    segment && getBoundsAround(getLineCentre(segment.geometry), 0),
  );

  return useMemo(() => {
    if (!segment || status !== 'loaded' || !isComplete) {
      return segment;
    }
    const latestSegment = segments.find(({ id }) => id === segment.id) ?? markWithdrawn(segment);
    return JSON.stringify(latestSegment) === JSON.stringify(segment) ? segment : latestSegment;
  }, [segment, segments, status, isComplete]);
}
