import { performance } from 'node:perf_hooks';

function getLogLevel(method, status) {
  if (status >= 500) {
    return status === 503 ? 'warn' : 'error';
  }
  // Successful reads are nearly all of the traffic.
  return status >= 400 || method === 'POST' ? 'info' : 'debug';
}

/**
 * Logs one line for each response. It holds the route's pattern and nothing that the client chose: no URL,
 * header, body or address.
 * @param {import('pino').Logger} logger
 * @returns {import('express').RequestHandler}
 */
export function createRequestLog(logger) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const fields = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
        error: response.locals.error,
      };
      logger[getLogLevel(fields.method, fields.status)](fields, 'Request completed');
    });
    next();
  };
}
