import path from 'node:path';
import dotenv from 'dotenv';
import { OperatorError } from './OperatorError.js';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');

const DATABASE_URL_EXAMPLE = 'postgres://USER:PASSWORD@localhost:5432/kerblight';

dotenv.config({ path: path.join(SERVER_DIRECTORY, '.env'), quiet: true });

/**
 * Returns DATABASE_URL.
 * @param {NodeJS.ProcessEnv} [environment]
 * @returns {string}
 * @throws {OperatorError} If it is missing or is not a PostgreSQL URL.
 */
export function getDatabaseUrl(environment = process.env) {
  const databaseUrl = environment.DATABASE_URL;
  if (!databaseUrl) {
    throw new OperatorError(`DATABASE_URL is not set. Export it or add it to server/.env: ${DATABASE_URL_EXAMPLE}`);
  }
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new OperatorError(`DATABASE_URL is not a PostgreSQL URL. Use the form ${DATABASE_URL_EXAMPLE}`);
  }
  return databaseUrl;
}

/**
 * Resolves a path against the directory in which the operator ran npm, which `--prefix` leaves.
 * @param {string} operatorPath
 * @returns {string}
 */
export function resolveOperatorPath(operatorPath) {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), operatorPath);
}

/**
 * Returns the absolute data directory: the `--data-dir` value, else DATA_DIR, else server/data.
 * @param {string} [dataDirectoryOption]
 * @returns {string}
 */
export function getDataDirectory(dataDirectoryOption) {
  const dataDirectory = dataDirectoryOption || process.env.DATA_DIR;
  return dataDirectory ? resolveOperatorPath(dataDirectory) : path.join(SERVER_DIRECTORY, 'data');
}
