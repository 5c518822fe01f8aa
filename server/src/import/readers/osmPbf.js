import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { FileError } from '../FileError.js';
import { checkFileSize } from './fileSize.js';

const MAX_PBF_SIZE_MEGABYTES = 500;

/**
 * Yields the elements of an OSM PBF file, one block at a time.
 * @param {string} filePath
 * @returns {AsyncGenerator<object[]>}
 * @throws {FileError}
 */
export async function* readPbfBlocks(filePath) {
  await checkFileSize(filePath, MAX_PBF_SIZE_MEGABYTES);
  try {
    // OSMTransform throws from write(). A pipeline catches that only when its source is an iterator.
    yield* pipeline(createReadStream(filePath)[Symbol.asyncIterator](), new OSMTransform(), () => {});
  } catch (error) {
    throw new FileError(filePath, `the PBF data is truncated or corrupt (${error.message})`);
  }
}
