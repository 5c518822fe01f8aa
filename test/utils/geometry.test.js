import {
  findNearestPoint,
  getBoundsAround,
  getDistanceMetres,
  getLineCentre,
  isLineInBounds,
} from '../../src/utils/geometry';

const CORNER_LINE = {
  coordinates: [
    [0, 51.5],
    [0.002, 51.5],
    [0.002, 51.501],
  ],
};

function matchPosition(lat, lng) {
  return { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) };
}

test.each([
  ['north', { lat: 51.51, lng: 0 }, 1113],
  ['east', { lat: 51.5, lng: 0.01 }, 694],
])(
  'measures 0.01 degrees %s to within 5 m of the distance on the ellipsoid',
  (_direction, position, expectedMetres) => {
    expect(getDistanceMetres({ lat: 51.5, lng: 0 }, position)).toBeCloseTo(expectedMetres, -1);
  },
);

test.each([
  ['beside the first edge', { lat: 51.4999, lng: 0.001 }, matchPosition(51.5, 0.001)],
  ['beside the second edge', { lat: 51.5005, lng: 0.003 }, matchPosition(51.5005, 0.002)],
  ['beyond the start', { lat: 51.5, lng: -0.001 }, matchPosition(51.5, 0)],
])('finds the nearest point to a position %s', (_name, position, expectedPoint) => {
  expect(findNearestPoint(CORNER_LINE, position).point).toEqual(expectedPoint);
});

test('finds the nearest point on a line of zero length', () => {
  const line = {
    coordinates: [
      [0, 51.5],
      [0, 51.5],
    ],
  };

  expect(findNearestPoint(line, { lat: 51.501, lng: 0 })).toEqual({
    point: { lat: 51.5, lng: 0 },
    distanceMetres: expect.closeTo(111, 0),
  });
});

test('puts the centre of a bent line on the line', () => {
  expect(getLineCentre(CORNER_LINE)).toEqual(matchPosition(51.5, 0.001));
});

test.each([
  ['crosses them with no vertex inside', { lat: 51.5, lng: 0.001 }, true],
  ['ends 9 m from their centre', { lat: 51.5, lng: -0.00013 }, true],
  ['ends 11 m from their centre', { lat: 51.5, lng: -0.00016 }, false],
])('tests bounds of radius 10 m against a line that %s', (_name, centre, isExpected) => {
  expect(isLineInBounds(CORNER_LINE, getBoundsAround(centre, 10))).toBe(isExpected);
});
