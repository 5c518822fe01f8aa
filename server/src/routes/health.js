import { Router } from 'express';
import { getDatasetVersion } from '../queries/dataset.js';

/**
 * @param {import('pg').Pool} pool
 * @returns {Router}
 */
export function createHealthRouter(pool) {
  const router = Router();

  router.get('/health', async (request, response) => {
    await getDatasetVersion(pool);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  return router;
}
