import path from 'node:path';
import { isDatabaseUnavailable } from '../isDatabaseUnavailable.js';
import { OperatorError } from '../OperatorError.js';
import { BOROUGHS_FILE, readBoroughs } from './boroughs.js';
import { computeFingerprint, listDataFiles } from './dataFiles.js';
import { FileError } from './FileError.js';
import { importBorough } from './importBorough.js';
import { readManifest } from './manifest.js';
import { commitDatasetVersion, runImportSession, runSqlFile } from './session.js';
import { stageStreets } from './staging/stageStreets.js';

/**
 * @typedef {object} ImportOptions
 * @property {string} dataDirectory
 * @property {string} [boroughId] Imports only this borough.
 * @property {boolean} [isForced] Accepts a large loss of records, or sample data in place of real data.
 * @property {boolean} [isOnlyIfChanged] Skips a directory that is unchanged, or is a sample when the data is real.
 * @property {(message: string) => void} [onProgress]
 *
 * @typedef {ImportOptions & {
 *   manifest: import('./manifest.js').Manifest,
 *   boroughs: import('./boroughs.js').Borough[],
 *   files: import('./dataFiles.js').DataFile[],
 *   ignoredPaths: string[],
 * }} ImportJob
 *
 * @typedef {object} ImportResult
 * @property {'imported' | 'unchanged' | 'kept_real_data'} outcome
 * @property {string[]} importedBoroughIds
 * @property {{ boroughId: string, message: string }[]} failures These boroughs keep their previous data.
 * @property {import('./staging/RecordTally.js').RecordTally[]} tallies
 * @property {string[]} ignoredPaths Files whose names the importer does not know.
 */

async function createJob(options) {
  const manifest = await readManifest(options.dataDirectory);
  const allFiles = await listDataFiles(options.dataDirectory, manifest);
  if (allFiles.length === 0) {
    throw new OperatorError(
      `${options.dataDirectory} holds no data. Set DATA_DIR, or run: npm --prefix server run download`,
    );
  }

  const boroughs = await readBoroughs(options.dataDirectory);
  const boroughIds = boroughs.map((borough) => borough.id);
  if (options.boroughId !== undefined && !boroughIds.includes(options.boroughId)) {
    throw new OperatorError(
      `No borough has the id "${options.boroughId}". Use one of: ${boroughIds.join(', ')}`,
    );
  }
  return {
    onProgress: () => {},
    ...options,
    manifest,
    boroughs,
    files: allFiles.filter((file) => file.datasetName),
    ignoredPaths: allFiles.filter((file) => !file.datasetName).map((file) => file.relativePath),
  };
}

async function checkRealDataIsKept(client, { dataDirectory, manifest, boroughs }) {
  const { rows } = await client.query('SELECT id FROM boroughs ORDER BY id');
  const removedIds = rows.map((row) => row.id).filter((id) => !boroughs.some((borough) => borough.id === id));
  if (manifest.is_sample) {
    throw new OperatorError(
      `${dataDirectory} is sample data, and the database holds real data. To replace it, add --force.`,
    );
  }
  if (removedIds.length > 0) {
    throw new FileError(
      path.join(dataDirectory, BOROUGHS_FILE),
      `previously imported boroughs are missing (${removedIds.join(', ')}). To delete them, import again with --force`,
    );
  }
}

/** Makes the stored boroughs those of the staged list. Sample and real data never mix. */
async function synchroniseBoroughs(client, isSample) {
  await client.query(
    'DELETE FROM boroughs USING dataset WHERE is_sample <> $1 OR id NOT IN (SELECT id FROM staged_boroughs)',
    [isSample],
  );
  await client.query('UPDATE dataset SET is_sample = $1', [isSample]);
  await runSqlFile(client, 'insertBoroughs');
}

function listUnknownDirectoryFailures({ dataDirectory, boroughs, files }) {
  const directoryNames = new Set(files.map((file) => file.boroughId).filter(Boolean));
  return [...directoryNames]
    .filter((name) => !boroughs.some((borough) => borough.id === name))
    .map((name) => ({
      boroughId: name,
      message: `${path.join(dataDirectory, 'council', name)}: no borough in ${BOROUGHS_FILE} has this id`,
    }));
}

async function importBoroughs(client, job) {
  const tallies = await stageStreets(client, job);
  const failures = job.boroughId ? [] : listUnknownDirectoryFailures(job);
  const importedBoroughIds = [];

  const boroughs = job.boroughs.filter(({ id }) => !job.boroughId || id === job.boroughId);
  for (const [index, { id, name }] of boroughs.entries()) {
    job.onProgress(`[${index + 1}/${boroughs.length}] ${name}`);
    try {
      const boroughTallies = await commitDatasetVersion(client, async () => {
        await synchroniseBoroughs(client, job.manifest.is_sample);
        return importBorough(client, id, job);
      });
      tallies.push(...boroughTallies);
      importedBoroughIds.push(id);
    } catch (error) {
      if (isDatabaseUnavailable(error)) {
        throw error;
      }
      failures.push({ boroughId: id, message: error.message });
    }
  }
  return { importedBoroughIds, failures, tallies };
}

function createSkippedResult(outcome) {
  return { outcome, importedBoroughIds: [], failures: [], tallies: [], ignoredPaths: [] };
}

/**
 * Imports a data directory, one borough in each transaction. A borough with a bad file is listed in `failures`
 * and does not stop the others.
 * @param {import('pg').Pool} pool
 * @param {ImportOptions} options
 * @returns {Promise<ImportResult>}
 * @throws {OperatorError} Before any change, if a file that all boroughs share is bad or the import is refused.
 */
export async function importDataDirectory(pool, options) {
  const job = await createJob(options);
  const fingerprint = computeFingerprint(job.manifest, job.files);

  return runImportSession(pool, async (client) => {
    const { rows } = await client.query(
      'SELECT fingerprint, NOT is_sample AND EXISTS (SELECT FROM boroughs) AS has_real_data FROM dataset',
    );
    const [dataset] = rows;
    if (job.isOnlyIfChanged && dataset.fingerprint === fingerprint) {
      return createSkippedResult('unchanged');
    }
    if (dataset.has_real_data && !job.isForced) {
      if (job.isOnlyIfChanged && job.manifest.is_sample) {
        return createSkippedResult('kept_real_data');
      }
      await checkRealDataIsKept(client, job);
    }

    const result = await importBoroughs(client, job);
    // The API's query plans depend on these statistics, and autovacuum may not update them for minutes.
    await client.query('ANALYZE segments (borough_id, segment_type, geometry)');
    if (!job.boroughId && result.failures.length === 0) {
      await commitDatasetVersion(client, () =>
        client.query('UPDATE dataset SET fingerprint = $1', [fingerprint]),
      );
    }
    return { outcome: 'imported', ...result, ignoredPaths: job.ignoredPaths };
  });
}
