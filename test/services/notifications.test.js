import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationService } from '../../src/services/notifications';

jest.mock('expo-notifications', () => require('../fakes/expoNotifications'));

beforeEach(() => jest.resetAllMocks());

test('schedules a time-sensitive reminder with a date trigger and a fixed identifier', async () => {
  const date = new Date('2027-01-12T18:15:00Z');

  await createNotificationService().scheduleReminder({ title: 'Title', body: 'Body', date });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'parking-reminder',
    content: { title: 'Title', body: 'Body', sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date, channelId: 'parking-reminders' },
  });
});

test('cancels everything scheduled', async () => {
  await createNotificationService().cancelReminder();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('shows a reminder while the app is open', async () => {
  createNotificationService();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationService().getPermission()).toBe(expectedStatus);
});

test('creates a channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createNotificationService().requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
  const listener = jest.fn();

  createNotificationService().addOpenListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNotificationService().addOpenListener(listener);
  const [receiveResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  receiveResponse();

  expect(listener).toHaveBeenCalledTimes(1);
});
