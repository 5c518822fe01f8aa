import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { advanceTime, resumeApp, setDeviceLocation } from '../support/device';
import { getMapCentre, panMap, pressButton, renderApp } from '../support/renderApp';
import { BAY_POSITION } from '../support/segments';

const CENTRAL_LONDON = { lat: 51.5074, lng: -0.1278 };

test('acceptance check 12: opens on central London when location is denied', async () => {
  await renderApp({ location: { status: 'denied' } });

  expect(getMapCentre()).toEqual(CENTRAL_LONDON);
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});

test('stops saying that location is off once the driver moves the map', async () => {
  await renderApp({ location: { status: 'denied' } });

  await panMap(BAY_POSITION);

  expect(screen.queryByText('Location is off')).toBeNull();
});

test('opens on central London when the device is elsewhere', async () => {
  await renderApp({ location: { position: { lat: 53.48, lng: -2.24 } } });

  expect(getMapCentre()).toEqual(CENTRAL_LONDON);
  expect(screen.getByText('You’re outside London')).toBeOnTheScreen();
});

test('centres on the device again after a drive', async () => {
  await renderApp();
  const position = { lat: 51.55, lng: -0.14 };

  setDeviceLocation({ position });
  await resumeApp();

  expect(getMapCentre()).toEqual(position);
});

test('says when the position is approximate', async () => {
  await renderApp({ location: { position: { ...BAY_POSITION, accuracy: 2000 } } });

  expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
});

test('stops waiting for a position after 10 seconds', async () => {
  await renderApp({ location: { status: 'granted' } });
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
});

test.each([
  ['Show my location', 'denied'],
  ['Use my location', 'undetermined'],
])('"%s" prompts for permission and centres the map', async (buttonName, status) => {
  await renderApp({ location: { status } });
  setDeviceLocation({ position: BAY_POSITION });

  await pressButton(buttonName);

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(getMapCentre()).toEqual(BAY_POSITION);
});

test('leads to the settings when the system will not prompt again', async () => {
  await renderApp({ location: { status: 'denied', canAskAgain: false } });

  await pressButton('Show my location');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shows the first-run card before the system prompts', async () => {
  await renderApp({ location: { status: 'undetermined' } });

  expect(screen.getByText('Can I park here?')).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('shows the first-run card only once', async () => {
  await renderApp({ location: { status: 'undetermined' } });
  await pressButton('Not now');

  await renderApp({ location: { status: 'undetermined' } });

  expect(screen.queryByText('Can I park here?')).toBeNull();
});
