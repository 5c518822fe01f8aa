import { screen } from '@testing-library/react-native';
import { chooseOption, pressButton, renderApp, SHARED_BAY_RULE } from '../support/renderApp';
import { createLine, createRule, createSegment } from '../support/segments';

function createBay(streetName, lat, rule) {
  return createSegment({
    id: streetName,
    street_name: streetName,
    geometry: createLine({ lat, lng: -0.1326 }),
    rules: [rule],
  });
}

const SEGMENTS = [
  createBay('Agar Grove', 51.545, createRule({ kind: 'permit', start_time: '10:00', end_time: '12:00' })),
  createBay('Camden Mews', 51.5438, createRule({ kind: 'permit' })),
  createBay('Murray Street', 51.544, SHARED_BAY_RULE),
];

function listRowLabels() {
  return screen.queryAllByRole('button', { name: /min walk$/ }).map((row) => row.props.accessibilityLabel);
}

async function openNearby(options) {
  await renderApp({ segments: SEGMENTS, ...options });
  await pressButton('Nearby parking');
}

test('lists where the driver may park, nearest first, with distance, time limit and cost', async () => {
  await openNearby();

  expect(listRowLabels()).toEqual([
    'Murray Street, £4.83–£11.30 an hour\nStay until 16:20, about 60 metres, 1 min walk',
    'Agar Grove, Free until Wed 10:00, about 200 metres, 3 min walk',
  ]);
});

test('says that it knows rules, not empty spaces', async () => {
  await openNearby();

  expect(screen.getByText(/not which spaces are empty/)).toBeOnTheScreen();
});

test('leaves out a bay whose maximum stay is shorter than the planned stay', async () => {
  await renderApp({ segments: SEGMENTS });
  await pressButton(/^Plan a stay/);
  await chooseOption('4 h');
  await pressButton('Show 14:20–18:20');

  await pressButton('Nearby parking');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Agar Grove/)]);
});

test('reads out restricted kerbs too, for a screen reader', async () => {
  await openNearby();

  await chooseOption('Every kerb');

  expect(listRowLabels()[0]).toMatch(/^Camden Mews, Permit only until 18:30/);
});

test('opens a row’s sheet, and returns to the list when that closes', async () => {
  await openNearby();

  await pressButton(/^Murray Street/);
  expect(screen.getByText('Pay or permit until 18:30')).toBeOnTheScreen();
  await pressButton('Close');

  expect(listRowLabels()).toHaveLength(2);
});

test.each([
  ['Nowhere we’re sure of', { segments: [] }],
  ['Couldn’t load parking rules', { errorStatus: 500 }],
  ['You’re offline', { isOnline: false }],
])('shows "%s" in place of an empty list', async (expectedText, options) => {
  await openNearby(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
