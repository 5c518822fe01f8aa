import { createApiClient } from '../../src/services/apiClient';
import { getSegmentStatus } from '../../src/rules/status';
import { createBay, TUESDAY_AT_10 } from '../rules/support/fixtures';
import { createSegment } from '../support/segments';

const TILE_KEY = '16372/10896';
const PORTAL_HTML = '<!doctype html><title>Sign in to Wi-Fi</title>';
const TILE_JSON = JSON.stringify({ segments: [createSegment()], is_sample: false });
const REPORT = {
  id: '0b9f6a52-5c1e-4a57-9d43-0f6f4f1f7a10',
  install_id: '7c1d2e3f-4a5b-4c6d-8e7f-9a0b1c2d3e4f',
  segment_id: 'camden-bay-1',
  issue_type: 'wrong_hours',
  note: '🚗'.repeat(500),
  created_at: '2027-01-12T10:00:00.000Z',
};

function createClient(createResponse) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => createResponse());
  return createApiClient('https://api.example');
}

function createJsonClient(body, init) {
  return createClient(() => Response.json(body, init));
}

function getRequest() {
  return fetch.mock.lastCall[0];
}

afterEach(() => {
  fetch.mockRestore();
  jest.useRealTimers();
});

describe('fetchTile', () => {
  test('sends only the bounding box of the whole tile', async () => {
    await createClient(() => new Response(TILE_JSON)).fetchTile(TILE_KEY);

    expect(decodeURIComponent(getRequest().url)).toBe(
      'https://api.example/segments?bbox=-0.131836,51.501904,-0.120850,51.508742',
    );
    expect([...getRequest().headers]).toEqual([]);
  });

  test('returns the segments and the ETag', async () => {
    const api = createClient(() => new Response(TILE_JSON, { headers: { ETag: '"1"' } }));

    expect(await api.fetchTile(TILE_KEY)).toMatchObject({
      segments: [{ id: 'camden-bay-1' }],
      is_sample: false,
      etag: '"1"',
    });
  });

  test('revalidates with the ETag and returns null for 304', async () => {
    const api = createClient(() => new Response(null, { status: 304 }));

    expect(await api.fetchTile(TILE_KEY, '"1"')).toBeNull();
    expect(getRequest().headers.get('If-None-Match')).toBe('"1"');
  });

  test.each([
    ['the HTML of a captive portal', PORTAL_HTML, 200],
    ['a truncated reply', TILE_JSON.slice(0, -40), 200],
    ['an empty reply', '', 200],
    ['JSON from another service', '{"login":"required"}', 200],
    ['status 503', TILE_JSON, 503],
    ['a 304 that it did not ask for', null, 304],
  ])('rejects %s', async (_name, body, status) => {
    await expect(createClient(() => new Response(body, { status })).fetchTile(TILE_KEY)).rejects.toThrow();
  });

  test.each([
    ['rule kind', createBay({ kind: 'free' }, { kind: 'school_street', days: [7] })],
    ['confidence', { ...createBay({ kind: 'free' }), confidence: 'provisional' }],
  ])('greys only the segment that has an unsupported %s', async (_name, segment) => {
    const api = createJsonClient({ segments: [segment, createBay({ kind: 'free' })], is_sample: false });

    const { segments } = await api.fetchTile(TILE_KEY);

    expect(segments.map((candidate) => getSegmentStatus(candidate, TUESDAY_AT_10).colour)).toEqual([
      'grey',
      'green',
    ]);
  });
});

describe('the timeout', () => {
  const createPendingPromise = () => new Promise(() => {});

  test.each([
    ['the server does not answer', createPendingPromise],
    [
      'the body stalls and ignores the abort',
      () => Object.assign(new Response(), { text: createPendingPromise }),
    ],
  ])('rejects after 10 s when %s', async (_name, createResponse) => {
    jest.useFakeTimers();
    const handleError = jest.fn();
    createClient(createResponse).fetchTile(TILE_KEY).catch(handleError);

    await jest.advanceTimersByTimeAsync(9999);
    expect(handleError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(new Error('Request to /segments timed out after 10000 ms'));
  });

  test('aborts the request', async () => {
    jest.useFakeTimers();

    await Promise.allSettled([
      createClient(createPendingPromise).sendReport(REPORT),
      jest.advanceTimersByTimeAsync(10_000),
    ]);

    expect(getRequest().signal.aborted).toBe(true);
  });
});

describe('sendReport', () => {
  test('sends the whole note and none of the local fields', async () => {
    await createJsonClient({ id: REPORT.id }).sendReport({
      ...REPORT,
      state: 'queued',
      street_name: 'Murray Street',
    });

    expect(await getRequest().json()).toEqual(REPORT);
  });

  test.each([
    [201, 'sent'],
    [200, 'sent'],
    [429, 'daily_limit'],
    [400, 'rejected'],
    [413, 'rejected'],
  ])('maps status %i from the API to %s', async (status, expectedOutcome) => {
    expect(await createJsonClient({ id: REPORT.id }, { status }).sendReport(REPORT)).toBe(expectedOutcome);
  });

  test.each([
    [500, '{"title":"Internal Server Error"}'],
    [503, '{"title":"Service Unavailable"}'],
    [408, ''],
    [200, PORTAL_HTML],
    [200, '{"id":"another"}'],
    [201, '{"id":"0b9f'],
    [403, PORTAL_HTML],
    [404, '404 page not found'],
    [429, '<h1>Too Many Requests</h1>'],
  ])('rejects, so that the report is sent again, on status %i with body %j', async (status, body) => {
    await expect(createClient(() => new Response(body, { status })).sendReport(REPORT)).rejects.toThrow();
  });
});

test.each(['fetchBoroughs', 'fetchBorough', 'fetchStreets'])(
  '%s rejects JSON of another shape',
  async (methodName) => {
    await expect(createJsonClient({ login: 'required' })[methodName]('camden')).rejects.toThrow(
      'Invalid input',
    );
  },
);
