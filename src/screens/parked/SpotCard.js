import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useNow } from '../../context/ClockContext';
import { useParkedSpot } from '../../context/ParkedSpotContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { formatStreetName, joinDetails } from '../../utils/formatText';
import { formatTime } from '../../utils/formatTime';
import { MiniMap } from './MiniMap';
import { describeDeadline, explainDeadline } from './parkedText';

const MIN_PROGRESS = 0.03;

function ProgressBar({ fraction, colour }) {
  const { colours } = useTheme();
  const width = `${100 * Math.min(1, Math.max(MIN_PROGRESS, fraction))}%`;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colours.tint }]}>
      <View style={[styles.track, { width, backgroundColor: colours[colour] }]} />
    </View>
  );
}

/**
 * Where the car is and when it must move.
 * @param {{ summary: import('../../utils/statusText').StatusSummary }} props
 */
export function SpotCard({ summary }) {
  const now = useNow();
  const { spot, plan } = useParkedSpot();
  const { segment } = spot;
  const parkedAt = new Date(spot.parked_at);
  const { headline, caption, countdown, isUrgent } = describeDeadline(plan, summary, now);
  const accentColour = isUrgent ? 'destructive' : 'brand';
  useAnnouncement(joinDetails([caption, headline]));

  return (
    <Card style={styles.card}>
      <MiniMap key={spot.parked_at} spot={spot} />
      <View style={styles.details}>
        <View>
          <View style={styles.row}>
            <AppText role="heading" variant="status">
              {formatStreetName(segment)}
            </AppText>
            <Badge label={summary.label} tone={summary.colour} />
          </View>
          <AppText variant="detail" colour="secondary">
            {joinDetails([
              `Parked at ${formatTime(parkedAt, now)}`,
              segment.zone_code && `Zone ${segment.zone_code}`,
            ])}
          </AppText>
        </View>
        <View>
          {caption && <AppText variant="detailStrong">{caption}</AppText>}
          <View style={styles.row}>
            <AppText variant="largeTitle" colour={isUrgent ? 'destructive' : 'text'}>
              {headline}
            </AppText>
            {countdown && (
              <AppText variant="bodyStrong" colour={accentColour}>
                {countdown}
              </AppText>
            )}
          </View>
        </View>
        {countdown && (
          <ProgressBar
            fraction={(now - parkedAt) / (plan.deadline.deadlineAt - parkedAt)}
            colour={accentColour}
          />
        )}
        <AppText variant="detail" colour="secondary">
          {explainDeadline(plan, summary)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  details: { gap: 8, paddingHorizontal: 16, paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
    marginBottom: 2,
  },
  track: { height: 8, borderRadius: RADIUS.pill },
});
