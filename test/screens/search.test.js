import { screen } from '@testing-library/react-native';
import { setOnline } from '../support/device';
import { enterText, getMapCentre, listLineColours, pressButton, renderApp } from '../support/renderApp';

const POSTCODE_POSITION = { lat: 51.543613, lng: -0.132598 };

async function searchFor(query) {
  await pressButton(/^Search\./);
  await enterText('Street, place or postcode', query);
}

async function selectPlace(name) {
  await searchFor(name);
  await pressButton(new RegExp(`^${name},`));
}

function listRecentLabels() {
  return screen
    .queryAllByRole('button', { name: / · / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('acceptance check 5: moves the map to a London postcode, marks it and loads its rules', async () => {
  await renderApp({ location: { status: 'denied' } });

  await selectPlace('NW1 9BR');

  expect(getMapCentre()).toEqual(POSTCODE_POSITION);
  expect(screen.getByLabelText('NW1 9BR')).toBeOnTheScreen();
  expect(listLineColours()).toEqual(['red']);
});

test('acceptance check 5: says that a postcode elsewhere is outside coverage', async () => {
  await renderApp();

  await searchFor('M1 1AE');

  expect(screen.getByText('Outside coverage')).toBeOnTheScreen();
});

test('removes the mark when the search is cleared', async () => {
  await renderApp();
  await selectPlace('Brixton');

  await pressButton('Clear search');

  expect(screen.queryByLabelText('Brixton')).toBeNull();
});

test('does not touch the place index before Search opens', async () => {
  const searchPlaces = jest.fn();

  await renderApp({ searchPlaces });

  expect(searchPlaces).not.toHaveBeenCalled();
});

test('keeps the ten latest searches, newest first', async () => {
  const searchPlaces = (name) => [{ id: name, name, type: 'street', area: 'Camden', ...POSTCODE_POSITION }];
  await renderApp({ searchPlaces });
  for (const name of 'ABCDEFGHIJK') {
    await selectPlace(name);
  }

  await pressButton(/^Search\./);

  expect(listRecentLabels()).toEqual([...'KJIHGFEDCB']);
});

test('lists a repeated search once', async () => {
  await renderApp();
  for (const name of ['Brixton', 'NW1 9BR', 'Brixton']) {
    await selectPlace(name);
  }

  await pressButton(/^Search\./);

  expect(listRecentLabels()).toEqual(['Brixton', 'NW1 9BR']);
});

test('clears the recent searches', async () => {
  await renderApp();
  await selectPlace('Brixton');
  await pressButton(/^Search\./);

  await pressButton('Clear');

  expect(listRecentLabels()).toEqual([]);
});

test('disables the field offline, and keeps recent searches usable', async () => {
  await renderApp();
  await selectPlace('NW1 9BR');
  await selectPlace('Brixton');
  await setOnline(false);

  await pressButton(/^Search\./);
  expect(screen.getByLabelText('Search needs a connection')).toBeDisabled();
  await pressButton(/^NW1 9BR,/);

  expect(getMapCentre()).toEqual(POSTCODE_POSITION);
});

test('offers a restart after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function searchPlaces() {
    throw new Error('format_version 0 is not supported');
  }
  await renderApp({ searchPlaces });
  await searchFor('camden');

  await pressButton('Restart');

  expect(listLineColours()).toEqual(['red']);
  consoleError.mockRestore();
});
