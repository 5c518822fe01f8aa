import { StyleSheet, View } from 'react-native';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { SCREEN_MARGIN } from '../theme/layout';
import { Notice } from './Notice';

// Clears the map's banner and a sheet's buttons.
const BOTTOM_OFFSET = 60;

/** @param {{ message: string }} props */
export function Toast({ message }) {
  return (
    <View style={[styles.toast, { bottom: useTabBarInset() + BOTTOM_OFFSET }]}>
      <Notice icon="information-outline" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
