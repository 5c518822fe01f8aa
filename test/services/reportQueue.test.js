import AsyncStorage from '@react-native-async-storage/async-storage';
import { createReportQueue } from '../../src/services/reportQueue';
import { readReports } from '../../src/services/reportStorage';
import { clearStorage, writeValue } from '../../src/services/storage';
import { countStoredBytes, limitStorage } from './support/storage';

const DRAFT = {
  segment_id: 'camden-bay-1',
  street_name: 'Murray Street',
  issue_type: 'wrong_hours',
  note: 'Ends at 6pm',
};
const NETWORK_ERROR = new Error('Network request failed');

let sendReport;
let queue;
let unsubscribe;

async function launchQueue() {
  queue = createReportQueue({ sendReport });
  unsubscribe = queue.subscribe(() => {});
  await queue.restoreReports();
}

function addReports(count) {
  return Promise.all(Array.from({ length: count }, () => queue.addReport(DRAFT)));
}

function listStates() {
  return queue.getSnapshot().map(({ state }) => state);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-07-13T10:00Z') });
  sendReport = jest.fn().mockResolvedValue('sent');
  return launchQueue();
});

describe('sending', () => {
  test('stores a report before it is sent', async () => {
    await queue.addReport(DRAFT);

    expect(await readReports()).toMatchObject([
      { ...DRAFT, state: 'queued', created_at: '2027-07-13T10:00:00.000Z' },
    ]);
    expect(sendReport).not.toHaveBeenCalled();
  });

  test.each([
    ['sent', { state: 'sent', failure_reason: null }],
    ['daily_limit', { state: 'failed', failure_reason: 'daily_limit' }],
    ['rejected', { state: 'failed', failure_reason: 'rejected' }],
  ])('publishes and stores the outcome %s', async (outcome, expectedFields) => {
    sendReport.mockResolvedValue(outcome);
    const report = await queue.addReport(DRAFT);

    await queue.flushReports();

    expect(queue.getSnapshot()).toEqual([{ ...report, ...expectedFields }]);
    expect(await readReports()).toEqual(queue.getSnapshot());
  });

  test('sends an unacknowledged report again, unchanged, after a restart', async () => {
    sendReport.mockRejectedValueOnce(NETWORK_ERROR);
    const report = await queue.addReport(DRAFT);
    await queue.flushReports();

    await launchQueue();
    await queue.flushReports();

    expect(sendReport.mock.calls).toEqual([[report], [report]]);
  });

  test('sends a newer report although the oldest fails', async () => {
    sendReport.mockRejectedValueOnce(NETWORK_ERROR);
    await addReports(2);

    await queue.flushReports();

    expect(listStates()).toEqual(['sent', 'queued']);
  });

  test('sends a report once under concurrent flushes', async () => {
    await queue.addReport(DRAFT);

    await Promise.all([queue.flushReports(), queue.flushReports()]);

    expect(sendReport).toHaveBeenCalledTimes(1);
  });

  test('keeps a report that is added while another is being sent', async () => {
    await queue.addReport(DRAFT);
    sendReport.mockImplementationOnce(() => queue.addReport(DRAFT).then(() => 'sent'));

    await queue.flushReports();

    expect(listStates()).toEqual(['queued', 'sent']);
  });

  test('uses one install id across restarts', async () => {
    const firstReport = await queue.addReport(DRAFT);
    await launchQueue();

    expect((await queue.addReport(DRAFT)).install_id).toBe(firstReport.install_id);
  });

  test('neither stores nor sends anything more once local data is cleared during a flush', async () => {
    await addReports(2);
    sendReport.mockImplementationOnce(async () => {
      unsubscribe();
      await clearStorage();
      return 'sent';
    });

    await queue.flushReports();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(sendReport).toHaveBeenCalledTimes(1);
  });
});

describe('the daily limit, offline', () => {
  test('blocks the sixth of concurrent reports', async () => {
    const reports = await addReports(6);

    expect(reports.map(Boolean)).toEqual([true, true, true, true, true, false]);
  });

  test('survives a restart', async () => {
    await addReports(5);
    await launchQueue();

    expect(await queue.addReport(DRAFT)).toBeNull();
  });

  test('does not apply to another segment', async () => {
    await addReports(5);

    expect(await queue.addReport({ ...DRAFT, segment_id: 'camden-bay-2' })).toMatchObject({
      state: 'queued',
    });
  });

  test.each([
    ['2027-07-13T22:59Z', 5],
    ['2027-07-13T23:00Z', 6],
  ])('ends at London midnight: at %s the total is %i', async (time, expectedCount) => {
    await addReports(5);
    jest.setSystemTime(new Date(time));

    await queue.addReport(DRAFT);

    expect(queue.getSnapshot()).toHaveLength(expectedCount);
  });

  test.each([
    ['sent', 5],
    ['rejected', 6],
  ])('counts what the server counts: after 5 are %s the total is %i', async (outcome, expectedCount) => {
    sendReport.mockResolvedValue(outcome);
    await addReports(5);
    await queue.flushReports();

    await queue.addReport(DRAFT);

    expect(queue.getSnapshot()).toHaveLength(expectedCount);
  });
});

describe('storage faults', () => {
  test('stores a report when caches have filled the storage', async () => {
    await writeValue('cache:tile:1/1', 'x'.repeat(1000));
    limitStorage(await countStoredBytes());

    const report = await queue.addReport(DRAFT);

    expect(await readReports()).toEqual([report]);
  });

  test('rejects a report that cannot be stored, and does not list it', async () => {
    limitStorage(0);

    await expect(queue.addReport(DRAFT)).rejects.toThrow('full');
    expect(queue.getSnapshot()).toEqual([]);
  });

  test.each(['report:corrupt', 'install-id'])('restores the reports although %s is corrupt', async (key) => {
    const report = await queue.addReport(DRAFT);
    await AsyncStorage.setItem(key, '{"version":1,"va');

    await launchQueue();

    expect(queue.getSnapshot()).toEqual([report]);
  });
});

describe('with one old queued report and 101 sent ones', () => {
  beforeEach(async () => {
    sendReport.mockRejectedValueOnce(NETWORK_ERROR);
    for (let index = 0; index <= 101; index += 1) {
      await queue.addReport({ ...DRAFT, segment_id: `camden-bay-${index}` });
      jest.advanceTimersByTime(1000);
    }
    await queue.flushReports();
  });

  test('removes only the oldest sent report at launch', async () => {
    await launchQueue();

    const oldestReports = (await readReports()).slice(-2);
    expect(oldestReports.map((report) => report.segment_id)).toEqual(['camden-bay-2', 'camden-bay-0']);
  });

  test('restores the queued report although that removal fails', async () => {
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('database or disk is full'));

    await launchQueue();

    expect(listStates()).toContain('queued');
  });
});
