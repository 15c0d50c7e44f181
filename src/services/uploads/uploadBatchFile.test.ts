import { advanceTime, advanceUntil } from '../../../test/support/advanceTime';
import {
  launchAppWithStoredLogs,
  OFFLINE,
  SLOW_LOG,
  SLOW_RATE,
} from '../../../test/support/uploads';
import { PROBE_INTERVAL_MS } from '../../constants/timeouts';
import { probeConnection } from '../connection/checkConnection';

const getAttemptGapsSec = ({ uploadAttempts }) =>
  uploadAttempts
    .slice(1)
    .map((attempt, index) => Math.round((attempt.timeMs - uploadAttempts[index].timeMs) / 1_000));

describe('a failing upload', () => {
  it('retries a 5xx after 2, 8 and 30 s', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'serverError' });

    await app.sendAndWait();

    expect(getAttemptGapsSec(app.vendor)).toEqual([2, 8, 30]);
  });

  it('retries 2, 8 and 30 s after each 30 s timeout', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'timeout' });

    await app.sendAndWait();

    expect(getAttemptGapsSec(app.vendor)).toEqual([32, 38, 60]);
  });

  it.each([
    ['serverError', 'serverError', 4],
    ['connectionReset', 'timeout', 4],
    ['stalled', 'timeout', 4],
    ['loginPage', 'invalidResponse', 4],
    ['emptyBody', 'invalidResponse', 4],
    ['clientError', 'refused', 1],
  ])('on %s fails as %s after %i attempts', async (uploadFault, cause, attemptCount) => {
    const app = await launchAppWithStoredLogs(1, { uploadFault });

    await app.sendAndWait();

    expect(app.getUploadStates()).toEqual(['failed']);
    expect(app.getFailureCauses()).toEqual([cause]);
    expect(app.vendor.uploadAttempts).toHaveLength(attemptCount);
  });

  it('succeeds on a retry', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'serverError' });
    await app.sendLogs();
    await advanceTime(1_000);

    app.world.applyPatch({ uploadFault: 'none' });
    await app.waitUntilSent();

    expect(app.getUploadStates()).toEqual(['uploaded']);
  });

  it('reaches support once although its response was lost', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'responseLost' });
    await app.sendLogs();
    await advanceTime(1_000);

    app.world.applyPatch({ uploadFault: 'none' });
    await app.waitUntilSent();

    expect(app.getReceivedNames()).toEqual(['stored_1.log']);
  });

  it('makes the batch partial if other files arrive', async () => {
    const app = await launchAppWithStoredLogs(3, { uploadFault: 'partialBatch' });

    await app.sendAndWait();

    expect(app.getUploadStates()).toEqual(['uploaded', 'failed', 'uploaded']);
    expect(app.getBatches()).toMatchObject([{ state: 'partial' }]);
  });

  it('makes the batch failed if no file arrives', async () => {
    const app = await launchAppWithStoredLogs(2, { uploadFault: 'clientError' });

    await app.sendAndWait();

    expect(app.getBatches()).toMatchObject([{ state: 'failed', referenceCode: null }]);
  });

  it('names a missing file as the cause', async () => {
    const app = await launchAppWithStoredLogs(2);
    app.phone.deleteLocalFile(app.logFiles[0].localPath);

    await app.sendAndWait();

    expect(app.getFailureCauses()).toEqual(['fileMissing', null]);
  });
});

describe('a request without a response', () => {
  it('returns the file to queued if the health check fails too', async () => {
    const app = await launchAppWithStoredLogs([SLOW_LOG], SLOW_RATE);
    await app.sendLogs();
    await advanceTime(1_000);

    app.world.applyPatch(OFFLINE);
    await advanceTime(10 * 60_000);

    expect(app.getUploadStates()).toEqual(['queued']);
  });

  it('neither uses nor restores a retry while offline', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'serverError' });
    await app.sendLogs();
    await advanceTime(1_000);
    app.world.applyPatch(OFFLINE);
    await advanceTime(120_000);

    app.world.applyPatch({ isMobileDataOn: true });
    await app.waitUntilSent();

    expect(app.vendor.uploadAttempts).toHaveLength(4);
  });

  it('keeps the file queued behind a captive portal', async () => {
    const app = await launchAppWithStoredLogs(1, { vendorFault: 'captivePortal' });
    app.phone.system.overrideNetworkState({ isInternetReachable: null });

    await app.sendLogs();
    await advanceTime(10 * 60_000 + 5_000);

    expect(app.getUploadStates()).toEqual(['queued']);
  });

  it('uses no retry if the Wi-Fi binding was held meanwhile', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'connectionReset' });
    app.getDependencies().wifiBinding.retain();

    await app.sendLogs();
    await advanceUntil(() => app.vendor.uploadAttempts.length > 4);
    await advanceTime(1_000);

    expect(app.getUploadStates()).toEqual(['queued']);
  });

  it('fails in the end if every attempt sends bytes and overlaps a probe', async () => {
    const app = await launchAppWithStoredLogs(1, { network: 'radar400', uploadFault: 'timeout' });
    setInterval(() => app.dispatch(probeConnection()), PROBE_INTERVAL_MS);

    await app.sendLogs();
    await advanceTime(30 * 60_000);

    expect(app.getFailureCauses()).toEqual(['timeout']);
  });

  it('stays queued for as long as the Wi-Fi binding blocks it', async () => {
    const app = await launchAppWithStoredLogs(1, { network: 'announcer1000' });
    void app.getDependencies().wifiBinding.runBound(() => new Promise(() => {}));
    await advanceTime();

    await app.sendLogs();
    await advanceTime(30 * 60_000 + 5_000);

    expect(app.getUploadStates()).toEqual(['queued']);
  });

  it('runs again as soon as the Wi-Fi binding is released', async () => {
    const app = await launchAppWithStoredLogs(1, { network: 'announcer1000' });
    void app
      .getDependencies()
      .wifiBinding.runBound(() => new Promise(resolve => setTimeout(resolve, 5_000)));
    await advanceTime();

    await app.sendLogs();
    await advanceTime(4_000);
    const statesWhileBound = app.getUploadStates();
    await advanceTime(2_000);

    expect([statesWhileBound, app.getUploadStates()]).toEqual([['queued'], ['uploaded']]);
  });
});

describe('a slow upload', () => {
  it('is not cut off while it is moving, for 100 MB in over 6 minutes', async () => {
    const app = await launchAppWithStoredLogs([{ content: Buffer.alloc(100_000_000) }], {
      transferRateBitsPerSecond: 2_000_000,
    });

    await app.sendAndWait();

    expect(app.getUploadStates()).toEqual(['uploaded']);
    expect(app.vendor.uploadAttempts).toHaveLength(1);
  });
});
