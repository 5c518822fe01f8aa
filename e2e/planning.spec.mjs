import { expect } from '@playwright/test';
import { PERMIT_BAY, SHARED_BAY } from './support/database.mjs';
import { STROKES, test } from './support/fixtures.mjs';

test('a stay that runs past the paid hours gives its phases and cost', async ({ app }) => {
  await app.launchAt(SHARED_BAY, { time: '17:30' });

  await app.openPlanner();
  await app.chooseOption('4 h');
  await app.pressButton('Show 17:30–21:30');
  await app.tapDevicePosition();

  await app.expectText('Pay until 18:30, then free');
  await app.expectText(/^About £[\d.]+.* for your stay$/);
});

test('a resident permit turns its bay green', async ({ app }) => {
  const bay = await app.launchAt(PERMIT_BAY);

  await app.addPermit(bay);
  await app.pressButton('Back');
  await app.openTab('Map');
  await app.tapDevicePosition();

  await app.expectText(`Your ${bay.zone_code} permit is valid here`);
  await expect(app.getSelectedLine()).toHaveAttribute('stroke', STROKES.green);
});

test('the nearest parking opens its sheet, which copies the pay by phone code', async ({
  app,
  page,
  context,
}) => {
  const bay = await app.launchAt(SHARED_BAY);
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);

  await app.openNearby();
  await page
    .getByRole('button', { name: /min walk$/ })
    .first()
    .click();
  await app.pressButton('Show more');
  await app.pressButton(/^Copy pay by phone code/);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(bay.payment_code);
});
