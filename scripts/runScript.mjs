import path from 'node:path';
import { OperatorError } from '../server/src/OperatorError.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** A child process failed, and has printed the cause itself. */
export class ChildProcessError extends Error {
  name = 'ChildProcessError';
}

/**
 * Runs a script's main function. An expected failure sets exit code 1 and prints no stack.
 * @param {() => Promise<void>} main
 * @returns {Promise<void>}
 */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    process.exitCode = 1;
    if (!(error instanceof ChildProcessError)) {
      console.error(error instanceof OperatorError ? error.message : error);
    }
  }
}
