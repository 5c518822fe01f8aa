import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { createFakeNotifications, listReminderTimes } from '../fakes/notifications';
import { flushEffects, resumeApp } from '../support/device';
import {
  chooseOption,
  getTuesdayAt,
  isSwitchOn,
  openTab,
  parkCar,
  pressButton,
  renderApp,
  renderParked,
  setSwitch,
  SHARED_BAY_RULE,
  tapMap,
} from '../support/renderApp';
import { AT_ANY_TIME, createLine, createRule, createSegment } from '../support/segments';

describe('scheduling', () => {
  test('acceptance check 6: schedules 18:15 for a restriction at 18:30 and shows it', async () => {
    const { notifications } = await renderParked({
      rules: [createRule({ start_time: '18:30', end_time: '22:00' })],
    });

    expect(notifications.reminders).toEqual([
      {
        title: 'Move your car by 18:30',
        body: 'You’re parked on Murray Street. Restriction starts at 18:30.',
        date: getTuesdayAt('18:15'),
      },
    ]);
    expect(screen.getByText('Reminder set for 18:15')).toBeOnTheScreen();
  });

  test('schedules 11:45 after parking at 10:00 in a 2-hour bay', async () => {
    const { notifications } = await renderParked({ time: getTuesdayAt('10:00') });

    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('11:45')]);
  });

  test('reschedules when fresh data adds a suspension', async () => {
    const { server, notifications } = await renderParked({ time: getTuesdayAt('20:00') });
    const suspension = createRule({
      kind: 'reserved',
      subtype: 'suspension',
      ...AT_ANY_TIME,
      valid_from: '2027-01-13',
    });

    server.segments = [createSegment({ rules: [SHARED_BAY_RULE, suspension] })];
    await resumeApp();

    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('23:45')]);
  });

  test('tells the driver when fresh data takes the reminder away', async () => {
    const { server } = await renderParked();

    server.segments = [createSegment({ confidence: 'low', rules: [SHARED_BAY_RULE] })];
    await resumeApp();

    expect(screen.getByText('The rules where you parked have changed')).toBeOnTheScreen();
  });

  test('does not cancel a due reminder, which Android may still deliver', async () => {
    const { notifications } = await renderParked();

    await resumeApp(getTuesdayAt('16:07'));

    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('16:05')]);
  });

  test('turns the switch off when the system refuses to schedule', async () => {
    const { notifications } = await renderApp();
    notifications.scheduleReminder.mockRejectedValue(new Error('too many alarms'));

    await parkCar();

    expect(isSwitchOn('Remind me')).toBe(false);
    expect(screen.getByText(/^Couldn’t update your reminder/)).toBeOnTheScreen();
  });
});

describe('at most one reminder', () => {
  test('after a new lead time', async () => {
    const { notifications } = await renderParked();

    await chooseOption('30 min');

    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('15:50')]);
  });

  test('after quick repeated taps', async () => {
    const { notifications } = await renderApp();
    await tapMap();
    const button = screen.getByRole('button', { name: 'I parked here' });

    [1, 2, 3].forEach(() => fireEvent.press(button));
    await flushEffects();

    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('16:05')]);
  });

  test('after a new spot', async () => {
    const position = { lat: 51.544, lng: -0.1326 };
    const otherBay = createSegment({
      id: 'other',
      geometry: createLine(position),
      rules: [createRule({ start_time: '17:00' })],
    });
    const { notifications } = await renderParked({
      segments: [createSegment({ rules: [SHARED_BAY_RULE] }), otherBay],
    });

    await openTab('Map');
    await parkCar(position);
    await pressButton('Replace it');

    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('16:45')]);
  });

  test.each([
    ['leaving the spot', () => pressButton('Left the spot')],
    ['turning the switch off', () => setSwitch('Remind me', false)],
  ])('none after %s', async (_name, runAction) => {
    const { notifications } = await renderParked();

    await runAction();

    expect(notifications.reminders).toEqual([]);
  });
});

describe('permission', () => {
  test('is requested on first parking, and the reminder follows', async () => {
    const notifications = createFakeNotifications({ permission: 'undetermined' });

    await renderParked({ notifications });

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('16:05')]);
  });

  test('acceptance check 7: when denied, the switch explains and schedules nothing', async () => {
    const { notifications } = await renderParked({
      notifications: createFakeNotifications({ permission: 'denied' }),
    });

    await setSwitch('Remind me', true);

    expect(screen.getByText('Turn on notifications')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(notifications.scheduleReminder).not.toHaveBeenCalled();
  });

  test('given in the settings, starts the reminder on return', async () => {
    const { notifications } = await renderParked({
      notifications: createFakeNotifications({ permission: 'denied' }),
    });

    notifications.permission = 'granted';
    await resumeApp();

    expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('16:05')]);
  });

  if (Platform.OS === 'android') {
    test('for exact alarms is one tap away on Android 14', async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
      await renderParked();

      await pressButton(/^Get it on time/);

      expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    });
  }
});

describe('tapping the notification opens the parked car', () => {
  test('from another screen', async () => {
    const { notifications } = await renderParked();
    await openTab('Map');
    await pressButton(/^Search/);

    act(() => notifications.openReminder());
    await flushEffects();

    expect(screen.getByText('Move by 16:20')).toBeOnTheScreen();
  });

  test('from a cold start', async () => {
    await renderParked();

    await renderApp({
      time: getTuesdayAt('16:06'),
      notifications: createFakeNotifications({ wasOpened: true }),
    });

    expect(screen.getByText('Move by 16:20')).toBeOnTheScreen();
  });
});
