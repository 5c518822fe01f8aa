/** @typedef {number[][]} Line Positions on a plane whose unit is the metre. */

/**
 * @param {number[]} first
 * @param {number[]} second
 * @returns {number}
 */
export function getDistance(first, second) {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/**
 * Returns the distance along `line` of each of its positions.
 * @param {Line} line
 * @returns {number[]}
 */
export function getOffsets(line) {
  const offsets = [0];
  for (let index = 1; index < line.length; index += 1) {
    offsets.push(offsets[index - 1] + getDistance(line[index - 1], line[index]));
  }
  return offsets;
}

/**
 * @param {Line} line
 * @returns {number}
 */
export function getLength(line) {
  return getOffsets(line).at(-1);
}

/**
 * Returns the change of direction at an interior position of `line`, from 0 to 180 degrees.
 * @param {Line} line
 * @param {number} index
 * @returns {number}
 */
export function getTurnDegrees(line, index) {
  const getHeading = (from, to) => (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
  const difference = Math.abs(
    getHeading(line[index - 1], line[index]) - getHeading(line[index], line[index + 1]),
  );
  return Math.min(difference, 360 - difference);
}

/**
 * @param {Line} line
 * @returns {Line}
 */
export function removeRepeatedPositions(line) {
  return line.filter((position, index) => index === 0 || getDistance(position, line[index - 1]) > 0);
}
