import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../runScript.mjs';

const COPIED_PATHS = [
  'dev',
  'scripts',
  'server/migrations',
  'server/openapi.yaml',
  'server/package.json',
  'server/src',
];
const LINKED_PATHS = ['node_modules', 'server/node_modules'];

/** Creates a directory that is removed after the test. */
export function createTemporaryDirectory(context) {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'kerblight test ')));
  context.after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/**
 * Copies the scripts and the server, without server/.env, server/data or the place index, so that a test
 * neither reads nor replaces the developer's own. Returns `{ resolvePath, startScript }`.
 */
export function createTemporaryProject(context) {
  const directory = createTemporaryDirectory(context);
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  for (const relativePath of COPIED_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, relativePath), resolvePath(relativePath), { recursive: true });
  }
  for (const relativePath of LINKED_PATHS) {
    symlinkSync(path.join(ROOT_DIRECTORY, relativePath), resolvePath(relativePath));
  }

  /** Returns `{ child, getOutput, exit }`. `exit` resolves with `{ exitCode, output }`. */
  function startScript(scriptPath, environment) {
    const child = spawn(process.execPath, [scriptPath], {
      cwd: directory,
      env: {
        ...process.env,
        DATA_DIR: undefined,
        DATABASE_URL: undefined,
        INIT_CWD: directory,
        ...environment,
      },
    });
    context.after(() => child.kill());

    const chunks = [];
    child.stdout.on('data', (chunk) => chunks.push(chunk));
    child.stderr.on('data', (chunk) => chunks.push(chunk));
    const getOutput = () => Buffer.concat(chunks).toString();
    const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output: getOutput() }));
    return { child, getOutput, exit };
  }

  return { resolvePath, startScript };
}

/** Copies the sample to `directory`, with a manifest that declares it real. */
export function createRealData(project, directory) {
  cpSync(project.resolvePath('dev/sample-data'), project.resolvePath(directory), { recursive: true });
  writeFileSync(project.resolvePath(`${directory}/manifest.json`), '{"is_sample":false}');
}
