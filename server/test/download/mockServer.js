import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { downloadSources } from '../../src/download/download.js';

export const TEST_LIMITS = { retryCount: 2, retryDelayMs: 1 };

export function createCollection(featureCount) {
  const createFeature = (_, id) => ({ type: 'Feature', properties: { ZONE: `Z${id}` }, geometry: null });
  return { type: 'FeatureCollection', features: Array.from({ length: featureCount }, createFeature) };
}

/**
 * Starts a publisher on 127.0.0.1 and creates a data directory, both until the test ends.
 * `handleRequest({ url, response, requestNumber })` returns a body, or uses `response` and returns nothing.
 */
export async function startMockServer(testContext, handleRequest) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    requestUrls.push(url);
    const body = handleRequest({ url, response, requestNumber: requestUrls.length });
    if (body !== undefined) {
      response.end(typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'kerblight-download-'));
  testContext.after(async () => {
    server.close();
    server.closeAllConnections();
    await rm(dataDirectory, { recursive: true });
  });

  const logLines = [];
  const log = (line) => logLines.push(line);
  const createSource = ({ urlPath = '/zones', ...overrides } = {}) => ({
    path: 'zones.geojson',
    protocol: 'file',
    ...overrides,
    url: `http://127.0.0.1:${server.address().port}${urlPath}`,
  });
  const readText = (relativePath) => readFile(path.join(dataDirectory, relativePath), 'utf8');

  /** Downloads one source for each set of overrides, and returns the failure messages. */
  async function runDownload(sourceOverrides = [{}], { limits, signal } = {}) {
    const options = { log, signal, limits: { ...TEST_LIMITS, ...limits } };
    const failures = await downloadSources(sourceOverrides.map(createSource), dataDirectory, options);
    return failures.map((failure) => failure.message);
  }

  const readJson = async (relativePath) => JSON.parse(await readText(relativePath));
  return { dataDirectory, requestUrls, logLines, log, createSource, runDownload, readText, readJson };
}
