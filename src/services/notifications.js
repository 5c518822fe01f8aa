import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'parking-reminders';
// Scheduling under a fixed identifier replaces the previous request, so two can never coexist.
const REMINDER_ID = 'parking-reminder';

/** @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission */

/**
 * The app's use of local notifications.
 * @typedef {object} NotificationService
 * @property {() => Promise<NotificationPermission>} getPermission
 * @property {() => Promise<NotificationPermission>} requestPermission
 * @property {(reminder: { title: string, body: string, date: Date }) => Promise<string>} scheduleReminder
 * @property {() => Promise<void>} cancelReminder
 * @property {(listener: () => void) => () => void} addOpenListener
 *   Calls `listener` when the driver taps a reminder, and at once if such a tap launched the app.
 */

// Android reports `denied` before it has ever asked, so canAskAgain decides.
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function ensureChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Parking reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function requestPermission() {
  // Android shows no prompt until a channel exists.
  await ensureChannel();
  const request = { ios: { allowAlert: true, allowSound: true } };
  return toPermissionStatus(await Notifications.requestPermissionsAsync(request));
}

async function scheduleReminder({ title, body, date }) {
  await ensureChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

function addOpenListener(listener) {
  function consumeResponse() {
    Notifications.clearLastNotificationResponse();
    listener();
  }

  if (Notifications.getLastNotificationResponse()) {
    consumeResponse();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  return () => subscription.remove();
}

/**
 * Creates the service on expo-notifications, and lets reminders show while the app is open.
 * @returns {NotificationService}
 */
export function createNotificationService() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission,
    scheduleReminder,
    cancelReminder: () => Notifications.cancelAllScheduledNotificationsAsync(),
    addOpenListener,
  };
}
