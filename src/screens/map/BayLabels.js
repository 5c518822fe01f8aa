import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { StaticMarker } from '../../components/map/StaticMarker';
import { RADIUS } from '../../theme/layout';
import { COMPACT_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/**
 * The price and EV labels, which tell two kinds of red bay from a restriction.
 * @param {object} props
 * @param {import('./selectBayLabels').BayLabel[]} props.labels
 * @param {(segmentId: string, position: import('../../utils/geometry').LatLng) => void} props.onPress
 */
export function BayLabels({ labels, onPress }) {
  const { colours, tones, isDark } = useTheme();
  return labels.map(({ segmentId, position, text, isEv }) => (
    <StaticMarker
      key={`${segmentId}:${text}:${isDark}`}
      position={position}
      label={isEv ? 'EV charging bay' : `Paid bay, ${text}`}
      zIndex={10}
      onPress={() => onPress(segmentId, position)}
    >
      <View collapsable={false} style={styles.marker}>
        <View style={[styles.label, { backgroundColor: colours.surface, borderColor: tones.red.solid }]}>
          {isEv && <Icon name="ev-station" size={14} colour={tones.red.solid} />}
          <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            {text}
          </AppText>
        </View>
      </View>
    </StaticMarker>
  ));
}

const styles = StyleSheet.create({
  marker: { paddingBottom: 6 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
