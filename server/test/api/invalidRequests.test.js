import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { setUpDatabase, startApi } from '../support/api.js';
import { createReport, listStoredReports, TILE_PATH } from '../support/fixtures.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

const database = setUpDatabase();

function assertProblem(response, expectedStatus, expectedDetail) {
  assert.equal(response.status, expectedStatus);
  assert.match(response.body.detail, expectedDetail);
}

for (const [query, expectedDetail] of [
  ['', /required property 'bbox'/],
  ['bbox=', /Empty value .* 'bbox'/],
  ['bbox=-0.14,51.53,-0.13', /must have 4 values .* has 3/],
  ['bbox=-0.14,51.53,-0.13,51.54,0', /must have 4 values .* has 5/],
  ['bbox=-0.13,51.53,-0.14,51.54', /west -0.13 must be less than east -0.14/],
  ['bbox=-0.14,51.54,-0.13,51.53', /south 51.54 must be less than north 51.53/],
  ['bbox=-0.14,51.53,-0.14,51.54', /west -0.14 must be less than east -0.14/],
  ['bbox=NaN,51.53,-0.13,51.54', /west "NaN" is not a number/],
  ['bbox=-0.01,51.53,,51.54', /east "" is not a number/],
  ['bbox=-0.01,51.53,0x0,51.54', /east "0x0" is not a number/],
  ['bbox=-0.14,51.53,1e999,51.54', /east "1e999" is not a number from -180 to 180/],
  ['bbox=-0.14,90,-0.13,90.01', /north "90.01" is not a number from -90 to 90/],
  ['bbox=-0.14,51.53%00,-0.13,51.54', /south .* is not a number/],
  ['bbox=-0.15,51.53,-0.099999,51.54', /width 0.050001 exceeds the maximum of 0.05/],
  ['bbox=-0.14,51.5,-0.13,51.530001', /height 0.030001 exceeds the maximum of 0.03/],
  ['bbox=-0.14,51.53,-0.13,51.54&bbox=-0.14,51.53,-0.13,51.54', /bbox must appear only once/],
  ['bbox=-0.14,51.53,-0.13,51.54&limit=5', /Unknown query parameter 'limit'/],
  [`bbox=${'1'.repeat(121)}`, /bbox must NOT have more than 120 characters/],
]) {
  test(`refuses /segments?${query}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });

    assertProblem(await api.get(`/segments?${query}`), 400, expectedDetail);
  });
}

for (const [description, bbox] of [
  ['the maximum size', '-0.17,51.5,-0.12,51.53'],
  ['encoded commas', '-0.14%2C51.53%2C-0.13%2C51.54'],
  ['spaces after the commas', '-0.14,%2051.53,%20-0.13,%2051.54'],
  ['negative zero', '-0.010986,51.53,-0.000000,51.54'],
  ['an exponent', '-1e-7,51.53,0.01,51.54'],
]) {
  test(`accepts a bbox with ${description}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });

    await api.get(`/segments?bbox=${bbox}`).expect(200);
  });
}

for (const [method, path, expectedStatus, expectedDetail] of [
  ['get', '/boroughs/watford', 404, /No borough has the id "watford"/],
  ['get', '/boroughs/watford/segments', 404, /No borough has the id "watford"/],
  ['get', '/boroughs/cam%00den', 400, /id must match pattern/],
  ['get', '/boroughs/%E0%A4', 400, /Failed to decode/],
  ['get', '/streets', 404, /not found/],
  ['get', '/reports', 405, /GET method not allowed/],
  ['post', TILE_PATH, 405, /POST method not allowed/],
]) {
  test(`answers ${expectedStatus} to ${method} ${path}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });

    assertProblem(await api[method](path), expectedStatus, expectedDetail);
  });
}

for (const [description, overrides, expectedDetail] of [
  ['no install_id', { install_id: undefined }, /required property 'install_id'/],
  ['an id that is not a UUID', { id: '42' }, /id must match format "uuid"/],
  ['an id that is a URN', { id: `urn:uuid:${randomUUID()}` }, /id must NOT have more than 36/],
  ['an unknown issue_type', { issue_type: 'pothole' }, /issue_type must be equal to one of/],
  ['an additional property', { lat: 51.54 }, /body\/lat .*additional properties/],
  ['a note of 501 code points', { note: '🚗'.repeat(501) }, /note must NOT have more than 500/],
  ['a note that is not a string', { note: 5 }, /note must be string/],
  ['NUL in the note', { note: 'a\0b' }, /note must not contain a NUL/],
  ['NUL in segment_id', { segment_id: 'a\0b' }, /segment_id must not contain a NUL/],
  ['a date that does not exist', { created_at: '2027-02-31T10:00:00Z' }, /created_at/],
  ['a time without an offset', { created_at: '2027-01-05T10:00:00' }, /created_at/],
  ['a leap second', { created_at: '2016-12-31T23:59:60Z' }, /created_at/],
]) {
  test(`refuses a report with ${description}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });

    assertProblem(await api.postReport(createReport(overrides)), 400, expectedDetail);
    assert.deepEqual(await listStoredReports(database.pool), []);
  });
}

for (const [description, body, headers, expectedStatus, expectedDetail] of [
  ['truncated JSON', '{"id":', {}, 400, /not a JSON object/],
  ['a NUL byte', '{"note":"\0"}', {}, 400, /not a JSON object/],
  ['null', 'null', {}, 400, /not a JSON object/],
  ['an array', '[]', {}, 400, /body must be object/],
  ['nothing', '', {}, 400, /body/],
  ['20 kB', JSON.stringify({ note: 'a'.repeat(20_000) }), {}, 413, /maximum of 16384 bytes/],
  ['plain text', 'text', { 'Content-Type': 'text/plain' }, 415, /unsupported media type text\/plain/],
  ['a malformed content type', '{}', { 'Content-Type': ';=;' }, 415, /unsupported media type/],
  ['another charset', '{}', { 'Content-Type': 'application/json; charset=latin1' }, 415, /charset/],
  ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }, 400, /incorrect header check/],
]) {
  test(`answers ${expectedStatus} to a body of ${description}`, async (t) => {
    const api = await startApi(t, { pool: database.pool });

    const response = await api.post('/reports').type('json').set(headers).send(body);

    assertProblem(response, expectedStatus, expectedDetail);
  });
}

test('answers an arbitrary bbox with 200 or 400', async (t) => {
  const api = await startApi(t, { pool: database.pool });
  const edge = fc.oneof(fc.double({ min: -0.01, max: 0.01 }), fc.double(), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(fc.tuple(edge, edge, edge, edge), async (edges) => {
      const { status } = await api.get('/segments').query({ bbox: edges.join(',') });
      assert.ok([200, 400].includes(status), `status is ${status}`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('answers a report with one arbitrary property with 201 or 400', async (t) => {
  const api = await startApi(t, { pool: database.pool, reportsPerMinute: 100_000 });
  const property = fc.constantFrom('note', ...Object.keys(createReport()));
  const value = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\ud83d', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999-23:59'),
  );

  await fc.assert(
    fc.asyncProperty(property, value, async (propertyName, propertyValue) => {
      const report = createReport({ install_id: randomUUID(), [propertyName]: propertyValue });
      const { status } = await api.postReport(report);
      assert.ok([201, 400].includes(status), `status is ${status}`);
    }),
    PROPERTY_OPTIONS,
  );
});
