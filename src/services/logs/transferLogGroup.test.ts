import { advanceUntil, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';
import { MAX_GROUPED_LOG_BYTES } from '../../constants/limits';
import { cancelLogDownloads, retryLogDownloads } from './downloadLogs';

const SMALL_LOGS = ['a.log', 'b.log', 'c.log'].map(name => ({ name, sizeBytes: 10_000 }));
const LARGE_LOG = { name: 'z.log', sizeBytes: MAX_GROUPED_LOG_BYTES + 1 };

/** Downloads every log, and resolves to the device's requests as "probe" or a log's name. */
async function recordRequests(logs, phoneOptions?) {
  const app = await launchAppWithDeviceLogs(logs, phoneOptions);
  const { requestLog } = app.simulatedDevice;
  const startIndex = requestLog.length;
  await app.downloadAll();
  return requestLog
    .slice(startIndex)
    .map(({ requestLine }) => requestLine.split('/').at(-1) || 'probe');
}

describe('the serial check', () => {
  it('is shared by consecutive small logs', async () => {
    const requests = await recordRequests(SMALL_LOGS);

    expect(requests).toEqual(['probe', 'a.log', 'b.log', 'c.log', 'probe']);
  });

  it('runs again after half a second of small logs', async () => {
    const rateFor300MsPerLog = { transferRateBitsPerSecond: 270_000 };

    const requests = await recordRequests(SMALL_LOGS, rateFor300MsPerLog);

    expect(requests).toEqual(['probe', 'a.log', 'b.log', 'probe', 'c.log', 'probe']);
  });

  it('counts the half second from the start of the previous check', async () => {
    const requests = await recordRequests(SMALL_LOGS.slice(0, 2), { latencyMs: 300 });

    expect(requests).toEqual(['probe', 'a.log', 'probe', 'b.log', 'probe']);
  });

  it('runs before a large log', async () => {
    const requests = await recordRequests([SMALL_LOGS[0], LARGE_LOG]);

    expect(requests).toEqual(['probe', 'a.log', 'probe', 'z.log', 'probe']);
  });

  it('runs at once after a failed log', async () => {
    const faults = { logFault: 'notFound', faultyFileName: 'b.log' };

    const requests = await recordRequests(SMALL_LOGS, faults);

    expect(requests).toEqual(['probe', 'a.log', 'b.log', 'probe', 'c.log', 'probe']);
  });
});

describe('a group of small logs', () => {
  const dropFaults = { logFault: 'deviceDropped', faultyFileName: 'c.log' };

  it('is recorded with one write', async () => {
    const app = await launchAppWithDeviceLogs(SMALL_LOGS);
    const { log } = app.phone.operations;
    const startIndex = log.length;

    await app.downloadAll();

    expect(log.slice(startIndex).filter(({ name }) => name.endsWith('setMany'))).toHaveLength(1);
  });

  it('fails as a whole if that write fails', async () => {
    const app = await launchAppWithDeviceLogs(SMALL_LOGS);
    app.phone.operations.failWhen('keyValueStorage.setMany');

    await app.downloadAll();

    expect(app.getOutcomes()).toEqual(
      Array(3).fill({ status: 'failed', errorCode: 'storageFailed' }),
    );
  });

  it('is discarded if another serial appears during its last log', async () => {
    const app = await launchAppWithDeviceLogs(SMALL_LOGS);

    const downloads = app.startDownloads();
    await advanceUntil(() => app.getLogRequestCount() === 3);
    app.simulatedDevice.serial = 'R4-00002';
    await advanceUntilSettled(downloads);

    expect([...app.phone.disk.listFiles(), ...app.getLogFiles()]).toEqual([]);
  });

  it('is discarded if the device is lost before the check', async () => {
    const app = await launchAppWithDeviceLogs(SMALL_LOGS, dropFaults);

    await app.downloadAll();

    expect([...app.phone.disk.listFiles(), ...app.getLogFiles()]).toEqual([]);
  });

  it('is downloaded by the retry after a lost device', async () => {
    const app = await launchAppWithDeviceLogs(SMALL_LOGS, dropFaults);
    await app.downloadAll();
    app.world.applyPatch({ deviceFault: 'none' });

    await advanceUntilSettled(app.store.dispatch(retryLogDownloads(app.device)));

    expect(app.getLogFiles()).toHaveLength(3);
  });

  it('keeps its finished logs when the user cancels', async () => {
    const faults = { logFault: 'stalled', faultyFileName: 'c.log' };
    const app = await launchAppWithDeviceLogs(SMALL_LOGS, faults);
    void app.startDownloads();
    await advanceUntil(() => app.getLogRequestCount() === 3);

    await advanceUntilSettled(app.store.dispatch(cancelLogDownloads(app.device.id)));

    expect(app.getLogFiles()).toMatchObject([{ remoteName: 'a.log' }, { remoteName: 'b.log' }]);
  });
});
