import { getDataDirectory } from '../../../server/src/config.js';
import { createTestDatabase } from '../../../server/test/support/database.js';
import { runScript, startServerProcess } from '../../../server/test/support/processes.js';

async function importCamden(environment) {
  const importArguments = ['src/cli/import.js', '--data-dir', getDataDirectory(), '--borough', 'camden'];
  const { exitCode, stderr } = await runScript(importArguments, environment);
  if (exitCode !== 0) {
    throw new Error(`The import exited with code ${exitCode}: ${stderr}`);
  }
}

/** Imports Camden from DATA_DIR into a temporary database, and serves it until `callback(apiUrl)` settles. */
export async function runWithCamdenApi(callback) {
  const database = await createTestDatabase();
  const environment = { DATABASE_URL: database.url };
  let server;
  try {
    await importCamden(environment);
    server = await startServerProcess('src/index.js', environment);
    await callback(`http://127.0.0.1:${server.port}`);
  } finally {
    await server?.stop();
    await database.drop();
  }
}
