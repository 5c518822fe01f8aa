import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pRetry from 'p-retry';
import { downloadArcgisLayer } from './arcgis.js';
import { DownloadError } from './DownloadError.js';
import { downloadFile, downloadWfsLayer, downloadZipEntries } from './files.js';
import { countRecords } from './recordCount.js';
import { downloadSocrataDataset } from './socrata.js';

/**
 * @typedef {object} RetryOptions
 * @property {number} attemptTimeoutMs The longest time for all the requests of one attempt.
 * @property {number} retryCount
 * @property {number} retryDelayMs The first delay, which doubles with each retry.
 */

const DOWNLOADERS = {
  arcgis: downloadArcgisLayer,
  file: downloadFile,
  socrata: downloadSocrataDataset,
  wfs: downloadWfsLayer,
  zip: downloadZipEntries,
};

// A maintenance page or a WFS exception also arrives with status 200.
async function checkStagedFile(filePath, signal) {
  const recordCount = await countRecords(filePath, signal).catch((error) => {
    throw new DownloadError(error.message.replace(filePath, 'invalid response'));
  });
  if (recordCount === 0) {
    throw new DownloadError('the response has no records');
  }
}

async function listFiles(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

async function runAttempt(source, dataDirectory, options) {
  // Staging on the same file system makes each rename atomic.
  const stagingDirectory = await mkdtemp(path.join(dataDirectory, '.download-'));
  const timeoutSignal = AbortSignal.timeout(options.attemptTimeoutMs);
  try {
    const stagedPath = path.join(stagingDirectory, source.path);
    await mkdir(path.dirname(stagedPath), { recursive: true });
    const signal = AbortSignal.any([options.signal, timeoutSignal]);
    await DOWNLOADERS[source.protocol](source, stagedPath, { ...options, signal });

    const stagedFiles = await listFiles(stagingDirectory);
    for (const stagedFile of stagedFiles) {
      await checkStagedFile(stagedFile, signal);
    }
    for (const stagedFile of stagedFiles) {
      const targetFile = path.join(dataDirectory, path.relative(stagingDirectory, stagedFile));
      await mkdir(path.dirname(targetFile), { recursive: true });
      await rename(stagedFile, targetFile);
    }
  } catch (error) {
    throw timeoutSignal.aborted
      ? new DownloadError(`not complete after ${options.attemptTimeoutMs} ms`)
      : error;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

/**
 * Downloads one source, with retries. Its file is replaced only by a complete one that the importer can read.
 * @param {import('../import/sources/registry.js').Download} source
 * @param {string} dataDirectory
 * @param {import('./http.js').RequestOptions & RetryOptions} options
 * @returns {Promise<void>}
 */
export function downloadSource(source, dataDirectory, options) {
  const { retryCount, retryDelayMs, signal, reportProgress } = options;
  // A retry starts from the first page, because the dataset can have changed in the meantime.
  return pRetry(() => runAttempt(source, dataDirectory, options), {
    retries: retryCount,
    minTimeout: retryDelayMs,
    signal,
    shouldRetry: async ({ error, attemptNumber }) => {
      if (error.isPermanent || signal.aborted) {
        return false;
      }
      reportProgress(`retry ${attemptNumber} of ${retryCount} after: ${error.message}`);
      await setTimeout(error.retryAfterMs, undefined, { signal });
      return true;
    },
  });
}
