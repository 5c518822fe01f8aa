import { useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { selectVisibleSegments } from '../../components/map/visibleSegments';
import { useSegments } from '../../hooks/useSegments';
import { isInLondon } from '../../utils/london';
import { getVisibleBounds } from '../../utils/viewport';

const MIN_ZOOM = 15.5;

/** @typedef {import('../../hooks/useSegments').SegmentsState & { isZoomedOut: boolean }} VisibleSegments */

/**
 * Loads the segments in view. There are none when the map is zoomed out too far to draw them all.
 * @param {import('../../utils/viewport').Camera} camera
 * @param {{ top: number, bottom: number }} padding
 * @returns {VisibleSegments}
 */
export function useVisibleSegments(camera, padding) {
  const frame = useSafeAreaFrame();
  const bounds = useMemo(() => getVisibleBounds(camera, frame, padding), [camera, frame, padding]);
  const isBelowMinZoom = camera.zoom < MIN_ZOOM;
  const state = useSegments(isBelowMinZoom || !isInLondon(camera.centre) ? null : bounds);

  return useMemo(() => {
    const segments = selectVisibleSegments(state.segments, bounds);
    return { ...state, segments: segments ?? [], isZoomedOut: isBelowMinZoom || segments === null };
  }, [state, bounds, isBelowMinZoom]);
}
