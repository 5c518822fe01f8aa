import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.states.mjs',
  globalSetup: './startScreenshotStack.mjs',
  use: { deviceScaleFactor: 2 },
  projects: [
    {
      name: '390x844',
      use: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      name: '320x568',
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
  ],
});
