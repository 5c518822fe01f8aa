import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

/** @param {{ label: string, tone: import('../rules/ruleKinds').StatusColour }} props */
export function Badge({ label, tone }) {
  const { tint, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText variant="badge" colour={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: RADIUS.medium, paddingHorizontal: 10, paddingVertical: 4 },
});
