import { z } from 'zod';
import { listKeys, readValue, removeValues, writeValue } from './storage';

// One key per report, so that a corrupt entry cannot take the others with it.
const REPORT_KEY_PREFIX = 'report:';
const MAX_HISTORY_COUNT = 100;

const storedReportSchema = z.object({
  id: z.string(),
  install_id: z.string(),
  segment_id: z.string(),
  street_name: z.string().nullable(),
  issue_type: z.string(),
  note: z.string(),
  created_at: z.iso.datetime(),
  state: z.enum(['queued', 'sent', 'failed']),
  failure_reason: z.enum(['daily_limit', 'rejected']).nullable(),
});

/** @typedef {import('zod').infer<typeof storedReportSchema>} StoredReport */

/**
 * @param {StoredReport} report
 * @returns {Promise<void>}
 */
export function writeReport(report) {
  return writeValue(REPORT_KEY_PREFIX + report.id, report);
}

/**
 * Reads the stored reports, newest first. Removes sent and failed ones beyond the history limit.
 * @returns {Promise<StoredReport[]>}
 */
export async function readReports() {
  const keys = await listKeys(REPORT_KEY_PREFIX);
  const values = await Promise.all(keys.map((key) => readValue(key, storedReportSchema)));
  const reports = values
    .filter(Boolean)
    .sort((first, second) => second.created_at.localeCompare(first.created_at));

  const expiredReports = reports.filter((report) => report.state !== 'queued').slice(MAX_HISTORY_COUNT);
  // A failed removal is repeated at the next launch, and must not hide the queued reports.
  await removeValues(expiredReports.map((report) => REPORT_KEY_PREFIX + report.id)).catch(() => {});
  return reports.filter((report) => !expiredReports.includes(report));
}
