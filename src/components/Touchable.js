import { Pressable, StyleSheet } from 'react-native';

/**
 * A button that dims while pressed or disabled.
 * @param {import('react-native').PressableProps & { label: string }} props `label` is read by screen readers.
 */
export function Touchable({ label, style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
