import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import { ChildProcessError, ROOT_DIRECTORY } from '../../scripts/runScript.mjs';
import { loadServerConfig } from '../../scripts/serverPackage.mjs';
import { waitForPort } from './ports.mjs';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
// Stops Expo from downloading its debugger window, which only an interactive terminal opens.
const HEADLESS_ENVIRONMENT = { ...OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };

function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

// Without EXPO_PUBLIC_API_URL, the preview calls the default port on its own host.
async function getApiEnvironment(port) {
  const { DEFAULT_API_CONFIG } = await loadServerConfig();
  if (process.env.EXPO_PUBLIC_API_URL || port === DEFAULT_API_CONFIG.port) {
    return {};
  }
  return { EXPO_PUBLIC_API_URL: `http://localhost:${port}` };
}

async function listCommands(apiCommand, ports) {
  const isInteractive = Boolean(process.stdin.isTTY && process.stdout.isTTY);
  return [
    { name: 'api', command: apiCommand },
    {
      name: 'expo',
      command: `npx expo start --port ${ports.expo}`,
      // Expo needs the terminal itself for its QR code and keyboard commands.
      raw: isInteractive,
      env: isInteractive ? OFFLINE_ENVIRONMENT : HEADLESS_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `npx expo start dev/preview --port ${ports.preview}`,
      env: { ...HEADLESS_ENVIRONMENT, ...(await getApiEnvironment(ports.api)) },
    },
  ];
}

async function printAddressesWhenReady(ports) {
  await Promise.all(Object.values(ports).map(waitForPort));
  console.log(`
Kerblight is running. Ctrl-C stops it.

  Browser preview  http://localhost:${ports.preview}
  Expo             ${getLanHost()}:${ports.expo} (for a phone, see docs/phone-builds.md)
  API              http://localhost:${ports.api}/health
`);
}

/**
 * Runs the API, Expo and the browser preview until one of them exits or the process is interrupted.
 * @param {string} apiCommand A shell command that serves the API on PORT.
 * @param {import('./ports.mjs').Ports} ports
 * @returns {Promise<void>}
 * @throws {ChildProcessError} If the first service to exit has failed.
 */
export async function runServices(apiCommand, ports) {
  const { result } = concurrently(await listCommands(apiCommand, ports), {
    cwd: ROOT_DIRECTORY,
    prefixColors: ['magenta', 'blue', 'green'],
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  printAddressesWhenReady(ports);

  try {
    await result;
  } catch {
    throw new ChildProcessError('A service exited with a non-zero code.');
  }
}
