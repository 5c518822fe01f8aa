import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const FIRST_ANDROID_VERSION_WITH_EXACT_ALARM_PERMISSION = 31;

/**
 * Opens directions in the system's maps app.
 * @param {import('../utils/geometry').LatLng} destination
 * @param {'walking' | 'driving'} travelMode
 * @returns {Promise<unknown>}
 */
export function openDirections({ lat, lng }, travelMode) {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${coordinates}&dirflg=${travelMode === 'walking' ? 'w' : 'd'}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=${travelMode}`,
  });
  return Linking.openURL(url);
}

/**
 * Opens this app's page in the system settings.
 * @returns {Promise<void>}
 */
export function openAppSettings() {
  return Linking.openSettings();
}

/**
 * @returns {boolean} Whether the system delays reminders unless "Alarms & reminders" is allowed.
 */
export function hasExactAlarmSetting() {
  return Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_VERSION_WITH_EXACT_ALARM_PERMISSION;
}

/**
 * Opens Android's "Alarms & reminders" settings.
 * @returns {Promise<void>}
 */
export function openExactAlarmSettings() {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}
