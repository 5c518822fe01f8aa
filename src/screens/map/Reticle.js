import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';

/**
 * Marks the map's centre, where "I parked here" puts the pin when the device's position is unknown.
 * @param {{ padding: import('react-native-maps').EdgePadding }} props
 */
export function Reticle({ padding }) {
  return (
    <View style={[styles.reticle, padding]}>
      <Icon name="crosshairs" size={52} colour="title" />
    </View>
  );
}

const styles = StyleSheet.create({
  reticle: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
