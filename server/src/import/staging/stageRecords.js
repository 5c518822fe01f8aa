import { Readable } from 'node:stream';
import { OperatorError } from '../../OperatorError.js';
import { FileError } from '../FileError.js';
import { runSqlFile } from '../session.js';
import { RecordTally } from './RecordTally.js';

const BATCH_ROW_COUNT = 500;
const PROGRESS_RECORD_COUNT = 50_000;

// SQLSTATE classes 22, 23 and 54 are a bad, conflicting or oversized value. PostGIS reports a bad geometry as XX000.
const BAD_DATA_CODE_PATTERN = /^(22|23|54|XX000)/;

/**
 * @typedef {object} Conversion What one record becomes.
 * @property {object[]} [rows] Rows for the staging statement.
 * @property {string | null} [skipReason]
 * @property {string | null} [unparsedText]
 */

async function insertRows(client, filePath, sqlName, rows) {
  try {
    await runSqlFile(client, sqlName, [JSON.stringify(rows)]);
  } catch (error) {
    if (BAD_DATA_CODE_PATTERN.test(error.code)) {
      throw new FileError(filePath, `a value cannot be stored (${error.detail ?? error.message})`);
    }
    throw error;
  }
}

function convertAtLocation(filePath, record, convertRecord) {
  try {
    return convertRecord(record);
  } catch (error) {
    throw error instanceof OperatorError
      ? new FileError(filePath, `${record.location}: ${error.message}`)
      : error;
  }
}

async function* generateBatches(file, tally, { records, convertRecord, onProgress }) {
  const pendingRows = [];
  for await (const record of records) {
    const conversion = convertAtLocation(file.filePath, record, convertRecord);
    tally.addRecord(conversion);
    conversion.rows?.forEach((row) => pendingRows.push(row));
    if (pendingRows.length >= BATCH_ROW_COUNT) {
      yield pendingRows.splice(0);
    }
    if (tally.readCount % PROGRESS_RECORD_COUNT === 0) {
      onProgress(`Read ${tally.readCount.toLocaleString('en-GB')} records of ${file.relativePath}`);
    }
  }
  yield pendingRows;
}

/**
 * Converts a file's records and inserts them in batches.
 * @template Record
 * @param {import('pg').PoolClient} client
 * @param {import('../dataFiles.js').DataFile} file
 * @param {object} options
 * @param {AsyncIterable<Record>} options.records
 * @param {(record: Record) => Conversion} options.convertRecord
 * @param {string} options.sqlName The statement that takes a JSON array of rows.
 * @param {(message: string) => void} options.onProgress
 * @returns {Promise<RecordTally>}
 * @throws {FileError}
 */
export async function stageRecords(client, file, { records, convertRecord, sqlName, onProgress }) {
  const tally = new RecordTally(file.relativePath);
  onProgress(`Reading ${file.relativePath}`);

  // The stream reads ahead, so the next batch is converted while the database inserts this one.
  const batches = Readable.from(generateBatches(file, tally, { records, convertRecord, onProgress }), {
    highWaterMark: 1,
  });
  for await (const rows of batches) {
    await insertRows(client, file.filePath, sqlName, rows);
  }
  return tally;
}
