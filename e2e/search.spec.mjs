import { expect } from '@playwright/test';
import { STROKES, test } from './support/fixtures.mjs';

test('acceptance check 5: a London postcode moves the map and loads its rules', async ({ app, page }) => {
  await app.launch({ position: { lat: 51.6, lng: -0.2 } });
  await app.expectText('No parking data here yet – check signs');

  await app.searchFor('wc2n9aa');
  await app.pressButton(/^WC2N 9AA,/);

  await expect(page.getByRole('img', { name: 'WC2N 9AA' })).toBeInViewport();
  await expect(app.getBays(STROKES.purple).first()).toBeAttached();
});

test('acceptance check 5: a postcode elsewhere is outside coverage', async ({ app }) => {
  await app.launch();

  await app.searchFor('WD17 1AA');

  await app.expectText('Outside coverage');
});
