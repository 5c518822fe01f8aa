import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpDatabase, startApiProcess } from '../support/api.js';
import { createReport, listStoredReports } from '../support/fixtures.js';
import { lockTable } from '../support/tableLock.js';
import { waitUntil } from '../support/waitUntil.js';

const database = setUpDatabase();

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal}, even if repeated, completes a report in progress and refuses new connections`, async (t) => {
    const api = await startApiProcess(t, { DATABASE_URL: database.url });
    const lock = await lockTable(database.pool, 'reports');

    async function stopDuringReport() {
      await lock.waitForBlockedPid();
      api.sendSignal(signal);
      await waitUntil(() => api.output.stdout.includes('Draining requests'));
      api.sendSignal(signal);
      await assert.rejects(api.get('/health'), /ECONNREFUSED|ECONNRESET/);
    }

    await Promise.all([api.postReport(createReport()).expect(201), stopDuringReport().finally(lock.release)]);

    assert.equal((await api.exit).exitCode, 0);
  });
}

test('keeps an acknowledged report after SIGKILL', async (t) => {
  const api = await startApiProcess(t, { DATABASE_URL: database.url });
  await api.postReport(createReport()).expect(201);

  api.sendSignal('SIGKILL');
  await api.exit;

  assert.equal((await listStoredReports(database.pool)).length, 1);
});
