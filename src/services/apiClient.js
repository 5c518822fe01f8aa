import createClient from 'openapi-fetch';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';
import { formatTileBbox } from '../utils/tiles';
import { boroughListSchema, boroughSchema, streetListSchema } from './apiSchemas';
import { segmentListSchema } from './tileEncoding';

const REQUEST_TIMEOUT_MS = 10_000;

/** @typedef {import('./apiTypes').SegmentList & { etag: string | null }} TileContent */
/** @typedef {'sent' | 'daily_limit' | 'rejected'} ReportOutcome */

/**
 * Every call rejects on a timeout, a network failure, an error status or a reply that is not the API's.
 * @typedef {object} ApiClient
 * @property {(tileKey: string, etag?: string | null) => Promise<TileContent | null>} fetchTile
 *   Resolves to null if `etag` is current.
 * @property {() => Promise<{ boroughs: import('./apiTypes').BoroughWithOutline[] }>} fetchBoroughs
 * @property {(id: string) => Promise<import('./apiTypes').Borough>} fetchBorough
 * @property {(id: string) => Promise<{ streets: import('./apiTypes').Street[] }>} fetchStreets
 * @property {(report: import('./apiTypes').Report) => Promise<ReportOutcome>} sendReport
 *   Rejects only if the report should be sent again.
 */

// Aborting is not enough: on Android, Expo's fetch never settles the read of a body that is cut off.
async function sendRequest(method, path, options) {
  const controller = new AbortController();
  const request = method(path, { ...options, signal: controller.signal });
  try {
    return await rejectAfterTimeout(request, REQUEST_TIMEOUT_MS, `Request to ${path}`);
  } catch (error) {
    controller.abort();
    throw error;
  }
}

function parseReply({ data, response }, schema) {
  if (!response.ok) {
    throw new Error(`API responded with status ${response.status}`);
  }
  return schema.parse(data);
}

function getReportOutcome({ data, error, response }, reportId) {
  if (response.ok && data?.id === reportId) {
    return 'sent';
  }
  const isClientError = response.status >= 400 && response.status < 500 && response.status !== 408;
  // A body that is not JSON comes from a captive portal or a proxy, so it is no decision about the report.
  const isFromIntermediary = typeof error === 'string' && error !== '';
  if (isClientError && !isFromIntermediary) {
    return response.status === 429 ? 'daily_limit' : 'rejected';
  }
  throw new Error(`API did not acknowledge report ${reportId}: status ${response.status}`);
}

/**
 * @param {string} baseUrl
 * @returns {ApiClient}
 */
export function createApiClient(baseUrl) {
  /** @type {import('openapi-fetch').Client<import('./apiTypes').paths>} */
  const { GET, POST } = createClient({ baseUrl, credentials: 'omit' });

  async function fetchJson(path, schema, params) {
    return parseReply(await sendRequest(GET, path, { params }), schema);
  }

  async function fetchTile(tileKey, etag) {
    const reply = await sendRequest(GET, '/segments', {
      params: { query: { bbox: formatTileBbox(tileKey) } },
      headers: { 'If-None-Match': etag },
    });
    if (etag && reply.response.status === 304) {
      return null;
    }
    return { ...parseReply(reply, segmentListSchema), etag: reply.response.headers.get('ETag') };
  }

  async function sendReport({ id, install_id, segment_id, issue_type, note, created_at }) {
    const body = { id, install_id, segment_id, issue_type, note, created_at };
    return getReportOutcome(await sendRequest(POST, '/reports', { body }), id);
  }

  return {
    fetchTile,
    fetchBoroughs: () => fetchJson('/boroughs', boroughListSchema),
    fetchBorough: (id) => fetchJson('/boroughs/{id}', boroughSchema, { path: { id } }),
    fetchStreets: (id) => fetchJson('/boroughs/{id}/segments', streetListSchema, { path: { id } }),
    sendReport,
  };
}
