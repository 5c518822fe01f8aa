import { test as baseTest, expect } from '@playwright/test';
import { connectDatabase } from '../../server/src/database.js';
import { AppPage } from './AppPage.mjs';

export const STROKES = {
  green: '#12924F',
  amber: '#F29D0B',
  red: '#E53935',
  purple: '#A43BD4',
  grey: '#8E8E98',
};

export const test = baseTest.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  app: async ({ page, safeAreaInsets }, runTest) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    const pool = await connectDatabase(process.env.STACK_DATABASE_URL);

    await runTest(new AppPage(page, pool));

    await pool.end();
    expect(uncaughtErrors).toEqual([]);
  },
});
