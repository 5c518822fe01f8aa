import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { resumeApp } from '../support/device';
import {
  getMapCentre,
  getTuesdayAt,
  isSwitchOn,
  openTab,
  panMap,
  parkCar,
  pressButton,
  renderApp,
  tapMap,
} from '../support/renderApp';
import { AT_ANY_TIME, BAY_POSITION, createRule, createSegment } from '../support/segments';

const UNKNOWN_RULE = createRule({ kind: 'unknown', subtype: 'hours_conflict', ...AT_ANY_TIME });

function getPinCoordinate() {
  return screen.getByLabelText('Your parked car').props.coordinate;
}

test('has an empty state', async () => {
  await renderApp();

  await openTab('My car');

  expect(screen.getByText('No spot saved')).toBeOnTheScreen();
});

test('counts down to the end of the maximum stay', async () => {
  await renderApp();
  await parkCar();

  await resumeApp(getTuesdayAt('15:08'));

  expect(screen.getByText('Parked at 14:20 · Zone CA-N')).toBeOnTheScreen();
  expect(screen.getByText('Move by 16:20')).toBeOnTheScreen();
  expect(screen.getByText('1 h 12 min')).toBeOnTheScreen();
});

test('says when the time is up', async () => {
  await renderApp();
  await parkCar();

  await resumeApp(getTuesdayAt('16:32'));

  expect(screen.getByText('Time was up at 16:20')).toBeOnTheScreen();
  expect(screen.getByText('12 min over')).toBeOnTheScreen();
});

test.each([
  ['No upcoming restriction', { rules: [createRule({ kind: 'free', ...AT_ANY_TIME })] }],
  ['This spot is restricted now', { rules: [createRule({ kind: 'double_yellow', ...AT_ANY_TIME })] }],
  [/^We don’t know the rules here/, { confidence: 'low' }],
  [
    'Restriction starts at 08:00, too soon for a 15 min reminder',
    { rules: [createRule({ start_time: '08:00' })] },
  ],
])('keeps the reminder off and says %s', async (expectedText, segmentFields) => {
  const { notifications } = await renderApp({
    time: getTuesdayAt('07:50'),
    segments: [createSegment(segmentFields)],
  });

  await parkCar();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(isSwitchOn('Remind me')).toBe(false);
  expect(notifications.reminders).toEqual([]);
});

test('asks to check the signs by the time that the known hours end', async () => {
  await renderApp({ rules: [createRule({ kind: 'paid', end_time: '16:00' }), UNKNOWN_RULE] });

  await parkCar();

  expect(screen.getByText('Check the signs by 16:00')).toBeOnTheScreen();
});

test('keeps the spot through a restart with no connection and no cached tiles', async () => {
  await renderApp();
  await parkCar();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('cache:')));

  await renderApp({ isOnline: false, time: getTuesdayAt('15:00') });
  await openTab('My car');

  expect(screen.getByText('Move by 16:20')).toBeOnTheScreen();
});

test('stops calling the spot free once the server no longer has its segment', async () => {
  const { server } = await renderApp({ time: getTuesdayAt('20:00') });
  await parkCar();

  server.segments = [];
  await resumeApp();

  expect(screen.getByText('Unknown – check signs')).toBeOnTheScreen();
  expect(screen.getByText('Reminder set for Wed 08:15')).toBeOnTheScreen();
});

test('asks before restarting the maximum stay in the same bay', async () => {
  await renderApp();
  await parkCar();
  await openTab('Map');

  await parkCar();

  expect(screen.getByText(/^Your car is already saved here/)).toBeOnTheScreen();
});

test('undoes leaving the spot', async () => {
  await renderApp();
  await parkCar();
  await pressButton('Left the spot');

  await pressButton(/^Undo/);

  expect(screen.getByText('Reminder set for 16:05')).toBeOnTheScreen();
});

test('counts down to the maximum stay once the driver has paid for hours that began after parking', async () => {
  await renderApp({ time: getTuesdayAt('08:20') });
  await parkCar();
  await resumeApp(getTuesdayAt('08:35'));
  expect(screen.getByText('Pay or move now')).toBeOnTheScreen();

  await pressButton(/^I’ve paid/);

  expect(screen.getByText('Reminder set for 10:15')).toBeOnTheScreen();
});

test('does not offer paying as a way to stay past a restriction', async () => {
  await renderApp({ time: getTuesdayAt('08:20'), rules: [createRule({ kind: 'permit' })] });

  await parkCar();

  expect(screen.queryByText('I’ve paid')).toBeNull();
});

test('says so and stays on the map when the spot cannot be stored', async () => {
  await renderApp();
  await tapMap();
  const storageError = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

  await pressButton('I parked here');

  expect(screen.getByText(/^Couldn’t save your spot/)).toBeOnTheScreen();
  expect(screen.getByText('I parked here')).toBeOnTheScreen();
});

test('pins the point of the segment that is nearest to the device', async () => {
  await renderApp({ location: { position: { lat: 51.5438, lng: -0.13255 } } });

  await parkCar();

  expect(getPinCoordinate()).toEqual({ latitude: 51.5436, longitude: expect.closeTo(-0.13255, 6) });
});

test('pins the map’s centre when location is denied', async () => {
  await renderApp({ location: { status: 'denied' } });
  await panMap(BAY_POSITION);
  await tapMap();

  await panMap({ lat: 51.54362, lng: -0.13265 });
  await pressButton('I parked here');

  expect(getPinCoordinate()).toEqual({ latitude: 51.54362, longitude: -0.13265 });
});

test('moves the map to the car', async () => {
  await renderApp();
  await parkCar();
  await renderApp({ location: { status: 'denied' } });

  await pressButton('Show my car');

  expect(getMapCentre()).toEqual({ lat: BAY_POSITION.lat, lng: expect.closeTo(BAY_POSITION.lng, 6) });
});

test('opens walking directions in the system’s maps app', async () => {
  await renderApp();
  await parkCar();

  await pressButton('Walk back to my car');

  const expectedUrls = {
    ios: 'https://maps.apple.com/?daddr=51.543600,-0.132600&dirflg=w',
    android: 'https://www.google.com/maps/dir/?api=1&destination=51.543600,-0.132600&travelmode=walking',
  };
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});
