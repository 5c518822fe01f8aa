import { expect } from '@playwright/test';
import { SHARED_BAY } from './support/database.mjs';
import { test } from './support/fixtures.mjs';

const INSERT_BOROUGH_SQL = `
  INSERT INTO boroughs (id, name, boundary)
  VALUES ('havering', 'Havering', ST_Multi(ST_MakeEnvelope(0.2, 51.55, 0.25, 51.6, 4326)));

  INSERT INTO segments
    (id, borough_id, segment_type, street_name, geometry, confidence, coverage_confidence, last_verified, sources)
  SELECT 'havering-street-' || number, 'havering', 'street', 'Street ' || number,
         'SRID=4326;LINESTRING(0.21 51.56, 0.211 51.56)', confidence, confidence, current_date, '{osm}'
  FROM generate_series(1, 1000) AS number,
       LATERAL (SELECT CASE WHEN number <= 800 THEN 'medium' ELSE 'none' END::confidence) AS street (confidence);

  UPDATE dataset SET version = version + 1`;

test('acceptance check 10: a borough with 800 of 1,000 segments mapped shows 80%', async ({
  app,
  request,
}) => {
  await app.pool.query(INSERT_BOROUGH_SQL);
  await expect
    .poll(async () => (await request.get(`${process.env.STACK_URL}/boroughs`)).text())
    .toContain('havering');

  await app.launch({ position: { lat: 51.57, lng: 0.22 } });
  await app.openTab('Coverage');

  await app.expectText('80%');
});

test('a street in the list opens on the map with its sheet', async ({ app, page }) => {
  await app.launchAt(SHARED_BAY);
  await app.openTab('Coverage');

  await page.getByRole('searchbox').fill('belcourt cres');
  await app.pressButton(/^Belcourt Crescent/);

  await expect(page.getByRole('heading', { name: 'Belcourt Crescent' })).toBeInViewport();
});
