import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../server/src/OperatorError.js';
import { ROOT_DIRECTORY } from './runScript.mjs';
import { loadServerConfig } from './serverPackage.mjs';

export const SAMPLE_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/sample-data');

/**
 * Returns DATA_DIR (default server/data), or the sample's directory if it holds only hidden files or none.
 * @returns {Promise<string>} An absolute path.
 * @throws {OperatorError} If DATA_DIR is set and is not a directory.
 */
export async function selectDataDirectory() {
  const { getDataDirectory } = await loadServerConfig();
  const dataDirectory = getDataDirectory();
  const isDirectory = existsSync(dataDirectory) && statSync(dataDirectory).isDirectory();
  if (!isDirectory && process.env.DATA_DIR) {
    throw new OperatorError(
      `DATA_DIR is ${dataDirectory}, which is not a directory. Correct it, or unset it to use the sample data.`,
    );
  }

  const hasData = isDirectory && readdirSync(dataDirectory).some((name) => !name.startsWith('.'));
  return hasData ? dataDirectory : SAMPLE_DATA_DIRECTORY;
}
