import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createMapStyle } from '../../theme/mapStyle';
import { useTheme } from '../../theme/useTheme';
import { toMapCoordinate } from '../../utils/geometry';

/**
 * The north-up Google map, in the theme's style, filling its parent.
 * @param {import('react-native-maps').MapViewProps & { initialCamera: import('../../utils/viewport').Camera }} props
 */
export function BaseMap({ initialCamera, ...mapProps }) {
  const { MapView } = useServices().mapComponents;
  const palette = useTheme().map;
  const mapStyle = useMemo(() => createMapStyle(palette), [palette]);
  const { centre, zoom } = initialCamera;
  return (
    <MapView
      provider="google"
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={{ center: toMapCoordinate(centre), zoom, heading: 0, pitch: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      {...mapProps}
    />
  );
}
