import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';
import { forgetDevice } from './forgetDevice';

describe('forgetDevice leaves no log', () => {
  it('of a download that starts while it deletes the logs', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'a.log' }, { name: 'b.log' }]);
    const [firstLog, secondLog] = app.getListedLogs();
    await advanceUntilSettled(app.startDownloads([firstLog]));
    app.phone.operations.latencyMs = 100;
    const forgetting = app.store.dispatch(forgetDevice(app.device.id));
    await advanceTime(1);
    app.phone.operations.latencyMs = 0;

    await advanceUntilSettled(Promise.all([forgetting, app.startDownloads([secondLog])]));

    expect(app.getLogFiles()).toEqual([]);
  });

  it('of a download that starts after it', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'a.log' }]);
    await advanceUntilSettled(app.store.dispatch(forgetDevice(app.device.id)));

    await app.downloadAll();

    expect(app.getLogFiles()).toEqual([]);
  });
});
