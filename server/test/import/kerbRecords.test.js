import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BAYS_PATH, listRuleKinds, ORDERS_PATH, setUpImporter, ZONES_PATH } from './support/importer.js';
import { formatCamdenBays, formatOrders, formatSuspensions, formatZones } from './support/inputs.js';

const { importSegments, runImport } = setUpImporter();

const CONFLICT = ['hours_conflict'];
const SATURDAY_TOO = 'Mon-Sat 8am-6pm';
const EVENT_HOURS = 'Mon-Fri 8am-6pm, event days 8am-8pm';
const DISTANT_BOUNDS = [600, 600, 700, 700];
const SINGLE_YELLOW = { restriction: 'No waiting Mon-Sat 7am-7pm' };

function listUnknownSubtypes(segment) {
  return segment.rules.filter((rule) => rule.kind === 'unknown').map((rule) => rule.subtype);
}

for (const [name, order, zones, expectedSubtypes] of [
  ["has its zone's hours", {}, [{}], []],
  ['has longer hours than its zone', {}, [{ hours: 'Mon-Fri 10am-12 noon' }], []],
  ["lacks one of its zone's days", {}, [{ hours: SATURDAY_TOO }], CONFLICT],
  ['ends before its zone', {}, [{ hours: 'Mon-Fri 8am-6.30pm' }], CONFLICT],
  [
    'covers Monday morning from Sunday night',
    { restriction: 'No waiting 8pm-8am' },
    [{ hours: 'Mon 6am-8am' }],
    [],
  ],
  ['already has unstated hours', { restriction: 'Loading bay Mon-Fri 8am-10am' }, [{}], ['unstated_hours']],
  ['is in a zone with unparsed hours', {}, [{ hours: 'See signs' }], CONFLICT],
  ['is in a zone that publishes no hours', {}, [{ hours: null }], []],
  ['is in two zones and names neither', {}, [{}, { code: 'B', hours: SATURDAY_TOO }], CONFLICT],
  ['is in two zones and names the shorter', { zone_code: 'A' }, [{}, { code: 'B', hours: SATURDAY_TOO }], []],
  [
    'is in the shorter part of a zone',
    { zone_code: 'A' },
    [{}, { hours: SATURDAY_TOO, bounds: [42, 0, 99, 99] }],
    [],
  ],
  [
    'is outside the longer zone that it names',
    { zone_code: 'B' },
    [{}, { code: 'B', hours: SATURDAY_TOO, bounds: DISTANT_BOUNDS }],
    CONFLICT,
  ],
  ['is in a zone with event days', {}, [{ hours: EVENT_HOURS }], ['event_day']],
  [
    'reaches into a zone with event days',
    {},
    [{ hours: EVENT_HOURS, bounds: [35, 0, 99, 99] }],
    ['event_day'],
  ],
  [
    'is under a separate event zone',
    { zone_code: 'A' },
    [{}, { code: 'E', hours: 'Event days only' }],
    ['event_day'],
  ],
  [
    'names an event zone that has no polygon',
    { zone_code: 'E' },
    [{}, { code: 'E', hours: EVENT_HOURS, bounds: null }],
    ['event_day'],
  ],
  [
    "repeats its zone's event days",
    { restriction: `Permit holders only ${EVENT_HOURS}` },
    [{ hours: EVENT_HOURS }],
    ['event_day'],
  ],
]) {
  test(`derives the unknown rules of a record that ${name}`, async () => {
    const segments = await importSegments({
      [ORDERS_PATH]: formatOrders([order]),
      [ZONES_PATH]: formatZones(zones),
    });

    const segment = segments['islington-order-1'];
    assert.deepEqual([segment.confidence, listUnknownSubtypes(segment)], ['high', expectedSubtypes]);
  });
}

for (const [name, orders, expectedSubtypes] of [
  ['share kerb', [{}, { ...SINGLE_YELLOW, line: '30 4, 60 4' }], CONFLICT],
  [
    "are a bay's outline and a line at its kerb",
    [{ line: '10 4, 10 2, 40 2, 40 4' }, SINGLE_YELLOW],
    CONFLICT,
  ],
  [
    'are an end-on bay and a line at its kerb',
    [{ line: '10 4, 10 -1, 40 -1, 40 4' }, SINGLE_YELLOW],
    CONFLICT,
  ],
  ['share all of a very short record', [{}, { ...SINGLE_YELLOW, line: '20 4, 21.5 4' }], CONFLICT],
  ['share kerb when one is unparsed', [{}, { restriction: 'See signs' }], CONFLICT],
  ['will share kerb', [{}, { ...SINGLE_YELLOW, date_from: '2100-01-01' }], CONFLICT],
  [
    'share kerb when one has reversed dates',
    [{}, { ...SINGLE_YELLOW, date_from: '2021-01-01', date_to: '2020-01-01' }],
    CONFLICT,
  ],
  ['share kerb with equal rules', [{}, { line: '30 4, 60 4' }], []],
  ['touch end to end', [{}, { ...SINGLE_YELLOW, line: '40 4, 60 4' }], []],
  [
    'are on opposite kerbs',
    [{ line: '10 3, 10 1, 40 1, 40 3' }, { ...SINGLE_YELLOW, line: '10 -2, 40 -2' }],
    [],
  ],
  ['succeed each other', [{ date_to: '2099-12-31' }, { ...SINGLE_YELLOW, date_from: '2100-01-01' }], []],
  ['shared kerb only in the past', [{}, { ...SINGLE_YELLOW, date_to: '2020-01-01' }], []],
]) {
  test(`derives the unknown rules of two records that ${name}`, async () => {
    const segments = await importSegments({ [ORDERS_PATH]: formatOrders(orders) });

    const records = [segments['islington-order-1'], segments['islington-order-2']];
    assert.deepEqual(records.map(listUnknownSubtypes), [expectedSubtypes, expectedSubtypes]);
  });
}

test('keeps different records that share an id, and drops an exact duplicate', async () => {
  const orders = [{ pm_id: 7 }, { pm_id: 7 }, { pm_id: 7, line: '60 4, 90 4' }];

  const segments = await importSegments({ [ORDERS_PATH]: formatOrders(orders) });

  assert.deepEqual(Object.keys(segments), [
    'islington-order-7',
    'islington-order-7-part-2',
    'islington-street-1-1',
  ]);
});

test("stores a record's text as text", async () => {
  const streetName = "King's Road'); DROP TABLE segments; --";

  const segments = await importSegments({ [ORDERS_PATH]: formatOrders([{ street_name: streetName }]) });

  assert.equal(segments['islington-order-1'].street_name, streetName);
});

function createCamdenFiles(spaces) {
  return {
    [BAYS_PATH]: formatCamdenBays([
      { line: '1100 4, 1100 2, 1120 2, 1120 4' },
      { line: '1120 4, 1120 2, 1140 2, 1140 4' },
    ]),
    'council/camden/suspensions.json': formatSuspensions(spaces),
  };
}

for (const [name, spaces] of Object.entries({
  'its position, whatever bay its id names': [{ space_identifier: '1001', bounds: [1120, 2, 1125, 4] }],
  'its id, if it has no position': [{ space_identifier: '2001', bounds: null }],
  'several spaces, once': [{ bounds: [1120, 2, 1125, 4] }, { bounds: [1125, 2, 1130, 4] }],
})) {
  test(`adds a suspension to the bay of ${name}`, async () => {
    const segments = await importSegments(createCamdenFiles(spaces));

    const bays = [segments['camden-bay-1'], segments['camden-bay-2']];
    assert.deepEqual(bays.map(listRuleKinds), [['permit'], ['permit', 'reserved:suspension']]);
  });
}

test('counts a suspension far from every bay as skipped', async () => {
  const { tallies } = await runImport(createCamdenFiles([{ bounds: [1500, 2, 1505, 4] }]));

  assert.deepEqual([...tallies.at(-1).skipReasons], [['no matching bay', 1]]);
});
