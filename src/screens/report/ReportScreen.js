import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useNow } from '../../context/ClockContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useReports } from '../../context/ReportsContext';
import { useToast } from '../../context/ToastContext';
import { playSuccessHaptic } from '../../services/haptics';
import { hasReachedDailyLimit } from '../../services/reportQueue';
import { ReportForm } from './ReportForm';
import { ReportOutcome } from './ReportOutcome';

function findOutcome({ report, isSending, isLimitReached }) {
  if (isSending) {
    return null;
  }
  if (report) {
    return report.failure_reason ?? report.state;
  }
  return isLimitReached ? 'daily_limit' : null;
}

/**
 * @param {object} props
 * @param {{ params: { segment: import('../../services/apiTypes').Segment } }} props.route
 * @param {import('@react-navigation/native').NavigationProp<object>} props.navigation
 */
export function ReportScreen({ route, navigation }) {
  const { segment } = route.params;
  const now = useNow();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { reports, addReport, flushReports } = useReports();
  const [note, setNote] = useState('');
  const [reportId, setReportId] = useState(null);
  const [isSending, setIsSending] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  // State would not stop a second tap that arrives before the next render.
  const isSubmittingRef = useRef(false);

  const hasUnsavedNote = note.trim() !== '' && reportId === null;
  usePreventRemove(hasUnsavedNote, ({ data }) => setBlockedAction(data.action));

  async function submitReport(issueType) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsSending(true);
    try {
      const { id: segment_id, street_name } = segment;
      const storedReport = await addReport({
        segment_id,
        street_name,
        issue_type: issueType,
        note: note.trim(),
      });
      if (storedReport) {
        setReportId(storedReport.id);
        playSuccessHaptic();
      }
      if (isOnline) {
        await flushReports();
      }
    } catch {
      showToast('Couldn’t save your report. Your phone’s storage may be full.');
    }
    isSubmittingRef.current = false;
    setIsSending(false);
  }

  const outcome = findOutcome({
    report: reports.find(({ id }) => id === reportId),
    isSending,
    isLimitReached: hasReachedDailyLimit(reports, segment.id, now),
  });
  return (
    <Screen
      title="Report a problem"
      action={<IconButton icon="close" label="Close" hasDisc onPress={navigation.goBack} />}
    >
      {outcome ? (
        <ReportOutcome
          outcome={outcome}
          onDone={navigation.goBack}
          onShowReports={() => navigation.replace('MyReports')}
        />
      ) : (
        <ReportForm
          segment={segment}
          note={note}
          isSending={isSending}
          onChangeNote={setNote}
          onSubmit={submitReport}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          title="Discard this report?"
          message="Your note hasn’t been sent."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
