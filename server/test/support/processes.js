import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SERVER_DIRECTORY } from '../../src/config.js';
import { waitUntil } from './waitUntil.js';

const LISTENING_PATTERN = /listening on port (\d+)\D/;

function spawnScript(scriptArguments, environment) {
  const child = spawn(process.execPath, scriptArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', LISTEN_ADDRESS: '127.0.0.1', LOG_LEVEL: 'info', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    child[streamName].setEncoding('utf8').on('data', (text) => {
      output[streamName] += text;
    });
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, exit };
}

/** Runs `node ...scriptArguments` in server/. Returns `{ exitCode, stdout, stderr }`. */
export function runScript(scriptArguments, environment) {
  return spawnScript(scriptArguments, environment).exit;
}

/** Runs a server script and waits for its port. Returns `{ port, output, exit, sendSignal, stop }`. */
export async function startServerProcess(scriptPath, environment) {
  const { child, output, exit } = spawnScript([scriptPath], environment);

  function stop() {
    child.kill('SIGKILL');
    return exit;
  }

  try {
    const [, port] = await waitUntil(() => output.stdout.match(LISTENING_PATTERN));
    return { port, output, exit, sendSignal: (signal) => child.kill(signal), stop };
  } catch (cause) {
    const { stderr } = await stop();
    throw new Error(`${scriptPath} did not start: ${stderr}`, { cause });
  }
}
