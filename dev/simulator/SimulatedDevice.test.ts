import { createPackage } from '../../test/fakes/samplePackages';
import { advanceTime, advanceUntilSettled } from '../../test/support/advanceTime';
import { createTestPhone } from '../../test/support/createTestPhone';

async function installWithBehavior(installBehavior) {
  const phone = createTestPhone({ operatingSystem: 'ios', network: 'radar400', installBehavior });
  const { deviceClient, fileStorage } = phone.startProcess();
  const { content } = createPackage({ family: 'radar400', version: '1.2.21', fromVersions: [] });
  phone.writeLocalFile('package', content);
  const options = { signal: new AbortController().signal, onProgress() {} };
  await advanceUntilSettled(
    deviceClient.installFirmware(fileStorage.getAbsolutePath('package'), options),
  );
  return { world: phone.world, device: phone.world.devices.radar400 };
}

describe('a simulated install', () => {
  it.each([
    ['normal', 3, { isRestarting: true }],
    ['normal', 4, { isRestarting: false, firmwareVersion: '1.2.21' }],
    ['silentFor30Seconds', 29, { isRestarting: true }],
    ['silentFor30Seconds', 30, { isRestarting: false, firmwareVersion: '1.2.21' }],
    ['silentFor150Seconds', 149, { isRestarting: true }],
    ['silentFor150Seconds', 150, { isRestarting: false, firmwareVersion: '1.2.21' }],
    ['delayedRestart', 4, { isRestarting: false, firmwareVersion: '1.2.2' }],
    ['delayedRestart', 9, { isRestarting: false, firmwareVersion: '1.2.21' }],
    ['versionUnchanged', 200, { isRestarting: false, firmwareVersion: '1.2.2' }],
    ['differentSerial', 4, { serial: 'XX-99001', firmwareVersion: '1.2.21' }],
    ['neverReturns', 3_600, { isRestarting: true }],
  ])('with the behaviour %s, after %i s, has %j', async (behavior, elapsedSec, expectedState) => {
    const { device } = await installWithBehavior(behavior);

    await advanceTime(elapsedSec * 1_000);

    expect(device.getState()).toMatchObject(expectedState);
  });

  it('that never returns ends when another behaviour is selected', async () => {
    const { device, world } = await installWithBehavior('neverReturns');

    world.applyPatch({ installBehavior: 'normal' });

    expect(device.isRestarting).toBe(false);
  });
});
