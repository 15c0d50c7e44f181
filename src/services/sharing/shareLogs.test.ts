import { launchAppWithStoredLogs } from '../../../test/support/uploads';
import { deleteLogs } from '../logs/deleteLogs';
import { shareLogs } from './shareLogs';

const listCopies = ({ phone: { disk } }) => disk.listFiles(disk.cachesPath);

const getSharedFiles = ({ phone }) =>
  phone.system.shares.at(-1).files.map(({ name, content }) => [name, String(content)]);

async function launchAndShare(logs) {
  const app = await launchAppWithStoredLogs(logs);
  await app.dispatch(shareLogs(app.logFileIds));
  return app;
}

describe('shareLogs', () => {
  it.each(['flight 12.log', 'run#3?.log', 'a%20b.log', `"best".log`, '着陸 🛬.log'])(
    'shares %s under that name',
    async remoteName => {
      const app = await launchAndShare([{ remoteName, content: 'text' }]);

      expect(getSharedFiles(app)).toEqual([[remoteName, 'text']]);
    },
  );

  it('shares both of two logs with one name', async () => {
    const app = await launchAndShare(
      ['one', 'two'].map(content => ({ remoteName: 'a.log', content })),
    );

    expect(getSharedFiles(app)).toEqual([
      ['a.log', 'one'],
      ['a (2).log', 'two'],
    ]);
  });

  it('shares a log a second time', async () => {
    const app = await launchAndShare(1);

    await app.dispatch(shareLogs(app.logFileIds));

    expect(app.phone.system.shares).toHaveLength(2);
  });

  it('resolves when the user cancels', async () => {
    const app = await launchAppWithStoredLogs(1);
    app.phone.system.shareOutcome = 'cancelled';

    await expect(app.dispatch(shareLogs(app.logFileIds))).resolves.toBeUndefined();
  });

  it('refuses when the copies would not fit', async () => {
    const app = await launchAppWithStoredLogs(1, { freeStorageBytes: 100 });

    await expect(app.dispatch(shareLogs(app.logFileIds))).rejects.toMatchObject({
      code: 'notEnoughStorage',
    });
  });

  it('leaves no copy when a file is missing', async () => {
    const app = await launchAppWithStoredLogs(2);
    app.phone.deleteLocalFile(app.logFiles[1].localPath);

    await expect(app.dispatch(shareLogs(app.logFileIds))).rejects.toMatchObject({
      code: 'fileMissing',
    });
    expect(listCopies(app)).toEqual([]);
  });
});

describe('a share copy', () => {
  it('is deleted with its log', async () => {
    const app = await launchAndShare(2);

    await app.dispatch(deleteLogs([app.logFileIds[0]]));

    expect(listCopies(app)).toEqual([`share/${app.logFileIds[1]}/stored_2.log`]);
  });

  it('does not outlive a log that is deleted while it is copied', async () => {
    const app = await launchAppWithStoredLogs(20);

    await Promise.allSettled([
      app.dispatch(shareLogs(app.logFileIds)),
      app.dispatch(deleteLogs([app.logFileIds[0]])),
    ]);

    expect(listCopies(app)).toEqual([]);
  });

  it('is deleted at the next launch', async () => {
    const app = await launchAndShare(1);

    await app.relaunchApp();

    expect(listCopies(app)).toEqual([]);
  });
});
