import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { RADIUS, SHADOWS } from '../../theme/layout';
import { COMPACT_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const PILL_HEIGHT = 28;
const BOTTOM_MARGIN = 10;
export const SIGNS_BANNER_HEIGHT = PILL_HEIGHT + BOTTOM_MARGIN;

/** @returns {import('react').ReactElement} The standing advice above the tab bar. */
export function SignsBanner() {
  const { colours, tones } = useTheme();
  return (
    <View
      style={[styles.banner, { bottom: useTabBarInset() + BOTTOM_MARGIN, backgroundColor: colours.surface }]}
    >
      <Icon name="alert-outline" size={15} colour={tones.amber.text} />
      <AppText variant="badge" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        Always check local signs
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.card,
    pointerEvents: 'none',
  },
});
