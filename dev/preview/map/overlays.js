import { divIcon, marker as createLeafletMarker, polyline as createLeafletPolyline } from 'leaflet';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { useDeviceLocation } from '../../../src/context/DeviceLocationContext';
import { toMapCoordinate } from '../../../src/utils/geometry';

const OVERLAY_PANE_Z_INDEX = 400;
const LOCATION_DOT_STYLE = {
  width: 14,
  height: 14,
  borderRadius: '50%',
  background: '#0A84FF',
  boxShadow: '0 0 0 3px #FFFFFF, 0 0 0 15px #0A84FF26',
};

export const LeafletContext = createContext(null);

/**
 * Returns the name of the pane for a z-index, since Leaflet orders lines by pane.
 * @param {import('leaflet').Map} map
 * @param {number} zIndex
 * @returns {string}
 */
export function ensurePane(map, zIndex) {
  const name = `z${zIndex}`;
  if (!map.getPane(name)) {
    map.createPane(name).style.zIndex = OVERLAY_PANE_Z_INDEX + zIndex;
  }
  return name;
}

/** @param {import('react-native-maps').MapPolylineProps} props */
export function Polyline({ coordinates, strokeColor, strokeWidth, zIndex }) {
  const map = useContext(LeafletContext);

  useEffect(() => {
    const points = coordinates.map(({ latitude, longitude }) => [latitude, longitude]);
    const options = {
      color: strokeColor,
      weight: strokeWidth,
      pane: ensurePane(map, zIndex),
      interactive: false,
    };
    const line = createLeafletPolyline(points, options).addTo(map);
    return () => line.remove();
  }, [map, coordinates, strokeColor, strokeWidth, zIndex]);

  return null;
}

/** @param {import('react-native-maps').MapMarkerProps} props */
export function Marker({
  coordinate: { latitude, longitude },
  anchor,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}) {
  const map = useContext(LeafletContext);
  const [container] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(() => onPress());
  const isPressable = Boolean(onPress);

  useEffect(() => {
    const icon = divIcon({ html: container, className: '', iconSize: [0, 0] });
    const marker = createLeafletMarker([latitude, longitude], {
      icon,
      zIndexOffset: zIndex * 1000,
      interactive: isPressable,
      keyboard: false,
    });
    marker.on('click', () => reportPress()).addTo(map);
    return () => marker.remove();
  }, [map, container, latitude, longitude, zIndex, isPressable]);

  const transform = `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`;
  return createPortal(
    <div role="img" aria-label={accessibilityLabel} style={{ width: 'max-content', transform }}>
      {children}
    </div>,
    container,
  );
}

/** @returns {import('react').ReactElement} The blue dot that the phone's map draws by itself. */
export function UserLocation() {
  const { position } = useDeviceLocation().location;
  return (
    <Marker
      coordinate={toMapCoordinate(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={0}
      accessibilityLabel="You are here"
    >
      <div style={LOCATION_DOT_STYLE} />
    </Marker>
  );
}
