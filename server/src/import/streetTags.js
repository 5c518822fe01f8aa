const ROAD_CLASSES = new Set([
  'trunk',
  'trunk_link',
  'primary',
  'primary_link',
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
]);
const OFF_STREET_SERVICES = new Set(['driveway', 'parking_aisle', 'drive-through', 'emergency_access']);
const NON_PUBLIC_ACCESS_VALUES = new Set(['no', 'private', 'customers']);
const TFL_OPERATOR_PATTERN = /\b(transport for london|tfl)\b/i;

/**
 * Returns whether an OSM way is a public road that cars use.
 * @param {import('./readers/osm.js').OsmTags} tags
 * @returns {boolean}
 */
export function isPublicStreet(tags) {
  const isNamedServiceRoad =
    tags.highway === 'service' && Boolean(tags.name) && !OFF_STREET_SERVICES.has(tags.service);
  if (!ROAD_CLASSES.has(tags.highway) && !isNamedServiceRoad) {
    return false;
  }
  const carAccess = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  return tags.area !== 'yes' && !NON_PUBLIC_ACCESS_VALUES.has(carAccess);
}

/**
 * Returns whether an OSM way is on Transport for London's network, which borough zones do not govern.
 * @param {import('./readers/osm.js').OsmTags} tags
 * @returns {boolean}
 */
export function isRedRoute(tags) {
  return tags.highway.startsWith('trunk') || TFL_OPERATOR_PATTERN.test(tags.operator ?? '');
}
