import { formatPrice } from '../../utils/formatText';
import { getDistanceMetres, getLineCentre } from '../../utils/geometry';
import { getMetresPerPoint } from '../../utils/viewport';

export const MAX_LABEL_COUNT = 12;
const MIN_LABEL_SPACING_POINTS = 96;

/**
 * @typedef {object} BayLabel
 * @property {string} segmentId
 * @property {import('../../utils/geometry').LatLng} position
 * @property {string} text
 * @property {boolean} isEv
 */

function formatLabel({ status, period }) {
  if (status !== 'paid') {
    return status === 'ev' ? 'EV' : null;
  }
  const { price_per_hour_pence: minPence, price_per_hour_max_pence: maxPence } = period.rule;
  if (minPence === null) {
    return 'Pay';
  }
  return maxPence > minPence ? `from ${formatPrice(minPence)}` : formatPrice(minPence);
}

/**
 * Chooses which paid and EV bays carry a label: those nearest the centre that do not overlap.
 * @param {import('../../services/apiTypes').Segment[]} segments
 * @param {ReturnType<typeof import('../../rules/evaluator').createEvaluator>} evaluateSegment
 * @param {import('../../utils/viewport').Camera} camera
 * @returns {BayLabel[]}
 */
export function selectBayLabels(segments, evaluateSegment, camera) {
  const candidates = [];
  for (const segment of segments) {
    const evaluation = evaluateSegment(segment);
    const text = formatLabel(evaluation);
    if (text) {
      const position = getLineCentre(segment.geometry);
      const distanceMetres = getDistanceMetres(camera.centre, position);
      candidates.push({
        segmentId: segment.id,
        position,
        text,
        isEv: evaluation.status === 'ev',
        distanceMetres,
      });
    }
  }
  candidates.sort((first, second) => first.distanceMetres - second.distanceMetres);

  const minSpacingMetres = MIN_LABEL_SPACING_POINTS * getMetresPerPoint(camera);
  const labels = [];
  for (const candidate of candidates) {
    const isOverlapping = labels.some(
      (label) => getDistanceMetres(label.position, candidate.position) < minSpacingMetres,
    );
    if (!isOverlapping && labels.length < MAX_LABEL_COUNT) {
      labels.push(candidate);
    }
  }
  return labels;
}
