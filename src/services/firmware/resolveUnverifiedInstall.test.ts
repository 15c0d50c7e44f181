import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { connectToDevice } from '../../../test/support/connectToDevice';
import {
  createUpdateDriver,
  launchReadyApp,
  relaunchApp,
} from '../../../test/support/firmwareUpdates';
import { readStoredRecords } from '../../../test/support/seedPhone';
import { selectInstallHistory } from '../../redux/firmwareSelectors';
import { probeConnection } from '../connection/checkConnection';
import { forgetDevice } from '../devices/forgetDevice';
import { confirmSupportClearance } from './confirmSupportClearance';

/** The annunciator has refused 1.2.21, and would accept a retry. */
async function launchFailedApp() {
  const app = await launchReadyApp('radar400', { installBehavior: 'refused' });
  await app.install();
  app.world.applyPatch({ installBehavior: 'normal' });
  return app;
}

async function relaunchWithUnreadableRecord(recordType) {
  const { phone, device, simulatedDevice } = await launchFailedApp();
  phone.system.storedValues.set(`${recordType}:${device.id}`, '{');
  return { ...(await relaunchApp(phone, device.id)), phone, device, simulatedDevice };
}

const probeDevice = ({ store }) => advanceUntilSettled(store.dispatch(probeConnection()));

const getResults = ({ store, device }) =>
  selectInstallHistory(store.getState(), device.id).map(entry => entry.result);

describe('a "Do not fly"', () => {
  it('stays after a restart', async () => {
    const { phone, device } = await launchFailedApp();

    const { getWarnings } = await relaunchApp(phone, device.id);
    await advanceTime(10_000);

    expect(getWarnings()).toHaveLength(1);
  });

  it('stays in view during a retry', async () => {
    const { startInstall, advanceToPhase, getWarnings } = await launchFailedApp();

    void startInstall();
    await advanceToPhase('verifying');

    expect(getWarnings()).toHaveLength(1);
  });

  it('stays when a retry is refused', async () => {
    const { world, install, getWarnings } = await launchFailedApp();
    world.applyPatch({ network: 'home' });

    await install();

    expect(getWarnings()).toHaveLength(1);
  });

  it('stays when another saved device reports the target', async () => {
    const app = await launchFailedApp();
    app.world.devices.secondRadar400.firmwareVersion = '1.2.21';

    await connectToDevice(app.phone, app, 'secondRadar400');
    await probeDevice(app);

    expect(app.getWarnings()).toHaveLength(1);
  });

  it.each([
    ['1.2.21', 'done'],
    ['1.2.3', 'laterVersion'],
  ])('clears when the device reports %s, with the result %s', async (version, result) => {
    const app = await launchFailedApp();
    app.simulatedDevice.firmwareVersion = version;

    await probeDevice(app);

    expect(app.getWarnings()).toEqual([]);
    expect(getResults(app)).toEqual([result]);
  });

  it('clears without a second upload when the read before a retry shows the target', async () => {
    const { simulatedDevice, install, getNotice } = await launchFailedApp();
    simulatedDevice.firmwareVersion = '1.2.21';

    await install();

    expect(getNotice()).toEqual({ type: 'verified', version: '1.2.21' });
    expect(simulatedDevice.receivedFirmwareCount).toBe(1);
  });

  it('clears when support has cleared the device, which the history records', async () => {
    const app = await launchFailedApp();

    await app.store.dispatch(confirmSupportClearance(app.device.id));

    expect(app.getWarnings()).toEqual([]);
    expect(getResults(app)).toEqual(['clearedBySupport', 'failed']);
  });

  it('cannot be cleared during a retry', async () => {
    const { store, device, startInstall, advanceToPhase } = await launchFailedApp();
    void startInstall();
    await advanceToPhase('uploading');

    const clearance = store.dispatch(confirmSupportClearance(device.id));

    await expect(clearance).rejects.toMatchObject({ code: 'installInProgress' });
  });

  it('writes nothing when a probe has no news', async () => {
    const app = await launchFailedApp();
    const operationCount = app.phone.operations.log.length;

    await probeDevice(app);

    expect(app.phone.operations.log).toHaveLength(operationCount);
  });
});

describe('an unreadable warning', () => {
  it('still names its device', async () => {
    const { device, getWarnings } = await relaunchWithUnreadableRecord('unverifiedInstall');

    expect(getWarnings()).toMatchObject([{ record: null, device: { id: device.id } }]);
  });

  it('clears after a verified retry', async () => {
    const { install, getWarnings } = await relaunchWithUnreadableRecord('unverifiedInstall');

    await install();

    expect(getWarnings()).toEqual([]);
  });

  it('clears when support has cleared the device', async () => {
    const { store, device, getWarnings } = await relaunchWithUnreadableRecord('unverifiedInstall');

    await store.dispatch(confirmSupportClearance(device.id));

    expect(getWarnings()).toEqual([]);
  });
});

describe('the warning of an unreadable device', () => {
  it('passes to the device when it is saved again', async () => {
    const app = await relaunchWithUnreadableRecord('device');

    const savedDevice = await connectToDevice(app.phone, app, 'radar400');

    expect(app.getWarnings()).toMatchObject([{ device: { id: savedDevice.id } }]);
  });

  it('clears after a verified retry under the new id', async () => {
    const app = await relaunchWithUnreadableRecord('device');
    const savedDevice = await connectToDevice(app.phone, app, 'radar400');

    await createUpdateDriver(app.store, savedDevice.id).install();

    expect(app.getWarnings()).toEqual([]);
  });
});

describe('forgetDevice', () => {
  it('is refused while a "Do not fly" stands', async () => {
    const { store, device } = await launchFailedApp();

    const forgetting = store.dispatch(forgetDevice(device.id));

    await expect(forgetting).rejects.toMatchObject({ code: 'unverifiedInstall' });
  });

  it('is refused while an install is being prepared', async () => {
    const { store, device, startInstall, advanceToPhase } = await launchReadyApp();
    void startInstall();
    await advanceToPhase('preparing');

    const forgetting = store.dispatch(forgetDevice(device.id));

    await expect(forgetting).rejects.toMatchObject({ code: 'unverifiedInstall' });
  });

  it('removes the run and the history', async () => {
    const { store, device, phone, install } = await launchReadyApp();
    await install();

    await advanceUntilSettled(store.dispatch(forgetDevice(device.id)));

    expect(await readStoredRecords(phone)).toMatchObject({
      updateRun: [],
      installHistoryEntry: [],
    });
  });
});
