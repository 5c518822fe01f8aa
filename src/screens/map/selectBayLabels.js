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

// A label's clearance is measured at these points along it, relative to its bay.
const SAMPLE_HEIGHT_POINTS = 14;
const EV_SAMPLE_OFFSETS_POINTS = [16, 38];
const PRICE_SAMPLE_OFFSETS_POINTS = [16, 42, 68];

const PLACEMENTS = [
  { corner: 'BottomLeft', verticalEdge: 'north', horizontalEdge: 'east' },
  { corner: 'BottomRight', verticalEdge: 'north', horizontalEdge: 'west' },
  { corner: 'TopLeft', verticalEdge: 'south', horizontalEdge: 'east' },
  { corner: 'TopRight', verticalEdge: 'south', horizontalEdge: 'west' },
];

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

function getClearanceMetres({ position, isEv }, { horizontalEdge, verticalEdge }, lines, metresPerPoint) {
  const lat = getBoundsAround(position, SAMPLE_HEIGHT_POINTS * metresPerPoint)[verticalEdge];
  const samples = (isEv ? EV_SAMPLE_OFFSETS_POINTS : PRICE_SAMPLE_OFFSETS_POINTS).map((offset) => ({
    lat,
    lng: getBoundsAround(position, offset * metresPerPoint)[horizontalEdge],
  }));
  return Math.min(
    ...samples.flatMap((sample) => lines.map((line) => findNearestPoint(line, sample).distanceMetres)),
  );
}

// Puts the label where it is furthest from any line, so that it neither hides other bays nor takes their taps.
function chooseCorner(label, segments, metresPerPoint) {
  const bounds = getBoundsAround(label.position, MIN_LABEL_SPACING_POINTS * metresPerPoint);
  const lines = segments.map(({ geometry }) => geometry).filter((line) => isLineInBounds(line, bounds));
  const clearances = PLACEMENTS.map((placement) =>
    getClearanceMetres(label, placement, lines, metresPerPoint),
  );
  return PLACEMENTS[clearances.indexOf(Math.max(...clearances))].corner;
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
      labels.push({ ...candidate, corner: chooseCorner(candidate, segments, metresPerPoint) });
    }
  }
  return labels;
}
