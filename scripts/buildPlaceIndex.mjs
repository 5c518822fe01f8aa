import { selectDataDirectory } from './dataDirectory.mjs';
import { runScript } from './runScript.mjs';
import { buildPlaceIndex } from './serverPackage.mjs';

await runScript(async () => buildPlaceIndex(await selectDataDirectory()));
