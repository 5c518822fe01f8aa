import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { StaticMarker } from '../../components/map/StaticMarker';
import { COMPACT_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const ANCHORS = {
  TopLeft: { x: 0, y: 0 },
  TopRight: { x: 1, y: 0 },
  BottomLeft: { x: 0, y: 1 },
  BottomRight: { x: 1, y: 1 },
};
const POINTED_RADIUS = 1;

/**
 * The price and EV labels, which tell two kinds of red bay from a restriction.
 * @param {object} props
 * @param {import('./selectBayLabels').BayLabel[]} props.labels
 * @param {(segmentId: string, position: import('../../utils/geometry').LatLng) => void} props.onPress
 */
export function BayLabels({ labels, onPress }) {
  const { colours, tones, isDark } = useTheme();
  return labels.map(({ segmentId, position, corner, text, isEv }) => (
    <StaticMarker
      key={`${segmentId}:${corner}:${text}:${isDark}`}
      anchor={ANCHORS[corner]}
      position={position}
      label={isEv ? 'EV charging bay' : `Paid bay, ${text}`}
      zIndex={10}
      onPress={() => onPress(segmentId, position)}
    >
      <View
        collapsable={false}
        style={[
          styles.label,
          { [`border${corner}Radius`]: POINTED_RADIUS },
          { backgroundColor: colours.surface, borderColor: tones.red.solid },
        ]}
      >
        {isEv && <Icon name="ev-station" size={14} colour={tones.red.solid} />}
        <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {text}
        </AppText>
      </View>
    </StaticMarker>
  ));
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 11,
    borderWidth: 1,
  },
});
