import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/useTheme';

const FADE_HEIGHT = 64;

/**
 * The violet fade at the top of a screen. The blur keeps the status bar legible over the map.
 * @param {{ hasBlur?: boolean }} props
 */
export function TopFade({ hasBlur = false }) {
  const { colours, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fade, { height: insets.top + FADE_HEIGHT }]}>
      {hasBlur && <BlurView intensity={30} tint={isDark ? 'dark' : 'light'} style={{ height: insets.top }} />}
      <LinearGradient
        colors={[`${colours.accent}33`, `${colours.accent}00`]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
