import { PERMIT_BAY, SHARED_BAY, TWO_HOUR_BAY } from '../support/database.mjs';
import { ALWAYS_FREE, captureState, changePaidRules } from './captureState.mjs';

captureState('parked-empty', 'No spot saved', async (app) => {
  await app.launch();
  await app.openTab('My car');
});

captureState('parked-reminder-on', '1 h 12 min', async (app, page) => {
  await app.parkAt(TWO_HOUR_BAY);
  await page.clock.fastForward('48:00');
});

captureState('parked-reminder-off', 'Reminder is off', async (app) => {
  await app.parkAt(PERMIT_BAY, { time: '19:05' });
  await app.expectText('Reminder set for Wed 08:15');
  await app.toggleSwitch('Remind me');
});

captureState('parked-no-restriction', 'No upcoming restriction', async (app, page) => {
  await changePaidRules(page, ALWAYS_FREE);
  await app.parkAt(SHARED_BAY);
});

captureState('parked-too-soon', /too soon for a 15 min reminder$/, (app) =>
  app.parkAt(PERMIT_BAY, { time: '08:20' }),
);

captureState('parked-restricted-now', 'Restricted now', (app) => app.parkAt(PERMIT_BAY));

captureState('parked-overdue', 'Time was up at 16:20', async (app, page) => {
  await app.parkAt(TWO_HOUR_BAY);
  await app.expectText('Reminder set for 16:05');
  await page.clock.fastForward('01:46:00');
  await app.pressButton(/^Move your car by/);
  await page.clock.fastForward('26:00');
});

captureState('parked-rules-unknown', 'Check the signs', (app) => app.parkAt({ confidence: 'none' }));

captureState('parked-zone-only', 'Next known restriction', (app) =>
  app.parkAt({ confidence: 'medium', rules: [{ subtype: 'zone' }] }, { time: '19:05' }),
);

captureState('parked-notifications-denied', 'Turn on notifications', async (app) => {
  await app.parkAt(TWO_HOUR_BAY, { notificationPermission: 'denied' });
  await app.toggleSwitch('Remind me');
});

captureState('parked-own-time', 'Set 20:05', async (app) => {
  await app.parkAt(PERMIT_BAY, { time: '19:05' });
  await app.pressButton(/^My own time/);
});

captureState('parked-replacing', 'Replace your saved spot?', async (app, page) => {
  await app.parkAt(PERMIT_BAY, { time: '19:05' });
  await app.openTab('Map');
  await app.openNearby();
  await page
    .getByRole('button', { name: /min walk$/ })
    .nth(1)
    .click();
  await app.pressButton('I parked here');
});

captureState('parked-pay-or-move', 'Pay or move by 08:30', (app) =>
  app.parkAt(SHARED_BAY, { time: '08:00' }),
);
