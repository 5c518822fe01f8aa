import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { formatISO } from 'date-fns/formatISO';
import { BOROUGHS_FILE } from './boroughs.js';

const PATH_PATTERNS_BY_DATASET = {
  streets: /^osm\/[^/]+\.(pbf|json)$/,
  zones: /^council\/[^/]+\/zones\.(geojson|gml)$/,
  orders: /^council\/[^/]+\/orders\.gml$/,
  bays: /^council\/camden\/bays\.csv$/,
  suspensions: /^council\/camden\/suspensions\.json$/,
  boroughs: /^boroughs\.geojson$/,
};

/**
 * @typedef {object} DataFile
 * @property {string} filePath
 * @property {string} relativePath
 * @property {string | undefined} datasetName Undefined for a file that the importer does not read.
 * @property {string | undefined} boroughId Set for a file below `council/`.
 * @property {string} retrievedOn An ISO date.
 * @property {number} sizeBytes
 * @property {number} modifiedAtMs
 */

/**
 * @param {Date} date
 * @returns {string} The ISO date in the process's time zone.
 */
export function formatIsoDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns the files at or below `relativePath`, following symbolic links and omitting hidden files. */
async function listFiles(dataDirectory, relativePath) {
  const filePath = path.join(dataDirectory, relativePath);
  if (!existsSync(filePath)) {
    return [];
  }
  const stats = await stat(filePath);
  if (!stats.isDirectory()) {
    return [{ filePath, relativePath, stats }];
  }
  const names = (await readdir(filePath)).filter((name) => !name.startsWith('.')).sort();
  return (await Promise.all(names.map((name) => listFiles(dataDirectory, `${relativePath}/${name}`)))).flat();
}

function getRetrievalDate(manifest, relativePath, stats) {
  if (manifest.is_sample) {
    return formatIsoDate(new Date());
  }
  return manifest.files[relativePath]?.retrieved_on ?? formatIsoDate(stats.mtime);
}

/**
 * Lists the borough, OSM and council files of a data directory.
 * @param {string} dataDirectory
 * @param {import('./manifest.js').Manifest} manifest
 * @returns {Promise<DataFile[]>}
 */
export async function listDataFiles(dataDirectory, manifest) {
  const fileLists = await Promise.all(
    [BOROUGHS_FILE, 'osm', 'council'].map((name) => listFiles(dataDirectory, name)),
  );
  return fileLists.flat().map(({ filePath, relativePath, stats }) => ({
    filePath,
    relativePath,
    datasetName: Object.keys(PATH_PATTERNS_BY_DATASET).find((name) =>
      PATH_PATTERNS_BY_DATASET[name].test(relativePath),
    ),
    boroughId: /^council\/([^/]+)\//.exec(relativePath)?.[1],
    retrievedOn: getRetrievalDate(manifest, relativePath, stats),
    sizeBytes: stats.size,
    modifiedAtMs: stats.mtimeMs,
  }));
}

/**
 * Returns a hash that changes with the manifest and with any file's path, size, modification time or date.
 * @param {import('./manifest.js').Manifest} manifest
 * @param {DataFile[]} files
 * @returns {string}
 */
export function computeFingerprint(manifest, files) {
  return hash('sha256', JSON.stringify([manifest, files]));
}
