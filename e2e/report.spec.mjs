import { expect } from '@playwright/test';
import { countReports, SHARED_BAY } from './support/database.mjs';
import { test } from './support/fixtures.mjs';

test('acceptance check 8: a report made offline is queued, and sent on reconnection', async ({ app }) => {
  await app.openSheet(SHARED_BAY);
  await app.setOffline(true);
  await app.sendReport('Written offline');
  await app.expectText('Report queued');

  await app.setOffline(false);

  await app.expectText('Report sent');
  expect(await countReports(app.pool, 'Written offline')).toBe(1);
});

test('acceptance check 9: the sixth report on a segment in a day is blocked', async ({ app }) => {
  await app.openSheet(SHARED_BAY);
  for (let count = 0; count < 5; count += 1) {
    await app.sendReport('Repeated');
    await app.expectText('Report sent');
    await app.pressButton('Done');
  }

  await app.pressButton('Report a problem');

  await app.expectText('Daily limit reached');
  expect(await countReports(app.pool, 'Repeated')).toBe(5);
});

test('a note of 500 characters with emoji reaches the database whole', async ({ app }) => {
  const note = 'ab🚗cd'.repeat(100);
  await app.openSheet(SHARED_BAY);

  await app.sendReport(note);

  await app.expectText('Report sent');
  expect(await countReports(app.pool, note)).toBe(1);
});
