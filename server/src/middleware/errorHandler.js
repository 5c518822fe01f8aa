import { STATUS_CODES } from 'node:http';
import { HttpError } from '../HttpError.js';
import { isDatabaseUnavailable } from '../isDatabaseUnavailable.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;

function sendProblem(response, status, detail) {
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, detail });
}

/**
 * Answers every error as RFC 9457 problem JSON, and leaves the server's own faults for the request log.
 * @type {import('express').ErrorRequestHandler}
 */
export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }

  // Express, its body parser and the OpenAPI validator set `status` too.
  const isClientError = error.status >= 400 && error.status < 500;
  if (isClientError || error instanceof HttpError) {
    response.set(error.headers ?? {});
    sendProblem(response, error.status, error.message);
    return;
  }

  response.locals.error = error;
  if (isDatabaseUnavailable(error)) {
    response.set('Retry-After', DATABASE_RETRY_AFTER_SECONDS);
    sendProblem(response, 503, 'The database is unavailable');
    return;
  }
  sendProblem(response, 500, 'The server failed to handle the request');
}
