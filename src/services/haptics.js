import * as Haptics from 'expo-haptics';

/**
 * Confirms a save by vibration, on devices that support it.
 * @returns {void}
 */
export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}
