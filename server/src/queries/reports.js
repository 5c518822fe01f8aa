import { runInTransaction } from '../database.js';

export const DAILY_REPORT_LIMIT = 5;

// The longest London day. It runs from receipt, so that late reports still count against each other.
const INSTALL_ID_RETENTION_HOURS = 25;

// Serialises one install's reports on one segment, across every API process, until the transaction ends.
const LOCK_SQL = 'SELECT pg_advisory_xact_lock(hashtext($1::uuid::text), hashtext($2))';

const STORED_REPORTS_SQL = `
  SELECT
    EXISTS (SELECT FROM reports WHERE id = $1) AS is_duplicate,
    count(*)::integer AS daily_count
  FROM reports
  WHERE install_id = $2
    AND segment_id = $3
    AND date_trunc('day', created_at, 'Europe/London') = date_trunc('day', $4::timestamptz, 'Europe/London')`;

const INSERT_SQL = `
  INSERT INTO reports (id, install_id, segment_id, created_at, issue_type, note, borough_id, street_name, source_text)
  SELECT $1, $2, reported_segment.id, $4, $5, $6, borough_id, street_name, source_text
  FROM (VALUES ($3)) AS reported_segment (id)
  LEFT JOIN segments USING (id)
  ON CONFLICT (id) DO NOTHING`;

/**
 * @typedef {object} Report
 * @property {string} id
 * @property {string} install_id
 * @property {string} segment_id Need not exist: an import can remove a segment while its report is queued.
 * @property {string} issue_type
 * @property {string} note
 * @property {Date} created_at
 */

/**
 * Stores a report, unless its id is already stored or its install has reached the daily limit on its segment.
 * @param {import('pg').Pool} pool
 * @param {Report} report
 * @returns {Promise<'created' | 'duplicate' | 'limit_reached'>} Resolves after the commit.
 */
export function storeReport(pool, report) {
  const keyValues = [report.id, report.install_id, report.segment_id, report.created_at];

  return runInTransaction(pool, async (client) => {
    await client.query(LOCK_SQL, [report.install_id, report.segment_id]);

    const { rows } = await client.query(STORED_REPORTS_SQL, keyValues);
    if (rows[0].is_duplicate) {
      return 'duplicate';
    }
    if (rows[0].daily_count >= DAILY_REPORT_LIMIT) {
      return 'limit_reached';
    }

    const { rowCount } = await client.query(INSERT_SQL, [...keyValues, report.issue_type, report.note]);
    return rowCount === 1 ? 'created' : 'duplicate';
  });
}

/**
 * Erases the install ids that the daily limit no longer needs.
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 */
export async function eraseExpiredInstallIds(pool) {
  await pool.query(
    `UPDATE reports SET install_id = NULL
     WHERE install_id IS NOT NULL AND received_at < now() - make_interval(hours => $1)`,
    [INSTALL_ID_RETENTION_HOURS],
  );
}
