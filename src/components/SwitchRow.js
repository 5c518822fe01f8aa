import { useState } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow } from './ListRow';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} props.detail
 * @param {boolean} props.value
 * @param {(value: boolean) => Promise<unknown>} props.onChange
 * @param {boolean} [props.isDisabled]
 */
export function SwitchRow({ icon, title, detail, value, onChange, isDisabled = false }) {
  const { colours } = useTheme();
  // Without this, the thumb would spring back while the new value is being stored.
  const [pendingValue, setPendingValue] = useState(null);

  async function changeValue(nextValue) {
    setPendingValue(nextValue);
    await onChange(nextValue);
    setPendingValue(null);
  }

  return (
    <ListRow icon={icon} title={title} detail={detail}>
      <Switch
        // The native switch ignores aria-label.
        accessibilityLabel={title}
        value={pendingValue ?? value}
        onValueChange={changeValue}
        disabled={isDisabled}
        trackColor={{ false: colours.switchTrack, true: colours.accent }}
        thumbColor={colours.onNavy}
        style={styles.switch}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
