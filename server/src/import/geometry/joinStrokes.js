import { getLength } from './plane.js';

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
  const outlines = strokes.filter(isRing);
  const strokesByStart = indexStrokesByStart(strokes.filter((stroke) => !isRing(stroke)));

  for (const startKey of strokesByStart.keys()) {
    // The position farthest from any start is one end of the group's longest path.
    const { path, keys } = findLongestPath(strokesByStart, startKey);
    outlines.push(findLongestPath(strokesByStart, String(path.at(-1))).path);
    keys.forEach((key) => strokesByStart.delete(key));
  }
  return outlines;
}
