import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

/**
 * Says why there is nothing to show and what to do next. `children` are its buttons.
 * @param {import('react').PropsWithChildren<{ icon: string, title: string, message: string, isCompact?: boolean }>} props
 */
export function EmptyState({ icon, title, message, isCompact = false, children }) {
  const { colours } = useTheme();
  const isShortScreen = useIsShortScreen();
  useAnnouncement(title);
  return (
    <View style={[styles.container, !isCompact && styles.fullHeight]}>
      <View style={[styles.halo, { backgroundColor: `${colours.tint}73` }]}>
        <IconDisc name={icon} size={isCompact || isShortScreen ? 64 : 128} />
      </View>
      <AppText role="heading" variant={isCompact ? 'status' : 'title'} style={styles.text}>
        {title}
      </AppText>
      <AppText colour="secondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 20 },
  fullHeight: { flexGrow: 1 },
  halo: { padding: 16, marginBottom: 8, borderRadius: RADIUS.pill },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { minWidth: 230, gap: 4, marginTop: 12 },
});
