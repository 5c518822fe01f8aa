import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/**
 * Content under a small uppercase heading. `action` goes at the end of the heading's line.
 * @param {import('react').PropsWithChildren<{ title: string, action?: import('react').ReactNode }>} props
 */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="label" colour="secondary">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
