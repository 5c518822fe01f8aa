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
  const { spot, clearSpot } = useParkedSpot();
  const { openDirections } = useSystemLinks();

  if (!spot) {
    return (
      <ScrollScreen title="My car">
        <EmptyState
          icon="car"
          title="No spot saved"
          message="Tap a street on the map, then “I parked here”. We’ll remind you before the rules change."
        >
          <Button label="Open the map" onPress={() => navigation.navigate('Map')} />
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
        <Button variant="destructive" label="Left the spot" onPress={clearSpot} />
      </View>
    </ScrollScreen>
  );
}
