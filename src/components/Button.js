import { ActivityIndicator, StyleSheet } from 'react-native';
import { SHADOWS, TOUCH_TARGET } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLOURS = { primary: 'onBrand', text: 'brand', destructive: 'destructive' };

/**
 * A filled pill, or a text button.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {'primary' | 'text' | 'destructive'} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isBusy]
 */
export function Button({ label, onPress, variant = 'primary', icon, isBusy = false }) {
  const { colours } = useTheme();
  const isPrimary = variant === 'primary';
  const colour = TEXT_COLOURS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isPrimary && [styles.primary, { backgroundColor: colours.brand }]]}
    >
      {isBusy && <ActivityIndicator color={colours[colour]} />}
      {icon && <Icon name={icon} colour={colour} />}
      <AppText variant={isPrimary ? 'button' : 'bodyStrong'} colour={colour} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  primary: { minHeight: 50, paddingHorizontal: 20, borderRadius: 25, boxShadow: SHADOWS.floating },
  label: { flexShrink: 1, textAlign: 'center' },
});
