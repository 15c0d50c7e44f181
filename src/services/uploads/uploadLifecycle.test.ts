import { computeSha256 } from '../../../dev/simulator/byteSource';
import { advanceTime, advanceUntil } from '../../../test/support/advanceTime';
import {
  launchAppWithStoredLogs,
  OFFLINE,
  SLOW_LOG,
  SLOW_RATE,
} from '../../../test/support/uploads';
import { selectDeviceLogGroups } from '../../redux/localLogSelectors';
import { processUploadQueue } from './uploadLifecycle';

describe('a batch', () => {
  it('delivers the bytes of each log', async () => {
    const app = await launchAppWithStoredLogs(3);

    await app.sendAndWait();

    expect(app.vendor.receivedUploads.map(upload => upload.sha256)).toEqual(
      app.logFiles.map(logFile => computeSha256(app.phone.readLocalFile(logFile.localPath))),
    );
  });

  it('uploads one file at a time, also with a second batch', async () => {
    const app = await launchAppWithStoredLogs(4);

    await app.sendLogs({ logFileIds: app.logFileIds.slice(0, 2) });
    await app.sendAndWait({ logFileIds: app.logFileIds.slice(2) });

    expect(app.vendor.maxConcurrentUploadCount).toBe(1);
  });

  it('stores the reference code on the batch and on each log', async () => {
    const app = await launchAppWithStoredLogs(2);

    await app.sendAndWait();

    const { referenceCode } = app.vendor.receivedUploads[0];
    const uploadedLog = { uploadState: 'uploaded', uploadRef: referenceCode };
    expect(app.getBatches()).toMatchObject([{ state: 'done', referenceCode }]);
    expect(Object.values(app.getState().records.logFile)).toMatchObject([uploadedLog, uploadedLog]);
  });

  it('keeps the screen awake only while it sends', async () => {
    const app = await launchAppWithStoredLogs([SLOW_LOG], SLOW_RATE);

    await app.sendLogs();
    await advanceTime(1_000);
    const wasAwakeWhileSending = app.phone.system.isScreenKeptAwake;
    await app.waitUntilSent();

    expect([wasAwakeWhileSending, app.phone.system.isScreenKeptAwake]).toEqual([true, false]);
  });

  it('writes nothing for a progress event', async () => {
    const app = await launchAppWithStoredLogs([SLOW_LOG], SLOW_RATE);
    await app.sendLogs();
    await advanceTime(1_000);
    const operationCount = app.phone.operations.log.length;

    await advanceTime(5_000);

    expect(app.getState().uploads.activeUpload.transferredBytes).toBeGreaterThan(100_000);
    expect(app.phone.operations.log).toHaveLength(operationCount);
  });

  it('leaves the list of Local Logs as it is, so only the rows render', async () => {
    const app = await launchAppWithStoredLogs(2);
    const groups = selectDeviceLogGroups(app.getState());

    await app.sendAndWait();

    expect(selectDeviceLogGroups(app.getState())).toBe(groups);
  });

  it('writes an amount that is linear in its number of files', async () => {
    const measureWrittenLength = async fileCount => {
      const app = await launchAppWithStoredLogs(fileCount);
      await app.sendAndWait();
      const writes = app.phone.operations.log.filter(({ name }) => name.endsWith('setMany'));
      return JSON.stringify(writes).length;
    };

    expect(await measureWrittenLength(600)).toBeLessThan(11 * (await measureWrittenLength(60)));
  });
});

describe('the queue', () => {
  async function queueOffline(logCount = 1) {
    const app = await launchAppWithStoredLogs(logCount, OFFLINE);
    await app.sendLogs();
    await advanceTime(1_000);
    return app;
  }

  function restoreInternetUnnoticed({ phone, world }) {
    phone.system.overrideNetworkState({ type: 'none', isInternetReachable: false });
    world.applyPatch({ isMobileDataOn: true });
  }

  it('keeps files queued for as long as there is no internet', async () => {
    const app = await queueOffline(2);

    await advanceTime(10 * 60_000);

    expect(app.getUploadStates()).toEqual(['queued', 'queued']);
  });

  it('runs when NetInfo reports internet', async () => {
    const app = await queueOffline();

    app.world.applyPatch({ network: 'home' });
    await advanceTime(1_000);

    expect(app.getUploadStates()).toEqual(['uploaded']);
  });

  it('runs at launch', async () => {
    const app = await queueOffline();
    app.phone.killApp();
    app.world.applyPatch({ network: 'home' });

    await app.relaunchApp();
    await advanceTime(1_000);

    expect(app.getUploadStates()).toEqual(['uploaded']);
  });

  it('runs on return to the foreground', async () => {
    const app = await queueOffline();
    restoreInternetUnnoticed(app);

    app.phone.system.setAppState('active');
    await advanceTime(1_000);

    expect(app.getUploadStates()).toEqual(['uploaded']);
  });

  it('runs every 30 s while files are queued', async () => {
    const app = await queueOffline();
    await advanceTime(30_000);
    restoreInternetUnnoticed(app);

    await advanceTime(28_000);
    const statesBeforePoll = app.getUploadStates();
    await advanceTime(2_000);

    expect([statesBeforePoll, app.getUploadStates()]).toEqual([['queued'], ['uploaded']]);
  });

  it('sends while reachability is unknown', async () => {
    const app = await launchAppWithStoredLogs(1);
    app.phone.system.overrideNetworkState({ isInternetReachable: null });

    await app.sendLogs();
    await advanceTime(1_000);

    expect(app.getUploadStates()).toEqual(['uploaded']);
  });

  it('sends each file once on simultaneous triggers', async () => {
    const app = await queueOffline(2);

    app.world.applyPatch({ network: 'home' });
    app.phone.system.setAppState('active');
    void app.dispatch(processUploadQueue());
    await advanceTime(60_000);

    expect(app.getAttemptedNames()).toEqual(['stored_1.log', 'stored_2.log']);
  });

  it("sends through mobile data on the device's Wi-Fi", async () => {
    const app = await launchAppWithStoredLogs(1, { network: 'announcer1000' });

    await app.sendLogs();
    await advanceTime(1_000);

    expect(app.getUploadStates()).toEqual(['uploaded']);
  });

  it('sends nothing while results cannot be stored', async () => {
    const app = await queueOffline();
    app.phone.operations.failWhen('keyValueStorage.setMany');

    app.world.applyPatch({ network: 'home' });
    await advanceTime(120_000);

    expect(app.getAttemptedNames()).toEqual([]);
    expect(app.getState().uploads.pauseReason).toBe('storageFailed');
  });
});

describe('after a kill during an upload', () => {
  async function killDuringSecondFile() {
    const app = await launchAppWithStoredLogs([{}, SLOW_LOG], SLOW_RATE);
    await app.sendLogs();
    await advanceUntil(() => app.vendor.uploadAttempts.length === 2);
    app.phone.killApp();
    return app;
  }

  it('the next launch resumes with the same idempotency key', async () => {
    const app = await killDuringSecondFile();

    await app.relaunchApp();
    await app.waitUntilSent();

    const [, interrupted, resumed] = app.vendor.uploadAttempts;
    expect(resumed.idempotencyKey).toBe(interrupted.idempotencyKey);
  });

  it('a finished file is not sent again', async () => {
    const app = await killDuringSecondFile();

    await app.relaunchApp();
    await app.waitUntilSent();

    expect(app.getAttemptedNames()).toEqual(['stored_1.log', 'slow.log', 'slow.log']);
  });

  it('the interrupted file is queued at an offline launch', async () => {
    const app = await killDuringSecondFile();
    app.world.applyPatch(OFFLINE);

    await app.relaunchApp();

    expect(app.getUploadStates()).toEqual(['uploaded', 'queued']);
  });
});
