import { expect } from '@playwright/test';
import { PERMIT_BAY, TWO_HOUR_BAY } from './support/database.mjs';
import { test } from './support/fixtures.mjs';

test('acceptance check 6: parking schedules the reminder 15 minutes before the restriction', async ({
  app,
}) => {
  const bay = await app.parkAt(PERMIT_BAY, { time: '06:00' });

  await app.expectText('Reminder set for 08:15');
  await expect
    .poll(() => app.readReminder())
    .toEqual({
      title: 'Move your car by 08:30',
      body: expect.stringContaining(bay.street_name),
      date: '2027-01-12T08:15:00.000Z',
    });
});

test('acceptance check 7: with notifications denied, the switch explains and schedules nothing', async ({
  app,
}) => {
  await app.parkAt(TWO_HOUR_BAY, { notificationPermission: 'denied' });

  await app.toggleSwitch('Remind me');

  await app.expectText('Turn on notifications');
  expect(await app.readReminder()).toBeNull();
});

test('after a restart, the delivered reminder opens the parked car', async ({ app, page }) => {
  await app.parkAt(TWO_HOUR_BAY, { time: '10:00' });
  await app.expectText('Reminder set for 11:45');
  await page.reload();
  await app.waitForRules();

  await page.clock.fastForward('01:45:00');
  await app.pressButton(/^Move your car by 12:00/);

  await app.expectText('Move by 12:00');
});

test('the reminder follows the driver’s own time', async ({ app }) => {
  await app.parkAt(TWO_HOUR_BAY, { time: '10:00' });

  await app.pressButton(/^My own time/);
  await app.pressButton('Set 11:00');

  await expect.poll(() => app.readReminder()).toMatchObject({ date: '2027-01-12T10:45:00.000Z' });
});

test('clearing local data removes the spot and its reminder', async ({ app }) => {
  await app.parkAt(TWO_HOUR_BAY);
  await app.openTab('Settings');

  await app.pressButton('Clear local data');
  await app.pressButton('Clear everything');
  await app.expectText('Local data cleared');
  await app.openTab('My car');

  await app.expectText('No spot saved');
  expect(await app.readReminder()).toBeNull();
});
