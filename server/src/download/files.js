import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { DownloadError } from './DownloadError.js';
import { fetchChunks } from './http.js';
import { checkRecordCount } from './paging.js';
import { countRecords } from './recordCount.js';

// WFS 2.0 states its total as an XML attribute or a GeoJSON member.
const WFS_MATCHED_COUNT = /\bnumberMatched"?\s*[=:]\s*["']?(\d+)/;

/**
 * Streams a response to `filePath`.
 * @param {import('../import/sources/registry.js').Download} source
 * @param {string} filePath
 * @param {import('./http.js').RequestOptions} options
 * @returns {Promise<void>}
 */
export async function downloadFile({ url }, filePath, options) {
  await writeFile(filePath, fetchChunks(url, options));
}

/**
 * Writes a WFS GetFeature response to `filePath`, and checks that the server's feature limit did not cut it.
 * @param {import('../import/sources/registry.js').Download} source
 * @param {string} filePath
 * @param {import('./http.js').RequestOptions} options
 * @returns {Promise<void>}
 */
export async function downloadWfsLayer(source, filePath, options) {
  await downloadFile(source, filePath, options);
  const match = WFS_MATCHED_COUNT.exec(await readFile(filePath, 'latin1'));
  if (match) {
    checkRecordCount(await countRecords(filePath, options.signal), Number(match[1]));
  }
}

/**
 * Extracts the entries of a zip archive that match `entryPattern` into `directory`, without their directories.
 * @param {import('../import/sources/registry.js').Download} source
 * @param {string} directory
 * @param {import('./http.js').RequestOptions} options
 * @returns {Promise<void>}
 */
export async function downloadZipEntries({ url, entryPattern }, directory, options) {
  let extractedSizeBytes = 0;
  function selectEntry({ name, originalSize }) {
    if (!entryPattern.test(name)) {
      return false;
    }
    extractedSizeBytes += originalSize;
    if (extractedSizeBytes > options.maxSizeBytes) {
      const message = `the extracted files exceed the limit of ${options.maxSizeBytes} bytes`;
      throw new DownloadError(message, { isPermanent: true });
    }
    return true;
  }

  const entries = Object.entries(unzipSync(await buffer(fetchChunks(url, options)), { filter: selectEntry }));
  if (entries.length === 0) {
    throw new DownloadError(`no entry of the archive matches ${entryPattern}`, { isPermanent: true });
  }
  await mkdir(directory);
  for (const [name, content] of entries) {
    await writeFile(path.join(directory, path.basename(name)), content);
  }
}
