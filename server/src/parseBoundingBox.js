import { HttpError } from './HttpError.js';

const LONGITUDE_AXIS = {
  minName: 'west',
  maxName: 'east',
  sizeName: 'width',
  limitDegrees: 180,
  maxSizeDegrees: 0.05,
};
const LATITUDE_AXIS = {
  minName: 'south',
  maxName: 'north',
  sizeName: 'height',
  limitDegrees: 90,
  maxSizeDegrees: 0.03,
};

// Removes floating-point error from a difference: 51.53 - 51.5 is 0.030000000000001137.
const SIZE_DECIMALS = 9;

// Number() alone would also accept an empty string, whitespace, hexadecimal and Infinity.
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** @typedef {{ west: number, south: number, east: number, north: number }} BoundingBox */

function parseEdge(text, edgeName, limitDegrees) {
  const degrees = Number(text);
  if (!DECIMAL_PATTERN.test(text) || Math.abs(degrees) > limitDegrees) {
    throw new HttpError(
      400,
      `bbox ${edgeName} "${text}" is not a number from -${limitDegrees} to ${limitDegrees}`,
    );
  }
  return degrees;
}

function parseAxis(minText, maxText, { minName, maxName, sizeName, limitDegrees, maxSizeDegrees }) {
  const min = parseEdge(minText, minName, limitDegrees);
  const max = parseEdge(maxText, maxName, limitDegrees);
  if (min >= max) {
    throw new HttpError(400, `bbox ${minName} ${min} must be less than ${maxName} ${max}`);
  }

  const size = Number((max - min).toFixed(SIZE_DECIMALS));
  if (size > maxSizeDegrees) {
    throw new HttpError(400, `bbox ${sizeName} ${size} exceeds the maximum of ${maxSizeDegrees} degrees`);
  }
  return [min, max];
}

/**
 * Parses the `bbox` query parameter.
 * @param {string} text `west,south,east,north` in WGS84 degrees.
 * @returns {BoundingBox}
 * @throws {HttpError} 400, naming the edge or size that is wrong.
 */
export function parseBoundingBox(text) {
  const edgeTexts = text.split(',').map((edgeText) => edgeText.trim());
  if (edgeTexts.length !== 4) {
    throw new HttpError(400, `bbox must have 4 values (west,south,east,north) but has ${edgeTexts.length}`);
  }

  const [westText, southText, eastText, northText] = edgeTexts;
  const [west, east] = parseAxis(westText, eastText, LONGITUDE_AXIS);
  const [south, north] = parseAxis(southText, northText, LATITUDE_AXIS);
  return { west, south, east, north };
}
