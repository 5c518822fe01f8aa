import { selectDataDirectory } from '../scripts/dataDirectory.mjs';
import { runScript } from '../scripts/runScript.mjs';
import { runServerScript } from '../scripts/serverPackage.mjs';
import { preparePlaceIndex } from './launcher/placeIndex.mjs';
import { getFreePorts } from './launcher/ports.mjs';
import { runServices } from './launcher/services.mjs';

function importData(dataDirectory) {
  console.log(`Data directory: ${dataDirectory}`);
  try {
    runServerScript('import', ['--data-dir', dataDirectory, '--if-changed']);
  } catch {
    // The importer has named each bad file, and that borough keeps its previous data.
    console.warn('The import is incomplete. Continuing with the data that the database holds.');
  }
}

await runScript(async () => {
  const ports = await getFreePorts();
  const dataDirectory = await selectDataDirectory();
  runServerScript('migrate');
  importData(dataDirectory);
  await preparePlaceIndex(dataDirectory);
  await runServices('npm --silent --prefix server start', ports);
});
