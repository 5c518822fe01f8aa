import { ScrollView, StyleSheet } from 'react-native';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { SCREEN_MARGIN } from '../theme/layout';
import { Screen } from './Screen';

/**
 * A titled screen whose content scrolls clear of the tab bar.
 * @param {import('./Screen').ScreenProps} props
 */
export function ScrollScreen({ children, ...screenProps }) {
  const paddingBottom = useTabBarInset() + SCREEN_MARGIN;
  return (
    <Screen {...screenProps}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
