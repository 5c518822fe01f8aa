import { escapeControlCharacters } from './escapeControlCharacters.js';

const LABEL_WIDTH = 8;

// Every line of a value repeats the label, so that a value cannot imitate a heading or another report.
function formatField(label, value) {
  if (!value) {
    return [];
  }
  const lines = escapeControlCharacters(value).split('\n');
  return lines.map((line) => `    ${label.padEnd(LABEL_WIDTH)} ${line}`);
}

function formatReport(report) {
  return [
    `  ${report.id}  ${report.created_at.toISOString()}  ${report.issue_type}`,
    ...formatField(
      'Segment:',
      report.is_segment_removed ? `${report.segment_id} (removed)` : report.segment_id,
    ),
    ...formatField('Source:', report.source_text),
    ...formatField('Note:', report.note),
  ].join('\n');
}

function formatStreetTitle({ borough_id: boroughId, street_name: streetName }) {
  return boroughId
    ? escapeControlCharacters(`${streetName ?? 'Unnamed street'}, ${boroughId}`)
    : 'Unknown street';
}

/**
 * Formats reports for a terminal, under one heading for each street.
 * @param {import('../queries/triage.js').TriageReport[]} reports
 * @returns {string}
 */
export function formatReportList(reports) {
  const entriesByTitle = new Map();
  for (const report of reports) {
    const title = formatStreetTitle(report);
    const entries = entriesByTitle.get(title) ?? [];
    entries.push(formatReport(report));
    entriesByTitle.set(title, entries);
  }

  const sections = [...entriesByTitle].map(
    ([title, entries]) => `${title} (${entries.length})\n${entries.join('\n')}`,
  );
  return sections.join('\n\n');
}
