import { getLength, removeRepeatedPositions } from './plane.js';

const SNAP_CELL_METRES = 0.3;
const NEIGHBOUR_CELL_OFFSETS = [-1, 0, 1].flatMap((column) => [-1, 0, 1].map((row) => [column, row]));

/** Gives ends that lie within about a cell of each other one position, since drawn strokes seldom meet exactly. */
function snapEnds(strokes) {
  const endsByCell = new Map();
  const snapEnd = (end) => {
    const getCellKey = (offsets) =>
      String(end.map((value, axis) => Math.floor(value / SNAP_CELL_METRES) + offsets[axis]));
    const ownKey = getCellKey([0, 0]);
    if (!endsByCell.has(ownKey)) {
      const freeKeys = NEIGHBOUR_CELL_OFFSETS.map(getCellKey).filter((key) => !endsByCell.has(key));
      freeKeys.forEach((key) => endsByCell.set(key, end));
    }
    return endsByCell.get(ownKey);
  };
  return strokes
    .map((stroke) =>
      removeRepeatedPositions([snapEnd(stroke[0]), ...stroke.slice(1, -1), snapEnd(stroke.at(-1))]),
    )
    .filter((stroke) => stroke.length >= 2);
}

/** Maps each end position to the strokes that leave it, in the direction in which they leave. */
function indexStrokesByStart(strokes) {
  const strokesByStart = new Map();
  for (const stroke of strokes.flatMap((line) => [line, line.toReversed()])) {
    const key = String(stroke[0]);
    if (!strokesByStart.has(key)) {
      strokesByStart.set(key, []);
    }
    strokesByStart.get(key).push(stroke);
  }
  return strokesByStart;
}

/** Searches breadth first from `startKey`. Returns the keys reached and the path to the farthest of them. */
function findLongestPath(strokesByStart, startKey) {
  let farthestStep = { length: 0 };
  const stepsByKey = new Map([[startKey, farthestStep]]);

  for (const [key, step] of stepsByKey) {
    farthestStep = step.length > farthestStep.length ? step : farthestStep;
    for (const stroke of strokesByStart.get(key)) {
      const endKey = String(stroke.at(-1));
      if (!stepsByKey.has(endKey)) {
        stepsByKey.set(endKey, { length: step.length + getLength(stroke), stroke, previous: step });
      }
    }
  }

  const strokes = [];
  for (let step = farthestStep; step.stroke; step = step.previous) {
    strokes.push(step.stroke);
  }
  const path = strokes.reverse().flatMap((stroke, index) => (index === 0 ? stroke : stroke.slice(1)));
  return { path, keys: [...stepsByKey.keys()] };
}

/**
 * Joins the strokes of a bay drawn in pieces. Each connected group becomes its longest path, which is the
 * outline without the dividers between spaces. A ring is already a whole outline.
 * @param {import('./plane.js').Line[]} strokes
 * @returns {import('./plane.js').Line[]}
 */
export function joinStrokes(strokes) {
  if (strokes.length === 1) {
    return strokes;
  }
  const isRing = (stroke) => String(stroke[0]) === String(stroke.at(-1));
  const snappedStrokes = snapEnds(strokes);
  const outlines = snappedStrokes.filter(isRing);
  const strokesByStart = indexStrokesByStart(snappedStrokes.filter((stroke) => !isRing(stroke)));

  for (const startKey of strokesByStart.keys()) {
    // The position farthest from any start is one end of the group's longest path.
    const { path, keys } = findLongestPath(strokesByStart, startKey);
    outlines.push(findLongestPath(strokesByStart, String(path.at(-1))).path);
    keys.forEach((key) => strokesByStart.delete(key));
  }
  return outlines;
}
