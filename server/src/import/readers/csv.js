import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse';
import { FileError } from '../FileError.js';
import { normaliseFieldName } from './feature.js';
import { checkFileSize } from './fileSize.js';

const MAX_CSV_SIZE_MEGABYTES = 500;
const MAX_ROW_SIZE_BYTES = 1_000_000;
const MAX_HEADER_ROW_NUMBER = 10;
const MAX_HEADER_BYTES = 20_000;
const DELIMITER_PATTERN = /[,;\t]/;
const REPLACEMENT_CHARACTER = '\uFFFD';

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
    throw new FileError(filePath, `cannot be read as CSV (${error.message})`);
  }
}

// A spreadsheet saves with semicolons or tabs in some locales. Column names contain neither, nor commas.
async function readHeaderDelimiter(filePath, keyField) {
  await checkFileSize(filePath, MAX_CSV_SIZE_MEGABYTES);
  const lines = (await text(createReadStream(filePath, { end: MAX_HEADER_BYTES }))).split(/[\r\n]/);
  const headerLine = lines.find((line) => normaliseFieldName(line).includes(keyField));
  return headerLine?.match(DELIMITER_PATTERN)?.[0] ?? ',';
}

function createRecord(filePath, header, row, location) {
  if (row.length !== header.length) {
    throw new FileError(
      filePath,
      `${location} has ${row.length} fields, but the header has ${header.length}`,
    );
  }
  if (row.some((value) => value.includes(REPLACEMENT_CHARACTER))) {
    throw new FileError(filePath, `${location} is not UTF-8 text; save the file as CSV UTF-8`);
  }
  return { properties: Object.fromEntries(header.map((name, index) => [name, row[index]])), location };
}

/** Returns the column names if `row` is the header, else null. */
function parseHeader(filePath, row, keyField) {
  const names = row.map(normaliseFieldName);
  if (!names.includes(keyField)) {
    return null;
  }
  const repeatedName = names
    .toSorted()
    .find((name, index, sorted) => name !== '' && name === sorted[index + 1]);
  if (repeatedName) {
    throw new FileError(filePath, `the header repeats the column ${repeatedName}`);
  }
  return names;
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
  const delimiter = await readHeaderDelimiter(filePath, keyField);
  let header = null;
  let rowNumber = 0;

  // Blank rows are counted, so that a row number is the one that a spreadsheet shows.
  for await (const row of readCsvRows(filePath, { delimiter, skip_records_with_empty_values: false })) {
    rowNumber += 1;
    if (!header && rowNumber > MAX_HEADER_ROW_NUMBER) {
      break;
    }
    if (!header) {
      header = parseHeader(filePath, row, keyField);
    } else if (row.some((value) => value.trim() !== '')) {
      yield createRecord(filePath, header, row, `row ${rowNumber}`);
    }
  }

  if (!header) {
    throw new FileError(filePath, `no header row has the column ${keyField}`);
  }
}
