import { SHARED_BAY, TWO_HOUR_BAY } from '../support/database.mjs';
import { captureState, failRequests } from './captureState.mjs';

async function openPlanner(app, pattern = SHARED_BAY, time = '10:00') {
  await app.launchAt(pattern, { time });
  await app.openPlanner();
}

async function planFourHours(app, time) {
  await openPlanner(app, TWO_HOUR_BAY, time);
  await app.chooseOption('4 h');
  await app.pressButton(/^Show \d/);
}

async function openPermits(app) {
  await app.launchAt(SHARED_BAY);
  await app.openTab('Settings');
  await app.pressButton(/^My permits/);
}

captureState('plan-form', 'Show Sat 10:00–12:00', async (app) => {
  await openPlanner(app);
  await app.chooseOption('Sat');
});

captureState('plan-more', 'Show 19:00–Wed 08:00', async (app) => {
  await openPlanner(app, SHARED_BAY, '19:00');
  await app.chooseOption('More');
  await app.chooseOption('Overnight');
});

captureState('plan-map', 'Sat 10:00 · 2 h', async (app) => {
  await openPlanner(app);
  await app.chooseOption('Sat');
  await app.pressButton('Show Sat 10:00–12:00');
});

captureState('plan-sheet-paid', 'Pay until 18:30, then free', async (app) => {
  await planFourHours(app, '17:30');
  await app.tapDevicePosition();
});

captureState('plan-sheet-too-long', 'Too long for this bay', async (app) => {
  await planFourHours(app, '10:00');
  await app.tapDevicePosition();
});

captureState('nearby-now', /min walk/, async (app) => {
  await app.launchAt(SHARED_BAY);
  await app.openNearby();
});

captureState('nearby-stay', /min walk/, async (app) => {
  await planFourHours(app, '19:00');
  await app.openNearby();
});

captureState('nearby-every-kerb', /min walk/, async (app) => {
  await app.launchAt(SHARED_BAY);
  await app.openNearby();
  await app.chooseOption('Every kerb');
  await app.pressButton('Show more');
});

captureState('nearby-empty', 'Nowhere we’re sure of', async (app) => {
  await app.launch({ position: { lat: 51.4, lng: 0.1 } });
  await app.waitForRules();
  await app.openNearby();
});

captureState('nearby-failed', 'Try again', async (app, page) => {
  await failRequests(page, '**/segments?*');
  await app.launchAt(SHARED_BAY);
  await app.openNearby();
});

captureState('permits-empty', 'Add a resident permit', openPermits);

captureState('permits-borough-picker', 'Which borough?', async (app) => {
  await openPermits(app);
  await app.pressButton(/^Add a resident permit/);
});

captureState('permits-added', /^Zone /, async (app) => {
  await app.addPermit(await app.launchAt(SHARED_BAY));
  await app.toggleSwitch('Electric vehicle');
});

captureState('permits-sheet', /permit is valid here$/, async (app) => {
  await app.addPermit(await app.launchAt(SHARED_BAY));
  await app.pressButton('Back');
  await app.openTab('Map');
  await app.tapDevicePosition();
});
