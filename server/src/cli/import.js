import { Command } from 'commander';
import { getDataDirectory } from '../config.js';
import { importDataDirectory } from '../import/importDataDirectory.js';
import { formatSummary } from '../import/summary.js';
import { removeControlCharacters } from '../import/terminalText.js';
import { runCommand, runWithDatabase } from './runCommand.js';

async function importData({ dataDir, borough, force, ifChanged }) {
  const result = await runWithDatabase((pool) =>
    importDataDirectory(pool, {
      dataDirectory: getDataDirectory(dataDir),
      boroughId: borough,
      isForced: force,
      isOnlyIfChanged: ifChanged,
      onProgress: (message) => console.log(removeControlCharacters(message)),
    }),
  );

  console.log(formatSummary(result));
  for (const { boroughId, message } of result.failures) {
    console.error(removeControlCharacters(`Not imported, previous data kept: ${boroughId}. ${message}`));
    process.exitCode = 1;
  }
}

await runCommand(
  new Command('import')
    .description('Imports a data directory into DATABASE_URL, one borough in each transaction.')
    .option('--data-dir <directory>', 'the data directory (default: DATA_DIR, else server/data)')
    .option('--borough <id>', 'import only this borough, such as tower-hamlets')
    .option('--force', 'accept a loss of over half of the records, or sample data in place of real data')
    .option('--if-changed', 'do nothing if the directory has not changed since the last complete import')
    .action(importData),
);
