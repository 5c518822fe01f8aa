import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Legend } from '../../components/Legend';
import { ListRow } from '../../components/ListRow';
import { useDeviceLocation } from '../../context/DeviceLocationContext';
import { useStoredState } from '../../hooks/useStoredState';
import { HAS_SEEN_WELCOME } from '../../services/storedValues';

/** @returns {import('react').ReactElement | null} The first-run card, shown before the system asks for location. */
export function WelcomeDialog() {
  const { location, requestLocation } = useDeviceLocation();
  const { value: hasSeenWelcome, isLoaded, updateValue } = useStoredState(HAS_SEEN_WELCOME);
  const [isDismissed, setIsDismissed] = useState(false);

  function dismissDialog() {
    setIsDismissed(true);
    // If this is not stored, the card only shows once more.
    updateValue(() => true).catch(() => {});
  }

  if (!isLoaded || hasSeenWelcome || isDismissed || location.status !== 'undetermined') {
    return null;
  }
  return (
    <ConfirmDialog
      title="Can I park here?"
      message="Each kerb’s colour tells you. If we’re not sure, it’s grey."
      confirmLabel="Use my location"
      cancelLabel="Not now"
      onConfirm={requestLocation}
      onClose={dismissDialog}
    >
      <Legend />
      <ListRow
        icon="navigation-variant"
        title="Open on your street"
        detail="Your exact location never leaves your phone."
      />
    </ConfirmDialog>
  );
}
