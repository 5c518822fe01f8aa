import { isLineInBounds } from '../../src/utils/geometry';

function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

function listSegments(server, bbox) {
  const [west, south, east, north] = bbox.split(',').map(Number);
  const segments = server.segments.filter(({ geometry }) =>
    isLineInBounds(geometry, { west, south, east, north }),
  );
  return createJsonResponse({ segments, is_sample: server.isSample });
}

async function handleRequest(server, request) {
  const url = new URL(request.url);
  const [, resource, boroughId, subresource] = url.pathname.split('/');
  if (server.errorStatus) {
    return createJsonResponse({ status: server.errorStatus }, server.errorStatus);
  }
  if (resource === 'segments') {
    return listSegments(server, url.searchParams.get('bbox'));
  }
  if (resource === 'reports') {
    const report = await request.json();
    server.reports.push(report);
    return createJsonResponse({ id: report.id }, 201);
  }
  if (subresource) {
    return createJsonResponse({ streets: server.streets[boroughId] ?? [] });
  }
  const { boroughs } = server;
  return createJsonResponse(boroughId ? boroughs.find(({ id }) => id === boroughId) : { boroughs });
}

/** Answers the global fetch from the returned object, whose fields a test may change. */
export function installFakeServer(fields) {
  const server = {
    segments: [],
    boroughs: [],
    streets: {},
    reports: [],
    isSample: false,
    errorStatus: null,
    ...fields,
  };
  global.fetch = jest.fn((request) => handleRequest(server, request));
  return server;
}
