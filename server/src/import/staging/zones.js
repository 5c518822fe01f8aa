import { ALL_WEEK } from '../parsers/week.js';
import { mapZone } from '../sources/zones.js';
import { findGeometryFault } from './boroughBounds.js';
import { formatWeekMinutes } from './weekMinutes.js';

/** @type {import('./councilDatasets.js').CouncilDataset['createConverter']} */
export function createZoneConverter(file, boroughBounds) {
  return (feature) => {
    const zone = mapZone(feature.properties, file.boroughId);
    if (!zone) {
      return { skipReason: 'not a controlled zone' };
    }

    const isArea = /Polygon$|^GeometryCollection$/.test(feature.geometry?.type);
    const skipReason = isArea ? findGeometryFault(feature, boroughBounds) : 'no polygon';
    // Hours that could not be parsed may be any, so only a bay that applies all week is sure to cover them.
    const hasUnknownHours = Boolean(zone.unparsed_text) && !zone.has_event_days;
    const row = {
      ...zone,
      week_minutes: formatWeekMinutes(hasUnknownHours ? [ALL_WEEK] : zone.hours),
      last_verified: file.retrievedOn,
      // A zone that cannot be placed still passes its hours and event days to the bays that name it.
      geometry: skipReason ? null : feature.geometry,
      srid: feature.srid,
    };
    return { rows: [row], skipReason, unparsedText: zone.unparsed_text };
  };
}
