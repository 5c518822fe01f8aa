import { hash } from 'node:crypto';
import { reduceToKerbLines } from '../geometry/kerbLines.js';
import { findGeometryFault } from './boroughBounds.js';
import { formatWeekMinutes } from './weekMinutes.js';

/**
 * Returns a function that converts each feature of one file of bays or orders.
 * @param {import('../dataFiles.js').DataFile} file
 * @param {import('./boroughBounds.js').BoroughBounds} boroughBounds
 * @param {{ mapRecord: (properties: object) => object, idPrefix: string }} source
 * @returns {(feature: import('../readers/feature.js').Feature) => import('./stageRecords.js').Conversion}
 */
export function createKerbRecordConverter(file, boroughBounds, { mapRecord, idPrefix }) {
  const recordHashes = new Set();
  const partCountsBySourceId = new Map();

  // A source id can cover several stretches of kerb, in one record or in several.
  function createSegmentId(sourceId) {
    const partNumber = (partCountsBySourceId.get(sourceId) ?? 0) + 1;
    partCountsBySourceId.set(sourceId, partNumber);
    const segmentId = `${file.boroughId}-${idPrefix}-${sourceId}`;
    return partNumber === 1 ? segmentId : `${segmentId}-part-${partNumber}`;
  }

  return (feature) => {
    const { properties, geometry, srid } = feature;
    const { source_id: sourceId, hours, unparsed_text: unparsedText, ...record } = mapRecord(properties);
    const geometryFault = findGeometryFault(feature, boroughBounds);
    if (geometryFault) {
      return { skipReason: geometryFault };
    }

    const lines = reduceToKerbLines(geometry, { srid, isBay: record.segment_type === 'bay' });
    if (lines.length === 0) {
      return { skipReason: 'no line or area' };
    }

    const recordHash = hash('sha1', JSON.stringify([sourceId, record, lines]), 'base64');
    if (recordHashes.has(recordHash)) {
      return { skipReason: 'exact duplicate' };
    }
    recordHashes.add(recordHash);

    const rows = lines.map((coordinates) => ({
      ...record,
      id: createSegmentId(sourceId),
      week_minutes: formatWeekMinutes(hours),
      last_verified: record.last_verified ?? file.retrievedOn,
      geometry: { type: 'LineString', coordinates },
      srid,
    }));
    return { rows, unparsedText };
  };
}
