import { createDownloadCommand } from '../download/command.js';
import { SOURCE_REGISTRY } from '../import/sources/registry.js';
import { runCommand } from './runCommand.js';

// Aborting, unlike exiting, lets the download remove its partial files.
const controller = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => controller.abort(new Error(`stopped by ${signalName}`)));
}

await runCommand(createDownloadCommand(SOURCE_REGISTRY, { log: console.log, signal: controller.signal }));
