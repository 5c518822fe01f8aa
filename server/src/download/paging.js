import { isDeepStrictEqual } from 'node:util';
import { DownloadError } from './DownloadError.js';

const MAX_RECORD_COUNT = 200_000;

/**
 * Fetches pages until one is empty. A short page is not the end, because a server may cap the page size.
 * @template T
 * @param {(offset: number) => Promise<T[]>} fetchPage
 * @param {(message: string) => void} reportProgress
 * @returns {Promise<T[]>}
 * @throws {DownloadError}
 */
export async function fetchAllPages(fetchPage, reportProgress) {
  let records = [];
  let page = await fetchPage(0);
  while (page.length > 0) {
    if (isDeepStrictEqual(page, records.slice(0, page.length))) {
      throw new DownloadError(`the server ignores offset ${records.length}`, { isPermanent: true });
    }
    records = records.concat(page);
    if (records.length > MAX_RECORD_COUNT) {
      throw new DownloadError(`the dataset exceeds the limit of ${MAX_RECORD_COUNT} records`, {
        isPermanent: true,
      });
    }
    reportProgress(`${records.length} records received`);
    page = await fetchPage(records.length);
  }
  return records;
}

/**
 * Checks the number of records received against the number that the server states.
 * @param {number} recordCount
 * @param {number} expectedCount
 * @throws {DownloadError} If they differ, as when the publisher replaces a dataset between two pages.
 */
export function checkRecordCount(recordCount, expectedCount) {
  if (recordCount !== expectedCount) {
    throw new DownloadError(`received ${recordCount} records, but the server counts ${expectedCount}`);
  }
}
