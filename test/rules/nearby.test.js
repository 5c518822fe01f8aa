import { NO_PERMITS } from '../../src/rules/exemptions';
import { findNearbySegments } from '../../src/rules/nearby';
import { isParkingAllowed } from '../../src/rules/ruleKinds';
import { METRES_PER_DEGREE_LATITUDE } from '../../src/utils/geometry';
import { BAY_POSITION, createLine } from '../support/segments';
import { CA_N_PERMIT, createBay, createStay, SHARED_USE, TUESDAY_AT_10 } from './support/fixtures';

function createBayAt(distanceMetres, rule = SHARED_USE, fields = {}) {
  const lat = BAY_POSITION.lat + distanceMetres / METRES_PER_DEGREE_LATITUDE;
  const geometry = createLine({ ...BAY_POSITION, lat });
  return { ...createBay(rule), street_name: `Street ${distanceMetres}`, geometry, ...fields };
}

function listDistances(segments, queryFields) {
  const query = { now: TUESDAY_AT_10, stay: null, permits: NO_PERMITS, ...queryFields };
  const results = findNearbySegments(segments, {
    origin: BAY_POSITION,
    query,
    isStatusIncluded: isParkingAllowed,
  });
  return results.map(({ distanceMetres }) => Math.round(distanceMetres));
}

test('lists free and paid bays, nearest first', () => {
  expect(listDistances([createBayAt(399), createBayAt(20, { kind: 'free' }), createBayAt(100)])).toEqual([
    20, 100, 399,
  ]);
});

test.each([
  ['over 400 m away', createBayAt(401)],
  ['for permit holders', createBayAt(10, { kind: 'permit' })],
  ['of low confidence', createBayAt(10, { kind: 'free' }, { confidence: 'low' })],
  ['whose kerbs have their own records', createBayAt(10, { kind: 'free' }, { has_kerb_data: true })],
])('leaves out a segment %s', (_name, segment) => {
  expect(listDistances([segment])).toEqual([]);
});

test('includes a bay that the permit of the driver covers', () => {
  const bay = createBayAt(10, { kind: 'permit', permit_zone: 'CA-N' });

  expect(listDistances([bay], { permits: CA_N_PERMIT })).toEqual([10]);
});

test('leaves out a bay whose maximum stay is shorter than the stay', () => {
  const stay = createStay('2027-01-12T10:00Z', '2027-01-12T13:00Z');

  expect(listDistances([createBayAt(10), createBayAt(50, { kind: 'paid' })], { stay })).toEqual([50]);
});

describe('on one street', () => {
  const fields = { street_name: 'Murray Street' };

  test('lists only the nearest of the bays with equal rules', () => {
    expect(listDistances([createBayAt(60, SHARED_USE, fields), createBayAt(30, SHARED_USE, fields)])).toEqual(
      [30],
    );
  });

  test('lists a further bay that stays free for longer', () => {
    const bays = [
      createBayAt(30, { kind: 'permit', days: [6] }, fields),
      createBayAt(60, { kind: 'permit' }, fields),
    ];

    expect(listDistances(bays, { now: new Date('2027-01-15T20:00Z') })).toEqual([30, 60]);
  });
});

test('keeps the 20 nearest', () => {
  const distances = Array.from({ length: 30 }, (_, index) => (index + 1) * 10);
  const bays = distances.map((distanceMetres) => createBayAt(distanceMetres)).reverse();

  expect(listDistances(bays)).toEqual(distances.slice(0, 20));
});
