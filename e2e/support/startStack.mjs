import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { selectDataDirectory } from '../../scripts/dataDirectory.mjs';
import { ROOT_DIRECTORY } from '../../scripts/runScript.mjs';
import { buildPlaceIndex } from '../../scripts/serverPackage.mjs';
import { createApp } from '../../server/src/app.js';
import { importDataDirectory } from '../../server/src/import/importDataDirectory.js';
import { createLogger } from '../../server/src/logger.js';
import { createTestDatabase } from '../../server/test/support/database.js';

async function exportPreview(dataDirectory, outputDirectory) {
  buildPlaceIndex(dataDirectory);
  try {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev/preview'],
      {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '/' },
      },
    );
  } finally {
    // Leaves the index that `npm run dev` and phone builds expect.
    buildPlaceIndex(await selectDataDirectory());
  }
}

/**
 * Imports a data directory into a temporary database, and serves the real API and the preview on one
 * free port. Sets STACK_URL and STACK_DATABASE_URL for the workers, and returns the teardown.
 */
export async function startStack(dataDirectory) {
  const database = await createTestDatabase();
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'kerblight-preview-'));

  async function removeResources() {
    await database.drop();
    await rm(previewDirectory, { recursive: true, force: true });
  }

  try {
    await importDataDirectory(database.pool, { dataDirectory });
    await exportPreview(dataDirectory, previewDirectory);
  } catch (error) {
    await removeResources();
    throw error;
  }

  const api = createApp({ pool: database.pool, logger: createLogger('error') });
  const server = express().use(express.static(previewDirectory)).use(api).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.STACK_URL = `http://127.0.0.1:${server.address().port}`;
  process.env.STACK_DATABASE_URL = database.url;

  return async function stopStack() {
    server.close();
    await removeResources();
  };
}
