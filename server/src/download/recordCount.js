import path from 'node:path';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { readCsvRows } from '../import/readers/csv.js';
import { readGeoJsonFeatures } from '../import/readers/geoJson.js';
import { readGmlFeatures } from '../import/readers/gml.js';
import { readJsonFile } from '../import/readers/json.js';
import { readPbfBlocks } from '../import/readers/osmPbf.js';

const READERS = {
  '.csv': readCsvRows,
  '.geojson': readGeoJsonFeatures,
  '.gml': readGmlFeatures,
  '.json': (filePath) => readJsonFile(filePath, z.array(z.unknown())),
  '.pbf': readPbfBlocks,
};

/**
 * Reads a file to its end with the importer's reader, and returns its number of rows, features or blocks.
 * @param {string} filePath
 * @param {AbortSignal} signal
 * @returns {Promise<number>}
 * @throws {import('../import/FileError.js').FileError} If the file is not in the format of its extension.
 */
export async function countRecords(filePath, signal) {
  const records = await READERS[path.extname(filePath)](filePath);
  return Readable.from(records).reduce((recordCount) => {
    signal.throwIfAborted();
    return recordCount + 1;
  }, 0);
}
