import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

// The frame that react-native-safe-area-context's mock reports.
const MAP_WIDTH = 320;

export const recordPolylineRender = jest.fn();

export function createRegion({ latitude, longitude }, zoom) {
  const longitudeDelta = (360 * MAP_WIDTH) / (256 * 2 ** zoom);
  return { latitude, longitude, longitudeDelta, latitudeDelta: longitudeDelta };
}

function MapView({ ref, ...props }) {
  const [camera, setCamera] = useState(props.initialCamera);

  function moveCamera(nextCamera) {
    setCamera(nextCamera);
    props.onRegionChangeComplete(createRegion(nextCamera.center, nextCamera.zoom), { isGesture: false });
  }

  useImperativeHandle(ref, () => ({ setCamera: moveCamera, animateCamera: moveCamera }));

  const reportReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => {
    reportReady();
  }, []);

  return <View {...props} camera={camera} />;
}

function Polyline(props) {
  recordPolylineRender(props);
  return <View testID="polyline" {...props} />;
}

function Marker(props) {
  return <View testID="marker" {...props} />;
}

export const mapComponents = { MapView, Polyline, Marker };
