import { BAY_POSITION } from './segments';

export function createOutline({ lat, lng }) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]) => [lng + east / 100, lat + north / 100]);
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

/** Creates a borough. By default it is Camden, around the default segment, with 800 of 1,000 streets mapped. */
export function createBorough(fields) {
  return {
    id: 'camden',
    name: 'Camden',
    coverage_pct: 80,
    segments_total: 1000,
    segments_mapped: 800,
    confidence_counts: { high: 620, medium: 180, low: 60, none: 140 },
    updated_at: '2026-09-03T12:00:00Z',
    sources: [],
    permit_zones: ['CA-E', 'CA-N'],
    outline: createOutline(BAY_POSITION),
    ...fields,
  };
}
