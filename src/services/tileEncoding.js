import { z } from 'zod';
import { segmentSchema } from './apiSchemas';

// Dictionary encoding: each field keeps its distinct values once, with one index per segment.
// Most of a tile is repeated rule sets and wording, so this multiplies the tiles that fit in storage.

const FIELDS = Object.keys(segmentSchema.shape);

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

export const columnsSchema = z.object(mapFields(createColumnSchema)).refine(hasValidIndexes);

/** @typedef {Record<string, { values: unknown[], indexes: number[] }>} Columns */

function encodeColumn(segments, field) {
  const values = [];
  const indexesByJson = new Map();
  const indexes = segments.map((segment) => {
    const json = JSON.stringify(segment[field]);
    if (!indexesByJson.has(json)) {
      indexesByJson.set(json, values.length);
      values.push(segment[field]);
    }
    return indexesByJson.get(json);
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
