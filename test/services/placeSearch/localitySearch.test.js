import { createPlace, createSearch, getNames } from './placeFixtures';

const BARNET = { boroughs: ['Barnet'], position: [-0.2, 51.65] };
const WIMBLEDON = { boroughs: ['Merton'], position: [-0.22, 51.42] };

const searchPlaces = createSearch([
  createPlace('borough', 'Barnet', BARNET),
  createPlace('borough', 'Camden'),
  createPlace('area', 'Wimbledon', WIMBLEDON),
  createPlace('district', 'SW19', WIMBLEDON),
  createPlace('street', 'High Street', BARNET),
  createPlace('street', 'High Street', WIMBLEDON),
  createPlace('street', 'Hugh Street', BARNET),
  createPlace('street', 'Barnes Avenue', { boroughs: ['Richmond upon Thames'] }),
  createPlace('street', 'Abbey Road', { boroughs: ['Westminster', 'Camden'] }),
  createPlace('street', 'Church Road', { ...WIMBLEDON, district: 'SW19' }),
  createPlace('street', 'Church Road', { boroughs: ['Merton'], position: [-0.17, 51.39], district: 'CR4' }),
]);

test.each([
  ['high street barnet', 'Barnet'],
  ['High St, Barnet, London', 'Barnet'],
  ['high street barn', 'Barnet'],
  ['hihg street barnet', 'Barnet'],
  ['high street wimbledon', 'Merton'],
  ['high street wimbeldon', 'Merton'],
  ['high st sw19', 'Merton'],
])('narrows %j to the street in that locality', (query, expectedArea) => {
  expect(searchPlaces(query)).toMatchObject([{ name: 'High Street', area: expectedArea }]);
});

test.each(['high street', 'high street sw'])('lists each street for %j, the most central first', (query) => {
  expect(searchPlaces(query).map(({ area }) => area)).toEqual(['Merton', 'Barnet']);
});

test('finds a street by any borough that it runs through', () => {
  expect(searchPlaces('abbey road camden')).toMatchObject([{ name: 'Abbey Road', area: 'Westminster' }]);
});

test('shows the postal district of streets that share a name and a borough', () => {
  expect(getNames(searchPlaces('church road'))).toEqual(['Church Road, SW19', 'Church Road, CR4']);
});

test('returns the locality, uncorrected, when it has no such street', () => {
  expect(getNames(searchPlaces('avenue barnet'))).toEqual(['Barnet']);
});
