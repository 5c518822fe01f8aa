import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from './colours';

/** @returns {typeof LIGHT_THEME} The colours for the system's light or dark setting. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
