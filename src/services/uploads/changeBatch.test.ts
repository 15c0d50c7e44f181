import { advanceTime, advanceUntil } from '../../../test/support/advanceTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import {
  launchAppWithStoredLogs,
  OFFLINE,
  SLOW_LOG,
  SLOW_RATE,
} from '../../../test/support/uploads';
import { selectBatchSummaries } from '../../redux/uploadSelectors';
import { deleteLogs } from '../logs/deleteLogs';
import { cancelBatch, resendFailedFiles } from './changeBatch';

/** The first of three files has arrived, and the second is in flight. */
async function startSecondFile() {
  const app = await launchAppWithStoredLogs([{}, SLOW_LOG, {}], SLOW_RATE);
  const batchId = await app.sendLogs();
  await advanceUntil(() => app.vendor.uploadAttempts.length === 2);
  return { ...app, batchId };
}

describe('resendFailedFiles', () => {
  async function sendPartialBatch() {
    const app = await launchAppWithStoredLogs(3, { uploadFault: 'partialBatch' });
    const batchId = await app.sendAndWait();
    app.world.applyPatch({ uploadFault: 'none' });
    return { ...app, batchId };
  }

  it('sends only the failed files, under the same batch', async () => {
    const app = await sendPartialBatch();

    await app.dispatch(resendFailedFiles(app.batchId));
    await app.waitUntilSent();

    expect(app.vendor.uploadAttempts.slice(3)).toMatchObject([
      { fileName: 'stored_2.log', batchId: app.batchId },
    ]);
    expect(app.getBatches()).toMatchObject([{ state: 'done', attempts: 2 }]);
  });

  it('gives a file its three retries again', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'serverError' });
    const batchId = await app.sendAndWait();

    await app.dispatch(resendFailedFiles(batchId));
    await app.waitUntilSent();

    expect(app.vendor.uploadAttempts).toHaveLength(8);
  });

  it('skips a file that another batch has queued', async () => {
    const app = await sendPartialBatch();
    app.world.applyPatch(OFFLINE);
    await app.sendLogs({ logFileIds: [app.logFileIds[1]] });

    await app.dispatch(resendFailedFiles(app.batchId));

    expect(app.getBatches().map(batch => batch.state)).toEqual(['partial', 'queued']);
  });
});

describe('cancelBatch', () => {
  it('removes a queued batch and keeps its logs', async () => {
    const app = await launchAppWithStoredLogs(2, OFFLINE);
    const batchId = await app.sendLogs();

    await app.dispatch(cancelBatch(batchId));

    expect(app.getBatches()).toEqual([]);
    expect(app.getUploadStates()).toEqual(['none', 'none']);
  });

  it('aborts the file in flight and sends no other', async () => {
    const app = await startSecondFile();

    await app.dispatch(cancelBatch(app.batchId));
    await advanceTime(60_000);

    expect(app.getReceivedNames()).toEqual(['stored_1.log']);
    expect(app.getUploadStates()).toEqual(['uploaded', 'none', 'none']);
  });

  it('keeps the reference code of the files that arrived', async () => {
    const app = await startSecondFile();

    await app.dispatch(cancelBatch(app.batchId));

    const { referenceCode } = app.vendor.receivedUploads[0];
    expect(app.getBatches()).toMatchObject([{ state: 'done', referenceCode }]);
  });

  it('ends the wait before a retry', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'serverError' });
    const batchId = await app.sendLogs();
    await advanceTime(1_000);

    await app.dispatch(cancelBatch(batchId));
    await advanceTime(60_000);

    expect(app.vendor.uploadAttempts).toHaveLength(1);
  });
});

describe('deleting a log', () => {
  it('removes it from its queued batch', async () => {
    const app = await launchAppWithStoredLogs(2, OFFLINE);
    const [firstId, secondId] = app.logFileIds;
    await app.sendLogs();

    await app.dispatch(deleteLogs([firstId]));

    expect(app.getBatches()).toMatchObject([{ fileIds: [secondId] }]);
  });

  it('aborts its upload and lets the next file go', async () => {
    const app = await startSecondFile();

    await app.dispatch(deleteLogs([app.logFileIds[1]]));
    await advanceTime(1_000);

    expect(app.getReceivedNames()).toEqual(['stored_1.log', 'stored_3.log']);
  });

  it('leaves the upload of another log running', async () => {
    const app = await startSecondFile();

    await app.dispatch(deleteLogs([app.logFileIds[2]]));
    await app.waitUntilSent();

    expect(app.getAttemptedNames()).toEqual(['stored_1.log', 'slow.log']);
    expect(app.getReceivedNames()).toEqual(['stored_1.log', 'slow.log']);
  });

  it('removes a batch that is left with no files', async () => {
    const app = await launchAppWithStoredLogs(2, { uploadFault: 'clientError' });
    await app.sendAndWait();

    await app.dispatch(deleteLogs(app.logFileIds));

    expect(await readStoredRecords(app.phone)).toMatchObject({ uploadBatch: [], uploadResult: [] });
  });

  it('keeps its name in the batch that delivered it', async () => {
    const app = await launchAppWithStoredLogs(1);
    await app.sendAndWait();

    await app.dispatch(deleteLogs(app.logFileIds));
    await app.relaunchApp();

    expect(selectBatchSummaries(app.getState())).toMatchObject([
      { state: 'done', files: [{ fileName: 'stored_1.log' }] },
    ]);
  });

  it('works on a full disk while the log is queued', async () => {
    const app = await launchAppWithStoredLogs(2, OFFLINE);
    await app.sendLogs();
    app.phone.operations.failWhen('keyValueStorage.setMany');

    await app.dispatch(deleteLogs([app.logFileIds[0]]));

    expect(app.phone.disk.listFiles()).toEqual([app.logFiles[1].localPath]);
  });
});
