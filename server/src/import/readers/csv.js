import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { FileError } from '../FileError.js';
import { normaliseFieldName } from './feature.js';
import { checkFileSize } from './fileSize.js';

const MAX_CSV_SIZE_MEGABYTES = 500;
const MAX_ROW_SIZE_BYTES = 1_000_000;
const MAX_HEADER_ROW_NUMBER = 10;

/**
 * Yields each row of a CSV file as an array of fields.
 * @param {string} filePath
 * @param {import('csv-parse').Options} [parserOptions] Overrides the defaults, which skip blank rows.
 * @returns {AsyncGenerator<string[]>}
 * @throws {FileError}
 */
export async function* readCsvRows(filePath, parserOptions) {
  await checkFileSize(filePath, MAX_CSV_SIZE_MEGABYTES);
  const parser = parse({
    bom: true,
    max_record_size: MAX_ROW_SIZE_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    ...parserOptions,
  });

  try {
    // The iterator rethrows the pipeline's error, so the callback has nothing to do.
    yield* pipeline(createReadStream(filePath), parser, () => {});
  } catch (error) {
    throw new FileError(filePath, `cannot be read as comma-separated values (${error.message})`);
  }
}

/**
 * Yields each row below the header as an object with normalised keys. The header is the first row that has
 * `keyField`, so title rows above it are ignored.
 * @param {string} filePath
 * @param {string} keyField A normalised column name.
 * @returns {AsyncGenerator<{ properties: Record<string, string>, location: string }>}
 * @throws {FileError}
 */
export async function* readCsvRecords(filePath, keyField) {
  let header = [];
  let rowNumber = 0;

  for await (const row of readCsvRows(filePath, { skip_records_with_empty_values: false })) {
    rowNumber += 1;
    if (row.every((value) => value.trim() === '')) {
      continue;
    }
    if (header.includes(keyField)) {
      if (row.length !== header.length) {
        throw new FileError(
          filePath,
          `row ${rowNumber} has ${row.length} fields, but the header has ${header.length}`,
        );
      }
      const properties = Object.fromEntries(header.map((name, index) => [name, row[index]]));
      yield { properties, location: `row ${rowNumber}` };
    } else if (rowNumber <= MAX_HEADER_ROW_NUMBER) {
      header = row.map(normaliseFieldName);
    } else {
      break;
    }
  }

  if (!header.includes(keyField)) {
    throw new FileError(filePath, `no comma-separated header row has the column ${keyField}`);
  }
}
