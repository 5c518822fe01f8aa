import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'date-fns/format';
import { MANIFEST_FILE, readManifest } from '../import/manifest.js';
import { removeControlCharacters } from '../import/terminalText.js';
import { OperatorError } from '../OperatorError.js';
import { downloadSource } from './downloadSource.js';
import { BYTES_PER_MEGABYTE } from './http.js';

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_MESSAGE_LENGTH = 200;

const DEFAULT_LIMITS = {
  idleTimeoutMs: MILLISECONDS_PER_MINUTE,
  attemptTimeoutMs: 30 * MILLISECONDS_PER_MINUTE,
  maxSizeBytes: 500 * BYTES_PER_MEGABYTE,
  retryCount: 3,
  retryDelayMs: 2000,
};

// A message can quote a response, whose control characters must not reach the terminal.
function formatMessage(message) {
  return removeControlCharacters(message.slice(0, MAX_MESSAGE_LENGTH));
}

async function prepareDataDirectory(dataDirectory) {
  await mkdir(dataDirectory, { recursive: true }).catch((error) => {
    throw new OperatorError(`Cannot create the data directory (${error.message}). Check DATA_DIR.`);
  });
  const manifest = await readManifest(dataDirectory);
  if (manifest.is_sample) {
    throw new OperatorError(`${dataDirectory} holds sample data. Set DATA_DIR to another directory.`);
  }
}

async function recordDownload(source, dataDirectory) {
  const manifest = await readManifest(dataDirectory);
  manifest.files[source.path] = { retrieved_on: format(new Date(), 'yyyy-MM-dd') };
  if (source.hasAllStreets) {
    delete manifest.complete_boroughs;
  }
  const temporaryPath = path.join(dataDirectory, `.${MANIFEST_FILE}-${process.pid}`);
  await writeFile(temporaryPath, `${JSON.stringify(manifest, null, 2)}\n`);
  await rename(temporaryPath, path.join(dataDirectory, MANIFEST_FILE));
}

/**
 * Downloads each source into `dataDirectory` and dates it in the manifest. A source that fails keeps its
 * previous file and date, and does not stop the others.
 * @param {import('../import/sources/registry.js').Download[]} registry
 * @param {string} dataDirectory
 * @param {object} options
 * @param {(line: string) => void} options.log
 * @param {AbortSignal} [options.signal] Stops the downloads. The sources that remain count as failed.
 * @param {Partial<typeof DEFAULT_LIMITS>} [options.limits]
 * @returns {Promise<{ path: string, message: string }[]>} The failures.
 * @throws {OperatorError} If `dataDirectory` holds sample data or an invalid manifest.
 */
export async function downloadSources(registry, dataDirectory, options) {
  const { log, signal = new AbortController().signal, limits } = options;
  await prepareDataDirectory(dataDirectory);

  const failures = [];
  for (const [index, source] of registry.entries()) {
    const reportProgress = (message) =>
      log(`[${index + 1}/${registry.length}] ${source.path}: ${formatMessage(message)}`);
    try {
      signal.throwIfAborted();
      reportProgress(`fetching from ${new URL(source.url).host}`);
      await downloadSource(source, dataDirectory, { ...DEFAULT_LIMITS, ...limits, signal, reportProgress });
      await recordDownload(source, dataDirectory);
      reportProgress('saved');
    } catch (error) {
      reportProgress('failed');
      failures.push({ path: source.path, message: formatMessage(error.message) });
    }
  }
  return failures;
}
