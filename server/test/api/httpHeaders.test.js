import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpDatabase, startApi } from '../support/api.js';
import { insertSegment, TILE_PATH } from '../support/fixtures.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';

const database = setUpDatabase();

for (const [acceptEncoding, expectedEncoding] of [
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', undefined],
  ['zstd', undefined],
]) {
  test(`answers Accept-Encoding "${acceptEncoding}" with ${expectedEncoding ?? 'no'} compression`, async (t) => {
    await insertSegment(database.pool);
    const api = await startApi(t, { pool: database.pool });
    const brotliResponse = await api.get(TILE_PATH).set('Accept-Encoding', 'br');

    const response = await api.get(TILE_PATH).set('Accept-Encoding', acceptEncoding).expect(200);

    assert.equal(response.headers['content-encoding'], expectedEncoding);
    assert.deepEqual(response.body, brotliResponse.body);
  });
}

for (const path of [TILE_PATH, '/boroughs', '/boroughs/camden', '/boroughs/camden/segments']) {
  test(`answers 304 to fetch() with the current ETag of ${path}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });
    const { headers } = await fetch(api.url + path);

    const response = await fetch(api.url + path, { headers: { 'If-None-Match': headers.get('ETag') } });

    assert.equal(response.status, 304);
  });
}

test('answers 304 to an ETag that a proxy has made weak', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const { headers } = await api.get(TILE_PATH);

  await api.get(TILE_PATH).set('If-None-Match', `W/${headers.etag}`).expect(304);
});

test('lets a shared cache reuse a tile for 30 s for each encoding', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  await api
    .get(TILE_PATH)
    .expect('Cache-Control', 'public, max-age=0, s-maxage=30')
    .expect('Vary', 'Accept-Encoding');
});

test('forbids caching an error', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  await api.get('/boroughs/watford').expect(404).expect('Cache-Control', 'no-store');
});

test('forbids content sniffing', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  await api.get(TILE_PATH).expect('X-Content-Type-Options', 'nosniff');
});

test('lets a browser on another origin read ETag and Retry-After', async (t) => {
  const api = await startApi(t, { pool: database.pool });

  await api
    .get(TILE_PATH)
    .set('Origin', PREVIEW_ORIGIN)
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Access-Control-Expose-Headers', 'ETag,Retry-After');
});

for (const [method, path, headerName] of [
  ['GET', TILE_PATH, 'if-none-match'],
  ['POST', '/reports', 'content-type'],
]) {
  test(`accepts the preflight for a ${method} with ${headerName}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });

    const response = await fetch(api.url + path, {
      method: 'OPTIONS',
      headers: {
        Origin: PREVIEW_ORIGIN,
        'Access-Control-Request-Method': method,
        'Access-Control-Request-Headers': headerName,
      },
    });

    assert.equal(response.status, 204);
    assert.equal(response.headers.get('Access-Control-Allow-Headers'), headerName);
  });
}
