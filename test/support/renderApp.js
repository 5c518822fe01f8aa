import { fireEvent, render, screen, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { App } from '../../src/App';
import { LIGHT_THEME } from '../../src/theme/colours';
import { toMapCoordinate } from '../../src/utils/geometry';
import { createRegion, mapComponents } from '../fakes/mapComponents';
import { createFakeNotifications } from '../fakes/notifications';
import { searchPlaces as searchFakePlaces } from '../fakes/searchPlaces';
import { installFakeServer } from '../fakes/server';
import { flushEffects, installDeviceListeners, setDeviceLocation } from './device';
import { BAY_POSITION, createRule, createSegment } from './segments';

export const SHARED_BAY_RULE = createRule({
  kind: 'paid',
  price_per_hour_pence: 483,
  price_per_hour_max_pence: 1130,
  max_stay_min: 120,
  permit_zone: 'CA-N',
});

/** Returns a time on Tuesday 12 January 2027, when London is on UTC. */
export function getTuesdayAt(clockTime) {
  return new Date(`2027-01-12T${clockTime}:00Z`);
}

/**
 * Renders the whole app. By default it is Tuesday 14:20 and the device is on the one segment, which has `rules`.
 * Rendering again in the same test is a restart: storage is kept.
 */
export async function renderApp({
  time = getTuesdayAt('14:20'),
  rules = [SHARED_BAY_RULE],
  segments = [createSegment({ rules })],
  location = { position: BAY_POSITION },
  isOnline = true,
  notifications = createFakeNotifications(),
  searchPlaces = searchFakePlaces,
  ...serverFields
} = {}) {
  if (!screen.isDetached) {
    screen.unmount();
  }
  jest.clearAllMocks();
  jest.useFakeTimers({ now: time, doNotFake: ['queueMicrotask', 'nextTick'] });
  for (const openLink of [Linking.openURL, Linking.openSettings, Linking.sendIntent]) {
    openLink.mockResolvedValue();
  }
  setDeviceLocation(location);
  installDeviceListeners({ isOnline });
  const server = installFakeServer({ segments, errorStatus: isOnline ? null : 503, ...serverFields });

  render(
    <App
      apiUrl="http://api.test"
      mapComponents={mapComponents}
      notifications={notifications}
      searchPlaces={searchPlaces}
    />,
  );
  await flushEffects();
  return { server, notifications };
}

async function fireAndFlush(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await flushEffects();
}

export function pressButton(name) {
  return fireAndFlush(screen.getAllByRole('button', { name }).at(-1), 'press');
}

export function chooseOption(name, groupLabel) {
  const scope = groupLabel ? within(screen.getByLabelText(groupLabel)) : screen;
  return fireAndFlush(scope.getByRole('radio', { name }), 'press');
}

export function openTab(name) {
  return fireAndFlush(screen.getByLabelText(name), 'press');
}

export function setSwitch(name, value) {
  return fireAndFlush(screen.getByLabelText(name), 'valueChange', value);
}

export function enterText(label, text) {
  return fireAndFlush(screen.getByLabelText(label), 'changeText', text);
}

export function tapMap(position = BAY_POSITION) {
  const nativeEvent = { coordinate: toMapCoordinate(position) };
  return fireAndFlush(screen.getByTestId('parking-map'), 'press', { nativeEvent });
}

export function panMap(position, zoom = 17) {
  const region = createRegion(toMapCoordinate(position), zoom);
  return fireAndFlush(screen.getByTestId('parking-map'), 'regionChangeComplete', region, { isGesture: true });
}

export async function parkCar(position) {
  await tapMap(position);
  await pressButton('I parked here');
}

export async function renderParked(options) {
  const context = await renderApp(options);
  await parkCar();
  return context;
}

export function getMapCentre() {
  const { latitude, longitude } = screen.getByTestId('parking-map').props.camera.center;
  return { lat: latitude, lng: longitude };
}

/** Lists the status colour of each line on the main map. */
export function listLineColours() {
  const lines = within(screen.getByTestId('parking-map')).queryAllByTestId('polyline');
  const colours = Object.keys(LIGHT_THEME.tones);
  return lines.flatMap((line) =>
    colours.filter((colour) => line.props.strokeColor.startsWith(LIGHT_THEME.tones[colour].solid)),
  );
}

export function isSwitchOn(name) {
  // Android's native switch calls its value `on`.
  const { value, on } = screen.getByLabelText(name).props;
  return value ?? on;
}
