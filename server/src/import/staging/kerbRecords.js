import { hash } from 'node:crypto';
import { reduceToKerbLines } from '../geometry/kerbLines.js';
import { findGeometryFault } from './boroughBounds.js';
import { formatWeekMinutes } from './weekMinutes.js';

/**
 * Returns a function that converts each feature of one file of bays or orders.
 * @param {import('../dataFiles.js').DataFile} file
 * @param {import('./boroughBounds.js').BoroughBounds} boroughBounds
 * @param {object} source
 * @param {(properties: object) => import('../sources/kerbRecord.js').KerbRecord} source.mapRecord
 * @param {string} source.idPrefix
 * @param {number} [source.maxLineCount] The most stretches of kerb that one record of this source covers.
 * @returns {(feature: import('../readers/feature.js').Feature) => import('./stageRecords.js').Conversion}
 */
export function createKerbRecordConverter(file, boroughBounds, { mapRecord, idPrefix, maxLineCount }) {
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

    const rows = lines.slice(0, maxLineCount).map(({ line, halfDepthMetres }) => ({
      id: createSegmentId(sourceId),
      ...record,
      week_minutes: formatWeekMinutes(hours),
      last_verified: record.last_verified ?? file.retrievedOn,
      half_depth_metres: halfDepthMetres,
      geometry: { type: 'LineString', coordinates: line },
      srid,
    }));
    return { rows, unparsedText };
  };
}
