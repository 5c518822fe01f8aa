import { text } from 'node:stream/consumers';
import { DownloadError } from './DownloadError.js';

/**
 * @typedef {object} RequestOptions
 * @property {number} idleTimeoutMs The longest wait for the headers, and for each chunk of the body.
 * @property {number} maxSizeBytes The largest response body.
 * @property {AbortSignal} signal
 * @property {(message: string) => void} reportProgress
 */

export const BYTES_PER_MEGABYTE = 1_000_000;

const USER_AGENT = 'Kerblight data download';
const PROGRESS_INTERVAL_BYTES = 10 * BYTES_PER_MEGABYTE;
const RETRYABLE_CLIENT_STATUSES = [408, 429];
const MAX_RETRY_AFTER_SECONDS = 60;

/**
 * Tests whether an HTTP status, or an ArcGIS error code, says that the request itself is wrong.
 * @param {number} status
 * @returns {boolean}
 */
export function isPermanentStatus(status) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

function checkStatus({ status, headers }) {
  if (status === 200) {
    return;
  }
  const retryAfterSeconds = Number(headers.get('retry-after')) || 0;
  throw new DownloadError(`HTTP status ${status}`, {
    isPermanent: isPermanentStatus(status),
    retryAfterMs: Math.min(retryAfterSeconds, MAX_RETRY_AFTER_SECONDS) * 1000,
  });
}

/**
 * Yields the body of a GET response.
 * @param {string | URL} url
 * @param {RequestOptions} options
 * @returns {AsyncGenerator<Uint8Array>}
 * @throws {DownloadError}
 */
export async function* fetchChunks(url, { idleTimeoutMs, maxSizeBytes, signal, reportProgress }) {
  const controller = new AbortController();
  const timeoutError = new DownloadError(`no data for ${idleTimeoutMs} ms`);
  const idleTimer = setTimeout(() => controller.abort(timeoutError), idleTimeoutMs);
  let sizeBytes = 0;
  let reportedSizeBytes = 0;

  try {
    const response = await fetch(url, {
      headers: { 'user-agent': USER_AGENT },
      signal: AbortSignal.any([signal, controller.signal]),
    });
    checkStatus(response);
    for await (const chunk of response.body) {
      idleTimer.refresh();
      sizeBytes += chunk.length;
      if (sizeBytes > maxSizeBytes) {
        throw new DownloadError(`the response exceeds the limit of ${maxSizeBytes} bytes`, {
          isPermanent: true,
        });
      }
      if (sizeBytes - reportedSizeBytes >= PROGRESS_INTERVAL_BYTES) {
        reportedSizeBytes = sizeBytes;
        reportProgress(`${Math.floor(sizeBytes / BYTES_PER_MEGABYTE)} MB received`);
      }
      yield chunk;
    }
  } catch (error) {
    // fetch reports every network failure as "fetch failed" or "terminated", with the reason in `cause`.
    const message = error.cause?.message || error.cause?.code || error.message;
    throw error instanceof DownloadError ? error : new DownloadError(message);
  } finally {
    clearTimeout(idleTimer);
    // Closes the connection if the body was not read to its end.
    controller.abort();
  }
}

/**
 * Fetches JSON and validates it.
 * @template T
 * @param {string | URL} url
 * @param {import('zod').ZodType<T>} schema
 * @param {RequestOptions} options
 * @returns {Promise<T>}
 * @throws {DownloadError}
 */
export async function fetchJson(url, schema, options) {
  const body = await text(fetchChunks(url, options));
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new DownloadError(`the response is not the expected JSON: ${body}`);
  }
}

/**
 * Returns `baseUrl` with `parameters` added to its query.
 * @param {string} baseUrl
 * @param {Record<string, string | number | boolean>} parameters
 * @returns {URL}
 */
export function buildUrl(baseUrl, parameters) {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(parameters)) {
    url.searchParams.set(name, value);
  }
  return url;
}
