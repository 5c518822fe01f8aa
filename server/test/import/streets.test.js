import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRuleKinds, ORDERS_PATH, setUpImporter, STREETS_PATH, ZONES_PATH } from './support/importer.js';
import { formatOrders, formatStreets, formatZones, parseLine, toWgs84 } from './support/inputs.js';

const { importSegments } = setUpImporter();

const PARKING_TAGS = {
  'parking:both': 'lane',
  'parking:both:fee': 'no',
  'parking:both:fee:conditional': 'yes @ (Mo-Fr 08:00-18:00)',
};

function importInputs({ streets = [{}], zones, orders }) {
  return importSegments({
    [STREETS_PATH]: formatStreets(streets),
    ...(zones && { [ZONES_PATH]: formatZones(zones) }),
    ...(orders && { [ORDERS_PATH]: formatOrders(orders) }),
  });
}

async function importFirstStreet(inputs) {
  return (await importInputs(inputs))['islington-street-1-1'];
}

for (const [name, inputs, expectedLengths] of [
  ['at a junction', { streets: [{ line: '0 0, 40 0, 100 0' }, { line: '40 0, 40 50' }] }, [40, 60]],
  ['nowhere at a bridge', { streets: [{}, { line: '40 -50, 40 50' }] }, [100]],
  ['just beyond a zone edge', { zones: [{ bounds: [-50, -50, 30, 50] }] }, [34, 66]],
  [
    'once between adjacent zones',
    { zones: [{ bounds: [-50, -50, 30, 50] }, { bounds: [30, -50, 150, 50] }] },
    [26, 74],
  ],
  ['nowhere if that would leave a sliver', { zones: [{ bounds: [-50, -50, 90, 50] }] }, [100]],
  [
    'nowhere along a zone edge',
    { streets: [{ line: '0 1, 30 -1, 60 1, 100 -1' }], zones: [{ bounds: [-50, 0, 150, 50] }] },
    [100],
  ],
]) {
  test(`splits a street ${name}`, async () => {
    const segments = Object.values(await importInputs(inputs)).filter(({ id }) => id.includes('-street-1-'));

    assert.deepEqual(
      segments.map((segment) => segment.length_metres),
      expectedLengths,
    );
  });
}

test('gives each borough its part of a street, and drops the part outside every borough', async () => {
  const segments = await importInputs({ streets: [{ line: '900 0, 3100 0' }] });

  assert.deepEqual(
    Object.values(segments).map((segment) => [segment.id, segment.length_metres]),
    [
      ['camden-street-1-1', 2000],
      ['islington-street-1-1', 100],
    ],
  );
});

for (const [name, inputs, expectedConfidence, expectedKinds] of [
  ['outside every zone', {}, 'none', []],
  ['in a zone', { zones: [{}] }, 'medium', ['permit:zone', 'unknown:zone_only']],
  ['in a zone with unparsed hours', { zones: [{ hours: 'See signs' }] }, 'low', ['unknown:zone_only']],
  [
    'in two zones',
    { zones: [{}, { hours: 'Sat 9am-1pm' }] },
    'medium',
    ['permit:zone', 'permit:zone', 'unknown:zone_only'],
  ],
  [
    'in a parsed and an unparsed zone',
    { zones: [{}, { hours: 'See signs' }] },
    'low',
    ['permit:zone', 'unknown:zone_only'],
  ],
  [
    'in a zone and an event zone',
    { zones: [{}, { hours: 'Event days only' }] },
    'medium',
    ['permit:zone', 'unknown:zone_only', 'unknown:event_day'],
  ],
  [
    'that is a trunk road in a zone',
    { streets: [{ highway: 'trunk' }], zones: [{}] },
    'low',
    ['unknown:red_route'],
  ],
  [
    'that TfL operates in a zone',
    { streets: [{ operator: 'Transport for London' }], zones: [{}] },
    'low',
    ['unknown:red_route'],
  ],
  [
    'that is a trunk road with a bay',
    { streets: [{ highway: 'trunk', ...PARKING_TAGS }], zones: [{}], orders: [{}] },
    'none',
    [],
  ],
  ['with OSM tags', { streets: [PARKING_TAGS] }, 'medium', ['paid']],
  [
    'with OSM tags on a trunk road',
    { streets: [{ highway: 'trunk', ...PARKING_TAGS }] },
    'medium',
    ['paid', 'unknown:red_route'],
  ],
  [
    'with OSM tags in a zone',
    { streets: [PARKING_TAGS], zones: [{}] },
    'medium',
    ['permit:zone', 'unknown:zone_only'],
  ],
  ['with OSM tags and a bay', { streets: [PARKING_TAGS], orders: [{}] }, 'none', []],
]) {
  test(`derives the rules of a street ${name}`, async () => {
    const street = await importFirstStreet(inputs);

    assert.deepEqual([street.confidence, listRuleKinds(street)], [expectedConfidence, expectedKinds]);
  });
}

for (const [name, rings] of Object.entries({
  'is not closed': ['-50 -50, 150 -50, 150 50, -50 50'],
  'crosses itself': ['-50 -200, -50 200, 500 -200, 500 200, -50 -200'],
  'has overlapping parts': [
    '-50 -50, 150 -50, 150 50, -50 50, -50 -50',
    '-60 -40, 160 -40, 160 40, -60 40, -60 -40',
  ],
})) {
  test(`applies a zone whose polygon ${name}`, async () => {
    const zones = JSON.parse(formatZones([{}]));
    zones.features[0].geometry = {
      type: 'MultiPolygon',
      coordinates: rings.map((ring) => [parseLine(ring).map(toWgs84)]),
    };

    const segments = await importSegments({ [ZONES_PATH]: JSON.stringify(zones) });

    assert.deepEqual(
      Object.values(segments).map((segment) => segment.zone_code),
      ['A'],
    );
  });
}

test('takes the code of the smallest of overlapping zones', async () => {
  const street = await importFirstStreet({ zones: [{}, { code: 'B', bounds: [-20, -20, 120, 20] }] });

  assert.equal(street.zone_code, 'B');
});

test('names the council as a source only where its data applies', async () => {
  const segments = await importInputs({ streets: [PARKING_TAGS], zones: [{ bounds: [-50, -50, 30, 50] }] });

  assert.deepEqual(
    Object.values(segments).map((segment) => segment.sources),
    [['council_order', 'osm'], ['osm']],
  );
});

test('credits a bay to its own street, and not to a nearer side street', async () => {
  const segments = await importInputs({
    streets: [{}, { name: 'Kiln Street', line: '0 0, 0 50' }],
    zones: [{}],
    orders: [{ line: '1 6, 7 6' }],
  });

  const streets = [segments['islington-street-1-1'], segments['islington-street-2-1']];
  assert.deepEqual(
    streets.map((street) => [street.has_kerb_data, street.coverage_confidence]),
    [
      [true, 'high'],
      [false, 'medium'],
    ],
  );
});

test('takes a way that two OSM files share from the newer file', async () => {
  const files = {
    [STREETS_PATH]: { retrieved_on: '2026-01-01' },
    'osm/update.json': { retrieved_on: '2026-06-01' },
  };

  const segments = await importSegments({
    'manifest.json': JSON.stringify({ files }),
    'osm/update.json': formatStreets([{ name: 'New Mill Road' }]),
  });

  assert.deepEqual(
    Object.values(segments).map((segment) => [segment.street_name, segment.last_verified]),
    [['New Mill Road', '2026-06-01']],
  );
});
