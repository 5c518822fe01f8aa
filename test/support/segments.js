export const WEEKDAYS = [1, 2, 3, 4, 5];
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const AT_ANY_TIME = { days: EVERY_DAY, start_time: '00:00', end_time: '24:00' };

/** The midpoint of the default segment. */
export const BAY_POSITION = { lat: 51.5436, lng: -0.1326 };

/** Creates a rule. By default it is a single yellow line, Monday to Friday from 08:30 to 18:30. */
export function createRule(fields) {
  return {
    id: 'camden-bay-1:1',
    segment_id: 'camden-bay-1',
    kind: 'single_yellow',
    subtype: null,
    days: WEEKDAYS,
    start_time: '08:30',
    end_time: '18:30',
    price_per_hour_pence: null,
    price_per_hour_max_pence: null,
    max_stay_min: null,
    no_return_min: null,
    permit_zone: null,
    valid_from: null,
    valid_to: null,
    ...fields,
  };
}

/** Creates a west-to-east line of about 14 m, centred on a position. */
export function createLine({ lat, lng }) {
  return {
    type: 'LineString',
    coordinates: [
      [lng - 0.0001, lat],
      [lng + 0.0001, lat],
    ],
  };
}

/** Creates a segment. By default it is a high-confidence Camden bay with the default rule. */
export function createSegment(fields) {
  return {
    id: 'camden-bay-1',
    borough_id: 'camden',
    street_name: 'Murray Street',
    segment_type: 'bay',
    geometry: createLine(BAY_POSITION),
    zone_code: 'CA-N',
    confidence: 'high',
    last_verified: '2026-12-01',
    sources: ['council_order'],
    has_kerb_data: false,
    space_count: null,
    payment_code: null,
    source_text: null,
    rules: [createRule()],
    ...fields,
  };
}
