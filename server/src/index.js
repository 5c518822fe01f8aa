import { Command } from 'commander';
import { createApp } from './app.js';
import { runCommand, runWithDatabase } from './cli/runCommand.js';
import { getApiConfig } from './config.js';
import { drainHttpServer, startHttpServer } from './httpServer.js';
import { startInstallIdErasure } from './installIdErasure.js';
import { createLogger } from './logger.js';
import { assertMigrationsApplied } from './migrations.js';

// Both are under the app's 10 s timeout. PostgreSQL enforces the first; the second covers a silent network.
const STATEMENT_TIMEOUT_MS = 7000;
const QUERY_TIMEOUT_MS = 8000;

// The listeners stay, because Ctrl-C under npm delivers SIGINT twice and the second must not end the drain.
function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function serveUntilStopped(pool, config) {
  await assertMigrationsApplied(pool);
  const logger = createLogger(config.logLevel);
  const stopInstallIdErasure = await startInstallIdErasure(pool, logger);
  const server = await startHttpServer(createApp({ pool, logger, ...config }), config);
  const stopSignal = waitForStopSignal();
  const { port } = server.address();
  logger.info({ port }, `Kerblight API is listening on port ${port}`);

  logger.info({ signal: await stopSignal }, 'Draining requests');
  stopInstallIdErasure();
  await drainHttpServer(server);
}

async function runApi() {
  const config = getApiConfig();
  await runWithDatabase((pool) => serveUntilStopped(pool, config), {
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
}

await runCommand(
  new Command('start').description('Serves the API on PORT until SIGTERM or SIGINT.').action(runApi),
);
