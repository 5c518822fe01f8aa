import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../theme/useTheme';

/**
 * A decorative icon, hidden from screen readers.
 * @param {{ name: string, size?: number, colour?: string }} props `colour` is a theme token or a colour value.
 */
export function Icon({ name, size = 20, colour = 'brand' }) {
  const { colours } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colours[colour] ?? colour} aria-hidden />;
}
