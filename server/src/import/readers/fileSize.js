import { access, constants, stat } from 'node:fs/promises';
import { FileError } from '../FileError.js';

const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * Checks that a file is readable, is not empty and is within a size limit, without reading it.
 * @param {string} filePath
 * @param {number} maxSizeMegabytes
 * @returns {Promise<void>}
 * @throws {FileError}
 */
export async function checkFileSize(filePath, maxSizeMegabytes) {
  await access(filePath, constants.R_OK).catch((error) => {
    throw new FileError(filePath, error.code === 'ENOENT' ? 'the file does not exist' : error.message);
  });
  const { size } = await stat(filePath);
  if (size === 0) {
    throw new FileError(filePath, 'the file is empty');
  }
  const sizeMegabytes = Math.ceil(size / BYTES_PER_MEGABYTE);
  if (sizeMegabytes > maxSizeMegabytes) {
    throw new FileError(
      filePath,
      `the size of ${sizeMegabytes} MB exceeds the limit of ${maxSizeMegabytes} MB`,
    );
  }
}
