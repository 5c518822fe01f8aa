import { screen } from '@testing-library/react-native';
import { CENTRAL_LONDON } from '../../src/utils/london';
import { createBorough, createOutline } from '../support/boroughs';
import { enterText, getMapCentre, openTab, pressButton, renderApp } from '../support/renderApp';
import { BAY_POSITION } from '../support/segments';

const WESTMINSTER = createBorough({
  id: 'westminster',
  name: 'Westminster',
  coverage_pct: null,
  segments_total: 0,
  segments_mapped: 0,
  outline: createOutline(CENTRAL_LONDON),
});

const STREETS = [
  { street_name: 'Abbot’s Place', confidence: 'low', segment_id: 'camden-street-1', lat: 51.54, lng: -0.19 },
  { street_name: 'Murray Street', confidence: 'high', segment_id: 'camden-bay-1', ...BAY_POSITION },
];

async function openCoverage(options) {
  const context = await renderApp({
    boroughs: [WESTMINSTER, createBorough()],
    streets: { camden: STREETS },
    ...options,
  });
  await openTab('Coverage');
  return context;
}

test('acceptance check 10: shows 80% for the device’s borough, with 800 of 1,000 mapped', async () => {
  await openCoverage();

  expect(screen.getByText('80%')).toBeOnTheScreen();
  expect(screen.getByText('800 of 1,000 street sections · updated 3 Sep')).toBeOnTheScreen();
});

test('shows the counts alone where the street network is incomplete', async () => {
  await openCoverage({ boroughs: [createBorough({ coverage_pct: null })] });

  expect(screen.getByText('620')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('defaults to the borough of central London when location is denied', async () => {
  await openCoverage({ location: { status: 'denied' }, boroughs: [createBorough(), WESTMINSTER] });

  expect(screen.getByRole('button', { name: 'Change borough. Westminster' })).toBeOnTheScreen();
});

test('says that a chosen borough has no data', async () => {
  await openCoverage();

  await pressButton(/^Change borough/);
  await pressButton(/^Westminster/);

  expect(screen.getByText(/^We don’t have parking rules for Westminster/)).toBeOnTheScreen();
});

test('filters the streets, ignoring case and apostrophes', async () => {
  await openCoverage();

  await enterText('Filter streets', 'ABBOTS');

  expect(screen.getByRole('button', { name: 'Abbot’s Place, confidence: Low' })).toBeOnTheScreen();
  expect(screen.queryByText('Murray Street')).toBeNull();
});

test('says when no street matches', async () => {
  await openCoverage();

  await enterText('Filter streets', 'Penny Lane');

  expect(screen.getByText('No streets match')).toBeOnTheScreen();
});

test('opens a street on the map with its sheet', async () => {
  await openCoverage({ location: { position: { lat: 51.551, lng: -0.14 } } });

  await pressButton(/^Murray Street/);

  expect(getMapCentre()).toEqual(BAY_POSITION);
  expect(screen.getByText('Pay or permit until 18:30')).toBeOnTheScreen();
});

test('retries after a failure', async () => {
  const { server } = await openCoverage({ errorStatus: 500 });

  server.errorStatus = null;
  await pressButton('Try again');

  expect(screen.getByText('80%')).toBeOnTheScreen();
});

test('shows the stored figures offline', async () => {
  await openCoverage();

  await openCoverage({ isOnline: false });

  expect(screen.getByText('80%')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
