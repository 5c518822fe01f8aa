import { screen } from '@testing-library/react-native';
import { resumeApp } from '../support/device';
import {
  chooseOption,
  getTuesdayAt,
  listLineColours,
  openTab,
  parkCar,
  pressButton,
  renderApp,
  tapMap,
} from '../support/renderApp';

async function planStay(...optionNames) {
  await pressButton(/^Plan a stay/);
  for (const name of optionNames) {
    await chooseOption(name);
  }
  await pressButton(/^Show .*–/);
}

test('colours the map for the stay and names it on the chip', async () => {
  await renderApp({ time: getTuesdayAt('10:00') });

  await planStay('Sat');

  expect(listLineColours()).toEqual(['green']);
  expect(screen.getByText('Sat 10:00 · 2 h')).toBeOnTheScreen();
});

test('returns to now in one tap', async () => {
  await renderApp();
  await planStay('Sat');

  await pressButton('Back to now');

  expect(listLineColours()).toEqual(['red']);
});

test('returns to now when the driver comes back to the app much later', async () => {
  await renderApp({ time: getTuesdayAt('06:00') });
  await planStay('Sat');

  await resumeApp(getTuesdayAt('09:00'));

  expect(listLineColours()).toEqual(['red']);
});

test('moves a stay whose start has passed to the present', async () => {
  await renderApp({ time: getTuesdayAt('06:25') });
  await planStay('2 h');

  await resumeApp(getTuesdayAt('06:45'));

  expect(screen.getByText('06:45 · 2 h')).toBeOnTheScreen();
  expect(listLineColours()).toEqual(['red']);
});

test('returns to now on parking', async () => {
  await renderApp();
  await planStay('Sat');

  await parkCar();
  await openTab('Map');

  expect(listLineColours()).toEqual(['red']);
});

test('says what happens during the stay and what it costs', async () => {
  await renderApp({ time: getTuesdayAt('17:30') });
  await planStay('More', '3 h');

  await tapMap();

  expect(screen.getByText('Pay until 18:30, then free')).toBeOnTheScreen();
  expect(screen.getByText('About £4.83–£11.30 for your stay')).toBeOnTheScreen();
});

test('gives the maximum stay as the reason for a restriction', async () => {
  await renderApp({ time: getTuesdayAt('10:00') });
  await planStay('More', '3 h');

  await tapMap();

  expect(screen.getByText('Your stay exceeds the max stay of 2 hours')).toBeOnTheScreen();
});

test('plans from Friday evening to Monday morning', async () => {
  await renderApp({ time: getTuesdayAt('19:00') });
  await pressButton(/^Plan a stay/);

  await chooseOption('Fri');
  await chooseOption('More');
  await chooseOption('Overnight');
  await chooseOption('Mon', 'Leaving day');
  await pressButton('Show Fri 19:00–Mon 08:00');

  expect(listLineColours()).toEqual(['green']);
});

test('does not offer an arrival in the past', async () => {
  await renderApp();

  await pressButton(/^Plan a stay/);

  expect(screen.getByRole('button', { name: 'Arrive 15 min earlier' })).toBeDisabled();
});

test('parks at the real time, whatever the plan', async () => {
  await renderApp();
  await planStay('Sat');

  await parkCar();

  expect(screen.getByText('Move by 16:20')).toBeOnTheScreen();
});
