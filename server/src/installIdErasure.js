import { READ_ONLY_SQLSTATE } from './isDatabaseUnavailable.js';
import { eraseExpiredInstallIds } from './queries/reports.js';

const ERASURE_INTERVAL_MS = 10 * 60_000;

/**
 * Erases expired install ids now and then at intervals. A failure is logged and left to the next interval.
 * @param {import('pg').Pool} pool
 * @param {import('pino').Logger} logger
 * @returns {Promise<() => void>} Resolves after the first erasure, with a function that stops the rest.
 */
export async function startInstallIdErasure(pool, logger) {
  async function runErasure() {
    try {
      await eraseExpiredInstallIds(pool);
    } catch (error) {
      // A replica receives the erasure from its primary.
      if (error.code !== READ_ONLY_SQLSTATE) {
        logger.warn({ error }, 'Erasing expired install ids failed');
      }
    }
  }

  await runErasure();
  const interval = setInterval(runErasure, ERASURE_INTERVAL_MS).unref();
  return () => clearInterval(interval);
}
