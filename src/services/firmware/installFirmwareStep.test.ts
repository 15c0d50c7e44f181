import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { TEST_PACKAGE_SIZE_BYTES } from '../../../test/support/createTestPhone';
import { launchReadyApp, withdrawPackage } from '../../../test/support/firmwareUpdates';
import { readStoredRecords } from '../../../test/support/seedPhone';
import { waitForDuration } from '../runtime/timeouts';
import { checkManifest } from './checkManifest';

const countReceivedBytes = ({ devices }) =>
  Object.values(devices).reduce((total, device) => total + device.receivedFirmwareBytes, 0);

function expectRefusal({ world, getNotice, getWarnings }, reason) {
  expect(countReceivedBytes(world)).toBe(0);
  expect(getNotice()).toEqual({ type: 'refused', reason });
  expect(getWarnings()).toEqual([]);
}

const corruptNextPackage = ({ phone, getNextPackage }) =>
  phone.writeLocalFile(getNextPackage().localPath, Buffer.alloc(TEST_PACKAGE_SIZE_BYTES));

describe('installFirmwareStep', () => {
  it.each(['android', 'ios'])(
    'installs both steps without internet on %s',
    async operatingSystem => {
      const { world, install, getRun } = await launchReadyApp('radar400', { operatingSystem });
      world.applyPatch({ isMobileDataOn: false });

      await install();
      await install();

      expect(world.receivedFirmware.map(firmware => firmware.version)).toEqual(['1.2.21', '1.2.3']);
      expect(getRun().state).toBe('done');
    },
  );

  it('does not go on to the next step by itself', async () => {
    const { simulatedDevice, install } = await launchReadyApp();

    await install();
    await advanceTime(600_000);

    expect(simulatedDevice.receivedFirmwareCount).toBe(1);
  });

  it('sends once after a double tap', async () => {
    const { simulatedDevice, startInstall } = await launchReadyApp();

    await advanceUntilSettled(Promise.all([startInstall(), startInstall()]));

    expect(simulatedDevice.receivedFirmwareCount).toBe(1);
  });

  it('stores the warning and the installing state before the first byte', async () => {
    const { phone, world, startInstall, advanceToPhase } = await launchReadyApp();

    void startInstall();
    await advanceToPhase('uploading');

    const { unverifiedInstall, updateRun } = await readStoredRecords(phone);
    expect(countReceivedBytes(world)).toBe(0);
    expect(unverifiedInstall).toMatchObject([{ targetVersion: '1.2.21' }]);
    expect(updateRun).toMatchObject([{ state: 'installing' }]);
  });

  it('keeps the screen awake until the result', async () => {
    const { phone, startInstall, advanceToPhase } = await launchReadyApp();
    const install = startInstall();

    await advanceToPhase('verifying');
    expect(phone.system.isScreenKeptAwake).toBe(true);

    await advanceUntilSettled(install);
    expect(phone.system.isScreenKeptAwake).toBe(false);
  });

  it('holds the device until the result', async () => {
    const { dependencies, startInstall, advanceToPhase } = await launchReadyApp();
    void startInstall();
    await advanceToPhase('verifying');

    const entry = dependencies.deviceQueue.runEntry(async () => {});

    await expect(entry).rejects.toMatchObject({ code: 'installInProgress' });
  });

  it('downloads a corrupted package again', async () => {
    const app = await launchReadyApp();
    corruptNextPackage(app);
    await app.install();

    await app.install();

    expect(app.world.receivedFirmware).toMatchObject([{ version: '1.2.21' }]);
  });

  it('computes the path again when the version changed by other means', async () => {
    const { simulatedDevice, install, getNextPackage } = await launchReadyApp();
    simulatedDevice.firmwareVersion = '1.2.21';

    await install();

    expect(getNextPackage().version).toBe('1.2.3');
  });
});

describe('installFirmwareStep sends nothing', () => {
  it('when the stored package is corrupted', async () => {
    const app = await launchReadyApp();
    corruptNextPackage(app);

    await app.install();

    expectRefusal(app, 'packageDamaged');
  });

  it('when the stored package is gone', async () => {
    const app = await launchReadyApp();
    app.phone.deleteLocalFile(app.getNextPackage().localPath);

    await app.install();

    expectRefusal(app, 'packageDamaged');
  });

  it('when another serial answers', async () => {
    const app = await launchReadyApp();
    app.world.applyPatch({ network: 'secondRadar400' });

    await app.install();

    expectRefusal(app, 'differentDevice');
  });

  it('when the serial answers as another family', async () => {
    const app = await launchReadyApp();
    app.world.applyPatch({ deviceFault: 'wrongModel' });

    await app.install();

    expectRefusal(app, 'differentDevice');
  });

  it('when the version has changed, even to another in fromVersions', async () => {
    const app = await launchReadyApp('announcer500');
    app.simulatedDevice.firmwareVersion = '2.0.3';

    await app.install();

    expectRefusal(app, 'versionChanged');
  });

  it.each(['home', 'none'])('when the Wi-Fi network is %s', async network => {
    const app = await launchReadyApp();
    app.world.applyPatch({ network });

    await app.install();

    expectRefusal(app, 'notConnected');
  });

  it('for the second step before the first', async () => {
    const app = await launchReadyApp();

    await app.install(app.getPlan().packages[1].id);

    expectRefusal(app, 'packageWithdrawn');
  });

  it('when a check withdraws the package after the tap', async () => {
    const app = await launchReadyApp('radar400', { operatingSystem: 'ios', latencyMs: 500 });
    withdrawPackage(app.phone, '1.2.21');
    void app.store.dispatch(checkManifest());
    await advanceTime(250);

    await app.install();

    expectRefusal(app, 'packageWithdrawn');
  });

  it('when the phone joins another device while the warning waits for its write', async () => {
    const app = await launchReadyApp('radar400', { operatingSystem: 'ios' });
    void app.dependencies.runRecordWrite(() => waitForDuration(20_000));
    const install = app.startInstall();
    await advanceTime(10_000);

    app.world.applyPatch({ network: 'announcer500' });
    await advanceUntilSettled(install);

    expectRefusal(app, 'notConnected');
  });

  it('when the warning cannot be stored', async () => {
    const app = await launchReadyApp();
    app.phone.operations.failWhen('keyValueStorage.setMany');

    await app.install();

    expectRefusal(app, 'storageFailed');
  });
});
