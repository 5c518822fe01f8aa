import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { RADIUS, SHADOWS, TOUCH_TARGET } from '../theme/layout';
import { COMPACT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const CHIP_HEIGHT = 36;

/**
 * A small floating pill button. `children` go before its text.
 * @param {import('react').PropsWithChildren<{
 *   label: string,
 *   onPress: () => void,
 *   text: string,
 *   icon?: string,
 *   hasChevron?: boolean,
 *   isActive?: boolean,
 * }>} props
 */
export function Chip({ label, onPress, text, icon, hasChevron = false, isActive = false, children }) {
  const { colours } = useTheme();
  const colour = isActive ? 'onBrand' : 'text';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      hitSlop={(TOUCH_TARGET - CHIP_HEIGHT) / 2}
      style={[styles.chip, { backgroundColor: isActive ? colours.brand : colours.surface }]}
    >
      {icon && <Icon name={icon} size={18} colour={isActive ? 'onBrand' : 'brand'} />}
      {children}
      <AppText
        variant="detailStrong"
        colour={colour}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={16} colour={colour} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  text: { flexShrink: 1 },
});
