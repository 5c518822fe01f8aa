import { findNearestPoint, getBoundsAround, isLineInBounds } from '../utils/geometry';
import { createEvaluator } from './evaluator';
import { getRuleSetKey } from './ruleSetKey';

export const NEARBY_RADIUS_METRES = 400;
const MAX_RESULT_COUNT = 20;

/**
 * @typedef {object} NearbyResult
 * @property {import('../services/apiTypes').Segment} segment
 * @property {import('./evaluator').Evaluation} evaluation
 * @property {number} distanceMetres In a straight line.
 */

function getGroupKey({ segment, evaluation }) {
  return [segment.street_name, evaluation.status, getRuleSetKey(segment.rules)].join();
}

/**
 * Lists the segments nearest to `origin` whose status passes a filter. Of the segments on one street
 * with the same rules, only the nearest is listed.
 * @param {import('../services/apiTypes').Segment[]} segments
 * @param {object} options
 * @param {import('../utils/geometry').LatLng} options.origin
 * @param {import('./evaluator').ParkingQuery} options.query
 * @param {(status: import('./ruleKinds').Status) => boolean} options.isStatusIncluded
 * @returns {NearbyResult[]}
 */
export function findNearbySegments(segments, { origin, query, isStatusIncluded }) {
  const evaluateSegment = createEvaluator(query);
  const bounds = getBoundsAround(origin, NEARBY_RADIUS_METRES);
  const candidates = segments
    .filter((segment) => !segment.has_kerb_data && isLineInBounds(segment.geometry, bounds))
    .filter((segment) => isStatusIncluded(evaluateSegment(segment).status))
    .map((segment) => ({
      segment,
      evaluation: evaluateSegment(segment),
      distanceMetres: findNearestPoint(segment.geometry, origin).distanceMetres,
    }))
    .filter(({ distanceMetres }) => distanceMetres <= NEARBY_RADIUS_METRES)
    .sort((first, second) => first.distanceMetres - second.distanceMetres);

  const nearestByGroup = new Map();
  for (const candidate of candidates) {
    const groupKey = getGroupKey(candidate);
    if (!nearestByGroup.has(groupKey)) {
      nearestByGroup.set(groupKey, candidate);
    }
    if (nearestByGroup.size === MAX_RESULT_COUNT) {
      break;
    }
  }
  return [...nearestByGroup.values()];
}
