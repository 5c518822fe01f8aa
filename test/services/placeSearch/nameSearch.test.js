import { createPlace, createSearch, getNames } from './placeFixtures';

const AREAS = [
  "King's Cross",
  'Camden Town',
  "St John's Wood",
  'Brixton',
  'Whitechapel',
  'Hampstead',
  'Catford',
  'Bankside',
];
const STATIONS = [
  'Camden Road station',
  'Elephant & Castle station',
  'Bank station',
  "London King's Cross station",
];
const STREETS = [
  "King's Cross Road",
  "St. John's Wood Road",
  'St John Street',
  'Abbey Road',
  'Abbey Wood Road',
  'Brick Lane',
  'Camden Road',
  'Crécy Close',
  'Portobello Road',
  'Strand',
  'Strand on the Green',
  'Downing Street',
  'Tottenham Court Road',
  'Plough Way',
  'Witan Street',
  'Winchester Road',
  'Watford Way',
  'Bate Street',
  'Shoot-up Hill',
];

const searchPlaces = createSearch([
  ...STREETS.map((name) => createPlace('street', name)),
  ...STATIONS.map((name) => createPlace('station', name)),
  ...AREAS.map((name) => createPlace('area', name)),
]);

function findFirstName(query) {
  return searchPlaces(query)[0]?.name;
}

test.each([
  ['kings cross', "King's Cross"],
  [' KING’S  CROSS ', "King's Cross"],
  ['st. johns wood', "St John's Wood"],
  ['crecy', 'Crécy Close'],
  ['elephant and castle', 'Elephant & Castle station'],
  ['shoot up hill', 'Shoot-up Hill'],
])('ignores the case, accents and punctuation of %j', (query, expectedName) => {
  expect(findFirstName(query)).toBe(expectedName);
});

test.each([
  ['abbey rd', 'Abbey Road'],
  ['saint johns wood', "St John's Wood"],
  ['st john st', 'St John Street'],
  ['tottenham ct rd', 'Tottenham Court Road'],
  ['camden rd stn', 'Camden Road station'],
])('expands the abbreviations of %j', (query, expectedName) => {
  expect(findFirstName(query)).toBe(expectedName);
});

test.each([
  ['camdem town', 'Camden Town'],
  ['vamden town', 'Camden Town'],
  ['acmden twon', 'Camden Town'],
  ['rixton', 'Brixton'],
  ['abbbey rd', 'Abbey Road'],
  ['brick lame', 'Brick Lane'],
  ['portobelo', 'Portobello Road'],
  ['hamstea', 'Hampstead'],
  ['bricklane', 'Brick Lane'],
  ['brickblane', 'Brick Lane'],
  ['white chapel', 'Whitechapel'],
])('corrects the typo in %j', (query, expectedName) => {
  expect(findFirstName(query)).toBe(expectedName);
});

test.each([
  ['10 Downing Street, London', 'Downing Street'],
  ['Flat 2, 14b Brick Lane, London, UK', 'Brick Lane'],
  ['the strand', 'Strand'],
])('finds the street in the address %j', (query, expectedName) => {
  expect(findFirstName(query)).toBe(expectedName);
});

test('lists a place at every keystroke of its name', () => {
  const name = 'Tottenham Court Road';
  const prefixes = Array.from(name, (_, index) => name.slice(0, index + 1));

  expect(prefixes.filter((prefix) => !getNames(searchPlaces(prefix)).includes(name))).toEqual([]);
});

test.each([
  ['kings cross', ["King's Cross", "London King's Cross station", "King's Cross Road"]],
  ['camden', ['Camden Town', 'Camden Road station', 'Camden Road']],
  ['camden road', ['Camden Road', 'Camden Road station']],
  ['bank', ['Bank station', 'Bankside']],
])('ranks whole names, then whole words, and streets last, for %j', (query, expectedNames) => {
  expect(getNames(searchPlaces(query))).toEqual(expectedNames);
});

test('does not correct a query that matches as typed', () => {
  expect(getNames(searchPlaces('watford'))).toEqual(['Watford Way']);
});

test.each(['manchester', 'brighton', 'slough', 'wigan', 'bath', 'abbey road liverpool'])(
  'finds nothing for %j',
  (query) => {
    expect(searchPlaces(query)).toEqual([]);
  },
);
