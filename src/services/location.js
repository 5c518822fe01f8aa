import * as Location from 'expo-location';

const LAST_KNOWN_MAX_AGE_MS = 30_000;
const POSITION_TIMEOUT_MS = 10_000;

/**
 * @typedef {object} LocationState
 * @property {'locating' | 'undetermined' | 'denied' | 'unavailable' | 'located'} status
 * @property {import('../utils/geometry').LatLng | null} position
 * @property {boolean} [isApproximate]
 * @property {boolean} [canAskAgain]
 */

function toPosition(location) {
  return location && { lat: location.coords.latitude, lng: location.coords.longitude };
}

/**
 * Returns the system's last position if it is recent, without waiting for a new one. Never rejects.
 * @returns {Promise<import('../utils/geometry').LatLng | null>}
 */
export function readRecentPosition() {
  return Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then(toPosition, () => null);
}

// getCurrentPositionAsync can hang indoors, and has no timeout of its own.
async function readNewPosition() {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  try {
    const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return toPosition(await Promise.race([request, timeout]));
  } finally {
    clearTimeout(timer);
  }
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
    // With location services off, Android answers a position request with a dialog, which must follow a tap.
    if (!shouldPrompt && !(await Location.hasServicesEnabledAsync())) {
      return { status: 'unavailable', position: null };
    }
    const position = (await readRecentPosition()) ?? (await readNewPosition());
    const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return { status: position ? 'located' : 'unavailable', position, isApproximate };
  } catch {
    return { status: 'unavailable', position: null };
  }
}
