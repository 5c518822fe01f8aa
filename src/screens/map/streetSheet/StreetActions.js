import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useDeviceLocation } from '../../../context/DeviceLocationContext';
import { useNotificationPermission } from '../../../context/NotificationPermissionContext';
import { useParkedSpot } from '../../../context/ParkedSpotContext';
import { useStay } from '../../../context/StayContext';
import { useSystemLinks } from '../../../hooks/useSystemLinks';
import { playSuccessHaptic } from '../../../services/haptics';
import { readRecentPosition } from '../../../services/location';
import { formatStreetName } from '../../../utils/formatText';
import { findNearestPoint, getLineCentre } from '../../../utils/geometry';

function explainReplacement(spot, segment) {
  if (spot.segment_id === segment.id) {
    return 'Your car is already saved here. Replacing it restarts the clock, so do that only if you left and came back.';
  }
  return `Your car is saved on ${formatStreetName(spot.segment)}. We’ll forget that spot and its reminder.`;
}

/**
 * @param {object} props
 * @param {import('../../../services/apiTypes').Segment} props.segment
 * @param {import('../../../utils/geometry').LatLng} props.mapCentre
 * @param {() => void} props.onParked
 */
export function StreetActions({ segment, mapCentre, onParked }) {
  const navigation = useNavigation();
  const { location } = useDeviceLocation();
  const { spot, saveSpot } = useParkedSpot();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  const { setStay } = useStay();
  const { openDirections } = useSystemLinks();
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);

  async function findPinPosition() {
    if (!location.position) {
      return mapCentre;
    }
    const devicePosition = (await readRecentPosition()) ?? location.position;
    return findNearestPoint(segment.geometry, devicePosition).point;
  }

  async function parkCar() {
    const isSaved = await saveSpot(segment, await findPinPosition());
    if (!isSaved) {
      return;
    }
    playSuccessHaptic();
    setStay(null);
    onParked();
    navigation.navigate('Parked');
    if (permissionStatus === 'undetermined') {
      await requestPermission();
    }
  }

  return (
    <>
      <Button
        icon="car"
        label="I parked here"
        onPress={spot ? () => setIsConfirmingReplacement(true) : parkCar}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          label="Directions"
          onPress={() => openDirections(getLineCentre(segment.geometry), 'driving')}
        />
        <Button
          variant="text"
          label="Report a problem"
          onPress={() => navigation.navigate('Report', { segment })}
        />
      </View>
      {isConfirmingReplacement && (
        <ConfirmDialog
          title="Replace your saved spot?"
          message={explainReplacement(spot, segment)}
          confirmLabel="Replace it"
          cancelLabel="Keep the old spot"
          onConfirm={parkCar}
          onClose={() => setIsConfirmingReplacement(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
