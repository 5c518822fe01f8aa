import { z } from 'zod';
import { NO_PERMITS } from '../rules/exemptions';
import { boroughListSchema, segmentSchema } from './apiSchemas';
import { CACHE_KEY_PREFIX } from './storage';

/**
 * @template T
 * @typedef {{ key: string, schema: import('zod').ZodType<T>, defaultValue: T }} StoredValue
 */

const parkedSpotSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  segment_id: z.string(),
  // A copy, so that the spot does not depend on the tile cache.
  segment: segmentSchema,
  parked_at: z.iso.datetime(),
  // The start of paid hours for which the driver has confirmed payment.
  paid_from: z.iso.datetime().nullable(),
  own_deadline_at: z.iso.datetime().nullable(),
  reminder_enabled: z.boolean(),
  lead_min: z.number(),
  reminder_at: z.iso.datetime().nullable(),
  notification_id: z.string().nullable(),
});

const recentSearchSchema = z.object({
  query: z.string(),
  label: z.string(),
  detail: z.string(),
  lat: z.number(),
  lng: z.number(),
  at: z.iso.datetime(),
});

const permitsSchema = z.object({
  resident_permits: z.array(z.object({ borough_id: z.string(), zone_code: z.string() })),
  has_blue_badge: z.boolean(),
  has_electric_vehicle: z.boolean(),
});

/** @typedef {import('zod').infer<typeof parkedSpotSchema>} ParkedSpot */
/** @typedef {import('zod').infer<typeof recentSearchSchema>} RecentSearch */

export const PARKED_SPOT = { key: 'parked-spot', schema: parkedSpotSchema.nullable(), defaultValue: null };
export const RECENT_SEARCHES = {
  key: 'recent-searches',
  schema: z.array(recentSearchSchema),
  defaultValue: [],
};
export const PERMITS = { key: 'permits', schema: permitsSchema, defaultValue: NO_PERMITS };
export const HAS_SEEN_WELCOME = { key: 'has-seen-welcome', schema: z.boolean(), defaultValue: false };
export const BOROUGH_LIST = {
  key: `${CACHE_KEY_PREFIX}boroughs`,
  schema: boroughListSchema,
  defaultValue: null,
};
