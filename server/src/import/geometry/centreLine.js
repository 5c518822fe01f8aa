import { getDistance, getLength, getOffsets, getTurnDegrees } from './plane.js';

const MIN_CORNER_DEGREES = 35;
const MAX_PARALLEL_BAY_DEPTH_METRES = 3.5;
const MAX_ANGLED_BAY_DEPTH_METRES = 7;

/** Returns the index at which the end edge at the start of `outline` turns along the kerb, or 0 without one. */
function findCornerIndex(outline) {
  const offsets = getOffsets(outline);
  const maxOffset = Math.min(MAX_ANGLED_BAY_DEPTH_METRES, offsets.at(-1) / 2);
  let cornerIndex = 0;

  for (let index = 1; offsets[index] <= maxOffset; index += 1) {
    // An end edge can have several corners, but one that is deeper than a parallel bay is a bend in the kerb.
    const isOnEndEdge = cornerIndex === 0 || offsets[index] <= MAX_PARALLEL_BAY_DEPTH_METRES;
    if (isOnEndEdge && getTurnDegrees(outline, index) >= MIN_CORNER_DEGREES) {
      cornerIndex = index;
    }
  }
  return cornerIndex;
}

function getHalfEndEdge(outline, cornerIndex) {
  if (cornerIndex === 0) {
    return null;
  }
  return [0, 1].map((axis) => (outline[0][axis] - outline[cornerIndex][axis]) / 2);
}

/** Drops the end edges of an open outline and moves the remaining side halfway along them. */
function centreOpenOutline(outline) {
  const reversed = outline.toReversed();
  const startIndex = findCornerIndex(outline);
  const reversedEndIndex = Math.min(findCornerIndex(reversed), outline.length - startIndex - 2);
  const side = outline.slice(startIndex, outline.length - reversedEndIndex);

  const shifts = [getHalfEndEdge(outline, startIndex), getHalfEndEdge(reversed, reversedEndIndex)].filter(
    Boolean,
  );
  if (shifts.length === 0) {
    return { line: side, halfDepthMetres: 0 };
  }
  const offsets = getOffsets(side);
  const line = side.map((position, index) => {
    const fraction = offsets[index] / offsets.at(-1);
    return position.map(
      (value, axis) => value + shifts[0][axis] * (1 - fraction) + shifts.at(-1)[axis] * fraction,
    );
  });
  return { line, halfDepthMetres: Math.max(...shifts.map((shift) => Math.hypot(...shift))) };
}

function findFarthestIndex(positions, origin) {
  const distances = positions.map((position) => getDistance(position, origin));
  return distances.reduce(
    (farthest, distance, index) => (distance > distances[farthest] ? index : farthest),
    0,
  );
}

/** Cuts a ring at its two farthest positions and returns the longer half: one long side and an end edge. */
function openRing(ring) {
  const startIndex = findFarthestIndex(ring, ring[0]);
  const rotated = [...ring.slice(startIndex), ...ring.slice(1, startIndex + 1)];
  const endIndex = findFarthestIndex(rotated, rotated[0]);
  const [firstHalf, secondHalf] = [rotated.slice(0, endIndex + 1), rotated.slice(endIndex)];
  return getLength(firstHalf) >= getLength(secondHalf) ? firstHalf : secondHalf;
}

/**
 * Returns the line along the middle of a bay that is drawn as a ring or as a three-sided outline.
 * A line without end edges is returned as it is.
 * @param {import('./plane.js').Line} outline Has no repeated consecutive positions.
 * @returns {import('./kerbLines.js').KerbLine}
 */
export function getCentreLine(outline) {
  const isRing = getDistance(outline[0], outline.at(-1)) === 0;
  return centreOpenOutline(isRing ? openRing(outline) : outline);
}
