import { advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';
import { selectRememberedLogKeys } from '../../redux/logSelectors';
import { deleteLogs } from './deleteLogs';

const LOG = { name: 'a.log', date: '2027-01-08T10:00:00Z', content: 'first landing' };
const LATER_DATE = '2027-01-09T10:00:00Z';

async function launchAppWithDownloadedLog(log = LOG) {
  const app = await launchAppWithDeviceLogs([log]);
  await app.downloadAll();
  return app;
}

async function launchAppWithDeletedLog() {
  const app = await launchAppWithDownloadedLog();
  await advanceUntilSettled(app.store.dispatch(deleteLogs([app.getLogFiles()[0].id])));
  return app;
}

describe('a log with the same type, name, size and date', () => {
  it('is a duplicate', async () => {
    const app = await launchAppWithDownloadedLog();

    await app.downloadAll();

    expect(app.getOutcomes()).toEqual([{ status: 'duplicate' }]);
  });

  it('is not requested again', async () => {
    const app = await launchAppWithDownloadedLog();

    await app.downloadAll();

    expect(app.getLogRequestCount()).toBe(1);
  });

  it('gets one record after a double tap', async () => {
    const app = await launchAppWithDeviceLogs([LOG]);

    await advanceUntilSettled(Promise.all([app.startDownloads(), app.startDownloads()]));

    expect(app.getLogFiles()).toHaveLength(1);
  });
});

describe('a log that one listing has under two dates', () => {
  it('gets one record if its content is identical', async () => {
    const app = await launchAppWithDeviceLogs([LOG, { ...LOG, date: LATER_DATE }]);

    await app.downloadAll();

    expect(app.getOutcomes()).toEqual([{ status: 'saved' }, { status: 'duplicate' }]);
  });
});

describe.each([
  ['another date', LOG.date, LATER_DATE],
  ['no date', null, null],
])('a log with the same name and size and %s', (_description, firstDate, secondDate) => {
  it('is a duplicate if its content is identical', async () => {
    const app = await launchAppWithDownloadedLog({ ...LOG, date: firstDate });
    await app.replaceDeviceLogs([{ ...LOG, date: secondDate }]);

    await app.downloadAll();

    expect([app.getOutcomes(), app.phone.disk.listFiles().length]).toEqual([
      [{ status: 'duplicate' }],
      1,
    ]);
  });

  it('is kept as a second log if its content differs', async () => {
    const app = await launchAppWithDownloadedLog({ ...LOG, date: firstDate });
    await app.replaceDeviceLogs([{ ...LOG, date: secondDate, content: 'other landing' }]);

    await app.downloadAll();

    const contents = app.getLogFiles().map(file => String(app.phone.readLocalFile(file.localPath)));
    expect(contents).toEqual(['first landing', 'other landing']);
  });
});

describe('a log with the same name and another type', () => {
  it('is a separate log', async () => {
    const app = await launchAppWithDeviceLogs([LOG, { ...LOG, type: 'raw' }]);

    await app.downloadAll();

    expect(app.getLogFiles()).toHaveLength(2);
  });
});

describe('new logs', () => {
  it('are the ones that were never downloaded', async () => {
    const app = await launchAppWithDownloadedLog();

    await app.replaceDeviceLogs([LOG, { name: 'b.log' }]);

    expect(app.getNewLogs()).toMatchObject([{ name: 'b.log' }]);
  });

  it('exclude a log that the user deleted', async () => {
    const app = await launchAppWithDeletedLog();

    expect(app.getNewLogs()).toEqual([]);
  });

  it('exclude a log that turned out to be a duplicate by content', async () => {
    const app = await launchAppWithDownloadedLog();
    await app.replaceDeviceLogs([{ ...LOG, date: LATER_DATE }]);

    await app.downloadAll();

    expect(app.getNewLogs()).toEqual([]);
  });

  it('exclude a log that grew while it was downloaded', async () => {
    const app = await launchAppWithDeviceLogs([LOG], { logFault: 'grown' });

    await app.downloadAll();

    expect(app.getNewLogs()).toEqual([]);
  });
});

describe('a deleted log', () => {
  it('can be downloaded again', async () => {
    const app = await launchAppWithDeletedLog();

    await app.downloadAll();

    expect(app.getLogFiles()).toHaveLength(1);
  });

  it('no longer shows as saved', async () => {
    const app = await launchAppWithDeletedLog();

    expect(app.getOutcomes()).toEqual([undefined]);
  });

  it('has its key pruned once the device no longer lists it', async () => {
    const app = await launchAppWithDeletedLog();

    await app.replaceDeviceLogs([{ name: 'b.log' }]);

    expect(selectRememberedLogKeys(app.store.getState(), app.device.id).size).toBe(0);
  });
});
