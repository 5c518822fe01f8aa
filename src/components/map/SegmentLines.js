import { memo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../theme/useTheme';

/** @typedef {import('../../services/apiTypes').Segment} Segment */

const STROKES = {
  bay: { width: 5, zIndex: 4 },
  line: { width: 2.5, zIndex: 3 },
  street: { width: 3, zIndex: 2 },
  streetWithKerbData: { width: 1.25, zIndex: 1 },
};
const FAINT_ALPHA = '66';

function MapLine({ coordinates, strokeColour, width, zIndex }) {
  const { Polyline } = useServices().mapComponents;
  return (
    <Polyline
      coordinates={coordinates.map(([longitude, latitude]) => ({ latitude, longitude }))}
      strokeColor={strokeColour}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap="round"
      tappable={false}
    />
  );
}

const MemoisedLine = memo(MapLine);

// The colour is in the key because Android restores a polyline's first colour when the map reattaches.
function renderLine(segment, strokeColour, stroke) {
  return (
    <MemoisedLine
      key={`${segment.id}:${stroke.zIndex}:${strokeColour}`}
      coordinates={segment.geometry.coordinates}
      strokeColour={strokeColour}
      {...stroke}
    />
  );
}

/**
 * Draws segments in their status colours, with an outline around the selected one.
 * @param {object} props
 * @param {Segment[]} props.segments
 * @param {Segment | null} [props.selectedSegment]
 * @param {(segment: Segment) => import('../../rules/evaluator').Evaluation} props.evaluateSegment
 */
export function SegmentLines({ segments, selectedSegment, evaluateSegment }) {
  const { colours, tones } = useTheme();
  const getStrokeColour = (segment) => tones[evaluateSegment(segment).colour].solid;

  const lines = segments.map((segment) =>
    segment.has_kerb_data
      ? renderLine(segment, getStrokeColour(segment) + FAINT_ALPHA, STROKES.streetWithKerbData)
      : renderLine(segment, getStrokeColour(segment), STROKES[segment.segment_type] ?? STROKES.line),
  );
  if (selectedSegment) {
    lines.push(
      renderLine(selectedSegment, colours.title, { width: 17, zIndex: 5 }),
      renderLine(selectedSegment, colours.surface, { width: 13, zIndex: 6 }),
      renderLine(selectedSegment, getStrokeColour(selectedSegment), { width: 8, zIndex: 7 }),
    );
  }
  return lines;
}
