import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SCREEN_MARGIN } from '../../theme/layout';
import { FAILURE_MESSAGES } from './reportText';

const OUTCOMES = {
  sent: {
    icon: 'check-bold',
    title: 'Report sent',
    message: 'Thank you. It helps the next driver get it right.',
  },
  queued: {
    icon: 'cloud-upload-outline',
    title: 'Report queued',
    message: 'It’s saved on your phone, and we’ll send it as soon as we can connect.',
  },
  daily_limit: { icon: 'timer-sand', title: 'Daily limit reached', message: FAILURE_MESSAGES.daily_limit },
  rejected: {
    icon: 'alert-circle-outline',
    title: 'Report not sent',
    message: `${FAILURE_MESSAGES.rejected} What you wrote is kept in My reports.`,
  },
};

/** @param {{ outcome: keyof typeof OUTCOMES, onDone: () => void, onShowReports: () => void }} props */
export function ReportOutcome({ outcome, onDone, onShowReports }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...OUTCOMES[outcome]}>
        <Button label="Done" onPress={onDone} />
        <Button variant="text" label="See my reports" onPress={onShowReports} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 60 },
});
