import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { DividedList } from './DividedList';

/**
 * A rounded surface. `isOutlined` suits a card that itself lies on a surface.
 * @param {import('react-native').ViewProps & { hasDividers?: boolean, isOutlined?: boolean }} props
 */
export function Card({ children, hasDividers = false, isOutlined = false, style }) {
  const { colours } = useTheme();
  const edge = isOutlined ? { borderWidth: 1, borderColor: colours.divider } : { boxShadow: SHADOWS.card };
  const cardStyle = [styles.card, edge, { backgroundColor: colours.surface }];

  if (hasDividers) {
    return <DividedList style={[cardStyle, styles.list, style]}>{children}</DividedList>;
  }
  return <View style={[cardStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.large, padding: 16, gap: 12 },
  list: { paddingVertical: 2, gap: 0 },
});
