import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

// As fast as gzip, and smaller. The default of 11 is meant for static files.
const BROTLI_QUALITY = 4;

// A proxy may reuse a response for 30 s. The app has its own cache and always revalidates.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=30';

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

// In order of preference.
const ENCODERS = {
  br: (json) => compressBrotli(json, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
  gzip: (json) => compressGzip(json),
  identity: (json) => Buffer.from(json),
};

/** @typedef {{ body: Buffer, encoding: string, etag: string }} EncodedResponse */

/**
 * Returns the smallest content encoding that the client accepts.
 * @param {import('express').Request} request
 * @returns {string}
 */
export function selectEncoding(request) {
  const acceptedEncodings = request.acceptsEncodings();
  return Object.keys(ENCODERS).find((encoding) => acceptedEncodings.includes(encoding)) ?? 'identity';
}

/**
 * Compresses JSON text. The ETag depends on the content alone, so it holds across imports and processes.
 * @param {string} json
 * @param {string} encoding From `selectEncoding`.
 * @returns {Promise<EncodedResponse>}
 */
export async function encodeResponse(json, encoding) {
  const bytes = await ENCODERS[encoding](json);
  // A small result is a view of a 16 kB zlib chunk, all of which a cache entry would keep in memory.
  const body = Buffer.alloc(bytes.length, bytes);
  return { body, encoding, etag: `"${createHash('sha1').update(body).digest('base64url')}"` };
}

/**
 * Sends the body, or 304 if the client already has it.
 * @param {import('express').Request} request
 * @param {import('express').Response} response
 * @param {EncodedResponse} encodedResponse
 */
export function sendEncodedResponse(request, response, { body, encoding, etag }) {
  response.setHeader('Cache-Control', CACHE_CONTROL);
  response.setHeader('ETag', etag);
  response.setHeader('Vary', 'Accept-Encoding');

  // request.fresh is false under "Cache-Control: no-cache", which fetch() adds to every conditional request.
  if (request.headers['if-none-match']?.includes(etag)) {
    response.status(304).end();
    return;
  }

  if (encoding !== 'identity') {
    response.setHeader('Content-Encoding', encoding);
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(body);
}
