import { explainConfidence, formatSources } from '../../src/utils/confidenceText';
import { TUESDAY_AT_10 } from '../rules/support/fixtures';
import { createSegment } from '../support/segments';

test.each([
  [{ confidence: 'high' }, 'The council’s record of this bay'],
  [{ confidence: 'medium' }, 'Only the zone’s hours'],
  [{ confidence: 'medium', sources: ['osm'] }, 'Mapped by volunteers'],
  [{ confidence: 'low' }, 'A record we can’t rely on'],
  [{ last_verified: '2025-01-01' }, 'A record over a year old'],
  [{ confidence: 'none' }, 'No rules on record'],
])('explains %j as: %s', (fields, expectedText) => {
  expect(explainConfidence(createSegment(fields), TUESDAY_AT_10)).toBe(expectedText);
});

test.each([
  [{ sources: ['council_order', 'osm'] }, 'Camden Council and OpenStreetMap'],
  [{ borough_id: 'city-of-london' }, 'City of London Corporation'],
  [{ sources: ['osm', 'survey'] }, 'OpenStreetMap'],
])('credits %j to %s', (fields, expectedText) => {
  expect(formatSources(createSegment(fields))).toBe(expectedText);
});
