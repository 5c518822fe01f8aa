import { stringify } from 'csv-stringify/sync';
import { escapeControlCharacters } from './escapeControlCharacters.js';

const COLUMNS = [
  'id',
  'borough_id',
  'street_name',
  'segment_id',
  'is_segment_removed',
  'issue_type',
  'note',
  'source_text',
  'created_at',
  'received_at',
  'resolved_at',
];

/**
 * Formats reports as CSV in which a spreadsheet evaluates no cell as a formula.
 * @param {import('../queries/triage.js').TriageReport[]} reports
 * @returns {string}
 */
export function formatReportCsv(reports) {
  return stringify(reports, {
    columns: COLUMNS,
    header: true,
    // Excel reads UTF-8 only after a byte order mark.
    bom: true,
    quoted_string: true,
    escape_formulas: true,
    cast: {
      boolean: String,
      date: (date) => date.toISOString(),
      // escape_formulas reads only the first character, and some spreadsheets skip leading whitespace.
      string: (text) => escapeControlCharacters(text.trim()),
    },
  });
}
