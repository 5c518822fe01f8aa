import { useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SCREEN_MARGIN } from '../../theme/layout';
import { formatBoroughName, formatStreetName, joinDetails } from '../../utils/formatText';
import { describeRuleType } from '../../utils/ruleText';
import { IssueTypePicker } from './IssueTypePicker';
import { findNoteError, NoteField } from './NoteField';

function describeSegment(segment) {
  const rule = segment.rules.find(({ kind }) => kind !== 'unknown');
  return joinDetails([rule && describeRuleType(rule).label, formatBoroughName(segment.borough_id)]);
}

/**
 * @param {object} props
 * @param {import('../../services/apiTypes').Segment} props.segment
 * @param {string} props.note
 * @param {boolean} props.isSending
 * @param {(note: string) => void} props.onChangeNote
 * @param {(issueType: string) => void} props.onSubmit
 */
export function ReportForm({ segment, note, isSending, onChangeNote, onSubmit }) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const [issueType, setIssueType] = useState(null);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const issueTypeError = hasTriedToSend && !issueType ? 'Choose what’s wrong before you send.' : null;
  useAnnouncement(issueTypeError);

  // The note is the last field, so this keeps it above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current.scrollToEnd());
    return () => subscription.remove();
  }, []);

  function validateAndSubmit() {
    setHasTriedToSend(true);
    if (!issueType) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (findNoteError(note)) {
      scrollRef.current.scrollToEnd();
    } else {
      onSubmit(issueType);
    }
  }

  return (
    <>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Card hasDividers>
          <ListRow icon="road-variant" title={formatStreetName(segment)} detail={describeSegment(segment)} />
        </Card>
        <Section title="What’s wrong?">
          {issueTypeError && <Callout tone="red" message={issueTypeError} />}
          <IssueTypePicker value={issueType} onChange={setIssueType} />
        </Section>
        <Section title="Note (optional)">
          <NoteField value={note} onChange={onChangeNote} />
        </Section>
        <View style={styles.privacy}>
          <Icon name="lock-outline" size={16} colour="secondary" />
          <AppText variant="detail" colour="secondary" style={styles.privacyText}>
            Sent without your name or your location.
          </AppText>
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>
        <Button
          label={isSending ? 'Sending…' : 'Send report'}
          isBusy={isSending}
          onPress={validateAndSubmit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  privacyText: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
