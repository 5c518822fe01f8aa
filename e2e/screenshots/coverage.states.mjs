import { SHARED_BAY } from '../support/database.mjs';
import { captureState, failRequests, stallRequests } from './captureState.mjs';

async function openCoverage(app) {
  await app.launchAt(SHARED_BAY);
  await app.openTab('Coverage');
}

async function openPicker(app) {
  await openCoverage(app);
  await app.pressButton(/^Change borough/);
}

captureState('coverage-loaded', 'mapped', openCoverage);

captureState('coverage-loading', 'Loading coverage…', async (app, page) => {
  await stallRequests(page, '**/boroughs');
  await openCoverage(app);
});

captureState('coverage-picker', 'Choose a borough', openPicker);

captureState('coverage-no-data', /^We don’t have \w+ rules/, async (app) => {
  await openPicker(app);
  await app.pressButton(/Not mapped yet$/);
});

captureState('coverage-no-matches', 'No streets match', async (app, page) => {
  await openCoverage(app);
  await page.getByRole('searchbox').fill('Penny Lane');
});

captureState('coverage-failed', 'Try again', async (app, page) => {
  await failRequests(page, '**/boroughs');
  await openCoverage(app);
});

captureState('coverage-offline', 'You’re offline', async (app) => {
  await app.launchAt(SHARED_BAY);
  await app.setOffline(true);
  await app.openTab('Coverage');
});
