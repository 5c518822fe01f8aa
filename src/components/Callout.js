import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A tinted line of advice within a screen.
 * @param {{ message: string, icon?: string, tone?: import('../rules/ruleKinds').StatusColour }} props
 */
export function Callout({ message, icon = 'alert-outline', tone = 'amber' }) {
  const { tint, text } = useTheme().tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor: tint }]}>
      <Icon name={icon} size={18} colour={text} />
      <AppText variant="detail" colour={text} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.medium,
  },
  message: { flex: 1 },
});
