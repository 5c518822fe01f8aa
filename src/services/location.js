import * as Location from 'expo-location';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const LAST_KNOWN_MAX_AGE_MS = 30_000;
const POSITION_TIMEOUT_MS = 10_000;
const APPROXIMATE_ACCURACY_METRES = 200;

/**
 * @typedef {object} LocationState
 * @property {'locating' | 'undetermined' | 'denied' | 'unavailable' | 'located'} status
 * @property {import('../utils/geometry').LatLng | null} position
 * @property {boolean} [isApproximate]
 * @property {boolean} [canAskAgain]
 */

function toPosition(location) {
  if (!location) {
    return null;
  }
  const { latitude, longitude, accuracy } = location.coords;
  return { lat: latitude, lng: longitude, accuracyMetres: accuracy };
}

/**
 * Returns the system's last position if it is recent, without waiting for a new one. Never rejects.
 * @returns {Promise<import('../utils/geometry').LatLng & { accuracyMetres: number | null } | null>}
 */
export function readRecentPosition() {
  return Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then(toPosition, () => null);
}

// getCurrentPositionAsync can hang indoors, and has no timeout of its own.
async function readNewPosition(shouldPrompt) {
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // Closing Android's dialog is a return to the foreground, which would request the position again.
    mayShowUserSettingsDialog: shouldPrompt,
  });
  return toPosition(await rejectAfterTimeout(request, POSITION_TIMEOUT_MS, 'Position request'));
}

/**
 * Reads the location permission and, if it is granted, the device's position. Never rejects.
 * @param {{ shouldPrompt: boolean }} options
 * @returns {Promise<LocationState>}
 */
export async function readLocation({ shouldPrompt }) {
  try {
    const permission = await (shouldPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (permission.status !== 'granted') {
      return { status: permission.status, position: null, canAskAgain: permission.canAskAgain };
    }

    const position = (await readRecentPosition()) ?? (await readNewPosition(shouldPrompt));
    // A grant of approximate location gives an accuracy of a kilometre or more on both platforms.
    const isApproximate = position.accuracyMetres > APPROXIMATE_ACCURACY_METRES;
    return { status: 'located', position, isApproximate };
  } catch {
    return { status: 'unavailable', position: null };
  }
}
