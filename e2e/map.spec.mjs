import { expect } from '@playwright/test';
import { PERMIT_BAY, SHARED_BAY } from './support/database.mjs';
import { STROKES, test } from './support/fixtures.mjs';

test.describe('with animations', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('acceptance check 1: a tapped paid bay is red, with its price and end time', async ({ app }) => {
    const bay = await app.openSheet(SHARED_BAY);

    await expect(app.page.getByRole('heading', { name: bay.street_name })).toBeInViewport();
    await expect(app.getSelectedLine()).toHaveAttribute('stroke', STROKES.red);
    await app.expectText('Pay or permit until 18:30');
    await app.expectText(/^£\d/);
  });
});

test('acceptance check 2: a record that the importer could not parse is grey', async ({ app }) => {
  await app.openSheet({ confidence: 'low', segment_type: 'bay' }, { time: '22:00' });

  await expect(app.getSelectedLine()).toHaveAttribute('stroke', STROKES.grey);
  await app.expectText('Unknown – check signs');
});

test('the map still takes taps while a sheet is open', async ({ app, page }) => {
  await app.openSheet(SHARED_BAY);

  await page.getByTestId('parking-map').click({ position: { x: 20, y: 300 } });

  await expect(app.getText('Pay or permit until 18:30')).toBeHidden();
});

test('the map’s centre returns to the middle of the screen when a sheet closes', async ({ app, page }) => {
  await app.openSheet(SHARED_BAY);
  await expect.poll(async () => (await app.getSelectedLine().boundingBox())?.y).toBeLessThan(300);

  await app.pressButton('Close');

  await expect.poll(async () => (await page.getByLabel('You are here').boundingBox()).y).toBeGreaterThan(400);
});

test('a permit bay turns from amber to purple on the minute', async ({ app, page }) => {
  await app.openSheet(PERMIT_BAY, { time: '08:25' });
  await expect(app.getSelectedLine()).toHaveAttribute('stroke', STROKES.amber);

  await page.clock.fastForward('05:00');

  await expect(app.getSelectedLine()).toHaveAttribute('stroke', STROKES.purple);
});

test('acceptance check 12: with location denied, the sample fills central London', async ({ app }) => {
  await app.launch();

  await app.expectText('Sample data, not real rules');
  await expect.poll(() => app.getBays(STROKES.purple).count()).toBeGreaterThan(30);
});

test('cached rules are drawn after a restart while the server is unreachable', async ({ app, page }) => {
  await app.openSheet(SHARED_BAY);
  await page.route('**/segments?*', (route) => route.abort());

  await page.reload();

  await app.expectText('Offline – data from 12 Jan');
  await expect(app.getBays(STROKES.red).first()).toBeAttached();
});

test('a captive portal colours nothing, and the map recovers once it is gone', async ({ app, page }) => {
  await page.route('**/segments?*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  );
  await app.launch();
  await app.expectText("Couldn't load parking rules, retrying");
  await expect(app.getBays(STROKES.green)).toHaveCount(0);

  await page.unrouteAll();

  await expect(app.getBays(STROKES.green).first()).toBeAttached();
});
