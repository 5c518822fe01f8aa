import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../context/ConnectivityContext';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * The offline, failed or loading state of content that comes from the API.
 * @param {{ subject: string, hasFailed: boolean, onRetry: () => void, isCompact?: boolean }} props
 */
export function RequestPlaceholder({ subject, hasFailed, onRetry, isCompact }) {
  const { colours } = useTheme();
  const isOnline = useIsOnline();

  if (!isOnline) {
    const message = `We’ll load ${subject} as soon as you’re back online.`;
    return (
      <EmptyState icon="cloud-off-outline" title="You’re offline" message={message} isCompact={isCompact} />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={`Couldn’t load ${subject}`}
        message="Check your signal, then try again."
        isCompact={isCompact}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colours.brand} />
      <AppText colour="secondary">{`Loading ${subject}…`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, paddingVertical: 40 },
});
