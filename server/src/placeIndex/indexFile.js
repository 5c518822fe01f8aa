import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BOROUGHS_FILE, readBoroughs } from '../import/boroughs.js';
import { FileError } from '../import/FileError.js';
import { readManifest } from '../import/manifest.js';
import { createBoroughPlace } from './boroughPlaces.js';
import { encodeIndex } from './encodeIndex.js';
import { readOsmPlaces } from './osmPlaces.js';
import { createDistrictPlaces, disambiguatePlaces, readPostcodePlaces } from './postcodePlaces.js';
import { getSourceFingerprint, listSourceFiles } from './sourceFiles.js';

async function readPlaces(dataDirectory) {
  const { osmPaths, postcodePaths } = await listSourceFiles(dataDirectory);
  const boroughs = await readBoroughs(dataDirectory);
  const postcodes = await readPostcodePlaces(postcodePaths, boroughs);
  if (postcodes.length === 0) {
    throw new FileError(dataDirectory, `no row in postcodes/ has the code of a borough in ${BOROUGHS_FILE}`);
  }
  const osmPlaces = await readOsmPlaces(osmPaths, boroughs);
  if (!osmPlaces.some(({ type }) => type === 'street')) {
    throw new FileError(dataDirectory, `no named street in osm/ lies within ${BOROUGHS_FILE}`);
  }
  return [
    ...boroughs.map(createBoroughPlace),
    ...disambiguatePlaces(osmPlaces, postcodes),
    ...createDistrictPlaces(postcodes),
    ...postcodes,
  ];
}

/** Writes by rename, so that a failed build keeps the previous index and Metro never reads half of one. */
async function replaceFile(filePath, text) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, text)
      .then(() => rename(temporaryPath, filePath))
      .finally(() => rm(temporaryPath, { force: true }));
  } catch (error) {
    throw new FileError(filePath, `cannot be written (${error.message})`);
  }
}

/**
 * Returns whether `indexPath` holds an index that was built from the data directory as it is now.
 * @param {string} dataDirectory
 * @param {string} indexPath
 * @returns {Promise<boolean>}
 */
export async function isIndexCurrent(dataDirectory, indexPath) {
  // A missing or damaged index is rebuilt like a stale one.
  const index = await readFile(indexPath, 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  return index?.source_fingerprint === (await getSourceFingerprint(dataDirectory));
}

/**
 * Builds the place index and writes it to `indexPath`.
 * @param {string} dataDirectory
 * @param {string} indexPath
 * @returns {Promise<{ places: import('./encodeIndex.js').SourcePlace[], sizeBytes: number }>}
 * @throws {FileError}
 */
export async function writePlaceIndex(dataDirectory, indexPath) {
  const fingerprint = await getSourceFingerprint(dataDirectory);
  const manifest = await readManifest(dataDirectory);
  const places = await readPlaces(dataDirectory);
  const text = JSON.stringify({
    is_sample: manifest.is_sample,
    source_fingerprint: fingerprint,
    ...encodeIndex(places),
  });
  await replaceFile(indexPath, text);
  return { places, sizeBytes: Buffer.byteLength(text) };
}
