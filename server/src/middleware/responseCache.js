import { LRUCache } from 'lru-cache';
import { encodeResponse, selectEncoding, sendEncodedResponse } from '../encodedResponse.js';
import { getDatasetVersion } from '../queries/dataset.js';

// An allowance for an entry's objects and ETag, so that empty responses also count against the limit.
const ENTRY_OVERHEAD_BYTES = 1024;
const VERSION_TIMEOUT_MS = 1000;

/**
 * @typedef {object} ResponseCache
 * @property {import('express').RequestHandler} sendIfCached Answers from the cache. Must precede each handler.
 * @property {(loadJson: (request: import('express').Request) => Promise<string>) => import('express').RequestHandler} createHandler
 *   Returns a handler that caches and sends the result of `loadJson`. Concurrent requests for a URL share one call.
 */

/**
 * Creates a cache of compressed responses. Keys include the dataset version, so an import invalidates them all.
 * @param {object} options
 * @param {import('pg').Pool} options.pool
 * @param {number} options.maxBytes
 * @param {number} options.versionTtlMs The time after which the dataset version is read again.
 * @returns {ResponseCache}
 */
export function createResponseCache({ pool, maxBytes, versionTtlMs }) {
  const versions = new LRUCache({
    max: 1,
    ttl: versionTtlMs,
    // These two keep cached responses available while the database is down or slow.
    allowStaleOnFetchRejection: true,
    staleFetchTimeout: VERSION_TIMEOUT_MS,
    fetchMethod: () => getDatasetVersion(pool),
  });

  const responses = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: ({ body }, key) => body.length + key.length + ENTRY_OVERHEAD_BYTES,
    // A request still gets its response if the pending entry is evicted.
    ignoreFetchAbort: true,
    fetchMethod: (key, staleValue, { context: loadResponse }) => loadResponse(),
  });

  async function getCacheKey(request) {
    return `${await versions.fetch('dataset')} ${selectEncoding(request)} ${request.originalUrl}`;
  }

  async function sendIfCached(request, response, next) {
    response.locals.cacheKey = await getCacheKey(request);
    const encodedResponse = responses.get(response.locals.cacheKey);
    if (!encodedResponse) {
      next();
      return;
    }
    sendEncodedResponse(request, response, encodedResponse);
  }

  function createHandler(loadJson) {
    return async (request, response) => {
      const loadResponse = async () => encodeResponse(await loadJson(request), selectEncoding(request));
      const encodedResponse = await responses.forceFetch(response.locals.cacheKey, { context: loadResponse });
      sendEncodedResponse(request, response, encodedResponse);
    };
  }

  return { sendIfCached, createHandler };
}
