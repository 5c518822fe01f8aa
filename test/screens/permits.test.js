import { screen } from '@testing-library/react-native';
import { createBorough } from '../support/boroughs';
import {
  listLineColours,
  openTab,
  parkCar,
  pressButton,
  renderApp,
  setSwitch,
  tapMap,
} from '../support/renderApp';
import { createRule } from '../support/segments';

const BOROUGHS = [createBorough(), createBorough({ id: 'hackney', name: 'Hackney' })];

async function editPermits(makeChanges) {
  await openTab('Settings');
  await pressButton(/^My permits/);
  await makeChanges();
  await pressButton('Back');
  await openTab('Map');
}

function addPermit(boroughName) {
  return editPermits(async () => {
    await pressButton(/^Add a resident permit/);
    await pressButton(`${boroughName}, 2 zones`);
    await pressButton('CA-N');
  });
}

test('turns a bay that names the permit green, with the reason', async () => {
  await renderApp({ boroughs: BOROUGHS });

  await addPermit('Camden');
  expect(listLineColours()).toEqual(['green']);
  await tapMap();

  expect(screen.getByText('Your CA-N permit is valid here')).toBeOnTheScreen();
});

test('ignores the same code from another borough', async () => {
  await renderApp({ boroughs: BOROUGHS });

  await addPermit('Hackney');

  expect(listLineColours()).toEqual(['red']);
});

test('adds a permit offline', async () => {
  await renderApp({ boroughs: BOROUGHS });
  await renderApp({ isOnline: false });

  await addPermit('Camden');

  expect(listLineColours()).toEqual(['green']);
});

test('keeps a permit through a restart', async () => {
  await renderApp({ boroughs: BOROUGHS });
  await addPermit('Camden');

  await renderApp();

  expect(listLineColours()).toEqual(['green']);
});

test('starts the reminder when the permit that covered the spot is removed', async () => {
  const { notifications } = await renderApp({ boroughs: BOROUGHS });
  await addPermit('Camden');
  await parkCar();
  expect(notifications.reminders).toEqual([]);

  await editPermits(() => pressButton('Remove Camden CA-N permit'));

  expect(notifications.reminders).toMatchObject([{ title: 'Move your car by 16:20' }]);
});

test.each([
  ['Blue Badge', 'disabled'],
  ['Electric vehicle', 'ev'],
])('%s turns a bay of kind %s green', async (switchName, kind) => {
  await renderApp({ rules: [createRule({ kind })] });

  await editPermits(() => setSwitch(switchName, true));

  expect(listLineColours()).toEqual(['green']);
});

test('states the maximum stay that still applies to a Blue Badge', async () => {
  await renderApp({ rules: [createRule({ kind: 'disabled', max_stay_min: 180 })] });
  await editPermits(() => setSwitch('Blue Badge', true));

  await tapMap();

  expect(screen.getByText('Your Blue Badge is valid here, for up to 3 hours')).toBeOnTheScreen();
});
