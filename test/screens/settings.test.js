import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { createBorough } from '../support/boroughs';
import { resumeApp, setOnline } from '../support/device';
import { chooseOption, openTab, parkCar, pressButton, renderApp, tapMap } from '../support/renderApp';

test('follows a change of notification permission made in the system settings', async () => {
  const { notifications } = await renderApp();
  await openTab('Settings');
  await pressButton('Notifications, Allowed');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  notifications.permission = 'denied';
  await resumeApp();

  expect(screen.getByText('Off, so we can’t remind you')).toBeOnTheScreen();
});

test('credits each source that the server lists, once', async () => {
  const source = {
    publisher: 'ONS',
    dataset: 'Boundaries',
    licence: 'OGL v3',
    attribution: 'Source: ONS',
    retrieved_on: '2026-09-27',
  };
  const boroughs = ['camden', 'hackney'].map((id) => createBorough({ id, sources: [source] }));
  await renderApp({ boroughs });
  await openTab('Settings');

  await pressButton(/^Data sources/);

  expect(screen.getAllByText(/Source: ONS/)).toHaveLength(1);
});

test.each([
  [/^Data sources/, /© OpenStreetMap contributors/],
  [/^Signs come first/, /The signs and lines on the street decide/],
  [/^Privacy/, /no advertising or analytics/],
])('opens %s offline', async (rowName, expectedText) => {
  await renderApp({ isOnline: false });
  await openTab('Settings');

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('clearing local data', () => {
  async function openConfirmation() {
    const context = await renderApp();
    context.server.errorStatus = 503;
    await setOnline(false);
    await tapMap();
    await pressButton('Report a problem');
    await chooseOption('Other');
    await pressButton('Send report');
    await pressButton('Done');
    await parkCar();
    await openTab('Settings');
    await pressButton('Clear local data');
    return context;
  }

  test('warns of unsent reports', async () => {
    await openConfirmation();

    expect(screen.getByText('1 unsent report will be lost.')).toBeOnTheScreen();
  });

  test('keeps the spot when cancelled', async () => {
    await openConfirmation();

    await pressButton('Keep my data');

    expect(await AsyncStorage.getAllKeys()).toContain('parked-spot');
  });

  test('cancels the reminder', async () => {
    const { notifications } = await openConfirmation();

    await pressButton('Clear everything');

    expect(notifications.reminders).toEqual([]);
  });

  test('leaves only a new install id in storage', async () => {
    await openConfirmation();
    const previousInstallId = await AsyncStorage.getItem('install-id');

    await pressButton('Clear everything');

    expect(screen.getByText('Local data cleared')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual(['install-id']);
    expect(await AsyncStorage.getItem('install-id')).not.toBe(previousInstallId);
  });
});
