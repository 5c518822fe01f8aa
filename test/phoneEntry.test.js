import { configure } from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Notifications from 'expo-notifications';
import '../index';
import { installFakeServer } from './fakes/server';
import { flushEffects, installDeviceListeners, setDeviceLocation } from './support/device';
import { enterText, getTuesdayAt, parkCar, pressButton, SHARED_BAY_RULE } from './support/renderApp';
import { BAY_POSITION, createSegment } from './support/segments';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'developer-laptop.test:8081' } }));
jest.mock('expo-notifications', () => require('./fakes/expoNotifications'));
jest.mock('react-native-maps', () => {
  const { MapView, Marker, Polyline } = require('./fakes/mapComponents').mapComponents;
  return { __esModule: true, default: MapView, Marker, Polyline };
});

beforeEach(async () => {
  jest.useFakeTimers({ now: getTuesdayAt('10:00'), doNotFake: ['queueMicrotask', 'nextTick'] });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockResolvedValue('parking-reminder');
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: () => {} });
  setDeviceLocation({ position: BAY_POSITION });
  installDeviceListeners({ isOnline: true });
  installFakeServer({ segments: [createSegment({ rules: [SHARED_BAY_RULE] })] });

  const [PhoneApp] = registerRootComponent.mock.lastCall;
  render(<PhoneApp />);
  await flushEffects();
});

test('calls the API on the computer that serves the bundle', () => {
  const origins = fetch.mock.calls.map(([request]) => new URL(request.url).origin);

  expect(new Set(origins)).toEqual(new Set(['http://developer-laptop.test:3001']));
});

test('stops NetInfo from polling a third party', () => {
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('uses Google’s map, north up, without its toolbar or its own camera moves', () => {
  expect(screen.getByTestId('parking-map').props).toMatchObject({
    provider: 'google',
    rotateEnabled: false,
    pitchEnabled: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    onPoiClick: expect.any(Function),
  });
});

test('stops redrawing a marker once it is drawn', async () => {
  await flushEffects();

  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
});

test('schedules the reminder through expo-notifications', async () => {
  await parkCar();

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date).toEqual(getTuesdayAt('11:45'));
});

test('searches the generated place index', async () => {
  await pressButton(/^Search\./);

  await enterText('Street, place or postcode', 'wc2n');

  expect(screen.getByRole('button', { name: 'WC2N, Postcode district · Westminster' })).toBeOnTheScreen();
});
