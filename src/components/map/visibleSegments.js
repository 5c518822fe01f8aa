import { isLineInBounds } from '../../utils/geometry';

/** Every polyline is a native view. */
export const MAX_POLYLINE_COUNT = 700;
const HIGHLIGHT_POLYLINE_COUNT = 3;

/**
 * Selects the segments to draw. Streets whose kerbs are drawn anyway are the first to be left out.
 * @param {import('../../services/apiTypes').Segment[]} segments
 * @param {import('../../utils/geometry').Bounds} bounds
 * @returns {import('../../services/apiTypes').Segment[] | null} Null if a complete picture exceeds the budget.
 */
export function selectVisibleSegments(segments, bounds) {
  const budget = MAX_POLYLINE_COUNT - HIGHLIGHT_POLYLINE_COUNT;
  const visibleSegments = segments.filter((segment) => isLineInBounds(segment.geometry, bounds));
  if (visibleSegments.length <= budget) {
    return visibleSegments;
  }
  const essentialSegments = visibleSegments.filter((segment) => !segment.has_kerb_data);
  return essentialSegments.length <= budget ? essentialSegments : null;
}
