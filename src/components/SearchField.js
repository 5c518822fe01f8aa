import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS } from '../theme/layout';
import { TEXT_STYLES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

/**
 * A pill text field with a clear button.
 * @param {import('react-native').TextInputProps & { label: string }} props
 */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { colours } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colours.field, borderColor: colours.divider }, style]}>
      <Icon name="magnify" size={22} colour="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colours.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          colour="secondary"
          label="Clear text"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
  input: { ...TEXT_STYLES.input, flex: 1, minWidth: 0, minHeight: 46, padding: 0 },
});
