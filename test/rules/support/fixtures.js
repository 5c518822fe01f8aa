import { NO_PERMITS } from '../../../src/rules/exemptions';
import { AT_ANY_TIME, createRule, createSegment } from '../../support/segments';

// Tests use the week of Monday 11 January 2027, when London time is UTC.
export const TUESDAY_AT_10 = new Date('2027-01-12T10:00Z');

/** Pay or permit, Monday to Friday from 08:30 to 18:30, for up to 2 hours. */
export const SHARED_USE = {
  kind: 'paid',
  price_per_hour_pence: 483,
  price_per_hour_max_pence: 1130,
  max_stay_min: 120,
  permit_zone: 'CA-N',
};
export const HOURS_CONFLICT = { kind: 'unknown', subtype: 'hours_conflict', ...AT_ANY_TIME };

export const CA_N_PERMIT = { ...NO_PERMITS, resident_permits: [{ borough_id: 'camden', zone_code: 'CA-N' }] };
export const EVERY_PERMIT = { ...CA_N_PERMIT, has_blue_badge: true, has_electric_vehicle: true };

/** Creates a high-confidence bay with one rule for each set of fields. */
export function createBay(...ruleFields) {
  return createSegment({ rules: ruleFields.map(createRule) });
}

export function createStay(start, end) {
  return { startAt: new Date(start), endAt: new Date(end) };
}

export const SHARED_BAY = createBay(SHARED_USE);

export const ZONE_ONLY_STREET = createSegment({
  segment_type: 'street',
  confidence: 'medium',
  rules: [
    createRule({ kind: 'permit', subtype: 'zone', permit_zone: 'CA-N' }),
    createRule({ kind: 'unknown', subtype: 'zone_only', ...AT_ANY_TIME }),
  ],
});
