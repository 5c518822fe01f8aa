import { findSegment, SHARED_BAY } from '../support/database.mjs';
import { captureState, failRequests, stallRequests } from './captureState.mjs';

const SIGNS_BANNER = 'Always check local signs';
const TILE_REQUESTS = '**/segments?*';

captureState('map-afternoon', SIGNS_BANNER, (app) => app.launchAt(SHARED_BAY));

captureState('map-evening', SIGNS_BANNER, (app) => app.launchAt(SHARED_BAY, { time: '19:05' }));

captureState('map-first-run', 'Can I park here?', (app, page) => page.goto(process.env.STACK_URL));

captureState('map-locating', 'Finding your location…', async (app, page) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await app.launch({ position: await findSegment(app.pool, SHARED_BAY) });
});

captureState('map-location-denied', 'Location is off', (app) => app.launch());

captureState('map-location-approximate', 'Your location is approximate', async (app) => {
  await app.launch({ position: { ...(await findSegment(app.pool, SHARED_BAY)), accuracy: 2000 } });
});

captureState('map-outside-london', 'You’re outside London', (app) =>
  app.launch({ position: { lat: 53.48, lng: -2.24 } }),
);

captureState('map-loading', 'Loading parking rules…', async (app, page) => {
  await stallRequests(page, TILE_REQUESTS);
  await app.launch({ position: await findSegment(app.pool, SHARED_BAY) });
});

captureState('map-load-failed', "Couldn't load parking rules, retrying", async (app, page) => {
  await failRequests(page, TILE_REQUESTS);
  await app.launchAt(SHARED_BAY);
});

captureState('map-offline-with-cache', 'Offline – data from 12 Jan', async (app) => {
  await app.launchAt(SHARED_BAY);
  await app.setOffline(true);
});

captureState('map-offline-without-cache', 'Offline – no saved rules for this area', async (app, page) => {
  await failRequests(page, TILE_REQUESTS);
  await app.launchAt(SHARED_BAY);
  await app.setOffline(true);
});

captureState('map-zoomed-out', 'Zoom in to see parking rules', async (app, page) => {
  await app.launchAt(SHARED_BAY);
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 1400);
});

captureState('map-no-data', 'No parking data here yet – check signs', (app) =>
  app.launch({ position: { lat: 51.5385, lng: -0.094 } }),
);

captureState('map-legend', 'Permit holders only', async (app) => {
  await app.launchAt(SHARED_BAY);
  await app.pressButton('Colour key');
});

captureState('map-car-saved', SIGNS_BANNER, async (app) => {
  await app.parkAt(SHARED_BAY, { time: '19:05' });
  await app.openTab('Map');
  await app.pressButton('Show my car');
});

captureState('app-error', 'Something went wrong', async (app, page) => {
  await app.launchAt(SHARED_BAY);
  await page.evaluate('Number.prototype.toLocaleString = null');
  await app.openTab('Coverage');
});
