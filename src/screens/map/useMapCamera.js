import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDeviceLocation } from '../../context/DeviceLocationContext';
import { getDistanceMetres, toMapCoordinate } from '../../utils/geometry';
import { CENTRAL_LONDON, isInLondon } from '../../utils/london';
import { getCameraFromRegion } from '../../utils/viewport';

/** @typedef {import('../../utils/viewport').Camera} Camera */

const DEFAULT_ZOOM = 17;
const INITIAL_CAMERA = { centre: CENTRAL_LONDON, zoom: DEFAULT_ZOOM };
const RECENTRE_DISTANCE_METRES = 200;
const ANIMATION_DURATION_MS = 350;
// On Android a change of mapPadding cancels a running animation, so the camera moves after it.
const PADDING_DELAY_MS = 60;

/**
 * Tracks and moves the map's camera. It goes to the device's first position unless it has been moved before,
 * and to a later position after a drive.
 * @param {import('react-native-maps').EdgePadding} padding
 * @returns {{
 *   camera: Camera,
 *   hasMoved: boolean,
 *   moveCamera: (centre: Camera['centre'], zoom?: number) => void,
 *   cameraProps: object,
 * }} `cameraProps` are for the map.
 */
export function useMapCamera(padding) {
  const mapRef = useRef(null);
  const { width } = useSafeAreaFrame();
  const { position } = useDeviceLocation().location;
  const isMotionReduced = useReducedMotion();
  // Android rebuilds the map on return from another screen, and drops camera commands until it is ready again.
  const [readyCount, setReadyCount] = useState(0);
  const [hasMoved, setHasMoved] = useState(false);
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const [targetCamera, setTargetCamera] = useState(null);

  function moveCamera(centre, zoom = DEFAULT_ZOOM) {
    setHasMoved(true);
    setTargetCamera({ centre, zoom });
  }

  const [previousPosition, setPreviousPosition] = useState(null);
  if (position && position !== previousPosition) {
    setPreviousPosition(position);
    const shouldCentre = previousPosition
      ? getDistanceMetres(previousPosition, position) > RECENTRE_DISTANCE_METRES
      : !hasMoved;
    if (shouldCentre && isInLondon(position)) {
      moveCamera(position);
    }
  }

  // Platforms differ in whether a change of padding moves the camera and reports it, so it is set again.
  const [previousPadding, setPreviousPadding] = useState(padding);
  if (padding !== previousPadding) {
    setPreviousPadding(padding);
    setTargetCamera((current) => ({ ...(current ?? camera) }));
  }

  useEffect(() => {
    if (readyCount === 0 || !targetCamera) {
      return undefined;
    }
    const mapCamera = { center: toMapCoordinate(targetCamera.centre), zoom: targetCamera.zoom };
    const timer = setTimeout(() => {
      if (isMotionReduced) {
        mapRef.current.setCamera(mapCamera);
      } else {
        mapRef.current.animateCamera(mapCamera, { duration: ANIMATION_DURATION_MS });
      }
    }, PADDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [readyCount, targetCamera, isMotionReduced]);

  function trackRegion(region, details) {
    setCamera(getCameraFromRegion(region, width));
    if (details?.isGesture) {
      setHasMoved(true);
      setTargetCamera(null);
    }
  }

  const cameraProps = {
    ref: mapRef,
    initialCamera: INITIAL_CAMERA,
    mapPadding: padding,
    onMapReady: () => setReadyCount((count) => count + 1),
    onRegionChangeComplete: trackRegion,
  };
  return { camera, hasMoved, moveCamera, cameraProps };
}
