import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** @returns {import('react').ReactElement} A hairline between rows. */
export function Divider() {
  const { colours } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colours.divider }} />;
}
