import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useNow } from '../../context/ClockContext';
import { useReports } from '../../context/ReportsContext';
import { formatStreetName, joinDetails } from '../../utils/formatText';
import { formatTime } from '../../utils/formatTime';
import { FAILURE_MESSAGES, ISSUE_TYPES } from './reportText';

const STATE_BADGES = {
  queued: { label: 'Queued', tone: 'amber' },
  sent: { label: 'Sent', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};

function ReportCard({ report }) {
  const now = useNow();
  const { label, icon } = ISSUE_TYPES[report.issue_type] ?? ISSUE_TYPES.other;
  const detail = joinDetails([label, formatTime(new Date(report.created_at), now)]);
  return (
    <Card hasDividers>
      <ListRow icon={icon} title={formatStreetName(report)} detail={detail}>
        <Badge {...STATE_BADGES[report.state]} />
      </ListRow>
      {report.note !== '' && (
        <AppText selectable style={styles.paragraph}>
          {report.note}
        </AppText>
      )}
      {report.failure_reason && (
        <AppText variant="detail" colour="destructive" style={styles.paragraph}>
          {FAILURE_MESSAGES[report.failure_reason]}
        </AppText>
      )}
    </Card>
  );
}

/** @param {{ navigation: import('@react-navigation/native').NavigationProp<object> }} props */
export function MyReportsScreen({ navigation }) {
  const { reports } = useReports();
  return (
    <ScrollScreen title="My reports" onBack={navigation.goBack}>
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      {reports.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title="No reports yet"
          message="If a sign disagrees with the map, tap the street and choose “Report a problem”."
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: 12 },
});
