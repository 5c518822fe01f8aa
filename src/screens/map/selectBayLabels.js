import { formatPrice } from '../../utils/formatText';
import {
  findNearestPoint,
  getBoundsAround,
  getDistanceMetres,
  getLineCentre,
  isLineInBounds,
} from '../../utils/geometry';
import { getMetresPerPoint } from '../../utils/viewport';

const MAX_LABEL_COUNT = 12;
const MIN_LABEL_SPACING_POINTS = 96;
const MIN_PIN_SPACING_POINTS = 64;
// How far a label's middle lies from its bay, along each axis.
const LABEL_OFFSET_POINTS = 16;

/** @typedef {import('../../utils/geometry').LatLng} LatLng */

/**
 * @typedef {object} BayLabel
 * @property {string} segmentId
 * @property {LatLng} position
 * @property {'TopLeft' | 'TopRight' | 'BottomLeft' | 'BottomRight'} corner The corner that touches the bay.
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

function listCandidates(segments, evaluateSegment, centre) {
  const candidates = [];
  for (const segment of segments) {
    const evaluation = evaluateSegment(segment);
    const text = formatLabel(evaluation);
    if (text) {
      const position = getLineCentre(segment.geometry);
      const distanceMetres = getDistanceMetres(centre, position);
      candidates.push({
        segmentId: segment.id,
        position,
        text,
        isEv: evaluation.status === 'ev',
        distanceMetres,
      });
    }
  }
  return candidates.sort((first, second) => first.distanceMetres - second.distanceMetres);
}

// Puts the label where it is furthest from any line, so that it neither hides other bays nor takes their taps.
function chooseCorner(position, segments, offsetMetres) {
  const { west, south, east, north } = getBoundsAround(position, offsetMetres);
  const options = [
    { corner: 'BottomLeft', lat: north, lng: east },
    { corner: 'BottomRight', lat: north, lng: west },
    { corner: 'TopLeft', lat: south, lng: east },
    { corner: 'TopRight', lat: south, lng: west },
  ];
  const searchBounds = getBoundsAround(position, 3 * offsetMetres);
  const lines = segments.map(({ geometry }) => geometry).filter((line) => isLineInBounds(line, searchBounds));
  const clearances = options.map((option) =>
    Math.min(...lines.map((line) => findNearestPoint(line, option).distanceMetres)),
  );
  return options[clearances.indexOf(Math.max(...clearances))].corner;
}

/**
 * Chooses which paid and EV bays carry a label: those nearest the centre that overlap no other label or pin.
 * @param {import('../../services/apiTypes').Segment[]} segments
 * @param {object} options
 * @param {ReturnType<typeof import('../../rules/evaluator').createEvaluator>} options.evaluateSegment
 * @param {import('../../utils/viewport').Camera} options.camera
 * @param {LatLng[]} options.pins
 * @returns {BayLabel[]}
 */
export function selectBayLabels(segments, { evaluateSegment, camera, pins }) {
  const metresPerPoint = getMetresPerPoint(camera);
  const labels = [];
  for (const candidate of listCandidates(segments, evaluateSegment, camera.centre)) {
    const getSpacing = (position) => getDistanceMetres(position, candidate.position) / metresPerPoint;
    const isOverlapping =
      pins.some((pin) => getSpacing(pin) < MIN_PIN_SPACING_POINTS) ||
      labels.some((label) => getSpacing(label.position) < MIN_LABEL_SPACING_POINTS);
    if (!isOverlapping && labels.length < MAX_LABEL_COUNT) {
      const corner = chooseCorner(candidate.position, segments, LABEL_OFFSET_POINTS * metresPerPoint);
      labels.push({ ...candidate, corner });
    }
  }
  return labels;
}
