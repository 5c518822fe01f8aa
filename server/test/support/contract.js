import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { load } from 'js-yaml';
import { OPENAPI_PATH } from '../../src/middleware/requestValidator.js';

// express-openapi-validator sees only response.json(), so it would miss every compressed response.
const document = load(readFileSync(OPENAPI_PATH, 'utf8'));
const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, 'openapi');

function escapePointerToken(token) {
  return encodeURIComponent(token.replaceAll('/', '~1'));
}

function getResponsePointer(method, pathname, status) {
  const route = pathname.replace(/^\/boroughs\/[^/]+/, '/boroughs/{id}');
  if (document.paths[route]?.[method]?.responses[status]) {
    return `#/paths/${escapePointerToken(route)}/${method}/responses/${status}`;
  }
  assert.ok(status >= 400, `openapi.yaml has no ${status} response for ${method} ${route}`);
  return '#/components/responses/ProblemResponse';
}

/** Asserts that a supertest response's status, content type and body match openapi.yaml. */
export function assertMatchesContract({ request, status, type, body }) {
  const method = request.method.toLowerCase();
  const responsePointer = getResponsePointer(method, new URL(request.url).pathname, status);
  if (status === 304) {
    return;
  }

  const validateBody = ajv.getSchema(`openapi${responsePointer}/content/${escapePointerToken(type)}/schema`);
  assert.ok(validateBody, `openapi.yaml has no ${type} content at ${responsePointer}`);
  assert.ok(validateBody(body), ajv.errorsText(validateBody.errors));
}
