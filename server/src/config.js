import { isIP } from 'node:net';
import path from 'node:path';
import dotenv from 'dotenv';
import { OperatorError } from './OperatorError.js';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');

const DATABASE_URL_EXAMPLE = 'postgres://USER:PASSWORD@localhost:5432/kerblight';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export const DEFAULT_API_CONFIG = {
  port: 3001,
  logLevel: 'info',
  trustedProxyCount: 0,
  cacheSizeMb: 256,
  reportsPerMinute: 120,
};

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
    throw new OperatorError(
      `DATABASE_URL is not set. Export it or add it to server/.env: ${DATABASE_URL_EXAMPLE}`,
    );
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

function getInteger(environment, name, min, max) {
  const text = environment[name];
  if (!text) {
    return undefined;
  }
  const value = Number(text);
  if (!/^\d+$/.test(text.trim()) || value < min || value > max) {
    throw new OperatorError(`${name} is "${text}". Set it to an integer from ${min} to ${max}.`);
  }
  return value;
}

function getLogLevel({ LOG_LEVEL }) {
  const logLevel = LOG_LEVEL?.toLowerCase() || DEFAULT_API_CONFIG.logLevel;
  if (!LOG_LEVELS.includes(logLevel)) {
    throw new OperatorError(`LOG_LEVEL is "${LOG_LEVEL}". Set it to one of ${LOG_LEVELS.join(', ')}.`);
  }
  return logLevel;
}

function getListenAddress({ LISTEN_ADDRESS }) {
  if (LISTEN_ADDRESS && !isIP(LISTEN_ADDRESS)) {
    throw new OperatorError(
      `LISTEN_ADDRESS is "${LISTEN_ADDRESS}". Set it to an IP address such as 127.0.0.1.`,
    );
  }
  return LISTEN_ADDRESS || undefined;
}

/**
 * Returns the API's settings. `listenAddress` is undefined for every interface.
 * @param {NodeJS.ProcessEnv} [environment]
 * @returns {typeof DEFAULT_API_CONFIG & { listenAddress: string | undefined }}
 * @throws {OperatorError} If a variable is set to an invalid value.
 */
export function getApiConfig(environment = process.env) {
  const defaults = DEFAULT_API_CONFIG;
  return {
    port: getInteger(environment, 'PORT', 0, 65_535) ?? defaults.port,
    listenAddress: getListenAddress(environment),
    logLevel: getLogLevel(environment),
    trustedProxyCount: getInteger(environment, 'TRUSTED_PROXY_COUNT', 0, 10) ?? defaults.trustedProxyCount,
    cacheSizeMb: getInteger(environment, 'CACHE_SIZE_MB', 1, 16_000) ?? defaults.cacheSizeMb,
    reportsPerMinute:
      getInteger(environment, 'REPORTS_PER_MINUTE', 1, 1_000_000) ?? defaults.reportsPerMinute,
  };
}
