import { addEventListener } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

const connectivityListeners = new Set();
const appStateListeners = new Set();

/** Runs the timers and promises that fall due in the next `durationMs`. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a chain of effects finish. React commits only between act calls, so one call is not enough. */
export async function flushEffects() {
  for (let round = 0; round < 8; round += 1) {
    await advanceTime(100);
  }
}

/** A `position` is granted. Without one, the permission has `status`. */
export function setDeviceLocation({ position, status = 'granted', canAskAgain = true }) {
  const coords = position && {
    latitude: position.lat,
    longitude: position.lng,
    accuracy: position.accuracy ?? 5,
  };
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Location.getLastKnownPositionAsync.mockResolvedValue(coords ? { coords } : null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
}

export function installDeviceListeners({ isOnline }) {
  addEventListener.mockImplementation((listener) => {
    connectivityListeners.add(listener);
    listener({ isConnected: isOnline });
    return () => connectivityListeners.delete(listener);
  });
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function setOnline(isConnected) {
  act(() => connectivityListeners.forEach((listener) => listener({ isConnected })));
  await flushEffects();
}

/** Returns the app to the foreground, at `time` if given. No timer runs while it is away. */
export async function resumeApp(time) {
  if (time) {
    jest.setSystemTime(new Date(time));
  }
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await flushEffects();
}
