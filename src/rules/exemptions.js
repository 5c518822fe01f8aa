/**
 * What the driver holds.
 * @typedef {object} Permits
 * @property {{ borough_id: string, zone_code: string }[]} resident_permits
 * @property {boolean} has_blue_badge
 * @property {boolean} has_electric_vehicle
 */

/** @typedef {{ type: 'resident_permit', zoneCode: string } | { type: 'blue_badge' | 'electric_vehicle' }} Exemption */

/** @type {Permits} */
export const NO_PERMITS = { resident_permits: [], has_blue_badge: false, has_electric_vehicle: false };

// A subtype from a newer server may narrow who can park, so only these grant an exemption.
const EXEMPTING_SUBTYPES = [null, 'permit_only'];

function findResidentPermit(segment, rule, permits) {
  return permits.resident_permits.find(
    (permit) =>
      permit.borough_id === segment.borough_id && rule.permit_zone?.split(', ').includes(permit.zone_code),
  );
}

function canUseEvBay(segment, rule, permits) {
  // A bay that also charges for parking is not free for an electric vehicle.
  if (!permits.has_electric_vehicle || rule.price_per_hour_pence) {
    return false;
  }
  const isPermitRequired = rule.subtype === 'permit_only' || Boolean(rule.permit_zone);
  return !isPermitRequired || Boolean(findResidentPermit(segment, rule, permits));
}

/**
 * Returns the reason why `rule` lets this driver park free of charge, or null. Only bays grant exemptions.
 * @param {import('../services/apiTypes').Segment} segment
 * @param {import('../services/apiTypes').Rule} rule
 * @param {Permits} permits
 * @returns {Exemption | null}
 */
export function findExemption(segment, rule, permits) {
  if (segment.segment_type !== 'bay' || !EXEMPTING_SUBTYPES.includes(rule.subtype)) {
    return null;
  }
  switch (rule.kind) {
    case 'disabled':
      return permits.has_blue_badge ? { type: 'blue_badge' } : null;
    case 'ev':
      return canUseEvBay(segment, rule, permits) ? { type: 'electric_vehicle' } : null;
    case 'permit':
    case 'paid': {
      const permit = findResidentPermit(segment, rule, permits);
      return permit ? { type: 'resident_permit', zoneCode: permit.zone_code } : null;
    }
    default:
      return null;
  }
}
