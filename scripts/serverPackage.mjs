import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../server/src/OperatorError.js';
import { ChildProcessError, ROOT_DIRECTORY } from './runScript.mjs';

export const PLACE_INDEX_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/placeIndex.json');

function assertServerPackagesInstalled() {
  const serverDirectory = path.join(ROOT_DIRECTORY, 'server');
  const { dependencies } = JSON.parse(readFileSync(path.join(serverDirectory, 'package.json'), 'utf8'));
  const isInstalled = (name) => existsSync(path.join(serverDirectory, 'node_modules', name));
  if (!Object.keys(dependencies).every(isInstalled)) {
    throw new OperatorError("The server's packages are not installed. Run: npm ci --prefix server");
  }
}

/**
 * Imports the server's settings module, which also loads server/.env into `process.env`.
 * @returns {Promise<typeof import('../server/src/config.js')>}
 * @throws {OperatorError} If the server's packages are not installed.
 */
export async function loadServerConfig() {
  assertServerPackagesInstalled();
  return import('../server/src/config.js');
}

/**
 * Runs one of the server's npm scripts to its end, without npm's own output.
 * @param {string} scriptName
 * @param {string[]} [scriptArguments]
 * @throws {ChildProcessError} If the script fails.
 */
export function runServerScript(scriptName, scriptArguments = []) {
  const npmArguments = ['--silent', '--prefix', 'server', 'run', scriptName, '--', ...scriptArguments];
  const { error, status } = spawnSync('npm', npmArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new ChildProcessError(`The server script ${scriptName} exited with code ${status}.`);
  }
}

/**
 * Builds the app's place index, unless it was built from the same files.
 * @param {string} dataDirectory
 * @throws {ChildProcessError}
 */
export function buildPlaceIndex(dataDirectory) {
  runServerScript('place-index', ['--data-dir', dataDirectory, '--output', PLACE_INDEX_PATH, '--if-changed']);
}
