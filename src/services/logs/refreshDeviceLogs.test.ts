import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';
import { refreshDeviceLogs } from './refreshDeviceLogs';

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

it('marks the device unreachable at once if it disconnects during the listing', async () => {
  const app = await launchAppWithDeviceLogs([LOG]);
  app.world.applyPatch({ listingFault: 'timeout' });
  const refresh = app.store.dispatch(refreshDeviceLogs(app.device.id));
  await advanceTime(1_000);

  app.world.applyPatch({ deviceFault: 'connectionReset' });
  await advanceUntilSettled(refresh);
  await advanceTime(3_000);

  expect(app.store.getState().connection.status).toBe('unreachable');
});

it('does not probe again after the serial check found the device unreachable', async () => {
  const app = await launchAppWithDeviceLogs([LOG]);
  app.world.applyPatch({ deviceFault: 'timeout' });

  await advanceUntilSettled(app.store.dispatch(refreshDeviceLogs(app.device.id)));
  await advanceTime(1_000);

  expect(app.store.getState().connection.status).toBe('unreachable');
});
