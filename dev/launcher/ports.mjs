import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { loadServerConfig } from '../../scripts/serverPackage.mjs';
import { OperatorError } from '../../server/src/OperatorError.js';

const DEFAULT_EXPO_PORT = 8081;
const DEFAULT_PREVIEW_PORT = 8082;
const MAX_PORT = 65_535;
const POLL_INTERVAL_MS = 200;

/** @typedef {{ api: number, expo: number, preview: number }} Ports */

async function isPortListening(port) {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function getFreePort(variableName, value, assignedPorts) {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new OperatorError(`${variableName} is "${value}". Set it to an integer from 1 to ${MAX_PORT}.`);
  }
  if (assignedPorts.includes(port) || (await isPortListening(port))) {
    throw new OperatorError(
      `Port ${port} is in use. Stop its process, or set ${variableName} to another port.`,
    );
  }
  return port;
}

/**
 * Returns the ports from PORT, RCT_METRO_PORT and PREVIEW_PORT.
 * @param {NodeJS.ProcessEnv} [environment]
 * @returns {Promise<Ports>}
 * @throws {OperatorError} If one is invalid or in use.
 */
export async function getFreePorts(environment = process.env) {
  const { DEFAULT_API_CONFIG } = await loadServerConfig();
  const { PORT, RCT_METRO_PORT, PREVIEW_PORT } = environment;
  const api = await getFreePort('PORT', PORT || DEFAULT_API_CONFIG.port, []);
  const expo = await getFreePort('RCT_METRO_PORT', RCT_METRO_PORT || DEFAULT_EXPO_PORT, [api]);
  const preview = await getFreePort('PREVIEW_PORT', PREVIEW_PORT || DEFAULT_PREVIEW_PORT, [api, expo]);
  return { api, expo, preview };
}

/**
 * Resolves once `port` accepts connections. The wait does not keep the process alive.
 * @param {number} port
 * @returns {Promise<void>}
 */
export async function waitForPort(port) {
  while (!(await isPortListening(port))) {
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
