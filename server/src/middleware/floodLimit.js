import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../HttpError.js';

const WINDOW_MS = 60_000;

/**
 * Limits the reports from one address. It answers 503, which keeps a report queued on the phone; 429 would
 * mark it failed. The counters live in this process's memory for at most two windows.
 * @param {number} reportsPerMinute
 * @returns {import('express').RequestHandler}
 */
export function createFloodLimit(reportsPerMinute) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: reportsPerMinute,
    // Also enables Retry-After.
    standardHeaders: true,
    legacyHeaders: false,
    // This check prints the address that it rejects.
    validate: { ip: false },
    handler: (request, response, next) => {
      next(new HttpError(503, `This address has exceeded ${reportsPerMinute} reports a minute`));
    },
  });
}
