import cors from 'cors';
import express from 'express';
import { DEFAULT_API_CONFIG } from './config.js';
import { handleError } from './middleware/errorHandler.js';
import { createFloodLimit } from './middleware/floodLimit.js';
import { createJsonBodyParser } from './middleware/jsonBodyParser.js';
import { createRequestLog } from './middleware/requestLog.js';
import { createRequestValidator } from './middleware/requestValidator.js';
import { createResponseCache } from './middleware/responseCache.js';
import { createSecurityHeaders } from './middleware/securityHeaders.js';
import { createBoroughsRouter } from './routes/boroughs.js';
import { createHealthRouter } from './routes/health.js';
import { createReportsRouter } from './routes/reports.js';
import { createSegmentsRouter } from './routes/segments.js';

const BYTES_PER_MB = 1_000_000;
const DATASET_VERSION_TTL_MS = 2000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const CACHED_ROUTES = ['/segments', '/boroughs', '/boroughs/:id', '/boroughs/:id/segments'];

/**
 * Creates the API.
 * @param {object} options
 * @param {import('pg').Pool} options.pool
 * @param {import('pino').Logger} options.logger From `createLogger`.
 * @param {number} [options.trustedProxyCount] The proxies whose X-Forwarded-For entries are believed.
 * @param {number} [options.cacheSizeMb]
 * @param {number} [options.reportsPerMinute] The flood limit for one address.
 * @param {number} [options.versionTtlMs] The longest time for which the cache can miss an import.
 * @returns {import('express').Express}
 */
export function createApp({
  pool,
  logger,
  trustedProxyCount = DEFAULT_API_CONFIG.trustedProxyCount,
  cacheSizeMb = DEFAULT_API_CONFIG.cacheSizeMb,
  reportsPerMinute = DEFAULT_API_CONFIG.reportsPerMinute,
  versionTtlMs = DATASET_VERSION_TTL_MS,
}) {
  const responseCache = createResponseCache({ pool, maxBytes: cacheSizeMb * BYTES_PER_MB, versionTtlMs });
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  // Cached responses carry their own ETag, and no other response is reusable.
  app.disable('etag');

  app.use(createRequestLog(logger));
  app.use(createSecurityHeaders());
  // Any origin may call: the data is public and there are no credentials.
  app.use(
    cors({ methods: 'GET,POST', exposedHeaders: 'ETag,Retry-After', maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
  );

  // A cache hit skips the validator, because its URL passed validation before it was cached.
  for (const route of CACHED_ROUTES) {
    app.get(route, responseCache.sendIfCached);
  }
  app.post('/reports', createFloodLimit(reportsPerMinute), createJsonBodyParser());
  app.use(createRequestValidator());

  app.use(createSegmentsRouter(pool, responseCache));
  app.use(createBoroughsRouter(pool, responseCache));
  app.use(createReportsRouter(pool));
  app.use(createHealthRouter(pool));
  app.use(handleError);
  return app;
}
