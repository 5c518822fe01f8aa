import { z } from 'zod';

// These check replies and stored copies at run time. Enumerations are plain strings, so that a value
// from a newer server greys one segment instead of failing its whole tile.

const dateSchema = z.string().regex(/^\d{4}-\d\d-\d\d$/);
const timeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
const nullableText = z.string().nullable();
const nullableNumber = z.number().nullable();

function isPosition(value) {
  return Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
}

// A reply holds thousands of positions, and a tuple schema would copy each of them.
const positionListSchema = z.custom(
  (value) => Array.isArray(value) && value.length >= 2 && value.every(isPosition),
);

// A rule's id and segment_id are dropped: nothing reads them, and without them equal rule sets are stored once.
const ruleSchema = z.object({
  kind: z.string(),
  subtype: nullableText,
  days: z.array(z.literal([1, 2, 3, 4, 5, 6, 7])).min(1),
  start_time: timeSchema,
  end_time: timeSchema,
  price_per_hour_pence: nullableNumber,
  price_per_hour_max_pence: nullableNumber,
  max_stay_min: nullableNumber,
  no_return_min: nullableNumber,
  permit_zone: nullableText,
  valid_from: dateSchema.nullable(),
  valid_to: dateSchema.nullable(),
});

export const segmentSchema = z.object({
  id: z.string(),
  borough_id: z.string(),
  street_name: nullableText,
  segment_type: z.string(),
  geometry: z.object({ coordinates: positionListSchema }),
  zone_code: nullableText,
  confidence: z.enum(['high', 'medium', 'low', 'none']).catch('low'),
  last_verified: dateSchema,
  sources: z.array(z.string()),
  has_kerb_data: z.boolean(),
  space_count: nullableNumber,
  payment_code: nullableText,
  source_text: nullableText,
  rules: z.array(ruleSchema),
});

export const boroughSchema = z.object({
  id: z.string(),
  name: z.string(),
  coverage_pct: nullableNumber,
  segments_total: z.number(),
  segments_mapped: z.number(),
  confidence_counts: z.object({ high: z.number(), medium: z.number(), low: z.number(), none: z.number() }),
  updated_at: z.iso.datetime({ offset: true }),
  sources: z.array(
    z.object({
      publisher: z.string(),
      dataset: z.string(),
      licence: z.string(),
      attribution: z.string(),
      retrieved_on: dateSchema,
    }),
  ),
  permit_zones: z.array(z.string()),
});

const outlineSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(positionListSchema)),
});

export const boroughListSchema = z.object({
  boroughs: z.array(boroughSchema.extend({ outline: outlineSchema })),
});

export const streetListSchema = z.object({
  streets: z.array(
    z.object({
      street_name: z.string(),
      confidence: segmentSchema.shape.confidence,
      segment_id: z.string(),
      lat: z.number(),
      lng: z.number(),
    }),
  ),
});
