import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { ISSUE_TYPES } from './reportText';

// Two columns at the default text size, and one when the text is large.
const MIN_OPTION_WIDTH = 132;

/** @param {{ value: string | null, onChange: (issueType: string) => void }} props */
export function IssueTypePicker({ value, onChange }) {
  const { colours } = useTheme();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label="What’s wrong?" style={styles.grid}>
      {Object.entries(ISSUE_TYPES).map(([issueType, { label, icon }]) => {
        const isChosen = issueType === value;
        const fill = isChosen
          ? { backgroundColor: colours.tint, borderColor: colours.brand }
          : { backgroundColor: colours.surface, borderColor: colours.divider };
        return (
          <Touchable
            key={issueType}
            role="radio"
            label={label}
            aria-checked={isChosen}
            onPress={() => onChange(issueType)}
            style={[styles.option, fill, { flexBasis }]}
          >
            <Icon name={icon} />
            <AppText variant="choice" colour={isChosen ? 'brand' : 'text'} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.medium,
    borderWidth: 1.5,
  },
  label: { flex: 1 },
});
