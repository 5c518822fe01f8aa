import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS } from '../../theme/layout';
import { TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const MAX_NOTE_LENGTH = 500;

// The API counts code points. TextInput's maxLength counts UTF-16 units and could cut an emoji in half.
function countCharacters(text) {
  return Array.from(text).length;
}

/**
 * @param {string} note
 * @returns {string | null} Why the note cannot be sent.
 */
export function findNoteError(note) {
  return countCharacters(note) > MAX_NOTE_LENGTH
    ? `Shorten your note to ${MAX_NOTE_LENGTH} characters.`
    : null;
}

/** @param {{ value: string, onChange: (note: string) => void }} props */
export function NoteField({ value, onChange }) {
  const { colours } = useTheme();
  const characterCount = countCharacters(value);
  const error = findNoteError(value);
  useAnnouncement(error);
  const borderColor = error ? colours.destructive : colours.divider;
  return (
    <>
      <View style={[styles.field, { backgroundColor: colours.surface, borderColor }]}>
        <TextInput
          aria-label="Note"
          placeholder="What does the sign say?"
          placeholderTextColor={colours.secondary}
          multiline
          value={value}
          onChangeText={onChange}
          style={[styles.input, { color: colours.text }]}
        />
        <AppText
          variant="detail"
          colour={characterCount >= MAX_NOTE_LENGTH ? 'destructive' : 'secondary'}
          style={styles.counter}
        >
          {`${characterCount} / ${MAX_NOTE_LENGTH}`}
        </AppText>
      </View>
      {error && <Callout tone="red" message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4, padding: 14, paddingBottom: 8, borderRadius: RADIUS.medium, borderWidth: 1.5 },
  input: { ...TEXT_STYLES.input, minHeight: 88, maxHeight: 160, padding: 0, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
