import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from './readers/json.js';

export const MANIFEST_FILE = 'manifest.json';

const manifestSchema = z.looseObject({
  is_sample: z.boolean().default(false),
  complete_boroughs: z.array(z.string()).optional(),
  files: z.record(z.string(), z.looseObject({ retrieved_on: z.iso.date() })).default({}),
});

/**
 * @typedef {object} Manifest
 * @property {boolean} is_sample
 * @property {string[]} [complete_boroughs] The boroughs whose street network is complete. Absent means all.
 * @property {Record<string, { retrieved_on: string }>} files Keyed by path relative to the data directory.
 */

/**
 * Reads a data directory's manifest. A directory without one has the defaults.
 * @param {string} dataDirectory
 * @returns {Promise<Manifest>}
 * @throws {import('./FileError.js').FileError}
 */
export async function readManifest(dataDirectory) {
  const filePath = path.join(dataDirectory, MANIFEST_FILE);
  return existsSync(filePath) ? readJsonFile(filePath, manifestSchema) : manifestSchema.parse({});
}
