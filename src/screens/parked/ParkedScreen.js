import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useNow } from '../../context/ClockContext';
import { useParkedSpot } from '../../context/ParkedSpotContext';
import { usePermits } from '../../context/PermitsContext';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { summariseStatus } from '../../utils/statusText';
import { ReminderCard } from './ReminderCard';
import { SpotCard } from './SpotCard';

/** @param {{ navigation: import('@react-navigation/native').NavigationProp<object> }} props */
export function ParkedScreen({ navigation }) {
  const now = useNow();
  const { permits } = usePermits();
  const { spot, replaceSpot } = useParkedSpot();
  const { openDirections } = useSystemLinks();
  const [removedSpot, setRemovedSpot] = useState(null);

  // Undo is offered only until the driver leaves this screen.
  useFocusEffect(useCallback(() => () => setRemovedSpot(null), []));

  function removeSpot() {
    setRemovedSpot(spot);
    replaceSpot(null);
  }

  if (!spot) {
    return (
      <ScrollScreen title="My car">
        <EmptyState
          icon="car"
          title="No spot saved"
          message="Tap a street on the map, then “I parked here”. We’ll remind you before the rules change."
        >
          <Button label="Open the map" onPress={() => navigation.navigate('Map')} />
          {removedSpot && (
            <Button variant="text" label="Undo – I’m still parked" onPress={() => replaceSpot(removedSpot)} />
          )}
        </EmptyState>
      </ScrollScreen>
    );
  }

  const summary = summariseStatus(spot.segment, { now, permits });
  return (
    <ScrollScreen title="My car">
      <SpotCard summary={summary} />
      <ReminderCard status={summary.status} />
      <View>
        <Button icon="walk" label="Walk back to my car" onPress={() => openDirections(spot, 'walking')} />
        <Button variant="destructive" label="Left the spot" onPress={removeSpot} />
      </View>
    </ScrollScreen>
  );
}
