import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { StaticMarker } from './StaticMarker';

/**
 * A round navy pin with an icon.
 * @param {{ position: import('../../utils/geometry').LatLng, icon: string, label: string, onPress?: () => void }} props
 */
export function BubblePin({ icon, ...markerProps }) {
  const { colours } = useTheme();
  const fill = { backgroundColor: colours.navy, borderColor: colours.onNavy };
  return (
    <StaticMarker zIndex={20} {...markerProps}>
      <View collapsable={false} style={styles.pin}>
        <View style={[styles.bubble, fill]}>
          <Icon name={icon} colour="onNavy" />
        </View>
        <View style={[styles.point, fill]} />
      </View>
    </StaticMarker>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  bubble: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  point: { width: 9, height: 9, marginTop: -1, borderRadius: RADIUS.pill, borderWidth: 2 },
});
