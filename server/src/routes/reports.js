import { Router } from 'express';
import { HttpError } from '../HttpError.js';
import { DAILY_REPORT_LIMIT, storeReport } from '../queries/reports.js';

const TEXT_PROPERTIES = ['segment_id', 'note'];

// Refuses the values that match the OpenAPI schema but cannot be stored.
function parseReport(body) {
  const report = { note: '', ...body, created_at: new Date(body.created_at) };

  if (Number.isNaN(report.created_at.getTime())) {
    throw new HttpError(400, `created_at "${body.created_at}" must have the form 2027-01-05T14:20:00Z`);
  }
  const propertyWithNul = TEXT_PROPERTIES.find((property) => report[property].includes('\0'));
  if (propertyWithNul) {
    throw new HttpError(400, `${propertyWithNul} must not contain a NUL character`);
  }
  return report;
}

/**
 * @param {import('pg').Pool} pool
 * @returns {Router}
 */
export function createReportsRouter(pool) {
  const router = Router();

  router.post('/reports', async (request, response) => {
    const report = parseReport(request.body);
    const outcome = await storeReport(pool, report);
    if (outcome === 'limit_reached') {
      throw new HttpError(
        429,
        `install_id already has ${DAILY_REPORT_LIMIT} reports on segment_id for the London day of created_at`,
      );
    }
    response.status(outcome === 'created' ? 201 : 200).json({ id: report.id });
  });

  return router;
}
