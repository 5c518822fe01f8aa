import { z } from 'zod';
import { getRuleSetKey } from '../rules/ruleSetKey';
import { segmentSchema } from './apiSchemas';

// Dictionary encoding: each field keeps its distinct values once, with one index per segment.
// Most of a tile is repeated rule sets and wording, so this multiplies the tiles that fit in storage.

const FIELDS = Object.keys(segmentSchema.shape);

// Values of any other field are their own keys.
const KEY_FUNCTIONS = { rules: getRuleSetKey, sources: JSON.stringify };

function mapFields(createValue) {
  return Object.fromEntries(FIELDS.map((field) => [field, createValue(field)]));
}

function hasValidIndexes(columns) {
  const segmentCount = columns.id.indexes.length;
  return Object.values(columns).every(
    ({ values, indexes }) => indexes.length === segmentCount && indexes.every((index) => index in values),
  );
}

function createColumnSchema(field) {
  return z.object({ values: z.array(segmentSchema.shape[field]), indexes: z.custom(Array.isArray) });
}

const columnValuesSchema = z.object(mapFields(createColumnSchema));

export const columnsSchema = columnValuesSchema.refine(hasValidIndexes);

/** @typedef {Record<string, { values: unknown[], indexes: number[] }>} Columns */

function encodeColumn(segments, field) {
  const getKey = KEY_FUNCTIONS[field];
  const values = [];
  const indexesByKey = new Map();
  const indexes = segments.map((segment) => {
    const value = segment[field];
    const key = getKey ? getKey(value) : value;
    let index = indexesByKey.get(key);
    if (index === undefined) {
      index = values.length;
      indexesByKey.set(key, index);
      values.push(value);
    }
    return index;
  });
  return { values, indexes };
}

/**
 * @param {import('./apiTypes').Segment[]} segments
 * @returns {Columns}
 */
export function encodeSegments(segments) {
  return mapFields((field) => encodeColumn(segments, field));
}

/**
 * @param {Columns} columns
 * @returns {import('./apiTypes').Segment[]}
 */
export function decodeSegments(columns) {
  const segments = columns.id.indexes.map(() => ({}));
  for (const field of FIELDS) {
    const { values, indexes } = columns[field];
    indexes.forEach((valueIndex, segmentIndex) => {
      segments[segmentIndex][field] = values[valueIndex];
    });
  }
  return segments;
}

/** Validates a reply in encoded form, so each distinct value is checked once and shared by its segments. */
export const segmentListSchema = z.object({
  segments: z
    .array(z.custom((segment) => Array.isArray(segment?.rules)))
    .transform(encodeSegments)
    .pipe(columnValuesSchema)
    .transform(decodeSegments),
  is_sample: z.boolean(),
});
