import path from 'node:path';
import OpenApiValidator from 'express-openapi-validator';
import { SERVER_DIRECTORY } from '../config.js';
import { HttpError } from '../HttpError.js';

export const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');

// The validator's own message calls a repeated parameter a wrong type, and does not name an additional property.
function describeValidationError(error, request, response, next) {
  if (!(error instanceof OpenApiValidator.error.BadRequest)) {
    next(error);
    return;
  }
  const { query } = request;
  const repeatedName = Object.keys(query).find((name) => Array.isArray(query[name]));
  if (repeatedName) {
    next(new HttpError(400, `request/query/${repeatedName} must appear only once`));
    return;
  }
  next(new HttpError(400, error.errors.map((cause) => `request${cause.path} ${cause.message}`).join(', ')));
}

/**
 * Refuses every request whose path, method, parameters or body do not match openapi.yaml.
 * @returns {[import('express').RequestHandler[], import('express').ErrorRequestHandler]}
 */
export function createRequestValidator() {
  const validator = OpenApiValidator.middleware({
    apiSpec: OPENAPI_PATH,
    // The default mode accepts 31 February.
    ajvFormats: { mode: 'full' },
    fileUploader: false,
  });
  return [validator, describeValidationError];
}
