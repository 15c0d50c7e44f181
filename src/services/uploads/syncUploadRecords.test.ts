import { advanceTime } from '../../../test/support/advanceTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import { launchAppWithStoredLogs, OFFLINE } from '../../../test/support/uploads';
import { selectBatchSummaries, selectResendableFiles } from '../../redux/uploadSelectors';
import { deleteLogs } from '../logs/deleteLogs';
import { resendFailedFiles } from './changeBatch';

async function relaunchWithCorruptRecord(app, storageKey) {
  app.phone.system.storedValues.set(storageKey, '{');
  await app.relaunchApp();
  await advanceTime(60_000);
}

describe('an unreadable batch', () => {
  it('frees its queued logs to be sent again', async () => {
    const app = await launchAppWithStoredLogs(1, OFFLINE);

    await relaunchWithCorruptRecord(app, `uploadBatch:${await app.sendLogs()}`);

    expect(app.getUploadStates()).toEqual(['none']);
  });

  it('keeps its results in storage', async () => {
    const app = await launchAppWithStoredLogs(1);

    await relaunchWithCorruptRecord(app, `uploadBatch:${await app.sendAndWait()}`);

    expect((await readStoredRecords(app.phone)).uploadResult).toHaveLength(1);
  });
});

describe('a queued log that becomes unreadable', () => {
  async function relaunchWithCorruptLog(logCount) {
    const app = await launchAppWithStoredLogs(logCount, OFFLINE);
    const batchId = await app.sendLogs({ note: 'No callout at 50 ft' });
    app.phone.killApp();
    app.world.applyPatch({ network: 'home' });
    await relaunchWithCorruptRecord(app, `logFile:${app.logFileIds[0]}`);
    return { ...app, batchId };
  }

  it('makes its batch partial when the other files arrive', async () => {
    const app = await relaunchWithCorruptLog(2);

    expect(app.getBatches()).toMatchObject([{ state: 'partial', fileIds: app.logFileIds }]);
  });

  it('does not take a batch of one file and its note with it', async () => {
    const app = await relaunchWithCorruptLog(1);

    expect(app.getBatches()).toMatchObject([{ state: 'failed', note: 'No callout at 50 ft' }]);
  });

  it('is not offered for Resend', async () => {
    const app = await relaunchWithCorruptLog(1);

    expect(selectResendableFiles(app.getState(), app.batchId)).toEqual([]);
  });
});

describe('an unreadable result', () => {
  async function deliverLog() {
    const app = await launchAppWithStoredLogs(1);
    const batchId = await app.sendAndWait();
    return { ...app, batchId, resultKey: `uploadResult:${batchId}:${app.logFileIds[0]}` };
  }

  it('does not send its file again without a tap', async () => {
    const app = await deliverLog();

    await relaunchWithCorruptRecord(app, app.resultKey);

    expect(app.vendor.uploadAttempts).toHaveLength(1);
  });

  it('is replaced by Resend', async () => {
    const app = await deliverLog();
    await relaunchWithCorruptRecord(app, app.resultKey);

    await app.dispatch(resendFailedFiles(app.batchId));
    await app.waitUntilSent();

    expect(app.getBatches()).toMatchObject([{ state: 'done', attempts: 2 }]);
  });

  it('keeps the reference code of a log that was deleted', async () => {
    const app = await deliverLog();
    await app.dispatch(deleteLogs(app.logFileIds));

    await relaunchWithCorruptRecord(app, app.resultKey);

    const { referenceCode } = app.vendor.receivedUploads[0];
    expect(selectBatchSummaries(app.getState())).toMatchObject([{ batch: { referenceCode } }]);
  });
});
