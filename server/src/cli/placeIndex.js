import { Command } from 'commander';
import { getDataDirectory, resolveOperatorPath } from '../config.js';
import { groupBy } from '../placeIndex/groupBy.js';
import { isIndexCurrent, writePlaceIndex } from '../placeIndex/indexFile.js';
import { runCommand } from './runCommand.js';

async function buildPlaceIndex({ dataDir, output, ifChanged }) {
  const dataDirectory = getDataDirectory(dataDir);
  const indexPath = resolveOperatorPath(output);
  if (ifChanged && (await isIndexCurrent(dataDirectory, indexPath))) {
    console.log('The place index is up to date.');
    return;
  }

  const { places, sizeBytes } = await writePlaceIndex(dataDirectory, indexPath);
  const placesByType = groupBy(places, ({ type }) => type);
  const counts = Array.from(placesByType, ([type, members]) => `${type}s: ${members.length}`);
  console.log(`Wrote ${indexPath} (${Math.ceil(sizeBytes / 1000)} kB; ${counts.join(', ')}).`);
}

await runCommand(
  new Command('place-index')
    .description('Builds the index of postcodes and places that the app searches. Needs no database.')
    .option('--data-dir <directory>', 'the source files (default: DATA_DIR, else server/data)')
    .requiredOption('--output <file>', 'the JSON file to write')
    .option('--if-changed', 'keep an index that was built from the same source files')
    .action(buildPlaceIndex),
);
