import { formatIsoDate } from './dataFiles.js';
import { FileError } from './FileError.js';
import { createUnknownRule } from './parsers/rule.js';
import { runSqlFile } from './session.js';
import { describeSource } from './sources/registry.js';
import { stageCouncilFile } from './staging/stageCouncilFile.js';

const MIN_RECORD_COUNT_RATIO = 0.5;

async function stageCouncilFiles(client, files, onProgress) {
  const tallies = {};
  const recordCounts = {};
  for (const file of files.filter(({ boroughId }) => boroughId)) {
    if (file.datasetName in tallies) {
      throw new FileError(
        file.filePath,
        `${tallies[file.datasetName].relativePath} holds the same dataset; remove one`,
      );
    }
    const { tally, usableCount } = await stageCouncilFile(client, file, onProgress);
    tallies[file.datasetName] = tally;
    recordCounts[file.datasetName] = usableCount;
  }
  return { tallies, recordCounts };
}

async function countStreets(client, boroughId) {
  const { rows } = await client.query(
    'SELECT count(DISTINCT way_id)::integer AS way_count FROM street_links WHERE borough_id = $1',
    [boroughId],
  );
  return rows[0].way_count;
}

// A dataset that has gone counts as empty: without its zones, a borough's bays would lose their event days.
async function checkRecordCounts(client, { boroughId, dataDirectory, files, recordCounts }) {
  const { rows } = await client.query('SELECT record_counts FROM boroughs WHERE id = $1', [boroughId]);
  for (const [datasetName, previousCount] of Object.entries(rows[0].record_counts)) {
    const count = recordCounts[datasetName] ?? 0;
    if (count < previousCount * MIN_RECORD_COUNT_RATIO) {
      throw new FileError(
        files.find((file) => file.datasetName === datasetName)?.filePath ?? dataDirectory,
        `the count of ${datasetName} in ${boroughId} fell from ${previousCount} to ${count}, under half. ` +
          'If that is intended, import again with --force',
      );
    }
  }
}

async function replaceSegments(client, boroughId) {
  await runSqlFile(client, 'indexCouncilStaging');
  await runSqlFile(client, 'compareKerbRecordsWithZones');
  await runSqlFile(client, 'compareOverlappingKerbRecords', [formatIsoDate(new Date())]);
  await runSqlFile(client, 'matchSuspensions');
  await runSqlFile(client, 'splitStreetsAtZones', [boroughId]);
  await runSqlFile(client, 'matchKerbRecordsToStreets');

  await client.query('DELETE FROM segments WHERE borough_id = $1', [boroughId]);
  await runSqlFile(client, 'insertKerbSegments', [boroughId, createUnknownRule(null)]);
  await runSqlFile(client, 'insertStreetSegments', [boroughId, createUnknownRule('red_route')]);
}

function listSources(files) {
  const sources = files.map((file) => ({
    ...describeSource(file.relativePath),
    retrieved_on: file.retrievedOn,
  }));
  // Several OSM files are one source.
  return [...new Map(sources.map((source) => [`${source.publisher} ${source.dataset}`, source])).values()];
}

/**
 * Replaces one borough's segments. Call it in a transaction, after `stageStreets`.
 * @param {import('pg').PoolClient} client
 * @param {string} boroughId
 * @param {import('./importDataDirectory.js').ImportJob} job
 * @returns {Promise<import('./staging/RecordTally.js').RecordTally[]>} One for each council file.
 * @throws {FileError}
 */
export async function importBorough(client, boroughId, job) {
  const { dataDirectory, manifest, isForced, onProgress } = job;
  const files = job.files.filter((file) => !file.boroughId || file.boroughId === boroughId);

  await runSqlFile(client, 'createCouncilStaging');
  const { tallies, recordCounts } = await stageCouncilFiles(client, files, onProgress);
  recordCounts.streets = await countStreets(client, boroughId);
  if (!isForced && !manifest.is_sample) {
    await checkRecordCounts(client, { boroughId, dataDirectory, files, recordCounts });
  }

  await replaceSegments(client, boroughId);
  const unmatched = await client.query('SELECT FROM matched_suspensions WHERE record_id IS NULL');
  tallies.suspensions?.markSkipped('no matching bay', unmatched.rowCount);

  const hasCompleteStreets = manifest.complete_boroughs?.includes(boroughId) ?? true;
  await runSqlFile(client, 'updateBorough', [
    boroughId,
    hasCompleteStreets,
    JSON.stringify(listSources(files)),
    recordCounts,
  ]);
  return Object.values(tallies);
}
