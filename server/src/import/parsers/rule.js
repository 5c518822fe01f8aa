import { ALL_WEEK } from './week.js';

/**
 * The API's Rule without `id` and `segment_id`. openapi.yaml lists the kinds and subtypes.
 * @typedef {object} Rule
 * @property {string} kind
 * @property {string | null} subtype
 * @property {number[]} days
 * @property {string} start_time
 * @property {string} end_time
 * @property {number | null} price_per_hour_pence
 * @property {number | null} price_per_hour_max_pence
 * @property {number | null} max_stay_min
 * @property {number | null} no_return_min
 * @property {string | null} permit_zone
 * @property {string | null} valid_from
 * @property {string | null} valid_to
 */

/**
 * Creates a rule. The hours default to all week, and every other omitted property to null.
 * @param {Partial<Rule> & { kind: string }} fields
 * @returns {Rule}
 */
export function createRule(fields) {
  return {
    kind: fields.kind,
    subtype: fields.subtype ?? null,
    days: fields.days ?? ALL_WEEK.days,
    start_time: fields.start_time ?? ALL_WEEK.start_time,
    end_time: fields.end_time ?? ALL_WEEK.end_time,
    price_per_hour_pence: fields.price_per_hour_pence ?? null,
    price_per_hour_max_pence: fields.price_per_hour_max_pence ?? null,
    max_stay_min: fields.max_stay_min ?? null,
    no_return_min: fields.no_return_min ?? null,
    permit_zone: fields.permit_zone ?? null,
    valid_from: fields.valid_from ?? null,
    valid_to: fields.valid_to ?? null,
  };
}

/**
 * Creates the all-week rule that stops a segment from turning green.
 * @param {'zone_only' | 'event_day' | 'hours_conflict' | 'unstated_hours' | 'red_route' | 'partial_tags'} subtype
 * @returns {Rule}
 */
export function createUnknownRule(subtype) {
  return createRule({ kind: 'unknown', subtype });
}
