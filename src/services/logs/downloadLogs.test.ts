import { readAllBytes } from '../../../dev/simulator/byteSource';
import { createLogSet } from '../../../dev/simulator/sampleLogs';
import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';
import { probeConnection } from '../connection/checkConnection';
import { cancelLogDownloads } from './downloadLogs';
import { refreshDeviceLogs } from './refreshDeviceLogs';

/** Takes 45 s at `SLOW_RATE`. */
const SLOW_LOG = { name: 'slow.log', sizeBytes: 450_000 };
const SLOW_RATE = { transferRateBitsPerSecond: 80_000 };

describe('downloadLogs', () => {
  it('stores the bytes that the device has', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'a.log', sizeBytes: 700_000 }]);

    await app.downloadAll();

    const storedBytes = app.phone.readLocalFile(app.getLogFiles()[0].localPath);
    expect(storedBytes.equals(readAllBytes(app.simulatedDevice.logs[0].content))).toBe(true);
  });

  it('records the name, type, size and date under the device', async () => {
    const date = '2027-01-09T16:20:00.000Z';
    const app = await launchAppWithDeviceLogs([{ name: 'a.bin', type: 'radar', date }]);

    await app.downloadAll();

    expect(app.getLogFiles()).toMatchObject([
      {
        deviceId: app.device.id,
        remoteName: 'a.bin',
        logType: 'radar',
        sizeBytes: 1_000,
        recordedAt: date,
        uploadState: 'none',
      },
    ]);
  });

  it('downloads an empty log', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'empty.log', content: '' }]);

    await app.downloadAll();

    expect(app.getLogFiles()).toMatchObject([{ remoteName: 'empty.log', sizeBytes: 0 }]);
  });

  it('keeps a log that grew after the listing, with its real size', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'a.log' }], { logFault: 'grown' });

    await app.downloadAll();

    expect(app.getLogFiles()).toMatchObject([{ sizeBytes: 1_200 }]);
  });

  describe('with awkward names', () => {
    const logs = createLogSet('awkwardNames', 'radar400', '').map(({ name }) => ({ name }));

    it('records each name unchanged', async () => {
      const app = await launchAppWithDeviceLogs(logs);

      await app.downloadAll();

      const storedNames = app.getLogFiles().map(logFile => logFile.remoteName);
      expect(storedNames.sort()).toEqual(logs.map(log => log.name).sort());
    });

    it('names each file by its record id', async () => {
      const app = await launchAppWithDeviceLogs(logs);

      await app.downloadAll();

      const expectedPaths = app.getLogFiles().map(logFile => `logs/${logFile.id}`);
      expect(app.phone.disk.listFiles()).toEqual(expectedPaths.sort());
    });
  });

  it('sends one request at a time', async () => {
    const app = await launchAppWithDeviceLogs([SLOW_LOG, { name: 'z.log' }], SLOW_RATE);

    const downloads = app.startDownloads();
    await advanceTime(1_000);
    void app.store.dispatch(refreshDeviceLogs(app.device.id));
    void app.store.dispatch(probeConnection());
    await advanceUntilSettled(downloads);

    expect(app.simulatedDevice.maxConcurrentRequestCount).toBe(1);
  });

  it('lets a refresh through between two logs', async () => {
    const app = await launchAppWithDeviceLogs(
      [SLOW_LOG, { ...SLOW_LOG, name: 'z.log' }],
      SLOW_RATE,
    );

    void app.startDownloads();
    await advanceTime(1_000);
    await advanceUntilSettled(app.store.dispatch(refreshDeviceLogs(app.device.id)));

    expect(app.getRunStatus()).toBe('running');
  });

  it('keeps the device connected during a 45 s download', async () => {
    const app = await launchAppWithDeviceLogs([SLOW_LOG], SLOW_RATE);
    const statuses = new Set();
    app.store.subscribe(() => statuses.add(app.store.getState().connection.status));
    setInterval(() => app.store.dispatch(probeConnection()), 10_000);

    await app.downloadAll();

    expect([...statuses]).toEqual(['connected']);
  });

  it('counts received bytes as a check of the connection', async () => {
    const app = await launchAppWithDeviceLogs([SLOW_LOG], SLOW_RATE);

    void app.startDownloads();
    await advanceTime(35_000);

    const { lastCheckedAt } = app.store.getState().connection;
    expect(Date.now() - Date.parse(lastCheckedAt)).toBeLessThan(11_000);
  });

  it('adds logs to a run in progress', async () => {
    const app = await launchAppWithDeviceLogs([SLOW_LOG, { name: 'z.log' }], SLOW_RATE);
    const [firstLog, secondLog] = app.getListedLogs();

    void app.startDownloads([firstLog]);
    await advanceTime(1_000);
    await advanceUntilSettled(app.startDownloads([secondLog]));

    expect(app.getOutcomes()).toEqual([{ status: 'saved' }, { status: 'saved' }]);
  });

  it('keeps the screen awake only while it runs', async () => {
    const app = await launchAppWithDeviceLogs([SLOW_LOG], SLOW_RATE);

    const downloads = app.startDownloads();
    await advanceTime(1_000);
    const wasKeptAwake = app.phone.system.isScreenKeptAwake;
    await advanceUntilSettled(downloads);

    expect([wasKeptAwake, app.phone.system.isScreenKeptAwake]).toEqual([true, false]);
  });

  describe('when cancelled', () => {
    async function cancelSecondLog() {
      const app = await launchAppWithDeviceLogs(
        [{ name: 'a.log' }, SLOW_LOG, { name: 'z.log' }],
        SLOW_RATE,
      );
      void app.startDownloads();
      await advanceTime(5_000);
      await advanceUntilSettled(app.store.dispatch(cancelLogDownloads(app.device.id)));
      return app;
    }

    it('keeps only the logs that had finished', async () => {
      const app = await cancelSecondLog();

      expect(app.getLogFiles()).toMatchObject([{ remoteName: 'a.log' }]);
    });

    it('leaves no partial file', async () => {
      const app = await cancelSecondLog();

      expect(app.phone.disk.listFiles()).toEqual([app.getLogFiles()[0].localPath]);
    });

    it('releases the Wi-Fi binding', async () => {
      const app = await cancelSecondLog();

      expect(app.world.isBoundToWifi()).toBe(false);
    });
  });
});
