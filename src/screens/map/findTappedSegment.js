import { findNearestPoint } from '../../utils/geometry';

const TAP_RADIUS_POINTS = 24;

/**
 * Finds the segment nearest to a tap. A bay or line in reach wins over any street.
 * @param {import('../../services/apiTypes').Segment[]} segments
 * @param {import('../../utils/geometry').LatLng} position
 * @param {number} metresPerPoint
 * @returns {{ segment: import('../../services/apiTypes').Segment, point: import('../../utils/geometry').LatLng } | undefined}
 */
export function findTappedSegment(segments, position, metresPerPoint) {
  const candidates = segments
    .map((segment) => ({ segment, ...findNearestPoint(segment.geometry, position) }))
    .filter(({ distanceMetres }) => distanceMetres <= TAP_RADIUS_POINTS * metresPerPoint)
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
  return candidates.find(({ segment }) => segment.segment_type !== 'street') ?? candidates[0];
}
