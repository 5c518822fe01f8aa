import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getLondonDay } from '../../rules/londonTime';
import { useTheme } from '../../theme/useTheme';
import { CONFIDENCE_BADGES } from '../../utils/confidenceText';
import { formatCount, formatNumber, joinDetails } from '../../utils/formatText';
import { formatDayAndMonth } from '../../utils/formatTime';
import { CoverageRing } from './CoverageRing';

/** @param {{ borough: import('../../services/apiTypes').Borough }} props */
export function CoverageCard({ borough }) {
  const { coverage } = useTheme();
  const hasPercentage = borough.coverage_pct !== null;
  const totals = joinDetails([
    `${formatNumber(borough.segments_mapped)} of ${formatCount(borough.segments_total, 'street section')}`,
    `updated ${formatDayAndMonth(getLondonDay(new Date(borough.updated_at)).date)}`,
  ]);
  return (
    <Card>
      <View style={styles.figures}>
        {hasPercentage && <CoverageRing borough={borough} />}
        <View style={styles.counts}>
          {Object.entries(CONFIDENCE_BADGES).map(([confidence, { label }]) => (
            <View key={confidence} accessible style={styles.count}>
              <View style={[styles.swatch, { backgroundColor: coverage[confidence] }]} />
              <AppText colour="secondary" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="bodyStrong">{formatNumber(borough.confidence_counts[confidence])}</AppText>
            </View>
          ))}
        </View>
      </View>
      <AppText variant="detail" colour="secondary">
        {totals}
      </AppText>
      {!hasPercentage && (
        <AppText variant="detail" colour="secondary">
          {`We don’t have every street in ${borough.name}, so there’s no percentage.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  counts: { flexGrow: 1, gap: 6 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexGrow: 1 },
});
