import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { toMapCoordinate } from '../../utils/geometry';

// Long enough for the marker's text and icon to be laid out and captured.
const TRACKING_DURATION_MS = 600;
const BOTTOM_CENTRE = { x: 0.5, y: 1 };

/**
 * A marker with a custom view. The map stops redrawing it once drawn, so give it a key
 * that changes with its content.
 * @param {import('react').PropsWithChildren<{
 *   position: import('../../utils/geometry').LatLng,
 *   label: string,
 *   zIndex: number,
 *   anchor?: { x: number, y: number },
 *   onPress?: () => void,
 * }>} props
 */
export function StaticMarker({ position, label, zIndex, anchor = BOTTOM_CENTRE, onPress, children }) {
  const { Marker } = useServices().mapComponents;
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toMapCoordinate(position)}
      anchor={anchor}
      accessibilityLabel={label}
      tracksViewChanges={isTracking}
      zIndex={zIndex}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}
