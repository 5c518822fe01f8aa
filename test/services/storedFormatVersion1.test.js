// Installed apps hold these values. If a test here fails, migrate the value instead of editing the literal.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ensureInstallId } from '../../src/services/installId';
import { readReports } from '../../src/services/reportStorage';
import { readValue } from '../../src/services/storage';
import { HAS_SEEN_WELCOME, PARKED_SPOT, PERMITS, RECENT_SEARCHES } from '../../src/services/storedValues';

const STORED_VALUES = {
  'parked-spot': {
    lat: 51.5436,
    lng: -0.1326,
    segment_id: 'camden-bay-1',
    segment: {
      id: 'camden-bay-1',
      borough_id: 'camden',
      street_name: 'Murray Street',
      segment_type: 'bay',
      geometry: {
        coordinates: [
          [-0.1327, 51.5436],
          [-0.1325, 51.5436],
        ],
      },
      zone_code: 'CA-N',
      confidence: 'high',
      last_verified: '2026-12-01',
      sources: ['council_order'],
      has_kerb_data: false,
      space_count: 3,
      payment_code: '12345',
      source_text: 'Pay or permit, weekdays',
      rules: [
        {
          kind: 'paid',
          subtype: null,
          days: [1, 2, 3, 4, 5],
          start_time: '08:30',
          end_time: '18:30',
          price_per_hour_pence: 483,
          price_per_hour_max_pence: 1130,
          max_stay_min: 120,
          no_return_min: 60,
          permit_zone: 'CA-N',
          valid_from: '2020-04-01',
          valid_to: null,
        },
      ],
    },
    parked_at: '2027-01-12T10:00:12.345Z',
    paid_from: '2027-01-12T10:30:00.000Z',
    own_deadline_at: '2027-01-12T11:00:00.000Z',
    reminder_enabled: true,
    lead_min: 15,
    reminder_at: '2027-01-12T10:45:00.000Z',
    notification_id: 'parking-reminder',
  },
  permits: {
    resident_permits: [{ borough_id: 'camden', zone_code: 'CA-N' }],
    has_blue_badge: true,
    has_electric_vehicle: false,
  },
  'recent-searches': [
    {
      query: 'nw1 9',
      label: 'NW1 9BR',
      detail: 'Camden',
      lat: 51.54,
      lng: -0.13,
      at: '2027-01-12T09:00:00.000Z',
    },
  ],
  'has-seen-welcome': true,
  'install-id': '7c1d2e3f-4a5b-4c6d-8e7f-9a0b1c2d3e4f',
  'report:0b9f6a52-5c1e-4a57-9d43-0f6f4f1f7a10': {
    id: '0b9f6a52-5c1e-4a57-9d43-0f6f4f1f7a10',
    install_id: '7c1d2e3f-4a5b-4c6d-8e7f-9a0b1c2d3e4f',
    segment_id: 'camden-bay-1',
    street_name: 'Murray Street',
    issue_type: 'wrong_hours',
    note: 'The sign says "8–6" 🚗',
    created_at: '2027-01-12T10:05:00.000Z',
    state: 'queued',
    failure_reason: null,
  },
};

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(STORED_VALUES).map(([key, value]) => [key, JSON.stringify({ version: 1, value })]),
  ),
);

test.each([
  ['parked-spot', PARKED_SPOT],
  ['permits', PERMITS],
  ['recent-searches', RECENT_SEARCHES],
  ['has-seen-welcome', HAS_SEEN_WELCOME],
])('reads every field of %s', async (storedKey, { key, schema }) => {
  expect(await readValue(key, schema)).toEqual(STORED_VALUES[storedKey]);
});

test('reads every field of a queued report', async () => {
  expect(await readReports()).toEqual([STORED_VALUES['report:0b9f6a52-5c1e-4a57-9d43-0f6f4f1f7a10']]);
});

test('keeps the install id', async () => {
  expect(await ensureInstallId()).toBe('7c1d2e3f-4a5b-4c6d-8e7f-9a0b1c2d3e4f');
});
