import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { buildUrl, fetchChunks, fetchJson } from './http.js';
import { checkRecordCount, fetchAllPages } from './paging.js';

const PAGE_SIZE = 5000;

const recordsSchema = z.array(z.looseObject({}));
const countSchema = z.tuple([z.object({ row_count: z.coerce.number() })]);
const featuresSchema = z.object({ features: recordsSchema }).transform(({ features }) => features);

// A Socrata URL's extension selects the format.
const FORMATS = {
  '.csv': {
    fetchRecords: async (url, options) => parse(await text(fetchChunks(url, options)), { columns: true }),
    serialiseRecords: (records) => stringify(records, { header: true }),
  },
  '.json': {
    fetchRecords: (url, options) => fetchJson(url, recordsSchema, options),
    serialiseRecords: (records) => JSON.stringify(records),
  },
  '.geojson': {
    fetchRecords: (url, options) => fetchJson(url, featuresSchema, options),
    serialiseRecords: (features) => JSON.stringify({ type: 'FeatureCollection', features }),
  },
};

async function fetchRowCount(datasetUrl, options) {
  const url = buildUrl(datasetUrl, { $select: 'count(*) AS row_count' });
  url.pathname = url.pathname.replace(/\.\w+$/, '.json');
  const [{ row_count }] = await fetchJson(url, countSchema, options);
  return row_count;
}

/**
 * Writes every row of a Socrata dataset to `filePath`.
 * @param {import('../import/sources/registry.js').Download} source
 * @param {string} filePath
 * @param {import('./http.js').RequestOptions} options
 * @returns {Promise<void>}
 */
export async function downloadSocrataDataset({ url }, filePath, options) {
  const { fetchRecords, serialiseRecords } = FORMATS[path.extname(new URL(url).pathname)];
  const rowCount = await fetchRowCount(url, options);
  // Without $order, rows can repeat or go missing between pages.
  const fetchPage = (offset) =>
    fetchRecords(buildUrl(url, { $order: ':id', $limit: PAGE_SIZE, $offset: offset }), options);
  const records = await fetchAllPages(fetchPage, options.reportProgress);
  checkRecordCount(records.length, rowCount);
  await writeFile(filePath, serialiseRecords(records));
}
