import { findBoroughAt, isInLondon } from '../../src/utils/london';

const TRIANGLE = [
  [-0.2, 51.5],
  [-0.1, 51.5],
  [-0.1, 51.6],
  [-0.2, 51.5],
];
const BOROUGH = { id: 'camden', outline: { type: 'MultiPolygon', coordinates: [[TRIANGLE]] } };

test.each([
  ['Heathrow', { lat: 51.47, lng: -0.49 }, true],
  ['Upminster', { lat: 51.56, lng: 0.26 }, true],
  ['Brighton', { lat: 50.82, lng: -0.14 }, false],
  ['Reading', { lat: 51.45, lng: -0.97 }, false],
])('tests whether %s is in London', (_name, position, isExpected) => {
  expect(isInLondon(position)).toBe(isExpected);
});

test.each([
  [{ lat: 51.52, lng: -0.12 }, 'camden'],
  [{ lat: 51.58, lng: -0.18 }, undefined],
])('finds the borough whose outline contains %j', (position, expectedId) => {
  expect(findBoroughAt([BOROUGH], position)?.id).toBe(expectedId);
});
