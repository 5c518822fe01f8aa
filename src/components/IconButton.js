import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * An icon in a full-size touch target, optionally on a small grey disc.
 * @param {{ icon: string, label: string, onPress: () => void, hasDisc?: boolean, size?: number, colour?: string }} props
 */
export function IconButton({ icon, label, onPress, hasDisc = false, size = 18, colour = 'text' }) {
  const { colours } = useTheme();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={hasDisc && [styles.disc, { backgroundColor: colours.field }]}>
        <Icon name={icon} size={size} colour={colour} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 32, height: 32, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
