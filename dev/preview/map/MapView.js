import { map as createLeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../src/theme/useTheme';
import { applyCamera, getRegion } from './camera';
import { LeafletContext, UserLocation } from './overlays';
import { StreetLayer } from './StreetLayer';

const NO_PADDING = { top: 0, bottom: 0 };
const MAP_OPTIONS = { zoomControl: false, attributionControl: false, zoomSnap: 0, minZoom: 9, maxZoom: 20 };

/**
 * Imitates, on Leaflet, the part of react-native-maps' MapView that the app uses.
 * @param {import('react-native-maps').MapViewProps} props
 */
export function MapView({
  ref,
  style,
  testID,
  mapPadding = NO_PADDING,
  showsUserLocation,
  children,
  ...props
}) {
  const palette = useTheme().map;
  const [map, setMap] = useState(null);
  const [initialView] = useState({ camera: props.initialCamera, padding: mapPadding });
  const isMovingByCommandRef = useRef(false);

  const attachMap = useCallback(
    (container) => {
      const leafletMap = createLeafletMap(container, MAP_OPTIONS);
      applyCamera(leafletMap, initialView.camera, initialView.padding);
      setMap(leafletMap);
      return () => leafletMap.remove();
    },
    [initialView],
  );

  useImperativeHandle(ref, () => {
    function setCamera(camera) {
      isMovingByCommandRef.current = true;
      applyCamera(map, camera, mapPadding);
      isMovingByCommandRef.current = false;
    }
    return { setCamera, animateCamera: setCamera };
  });

  const reportReady = useEffectEvent(() => props.onMapReady?.());
  const reportRegion = useEffectEvent(() => {
    props.onRegionChangeComplete?.(getRegion(map, mapPadding), { isGesture: !isMovingByCommandRef.current });
  });
  const reportPress = useEffectEvent(({ latlng }) => {
    props.onPress?.({ nativeEvent: { coordinate: { latitude: latlng.lat, longitude: latlng.lng } } });
  });

  useEffect(() => {
    if (map) {
      map.on('moveend', () => reportRegion()).on('click', (event) => reportPress(event));
      reportReady();
    }
  }, [map]);

  return (
    <View testID={testID} style={style}>
      <div ref={attachMap} style={{ height: '100%', background: palette.land }} />
      {map && (
        <LeafletContext value={map}>
          <StreetLayer map={map} palette={palette} />
          {showsUserLocation && <UserLocation />}
          {children}
        </LeafletContext>
      )}
    </View>
  );
}
