import { runInTransaction } from '../database.js';
import { OperatorError } from '../OperatorError.js';

// install_id is deliberately absent: only the daily limit reads it.
const REPORT_LIST_SQL = `
  SELECT
    id,
    borough_id,
    street_name,
    segment_id,
    NOT EXISTS (SELECT FROM segments WHERE segments.id = segment_id) AS is_segment_removed,
    source_text,
    issue_type,
    note,
    created_at,
    received_at,
    resolved_at
  FROM reports
  WHERE ($1::text IS NULL OR borough_id = $1) AND ($2 OR resolved_at IS NULL)
  ORDER BY count(*) OVER (PARTITION BY borough_id, street_name) DESC, borough_id, street_name, created_at, id`;

const UNKNOWN_IDS_SQL = `
  SELECT report_id
  FROM unnest($1::text[]) AS report_id
  WHERE NOT EXISTS (SELECT FROM reports WHERE id::text = lower(report_id))`;

/**
 * @typedef {object} TriageReport
 * @property {string} id
 * @property {string | null} borough_id Null, like street_name, if the segment was removed before receipt.
 * @property {string | null} street_name
 * @property {string} segment_id
 * @property {boolean} is_segment_removed
 * @property {string | null} source_text
 * @property {string} issue_type
 * @property {string} note
 * @property {Date} created_at
 * @property {Date} received_at
 * @property {Date | null} resolved_at
 */

/**
 * Returns reports street by street, starting with the street that has the most.
 * @param {import('pg').Pool} pool
 * @param {{ boroughId?: string, shouldIncludeResolved?: boolean }} filter
 * @returns {Promise<TriageReport[]>}
 */
export async function listReports(pool, { boroughId = null, shouldIncludeResolved = false }) {
  const { rows } = await pool.query(REPORT_LIST_SQL, [boroughId, shouldIncludeResolved]);
  return rows;
}

/**
 * Marks reports as resolved.
 * @param {import('pg').Pool} pool
 * @param {string[]} reportIds
 * @returns {Promise<number>} How many of them were open.
 * @throws {OperatorError} If any id is unknown. No report is then changed.
 */
export function resolveReports(pool, reportIds) {
  return runInTransaction(pool, async (client) => {
    const { rows } = await client.query(UNKNOWN_IDS_SQL, [reportIds]);
    if (rows.length > 0) {
      const unknownIds = rows.map((row) => row.report_id).join(', ');
      throw new OperatorError(`No report has the id ${unknownIds}. Nothing was resolved.`);
    }

    const { rowCount } = await client.query(
      'UPDATE reports SET resolved_at = now() WHERE id = ANY ($1) AND resolved_at IS NULL',
      [reportIds],
    );
    return rowCount;
  });
}
