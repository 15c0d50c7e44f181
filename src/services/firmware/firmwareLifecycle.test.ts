import { advanceTime } from '../../../test/support/advanceTime';
import {
  launchCheckedApp,
  launchReadyApp,
  relaunchApp,
} from '../../../test/support/firmwareUpdates';
import { MAX_INSTALL_DURATION_MS, VERIFY_TIMEOUT_MS } from '../../constants/firmware';
import { selectIsInstalling, selectStoredPackages } from '../../redux/firmwareSelectors';
import { downloadPackages } from './downloadPackages';

async function killDuringPhase(phase, options = {}) {
  const app = await launchReadyApp('radar400', options);
  void app.startInstall();
  await app.advanceToPhase(phase);
  await advanceTime(100);
  app.phone.killApp();
  return app;
}

describe('the launch after a kill', () => {
  it.each(['uploading', 'verifying'])('while %s shows "Do not fly"', async phase => {
    const { phone, device, world } = await killDuringPhase(phase);
    world.applyPatch({ network: 'home' });

    const { getRun, getWarnings } = await relaunchApp(phone, device.id);

    expect(getWarnings()).toHaveLength(1);
    expect(getRun().state).toBe('verifying');
  });

  it('verifies the step when the device returns with the target', async () => {
    const { phone, device } = await killDuringPhase('verifying', {
      installBehavior: 'silentFor30Seconds',
    });

    const { getPlan, getWarnings } = await relaunchApp(phone, device.id);
    await advanceTime(35_000);

    expect(getWarnings()).toEqual([]);
    expect(getPlan().stepNumber).toBe(2);
  });

  it('fails the step when the device keeps its old version', async () => {
    const { phone, device } = await killDuringPhase('uploading');

    const { getRun } = await relaunchApp(phone, device.id);
    await advanceTime(VERIFY_TIMEOUT_MS + 5_000);

    expect(getRun().state).toBe('failed');
  });

  it('sends no retry while the device may still be installing', async () => {
    const { phone, device, simulatedDevice } = await killDuringPhase('verifying', {
      installBehavior: 'versionUnchanged',
    });
    const { install } = await relaunchApp(phone, device.id);

    await install();

    expect(simulatedDevice.receivedFirmwareCount).toBe(1);
  });

  it('does not hold the device for an install that started long ago', async () => {
    const { phone, device } = await killDuringPhase('uploading');
    await advanceTime(MAX_INSTALL_DURATION_MS);

    const { store, getWarnings } = await relaunchApp(phone, device.id);

    expect(selectIsInstalling(store.getState())).toBe(false);
    expect(getWarnings()).toHaveLength(1);
  });

  it('during a download returns the run to idle', async () => {
    const { store, phone, device } = await launchCheckedApp();
    void store.dispatch(downloadPackages(device.id));
    await advanceTime(100);

    const { getRun } = await relaunchApp(phone, device.id);

    expect(getRun().state).toBe('idle');
  });
});

describe.each(['killAfter', 'failAt'])('with %s at each storage operation', fault => {
  /** Runs `startWork` with the fault at each operation, and returns each relaunch with no network. */
  async function* generateRelaunches(launchApp, startWork) {
    for (let ordinal = 1; ; ordinal += 1) {
      const app = await launchApp('announcer1000', { packageSizeBytes: 10_000 });
      const { phone, device, simulatedDevice } = app;
      const firstIndex = phone.operations.log.length;
      phone.operations[fault](ordinal);
      await phone.runUntilKilled(startWork(app));
      if (phone.operations.log.length < firstIndex + ordinal) {
        expect(ordinal).toBeGreaterThan(5);
        return;
      }
      phone.operations.clearFaults();
      phone.world.applyPatch({ network: 'none', isMobileDataOn: false });
      yield { ...(await relaunchApp(phone, device.id)), phone, simulatedDevice };
    }
  }

  const startDownload = ({ store, device }) => store.dispatch(downloadPackages(device.id));
  const startInstall = app => app.startInstall();

  it('a download leaves exactly the files that its records name', async () => {
    for await (const { store, phone } of generateRelaunches(launchCheckedApp, startDownload)) {
      const localPaths = selectStoredPackages(store.getState()).map(entry => entry.localPath);
      expect(phone.disk.listFiles()).toEqual(localPaths);
    }
  });

  it('an install has a warning exactly while it is recorded and not verified', async () => {
    for await (const { store, getWarnings } of generateRelaunches(launchReadyApp, startInstall)) {
      const entries = Object.values(store.getState().records.installHistoryEntry);
      const unverifiedEntries = entries.filter(entry => entry.result !== 'done');
      expect(getWarnings()).toHaveLength(unverifiedEntries.length);
    }
  });

  it('an install sends no byte without a record', async () => {
    for await (const { store, simulatedDevice } of generateRelaunches(
      launchReadyApp,
      startInstall,
    )) {
      const entryCount = Object.keys(store.getState().records.installHistoryEntry).length;
      expect(entryCount).toBeGreaterThanOrEqual(Math.sign(simulatedDevice.receivedFirmwareBytes));
    }
  });
});
