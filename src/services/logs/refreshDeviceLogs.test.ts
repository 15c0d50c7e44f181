import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';

const LOG = { name: 'a.log', date: '2027-01-08T10:00:00Z', sizeBytes: 100 };

it('keeps the array of an unchanged listing', async () => {
  const app = await launchAppWithDeviceLogs([LOG]);
  const firstLogs = app.getListedLogs();

  await app.replaceDeviceLogs([LOG]);

  expect(app.getListedLogs()).toBe(firstLogs);
});

it('replaces a listing in which only a size changed', async () => {
  const app = await launchAppWithDeviceLogs([LOG]);

  await app.replaceDeviceLogs([{ ...LOG, sizeBytes: 200 }]);

  expect(app.getListedLogs()).toMatchObject([{ sizeBytes: 200 }]);
});
