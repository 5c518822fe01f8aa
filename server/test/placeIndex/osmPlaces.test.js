import assert from 'node:assert/strict';
import path from 'node:path';
import test from 'node:test';
import { readOsmPlaces } from '../../src/placeIndex/osmPlaces.js';
import { BOROUGHS, createSourceDirectory, createWay } from './sourceFixtures.js';

function createNode(tags, lon = -0.14) {
  return { type: 'node', id: 1, tags, lon, lat: 51.54 };
}

async function readPlaces(testContext, elements) {
  const directory = await createSourceDirectory(testContext, { 'osm.json': JSON.stringify({ elements }) });
  return readOsmPlaces([path.join(directory, 'osm.json')], BOROUGHS);
}

async function readLabels(testContext, elements) {
  const places = await readPlaces(testContext, elements);
  return places.map(({ type, name, boroughs }) => `${type}: ${name} (${boroughs.join(', ')})`);
}

test('joins the ways of a street across gaps and spellings', async (testContext) => {
  const ways = [
    createWay({ name: "St John's Road" }, -0.19, -0.18),
    createWay({ name: 'Saint Johns Road' }, -0.16, -0.15),
    createWay({ name: 'St. John’s road' }, -0.178, -0.16),
  ];

  assert.deepEqual(await readLabels(testContext, ways), ["street: St John's Road (Camden)"]);
});

test('keeps distant streets of one name apart', async (testContext) => {
  const ways = [
    createWay({ name: 'High Street' }, -0.19, -0.18),
    createWay({ name: 'High Street' }, -0.16, -0.15),
  ];

  assert.equal((await readPlaces(testContext, ways)).length, 2);
});

test('positions a straight street at its middle', async (testContext) => {
  const [{ position }] = await readPlaces(testContext, [createWay({ name: 'Long Road' }, -0.18, -0.16)]);

  assert.deepEqual(
    position.map((degrees) => degrees.toFixed(3)),
    ['-0.170', '51.550'],
  );
});

test('lists a street that crosses a boundary once, first under the borough at its middle', async (testContext) => {
  const labels = await readLabels(testContext, [createWay({ name: 'York Way' }, -0.125, -0.1)]);

  assert.deepEqual(labels, ['street: York Way (Islington, Camden)']);
});

test('joins the stations of an interchange, but not the area of the same name', async (testContext) => {
  const nodes = [
    createNode({ name: 'Euston', railway: 'station' }),
    createNode({ name: 'Euston Station', railway: 'station' }, -0.141),
    createNode({ name: 'Euston', place: 'suburb' }),
  ];

  assert.deepEqual(await readLabels(testContext, nodes), [
    'station: Euston station (Camden)',
    'area: Euston (Camden)',
  ]);
});

for (const [description, tags] of [
  ['a pedestrian street', { highway: 'pedestrian' }],
  ['a street closed to cars', { motor_vehicle: 'no' }],
  ['a name with a line break, on one line', { name: ' Market\r\nRow' }],
]) {
  test(`includes ${description}`, async (testContext) => {
    const way = createWay({ name: 'Market Row', ...tags }, -0.15, -0.14);

    assert.deepEqual(await readLabels(testContext, [way]), ['street: Market Row (Camden)']);
  });
}

for (const [description, element] of [
  ['an unnamed street', createWay({}, -0.15, -0.14)],
  ['a footway', createWay({ name: 'Towpath', highway: 'footway' }, -0.15, -0.14)],
  ['a town outside the boroughs', createNode({ name: 'Watford', place: 'town' }, -0.39)],
  ['an airport shuttle stop', createNode({ name: 'Gates', railway: 'station', station: 'monorail' })],
]) {
  test(`omits ${description}`, async (testContext) => {
    assert.deepEqual(await readPlaces(testContext, [element]), []);
  });
}
