import { advanceTime } from '../../../test/support/advanceTime';
import {
  launchCheckedApp,
  launchReadyApp,
  relaunchApp,
} from '../../../test/support/firmwareUpdates';
import { MAX_INSTALL_DURATION_MS, VERIFY_TIMEOUT_MS } from '../../constants/firmware';
import { selectIsInstalling } from '../../redux/firmwareSelectors';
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
