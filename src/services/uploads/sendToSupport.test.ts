import { randomUUID } from 'node:crypto';
import { launchAppWithStoredLogs, OFFLINE } from '../../../test/support/uploads';
import { selectSettings } from '../../redux/settingsSelectors';
import { MAX_BATCH_FILE_COUNT } from './sendToSupport';

describe('sendToSupport', () => {
  it('delivers the note, the contact and the file name unchanged', async () => {
    const fileName = `../着陸 "best" #1 100%.log`;
    const note = ' Late "fifty" call 🛬\nПривет\n';
    const app = await launchAppWithStoredLogs([{ remoteName: fileName }]);

    await app.sendAndWait({ note, contact: 'pilot@roundout.test' });

    expect(app.vendor.receivedUploads).toMatchObject([
      { fileName, note, contact: 'pilot@roundout.test' },
    ]);
  });

  it('leaves out a file over 100 MB and keeps one of exactly 100 MB', async () => {
    const logs = [100_000_001, 100_000_000].map(sizeBytes => ({ sizeBytes, content: 'text' }));
    const app = await launchAppWithStoredLogs(logs, OFFLINE);

    await app.sendLogs();

    expect(app.getUploadStates()).toEqual(['none', 'queued']);
  });

  it('does not queue a queued log again', async () => {
    const app = await launchAppWithStoredLogs(2, OFFLINE);
    const [firstId, secondId] = app.logFileIds;
    await app.sendLogs({ logFileIds: [firstId] });

    await app.sendLogs();

    expect(app.getBatches().map(batch => batch.fileIds)).toEqual([[firstId], [secondId]]);
  });

  it('creates one batch on a double tap', async () => {
    const app = await launchAppWithStoredLogs(2, OFFLINE);

    await Promise.all([app.sendLogs(), app.sendLogs()]);

    expect(app.getBatches()).toHaveLength(1);
  });

  it('sends an uploaded log again in a new batch', async () => {
    const app = await launchAppWithStoredLogs(1);
    await app.sendAndWait();

    await app.sendAndWait();

    expect(app.getReceivedNames()).toEqual(['stored_1.log', 'stored_1.log']);
  });

  it('shows the later result of a log that failed in an earlier batch', async () => {
    const app = await launchAppWithStoredLogs(1, { uploadFault: 'clientError' });
    await app.sendAndWait();
    app.world.applyPatch({ uploadFault: 'none' });

    await app.sendAndWait();

    expect(app.getUploadStates()).toEqual(['uploaded']);
  });

  it('remembers the contact across a restart', async () => {
    const app = await launchAppWithStoredLogs(1);

    await app.sendAndWait({ contact: ' +1 555 0100 ' });
    await app.relaunchApp();

    expect(selectSettings(app.getState()).supportContact).toBe('+1 555 0100');
  });

  it.each([
    ['a note of over 1,000 characters', { note: 'a'.repeat(1_001) }],
    [
      'more files than one record can list',
      { logFileIds: Array.from({ length: MAX_BATCH_FILE_COUNT + 1 }, () => randomUUID()) },
    ],
  ])('refuses %s', async (_title, request) => {
    const app = await launchAppWithStoredLogs(1);

    await expect(app.sendLogs(request)).rejects.toMatchObject({ code: 'limitExceeded' });
  });
});
