import { advanceTime, advanceUntil, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';
import { MAX_GROUPED_LOG_BYTES } from '../../constants/limits';
import { retryLogDownloads } from './downloadLogs';

const THREE_LOGS = ['a.log', 'b.log', 'c.log'].map(name => ({ name, sizeBytes: 200_000 }));

describe('a failed log download', () => {
  describe.each([
    'truncated',
    'stalled',
    'notFound',
    'serverError',
    'connectionReset',
    'loginPage',
    'emptyBody',
  ])('with the fault %s', logFault => {
    it('leaves no file and no record', async () => {
      const app = await launchAppWithDeviceLogs([THREE_LOGS[0]], { logFault });

      await app.downloadAll();

      expect([...app.phone.disk.listFiles(), ...app.getLogFiles()]).toEqual([]);
    });

    it('does not stop the other logs', async () => {
      const app = await launchAppWithDeviceLogs(THREE_LOGS, { logFault, faultyFileName: 'b.log' });

      await app.downloadAll();

      const statuses = app.getOutcomes().map(outcome => outcome.status);
      expect(statuses).toEqual(['saved', 'failed', 'saved']);
    });
  });

  it('refuses an HTML page that is larger than the listed log', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'a.log', content: 'x' }], {
      logFault: 'loginPage',
    });

    await app.downloadAll();

    expect(app.getOutcomes()).toEqual([{ status: 'failed', errorCode: 'invalidResponse' }]);
  });

  it('times out 15 s after the last byte', async () => {
    const app = await launchAppWithDeviceLogs([THREE_LOGS[0]], { logFault: 'stalled' });

    void app.startDownloads();
    await advanceTime(14_900);
    const [earlierOutcome] = app.getOutcomes();
    await advanceTime(1_000);

    expect([earlierOutcome, ...app.getOutcomes()]).toEqual([
      undefined,
      { status: 'failed', errorCode: 'timeout' },
    ]);
  });

  it('is the only log that a retry requests', async () => {
    const app = await launchAppWithDeviceLogs(THREE_LOGS, {
      logFault: 'truncated',
      faultyFileName: 'b.log',
    });
    await app.downloadAll();
    app.world.applyPatch({ logFault: 'none' });

    await advanceUntilSettled(app.store.dispatch(retryLogDownloads(app.device)));

    expect(app.getOutcomes()).toEqual([undefined, { status: 'saved' }, undefined]);
  });

  it('leaves no file when its record cannot be written', async () => {
    const app = await launchAppWithDeviceLogs([THREE_LOGS[0]]);
    app.phone.operations.failWhen('keyValueStorage.setMany');

    await app.downloadAll();

    expect(app.phone.disk.listFiles()).toEqual([]);
  });
});

describe('the storage check', () => {
  it.each([
    [399_999, { status: 'failed', errorCode: 'notEnoughStorage' }],
    [400_000, { status: 'saved' }],
  ])('with %d free bytes gives a 200,000-byte log %j', async (freeStorageBytes, outcome) => {
    const app = await launchAppWithDeviceLogs([THREE_LOGS[0]], { freeStorageBytes });

    await app.downloadAll();

    expect(app.getOutcomes()).toEqual([outcome]);
  });

  it('runs before each log', async () => {
    const app = await launchAppWithDeviceLogs(THREE_LOGS);

    const downloads = app.startDownloads();
    await advanceUntil(() => app.getLogRequestCount() === 1);
    app.world.applyPatch({ freeStorageBytes: 1_000 });
    await advanceUntilSettled(downloads);

    const statuses = app.getOutcomes().map(outcome => outcome.status);
    expect(statuses).toEqual(['saved', 'failed', 'failed']);
  });
});

describe('a device that is lost during a run', () => {
  const faults = { logFault: 'deviceDropped', faultyFileName: 'b.log' };

  it('gets no further log request', async () => {
    const app = await launchAppWithDeviceLogs(THREE_LOGS, faults);

    await app.downloadAll();

    expect(app.getLogRequestCount()).toBe(2);
  });

  it('ends the run with one status and no failure per log', async () => {
    const ungroupedLogs = THREE_LOGS.map(log => ({ ...log, sizeBytes: MAX_GROUPED_LOG_BYTES + 1 }));
    const app = await launchAppWithDeviceLogs(ungroupedLogs, faults);

    await app.downloadAll();

    expect([app.getRunStatus(), ...app.getOutcomes()]).toEqual([
      'deviceLost',
      { status: 'saved' },
      undefined,
      undefined,
    ]);
  });
});

describe('another serial at the address', () => {
  it('gets no log request', async () => {
    const app = await launchAppWithDeviceLogs(THREE_LOGS);
    app.simulatedDevice.serial = 'R4-00002';

    await app.downloadAll();

    expect(app.getLogRequestCount()).toBe(0);
  });

  it('has its log discarded if it appears during the transfer', async () => {
    const app = await launchAppWithDeviceLogs(THREE_LOGS);

    const downloads = app.startDownloads();
    await advanceUntil(() => app.getLogRequestCount() === 1);
    app.simulatedDevice.serial = 'R4-00002';
    await advanceUntilSettled(downloads);

    expect([...app.phone.disk.listFiles(), ...app.getLogFiles()]).toEqual([]);
  });
});
