import { Text } from 'react-native';
import { MAX_TEXT_SCALE, TEXT_STYLES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/**
 * Text in one of the theme's styles and colours.
 * @param {import('react-native').TextProps & { variant?: keyof typeof TEXT_STYLES, colour?: string }} props
 *   `colour` is a theme token or a colour value.
 */
export function AppText({ variant = 'body', colour = 'text', style, ...textProps }) {
  const { colours } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[TEXT_STYLES[variant], { color: colours[colour] ?? colour }, style]}
      {...textProps}
    />
  );
}
