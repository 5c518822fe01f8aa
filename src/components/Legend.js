import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

const MEANINGS = {
  green: 'Free now',
  amber: 'Free, but ending within an hour',
  red: 'Restricted or paid',
  purple: 'Permit holders only',
  blue: 'Disabled bay',
  grey: 'Unknown – check signs',
};

/**
 * The map's colours and what they mean.
 * @param {{ isForStay?: boolean }} props A planned stay is either free throughout or not, so it has no amber.
 */
export function Legend({ isForStay = false }) {
  const { tones } = useTheme();
  const meanings = isForStay ? { ...MEANINGS, green: 'Free for your whole stay', amber: null } : MEANINGS;
  const entries = Object.entries(meanings).filter(([, meaning]) => meaning);
  return (
    <View style={styles.legend}>
      {entries.map(([colour, meaning]) => (
        <View key={colour} accessible aria-label={`${colour}: ${meaning}`} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: tones[colour].solid }]} />
          <AppText style={styles.meaning}>{meaning}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  swatch: { width: 26, height: 8, borderRadius: RADIUS.pill },
  meaning: { flex: 1 },
});
