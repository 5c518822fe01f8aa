import { FileError } from '../FileError.js';
import { getBoroughBounds } from './boroughBounds.js';
import { COUNCIL_DATASETS } from './councilDatasets.js';
import { stageRecords } from './stageRecords.js';

const BOROUGH_MARGIN_METRES = 2000;

// GML omits a field whose value is null, so a field is missing only if this many features all lack it.
const FIELD_SAMPLE_SIZE = 1000;

/** Holds features back until each required field has appeared, so that a renamed field is reported as such. */
async function* requireFields(filePath, features, requiredFields) {
  let missingFields = requiredFields;
  const heldFeatures = [];

  for await (const feature of features) {
    heldFeatures.push(feature);
    missingFields = missingFields.filter((field) => !(field in feature.properties));
    if (missingFields.length === 0) {
      yield* heldFeatures.splice(0);
    } else if (heldFeatures.length === FIELD_SAMPLE_SIZE) {
      break;
    }
  }
  if (heldFeatures.length > 0) {
    throw new FileError(filePath, `required fields are missing: ${missingFields.join(', ')}`);
  }
}

/**
 * Reads a council file into its staging table.
 * @param {import('pg').PoolClient} client
 * @param {import('../dataFiles.js').DataFile} file
 * @param {(message: string) => void} onProgress
 * @returns {Promise<{ tally: import('./RecordTally.js').RecordTally, usableCount: number }>}
 * @throws {FileError} If the file cannot be read, has no records, or has more unusable records than usable ones.
 */
export async function stageCouncilFile(client, file, onProgress) {
  const { filePath, boroughId } = file;
  const { readFeatures, getRequiredFields, createConverter, sqlName, isSparse } =
    COUNCIL_DATASETS[file.datasetName];
  const tally = await stageRecords(client, file, {
    records: requireFields(filePath, readFeatures(filePath), getRequiredFields(boroughId)),
    convertRecord: createConverter(file, await getBoroughBounds(client, boroughId, BOROUGH_MARGIN_METRES)),
    sqlName,
    onProgress,
  });

  if (tally.readCount === 0) {
    throw new FileError(filePath, 'the file has no records');
  }
  const usableCount = isSparse ? tally.readCount : tally.importedCount;
  if (usableCount < tally.readCount / 2) {
    const reasons = [...tally.skipReasons.keys()].join('; ');
    throw new FileError(
      filePath,
      `${tally.skippedCount} of ${tally.readCount} records are unusable (${reasons})`,
    );
  }
  return { tally, usableCount };
}
