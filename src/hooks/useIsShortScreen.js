import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 700;

/** @returns {boolean} Whether the screen needs the compact layouts. */
export function useIsShortScreen() {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
