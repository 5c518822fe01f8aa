import { expect } from '@playwright/test';
import { TWO_HOUR_BAY } from './support/database.mjs';
import { test } from './support/fixtures.mjs';

const TILES_PER_AXIS = 2 ** 15;

async function recordJourney(app) {
  const urls = [];
  app.page.on('request', (request) => urls.push(new URL(request.url())));

  await app.openSheet(TWO_HOUR_BAY);
  await app.sendReport('Privacy journey');
  await app.pressButton('Done');
  await app.pressButton('I parked here');
  await app.expectText('Walk back to my car');
  await app.openTab('Coverage');
  await app.expectText('mapped');
  await app.openTab('Map');
  await app.searchFor('WC2N 9AA');
  await app.pressButton(/^WC2N 9AA,/);
  await app.openNearby();
  await app.expectText(/min walk/);
  return urls;
}

function convertToTileUnits(bbox) {
  const [west, south, east, north] = bbox.split(',').map(Number);
  const columns = [west, east].map((lng) => (lng + 180) / 360);
  const rows = [north, south].map((lat) => 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI));
  return [...columns, ...rows].map((fraction) => fraction * TILES_PER_AXIS);
}

test('a full journey contacts only our own server', async ({ app }) => {
  const urls = await recordJourney(app);

  expect([...new Set(urls.map((url) => url.origin))]).toEqual([process.env.STACK_URL]);
});

test('the only query in a full journey is the box of a whole zoom-15 tile', async ({ app }) => {
  const queries = (await recordJourney(app)).map((url) => url.searchParams).filter((query) => query.size > 0);

  expect(queries.length).toBeGreaterThan(0);
  for (const query of queries) {
    const edges = convertToTileUnits(query.get('bbox'));
    const [column, , row] = edges.map(Math.round);
    expect([...query.keys()]).toEqual(['bbox']);
    expect(edges).toEqual([column, column + 1, row, row + 1].map((edge) => expect.closeTo(edge, 3)));
  }
});
