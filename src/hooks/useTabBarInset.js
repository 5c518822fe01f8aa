import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/layout';

const MIN_BOTTOM_MARGIN = 12;

/** @returns {number} The distance from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarInset() {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN) + TAB_BAR_HEIGHT;
}
