import { readFile } from 'node:fs/promises';
import { SAMPLE_DATA_DIRECTORY } from '../../scripts/dataDirectory.mjs';
import { buildPlaceIndex, PLACE_INDEX_PATH } from '../../scripts/serverPackage.mjs';

async function hasRealDataInDatabase() {
  // A static import would fail before the check that the server's packages are installed.
  const { runWithDatabase } = await import('../../server/src/cli/runCommand.js');
  const { rowCount } = await runWithDatabase((pool) =>
    pool.query('SELECT 1 FROM boroughs, dataset WHERE NOT is_sample'),
  );
  return rowCount > 0;
}

async function hasRealPlaceIndex() {
  try {
    return JSON.parse(await readFile(PLACE_INDEX_PATH, 'utf8')).is_sample === false;
  } catch {
    return false;
  }
}

/**
 * Builds the place index from `dataDirectory`. The importer never replaces real data with the sample, so a
 * real index is kept with it: search would otherwise offer invented streets on the real map.
 * @param {string} dataDirectory
 * @returns {Promise<void>}
 */
export async function preparePlaceIndex(dataDirectory) {
  if (dataDirectory === SAMPLE_DATA_DIRECTORY && (await hasRealDataInDatabase())) {
    if (await hasRealPlaceIndex()) {
      return;
    }
    console.warn('Search will find only sample places. Set DATA_DIR to the directory that was imported.');
  }
  buildPlaceIndex(dataDirectory);
}
