import { createPlace, createSearch, getNames } from './placeFixtures';

const DISTRICTS = ['E10', 'E1W', 'E1', 'N1', 'N11', 'NW1', 'SE1', 'W10', 'W1', 'W1D'];
const POSTCODES = ['E1 7PB', 'E10 5NP', 'N1 1AD', 'N1 1AA', 'N11 1AA', 'NW1 9BS', 'SE1 7PB', 'W1D 1AA'];

const searchPlaces = createSearch([
  createPlace('postcode', 'NW1 9BR', { position: [-0.132598, 51.543613] }),
  createPlace('postcode', 'N1 1AB', { boroughs: ['Islington'] }),
  createPlace('street', 'Murray Street'),
  ...POSTCODES.map((name) => createPlace('postcode', name)),
  ...DISTRICTS.map((name) => createPlace('district', name)),
]);

test.each([
  'NW1 9BR',
  'nw19br',
  'NW1  9BR ',
  'nw1-9br',
  'NW19 BR',
  'n w1 9br',
  'NW1\u00a09BR\n',
  '12 Murray Street, London NW1 9BR, UK',
])('resolves %j to one postcode', (query) => {
  expect(searchPlaces(query)).toEqual([
    {
      id: expect.any(String),
      name: 'NW1 9BR',
      type: 'postcode',
      area: 'Camden',
      lat: 51.54361,
      lng: -0.1326,
    },
  ]);
});

test.each([
  ['nw', ['NW1']],
  ['nw1', ['NW1', 'NW1 9BR', 'NW1 9BS']],
  ['nw1 9b', ['NW1 9BR', 'NW1 9BS']],
  ['N1 1', ['N1 1AA', 'N1 1AB', 'N1 1AD']],
  ['N11', ['N11', 'N11 1AA', 'N1 1AA', 'N1 1AB', 'N1 1AD']],
  ['N11 1', ['N11 1AA']],
  ['n11aa', ['N1 1AA']],
  ['n111aa', ['N11 1AA']],
  ['e1', ['E1', 'E1W', 'E10', 'E1 7PB']],
  ['w1', ['W1', 'W1D', 'W10']],
  ['s e1 7pb', ['SE1 7PB']],
])('lists the districts and postcodes that start with %j', (query, expectedNames) => {
  expect(getNames(searchPlaces(query))).toEqual(expectedNames);
});

test.each([
  'WD17 1AA',
  'WD1 1AA',
  'M1 1AA',
  'BN1 1AA',
  'B N1 1AA',
  'NW1 9BT',
  'NW1 9BRX',
  'm1',
  'Murray Street M4 6HS',
])('does not correct %j to a London place', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});
