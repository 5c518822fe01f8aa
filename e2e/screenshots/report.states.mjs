import { SHARED_BAY } from '../support/database.mjs';
import { captureState, failRequests, stallRequests } from './captureState.mjs';

const NOTE = 'The sign now includes Saturday mornings.';

async function fillForm(app, note) {
  await app.openSheet(SHARED_BAY);
  await app.fillReport(note);
}

async function sendReport(app) {
  await app.openSheet(SHARED_BAY);
  await app.sendReport(NOTE);
}

captureState('report-form', '40 / 500', (app) => fillForm(app, NOTE));

captureState('report-note-at-limit', '500 / 500', (app) =>
  fillForm(app, `${NOTE} `.repeat(13).slice(0, 500)),
);

captureState('report-discarding', 'Discard this report?', async (app) => {
  await fillForm(app, NOTE);
  await app.pressButton('Close');
});

captureState('report-sending', 'Sending…', async (app, page) => {
  await stallRequests(page, '**/reports');
  await sendReport(app);
});

captureState('report-sent', 'Report sent', sendReport);

const FAILURES = [
  ['queued', 'Report queued', 503],
  ['daily-limit', 'Daily limit reached', 429],
  ['rejected', 'Report not sent', 400],
];

for (const [name, expectedText, status] of FAILURES) {
  captureState(`report-${name}`, expectedText, async (app, page) => {
    await failRequests(page, '**/reports', status);
    await sendReport(app);
  });
}

captureState('report-list', 'Queued', async (app, page) => {
  await sendReport(app);
  for (const status of [429, 503]) {
    await app.pressButton('Done');
    await failRequests(page, '**/reports', status);
    await app.sendReport('');
  }
  await app.pressButton('See my reports');
});
