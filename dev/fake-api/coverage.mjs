import { BOROUGHS } from '../sample-data/generator/areas.mjs';
import { projectBounds } from '../sample-data/generator/projection.mjs';

function listStreets(streetSegments) {
  const segmentsByName = new Map(streetSegments.map((segment) => [segment.street_name, segment]));
  return [...segmentsByName.keys()].sort().map((streetName) => {
    const { id, geometry, has_kerb_data: hasKerbData } = segmentsByName.get(streetName);
    const [lng, lat] = geometry.coordinates[Math.floor(geometry.coordinates.length / 2)];
    return { street_name: streetName, confidence: hasKerbData ? 'high' : 'none', segment_id: id, lat, lng };
  });
}

function createBorough({ id, name, zones }, streetSegments) {
  const totalCount = streetSegments.length;
  const mappedCount = streetSegments.filter((segment) => segment.has_kerb_data).length;
  return {
    id,
    name,
    coverage_pct: totalCount === 0 ? null : Math.round((100 * mappedCount) / totalCount),
    segments_total: totalCount,
    segments_mapped: mappedCount,
    confidence_counts: { high: mappedCount, medium: 0, low: 0, none: totalCount - mappedCount },
    updated_at: new Date().toISOString(),
    sources: [],
    permit_zones: zones.map((zone) => zone.code).sort(),
  };
}

/**
 * @param {import('../../src/services/apiTypes').Segment[]} segments
 * @returns {{ borough: object, outline: object, streets: object[] }[]} One entry a borough, ordered by name.
 */
export function listCoverage(segments) {
  return BOROUGHS.toSorted((first, second) => first.name.localeCompare(second.name)).map((area) => {
    const streetSegments = segments.filter(
      (segment) => segment.borough_id === area.id && segment.segment_type === 'street',
    );
    return {
      borough: createBorough(area, streetSegments),
      outline: projectBounds(area.bounds),
      streets: listStreets(streetSegments),
    };
  });
}
