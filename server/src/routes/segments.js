import { Router } from 'express';
import { parseBoundingBox } from '../parseBoundingBox.js';
import { getSegmentListJson } from '../queries/segments.js';

/**
 * @param {import('pg').Pool} pool
 * @param {import('../middleware/responseCache.js').ResponseCache} responseCache
 * @returns {Router}
 */
export function createSegmentsRouter(pool, responseCache) {
  const router = Router();

  router.get(
    '/segments',
    responseCache.createHandler((request) => getSegmentListJson(pool, parseBoundingBox(request.query.bbox))),
  );

  return router;
}
