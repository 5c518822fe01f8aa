import { once } from 'node:events';
import http from 'node:http';
import { OperatorError } from './OperatorError.js';

// Longer than the 60 s for which common proxies reuse an idle connection, so the proxy closes it first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// The app abandons a request after the same time.
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Starts an HTTP server.
 * @param {http.RequestListener} app
 * @param {{ port: number, listenAddress?: string }} options Without `listenAddress`, it uses every interface.
 * @returns {Promise<http.Server>}
 * @throws {OperatorError} If the port or address cannot be bound.
 */
export async function startHttpServer(app, { port, listenAddress }) {
  const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(server.listen(port, listenAddress), 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      throw new OperatorError(
        `Port ${port} is in use. Stop the process that holds it, or set PORT to another.`,
      );
    }
    throw new OperatorError(
      `Cannot listen on port ${port} (${error.message}). Check PORT and LISTEN_ADDRESS.`,
    );
  }
  return server;
}

/**
 * Stops accepting connections and waits for the requests in progress, for at most DRAIN_TIMEOUT_MS.
 * @param {http.Server} server
 * @returns {Promise<void>}
 */
export async function drainHttpServer(server) {
  // close() ends only the connections that are idle at that moment. The others would be kept alive.
  server.prependListener('request', (request, response) => response.setHeader('Connection', 'close'));
  const idleCheckInterval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);

  await once(server.close(), 'close');
  clearInterval(idleCheckInterval);
  clearTimeout(drainTimeout);
}
