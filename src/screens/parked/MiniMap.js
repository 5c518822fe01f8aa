import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BaseMap } from '../../components/map/BaseMap';
import { BubblePin } from '../../components/map/BubblePin';
import { SegmentLines } from '../../components/map/SegmentLines';
import { selectVisibleSegments } from '../../components/map/visibleSegments';
import { useNow } from '../../context/ClockContext';
import { usePermits } from '../../context/PermitsContext';
import { useSegments } from '../../hooks/useSegments';
import { createEvaluator } from '../../rules/evaluator';
import { RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { getVisibleBounds } from '../../utils/viewport';

const MAP_HEIGHT = 136;
const MAP_ZOOM = 18;

/**
 * A still map of the parked spot, in the colours of the present.
 * @param {{ spot: import('../../services/storedValues').ParkedSpot }} props
 */
export function MiniMap({ spot }) {
  const now = useNow();
  const { permits } = usePermits();
  const { width } = useSafeAreaFrame();
  const { colours, map: palette } = useTheme();
  const isFocused = useIsFocused();

  const camera = { centre: spot, zoom: MAP_ZOOM };
  const bounds = getVisibleBounds(camera, { width, height: MAP_HEIGHT });
  // Out of view, its lines would only add to the main map's.
  const { segments } = useSegments(isFocused ? bounds : null);

  return (
    <View
      accessible
      role="img"
      aria-label="Map of where you parked"
      style={[styles.map, { backgroundColor: palette.land, borderColor: colours.surface }]}
    >
      <BaseMap initialCamera={camera} scrollEnabled={false} zoomEnabled={false}>
        <SegmentLines
          segments={selectVisibleSegments(segments, bounds) ?? []}
          selectedSegment={isFocused ? spot.segment : null}
          evaluateSegment={createEvaluator({ now, stay: null, permits })}
        />
        <BubblePin position={spot} icon="car" label="Your parked car" />
      </BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    pointerEvents: 'none',
  },
});
