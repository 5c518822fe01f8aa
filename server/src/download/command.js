import { Command } from 'commander';
import { getDataDirectory } from '../config.js';
import { OperatorError } from '../OperatorError.js';
import { downloadSources } from './download.js';

function selectSources(registry, boroughId) {
  if (boroughId === undefined) {
    return registry;
  }
  const sources = registry.filter((source) => source.boroughId === boroughId);
  if (sources.length === 0) {
    const boroughIds = new Set(registry.flatMap((source) => source.boroughId ?? []));
    throw new OperatorError(
      `--borough ${JSON.stringify(boroughId)} has no registered download. Use one of: ${[...boroughIds].join(', ')}`,
    );
  }
  return sources;
}

/**
 * Creates the download command. Its action throws an OperatorError that lists the failed sources, if any.
 * @param {import('../import/sources/registry.js').Download[]} registry
 * @param {Parameters<typeof downloadSources>[2]} options
 * @returns {Command}
 */
export function createDownloadCommand(registry, options) {
  async function runDownload({ dataDir, borough }) {
    const sources = selectSources(registry, borough);
    const dataDirectory = getDataDirectory(dataDir);
    const failures = await downloadSources(sources, dataDirectory, options);
    options.log(
      `Downloaded ${sources.length - failures.length} of ${sources.length} sources to ${dataDirectory}.`,
    );
    if (failures.length > 0) {
      const lines = failures.map(({ path, message }) => `  ${path}: ${message}`);
      throw new OperatorError(['These sources failed and keep any previous file:', ...lines].join('\n'));
    }
  }

  return new Command('download')
    .description("Fetches the publishers' files into the data directory.")
    .option('--data-dir <directory>', 'the data directory (default: DATA_DIR, else server/data)')
    .option('--borough <id>', "fetch only this council's files, such as tower-hamlets")
    .action(runDownload);
}
