import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SHADOWS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A floating message. Without an icon it shows a spinner and is not announced.
 * @param {{ message: string, icon?: string }} props
 */
export function Notice({ message, icon }) {
  const { colours } = useTheme();
  useAnnouncement(icon && message);
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colours.notice }]}>
      {icon ? (
        <Icon name={icon} size={17} colour="onNavy" />
      ) : (
        <ActivityIndicator size="small" color={colours.onNavy} />
      )}
      <AppText variant="detailStrong" colour="onNavy" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
