import { Router } from 'express';
import { HttpError } from '../HttpError.js';
import { findBorough, listBoroughs } from '../queries/boroughs.js';
import { listStreets } from '../queries/streets.js';

async function getBorough(pool, boroughId) {
  const borough = await findBorough(pool, boroughId);
  if (!borough) {
    throw new HttpError(404, `No borough has the id "${boroughId}"`);
  }
  return borough;
}

/**
 * @param {import('pg').Pool} pool
 * @param {import('../middleware/responseCache.js').ResponseCache} responseCache
 * @returns {Router}
 */
export function createBoroughsRouter(pool, responseCache) {
  const router = Router();

  router.get(
    '/boroughs',
    responseCache.createHandler(async () => JSON.stringify({ boroughs: await listBoroughs(pool) })),
  );

  router.get(
    '/boroughs/:id',
    responseCache.createHandler(async (request) => JSON.stringify(await getBorough(pool, request.params.id))),
  );

  router.get(
    '/boroughs/:id/segments',
    responseCache.createHandler(async (request) => {
      const borough = await getBorough(pool, request.params.id);
      return JSON.stringify({ streets: await listStreets(pool, borough.id) });
    }),
  );

  return router;
}
