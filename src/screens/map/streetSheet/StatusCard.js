import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconDisc } from '../../../components/IconDisc';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';

/** @param {{ summary: import('../../../utils/statusText').StatusSummary, caption?: string | null }} props */
export function StatusCard({ summary, caption }) {
  const tone = useTheme().tones[summary.colour];
  return (
    <View accessible style={[styles.card, { backgroundColor: tone.tint }]}>
      <IconDisc name={summary.icon} size={44} tone={summary.colour} />
      <View style={styles.text}>
        {caption && <AppText variant="badge">{caption}</AppText>}
        <AppText variant="status" colour={tone.text}>
          {summary.headline}
        </AppText>
        <AppText variant="detail">{summary.detail}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderRadius: RADIUS.medium },
  text: { flex: 1, gap: 2 },
});
