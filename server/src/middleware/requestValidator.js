import path from 'node:path';
import OpenApiValidator from 'express-openapi-validator';
import { SERVER_DIRECTORY } from '../config.js';

export const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');

/**
 * Refuses every request whose path, method, parameters or body do not match openapi.yaml.
 * @returns {import('express').RequestHandler[]}
 */
export function createRequestValidator() {
  return OpenApiValidator.middleware({
    apiSpec: OPENAPI_PATH,
    // The default mode accepts 31 February.
    ajvFormats: { mode: 'full' },
    fileUploader: false,
  });
}
