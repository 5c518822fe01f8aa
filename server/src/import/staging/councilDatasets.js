import { readCamdenBayFeatures, readCamdenSuspensionFeatures } from '../readers/camden.js';
import { readGeoJsonFeatures } from '../readers/geoJson.js';
import { readGmlFeatures } from '../readers/gml.js';
import { CAMDEN_BAY_FIELDS, mapCamdenBay } from '../sources/camdenBays.js';
import { mapOrder, ORDER_FIELDS } from '../sources/orders.js';
import { getZoneFields } from '../sources/zones.js';
import { createKerbRecordConverter } from './kerbRecords.js';
import { createSuspensionConverter } from './suspensions.js';
import { createZoneConverter } from './zones.js';

/**
 * @typedef {import('../readers/feature.js').Feature} Feature
 *
 * @typedef {object} CouncilDataset
 * @property {(filePath: string) => AsyncIterable<Feature>} readFeatures
 * @property {(boroughId: string) => string[]} getRequiredFields
 * @property {(
 *   file: import('../dataFiles.js').DataFile,
 *   boroughBounds: import('./boroughBounds.js').BoroughBounds,
 * ) => (feature: Feature) => import('./stageRecords.js').Conversion} createConverter
 * @property {string} sqlName The statement that stages its rows.
 * @property {boolean} [isSparse] Whether a sound file consists mostly of records that are skipped.
 */

/** @type {Record<string, CouncilDataset>} */
export const COUNCIL_DATASETS = {
  zones: {
    readFeatures: (filePath) =>
      filePath.endsWith('.gml') ? readGmlFeatures(filePath) : readGeoJsonFeatures(filePath),
    getRequiredFields: getZoneFields,
    createConverter: createZoneConverter,
    sqlName: 'stageZones',
  },
  orders: {
    readFeatures: readGmlFeatures,
    getRequiredFields: () => ORDER_FIELDS,
    createConverter: (file, bounds) =>
      createKerbRecordConverter(file, bounds, { mapRecord: mapOrder, idPrefix: 'order' }),
    sqlName: 'stageKerbRecords',
  },
  bays: {
    readFeatures: readCamdenBayFeatures,
    getRequiredFields: () => CAMDEN_BAY_FIELDS,
    createConverter: (file, bounds) =>
      createKerbRecordConverter(file, bounds, { mapRecord: mapCamdenBay, idPrefix: 'bay', maxLineCount: 1 }),
    sqlName: 'stageKerbRecords',
  },
  suspensions: {
    readFeatures: readCamdenSuspensionFeatures,
    getRequiredFields: () => ['space_identifier', 'suspension_status'],
    createConverter: createSuspensionConverter,
    sqlName: 'stageSuspensions',
    isSparse: true,
  },
};
