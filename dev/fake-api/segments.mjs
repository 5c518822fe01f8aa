// The fake's segments take their geometry from the sample, so that its place index leads to them.
import { createRule } from '../../server/src/import/parsers/rule.js';
import { WESTMINSTER } from '../sample-data/generator/areas.mjs';
import { createOrders } from '../sample-data/generator/orders.mjs';
import { projectToWgs84 } from '../sample-data/generator/projection.mjs';
import { connectStreets } from '../sample-data/generator/streetNetwork.mjs';
import { STREETS } from '../sample-data/generator/streets.mjs';

const WEEKDAY_HOURS = { days: [1, 2, 3, 4, 5], start_time: '08:30', end_time: '18:30' };
const HOURS_BY_ZONE = {
  B: { ...WEEKDAY_HOURS, start_time: '10:00', end_time: '12:00' },
  M: { ...WEEKDAY_HOURS, start_time: '15:00', end_time: '16:00' },
};

const DEFAULT_SEGMENT = {
  borough_id: WESTMINSTER.id,
  zone_code: null,
  has_kerb_data: false,
  space_count: null,
  payment_code: null,
  source_text: null,
};

function findRule(typeName, zoneCode) {
  const hours = HOURS_BY_ZONE[zoneCode] ?? WEEKDAY_HOURS;
  const paid = { kind: 'paid', price_per_hour_pence: 320, price_per_hour_max_pence: 590, max_stay_min: 120 };
  const rulesByType = {
    permit: { kind: 'permit', ...hours, permit_zone: zoneCode },
    shared: { ...paid, ...hours, permit_zone: zoneCode },
    paid: { ...paid, ...WEEKDAY_HOURS },
    paidWithoutTariff: { kind: 'paid', ...WEEKDAY_HOURS },
    free: { kind: 'free', ...WEEKDAY_HOURS, max_stay_min: 60, no_return_min: 120 },
    disabled: { kind: 'disabled' },
    ev: { kind: 'ev' },
    loading: { kind: 'loading' },
    carClub: { kind: 'reserved', subtype: 'car_club' },
    doubleYellow: { kind: 'double_yellow' },
    singleYellow: { kind: 'single_yellow', ...hours },
    busStop: { kind: 'no_stopping', subtype: 'bus_stop' },
  };
  return rulesByType[typeName];
}

function createSegment(line, properties) {
  return {
    ...DEFAULT_SEGMENT,
    geometry: { type: 'LineString', coordinates: line.map(projectToWgs84) },
    // A fixed date would turn every segment grey after 12 months.
    last_verified: new Date().toISOString().slice(0, 10),
    ...properties,
  };
}

function createStreetSegment({ nodes, kerbPattern, tags }, index) {
  return createSegment(nodes, {
    id: `fake-street-${index}`,
    segment_type: 'street',
    street_name: tags.name,
    confidence: 'none',
    sources: ['osm'],
    has_kerb_data: kerbPattern !== null,
    rules: [],
  });
}

function createKerbSegment({ line, typeName, fields }) {
  const id = `fake-order-${fields.pm_id}`;
  const rule = findRule(typeName, fields.zone_code);
  return createSegment(line, {
    id,
    segment_type: fields.no_of_spaces ? 'bay' : 'line',
    street_name: fields.street_name,
    zone_code: fields.zone_code,
    confidence: rule ? 'high' : 'low',
    sources: ['council_order'],
    space_count: fields.no_of_spaces ?? null,
    payment_code: fields.pbp_code?.toString() ?? null,
    rules: rule ? [{ id: `${id}:1`, segment_id: id, ...createRule(rule) }] : [],
  });
}

/** @returns {import('../../src/services/apiTypes').Segment[]} */
export function createSegments() {
  const streets = connectStreets(STREETS);
  return [...streets.map(createStreetSegment), ...createOrders(streets).map(createKerbSegment)];
}
