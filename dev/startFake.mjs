import { selectDataDirectory } from '../scripts/dataDirectory.mjs';
import { runScript } from '../scripts/runScript.mjs';
import { buildPlaceIndex } from '../scripts/serverPackage.mjs';
import { getFreePorts } from './launcher/ports.mjs';
import { runServices } from './launcher/services.mjs';

await runScript(async () => {
  const ports = await getFreePorts();
  buildPlaceIndex(await selectDataDirectory());
  await runServices('node dev/fake-api/index.mjs', ports);
});
