import { readFile } from 'node:fs/promises';
import path from 'node:path';
import createAppConfig from '../../app.config.js';
import { ROOT_DIRECTORY } from '../../scripts/runScript.mjs';
import { SHARED_BAY } from '../support/database.mjs';
import { captureState } from './captureState.mjs';

async function openSettings(app, notificationPermission) {
  await app.launch({ notificationPermission });
  await app.openTab('Settings');
}

const PERMISSION_TEXTS = {
  granted: 'Allowed',
  denied: 'Off, so we can’t remind you',
  undetermined: 'Not turned on yet',
};

for (const [permission, expectedText] of Object.entries(PERMISSION_TEXTS)) {
  captureState(`settings-notifications-${permission}`, expectedText, async (app) => {
    await openSettings(app, permission);
    await app.getText('My reports').scrollIntoViewIfNeeded();
  });
}

const PAGES = [
  ['data-sources', 'Parking rules', /^Data sources/],
  ['disclaimer', 'Coverage is incomplete', /^Signs come first/],
  ['privacy', 'When you send a report', /^Privacy/],
  ['no-reports', 'No reports yet', /^My reports/],
];

for (const [name, expectedText, rowName] of PAGES) {
  captureState(`settings-${name}`, expectedText, async (app) => {
    await openSettings(app);
    await app.pressButton(rowName);
  });
}

captureState('settings-clear-confirm', '1 unsent report will be lost.', async (app) => {
  await app.openSheet(SHARED_BAY);
  await app.setOffline(true);
  await app.sendReport('');
  await app.pressButton('Done');
  await app.pressButton('Close');
  await app.openTab('Settings');
  await app.pressButton('Clear local data');
});

captureState('settings-clear-done', 'Local data cleared', async (app) => {
  await openSettings(app);
  await app.pressButton('Clear local data');
  await app.pressButton('Clear everything');
});

// The operating system draws the splash, so this lays it out from the same configuration.
captureState('app-splash', 'Splash', async (app, page) => {
  const { plugins } = createAppConfig({ projectRoot: ROOT_DIRECTORY });
  const [, splash] = plugins.find(([name]) => name === 'expo-splash-screen');
  const image = await readFile(path.join(ROOT_DIRECTORY, splash.image), 'base64');
  await page.setContent(`
    <style>
      html {
        height: 100%;
        color: transparent;
        color-scheme: light dark;
        background: url(data:image/png;base64,${image}) center / ${splash.imageWidth}px no-repeat;
        background-color: light-dark(${splash.backgroundColor}, ${splash.dark.backgroundColor});
      }
    </style>
    <p>Splash</p>`);
});
