import express from 'express';
import { HttpError } from '../HttpError.js';

// The largest valid report, with every character written as a JSON escape, is under 10 kB.
const MAX_BODY_BYTES = 16_384;

function describeBodyError(error, request, response, next) {
  if (error.type === 'entity.too.large') {
    next(new HttpError(413, `request/body exceeds the maximum of ${MAX_BODY_BYTES} bytes`));
    return;
  }
  if (error.type === 'entity.parse.failed') {
    next(new HttpError(400, `request/body is not a JSON object: ${error.message}`));
    return;
  }
  next(error);
}

/**
 * Parses a JSON body, and refuses a malformed or oversized one with a message that names the cause.
 * @returns {[import('express').RequestHandler, import('express').ErrorRequestHandler]}
 */
export function createJsonBodyParser() {
  return [express.json({ limit: MAX_BODY_BYTES }), describeBodyError];
}
