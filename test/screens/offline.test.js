import { screen } from '@testing-library/react-native';
import { advanceTime, flushEffects, resumeApp, setOnline } from '../support/device';
import { listLineColours, renderApp } from '../support/renderApp';

const RETRY_TOAST = "Couldn't load parking rules, retrying";
const SIX_DAYS_EARLIER = new Date('2027-01-06T20:00:00Z');

test('leaves the area uncoloured and says so when loading fails', async () => {
  await renderApp({ errorStatus: 500 });

  expect(screen.getByText(RETRY_TOAST)).toBeOnTheScreen();
  expect(listLineColours()).toEqual([]);
});

test('recovers by itself when the server does, after the three retries', async () => {
  const { server } = await renderApp({ errorStatus: 500 });
  await advanceTime(15_000);

  server.errorStatus = null;
  await advanceTime(20_000);
  await flushEffects();

  expect(listLineColours()).toEqual(['red']);
  expect(screen.queryByText(RETRY_TOAST)).toBeNull();
});

test.each([
  ['the device is offline', { isOnline: false }],
  ['the server is unreachable', { errorStatus: 502 }],
])('evaluates cached rules for the present and dates them when %s', async (_name, options) => {
  await renderApp({ time: SIX_DAYS_EARLIER });

  await renderApp(options);

  expect(listLineColours()).toEqual(['red']);
  expect(screen.getByText('Offline – data from 6 Jan')).toBeOnTheScreen();
});

test('stops drawing a tile that expires while the app is running', async () => {
  await renderApp({ time: SIX_DAYS_EARLIER });
  await renderApp({ isOnline: false });

  await resumeApp('2027-01-13T20:05:00Z');

  expect(listLineColours()).toEqual([]);
  expect(screen.getByText('Offline – no saved rules for this area')).toBeOnTheScreen();
});

test('loads at once on reconnection', async () => {
  const { server } = await renderApp({ isOnline: false });

  server.errorStatus = null;
  await setOnline(true);

  expect(listLineColours()).toEqual(['red']);
});
