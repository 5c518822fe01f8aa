import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { reduceToKerbLines } from '../../src/import/geometry/kerbLines.js';
import { getLength } from '../../src/import/geometry/plane.js';
import { parseLine } from './support/inputs.js';

const BAY_OPTIONS = { srid: 27700, isBay: true };
const LINE_OPTIONS = { srid: 27700, isBay: false };

function createLines(...texts) {
  return { type: 'MultiLineString', coordinates: texts.map(parseLine) };
}

function createAreas(...texts) {
  return { type: 'MultiPolygon', coordinates: texts.map((text) => [parseLine(text)]) };
}

function listLines(geometry, options) {
  return reduceToKerbLines(geometry, options).map(({ line }) =>
    line.map((position) => position.map((metres) => Number(metres.toFixed(3)))),
  );
}

function formatEnds(line) {
  const ends = [line[0], line.at(-1)].sort((first, second) => first[0] - second[0]);
  return ends.map((position) => position.join(' ')).join(', ');
}

for (const [name, geometry, expectedEnds] of [
  ['a three-sided outline', createLines('0 0, 0 2, 20 2, 20 0'), ['0 1, 20 1']],
  ['an outline with one end edge', createLines('0 0, 0 2, 20 2'), ['0 1, 20 1']],
  ['a bay deeper than it is long', createLines('0 0, 0 5, 2 5, 2 0'), ['0 2.5, 2 2.5']],
  ['a plain line', createLines('0 0, 10 1, 20 0'), ['0 0, 20 0']],
  ['repeated positions', createLines('0 0, 0 2, 0 2, 20 2, 20 0, 20 0'), ['0 1, 20 1']],
  ['a closed line', createLines('0 0, 0 2, 20 2, 20 0, 0 0'), ['0 1, 20 1']],
  ['an area that starts on a long side', createAreas('8 0, 0 0, 0 2, 20 2, 20 0, 8 0'), ['0 1, 20 1']],
  [
    'an outline with dividers',
    createLines('6 2, 6 0', '0 0, 0 2, 6 2', '12 0, 12 2', '6 2, 12 2'),
    ['0 1, 12 1'],
  ],
  ['an outline with a loose divider', createLines('0 0, 0 4, 20 4, 20 0', '10 0, 10 4'), ['0 2, 20 2']],
  ['strokes that almost meet', createLines('0 0, 0 2, 10 2', '10.2 2, 20 2, 20 0'), ['0 1, 20 1']],
  [
    'two areas',
    createAreas('30 0, 30 2, 35 2, 35 0, 30 0', '0 0, 0 2, 20 2, 20 0, 0 0'),
    ['0 1, 20 1', '30 1, 35 1'],
  ],
  ['a point', { type: 'Point', coordinates: [0, 0] }, []],
]) {
  test(`reduces ${name}`, () => {
    assert.deepEqual(listLines(geometry, BAY_OPTIONS).map(formatEnds), expectedEnds);
  });
}

test('keeps the bend of a bay that follows the kerb', () => {
  const lines = listLines(createLines('0 0, 0 2, 20 2, 40 22, 40 20'), BAY_OPTIONS);

  assert.deepEqual(lines, [parseLine('0 1, 20 1, 40 21')]);
});

test('keeps the short end of a yellow line that turns a street corner', () => {
  const lines = listLines(createLines('0 0, 0 2, 20 2'), LINE_OPTIONS);

  assert.deepEqual(lines, [parseLine('0 0, 0 2, 20 2')]);
});

test('returns only lines of positive length, whatever the strokes', () => {
  const coordinate = fc.oneof(fc.nat(3), fc.constant(0.1));
  const strokes = fc.array(fc.array(fc.tuple(coordinate, coordinate), { maxLength: 6 }), { maxLength: 3 });
  const property = fc.property(strokes, (coordinates) =>
    listLines({ type: 'MultiLineString', coordinates }, BAY_OPTIONS).every((line) => getLength(line) > 0),
  );

  fc.assert(property, { seed: 1, numRuns: 20_000 });
});
