import { removeControlCharacters } from './terminalText.js';

const MAX_LISTED_TEXT_COUNT = 50;
const MAX_TEXT_LENGTH = 200;

const SKIPPED_IMPORT_MESSAGES = {
  unchanged: 'The data directory has not changed since the last import.',
  kept_real_data: 'The database holds real data, so the sample data was not imported.',
};

function formatCount(count) {
  return count.toLocaleString('en-GB');
}

function listByFrequency(label, counts) {
  const entries = [...counts].sort((first, second) => second[1] - first[1]);
  const lines = entries
    .slice(0, MAX_LISTED_TEXT_COUNT)
    .map(([text, count]) => `  ${formatCount(count)} ${label}: ${text.slice(0, MAX_TEXT_LENGTH)}`);
  const omittedCount = entries.length - lines.length;
  return omittedCount > 0 ? [...lines, `  and ${formatCount(omittedCount)} other ${label} texts`] : lines;
}

function describeTally(tally) {
  const counts = [
    `${formatCount(tally.readCount)} read`,
    `${formatCount(tally.importedCount)} imported`,
    `${formatCount(tally.unparsedCount)} unparsed`,
    `${formatCount(tally.skippedCount)} skipped`,
  ];
  return [
    `${tally.relativePath}: ${counts.join(', ')}`,
    ...listByFrequency('unparsed', tally.unparsedTexts),
    ...listByFrequency('skipped', tally.skipReasons),
  ];
}

/**
 * Formats an import's counts and unparsed texts for a terminal.
 * @param {import('./importDataDirectory.js').ImportResult} result
 * @returns {string}
 */
export function formatSummary({ outcome, importedBoroughIds, failures, tallies, ignoredPaths }) {
  if (outcome !== 'imported') {
    return SKIPPED_IMPORT_MESSAGES[outcome];
  }
  const lines = [
    ...tallies.flatMap(describeTally),
    ...ignoredPaths.map(
      (relativePath) => `${relativePath}: ignored, because the importer reads no file of this name`,
    ),
    `Boroughs: ${importedBoroughIds.length} imported, ${failures.length} failed.`,
  ];
  return lines.map(removeControlCharacters).join('\n');
}
