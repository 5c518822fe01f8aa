import { mapSuspension } from '../sources/camdenSuspensions.js';
import { findGeometryFault } from './boroughBounds.js';

const SPACE_NUMBER_LENGTH = 3;

/** @type {import('./councilDatasets.js').CouncilDataset['createConverter']} */
export function createSuspensionConverter(file, boroughBounds) {
  return (feature) => {
    const suspension = mapSuspension(feature.properties);
    if (!suspension) {
      return { skipReason: 'not suspended' };
    }
    const row = {
      // A space's id is usually its bay's id followed by three digits.
      named_bay_id: `${file.boroughId}-bay-${suspension.space_id.slice(0, -SPACE_NUMBER_LENGTH)}`,
      rules: suspension.rules,
      geometry: findGeometryFault(feature, boroughBounds) ? null : feature.geometry,
    };
    return { rows: [row] };
  };
}
