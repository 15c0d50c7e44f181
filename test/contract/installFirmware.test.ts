import { createPackage } from '../fakes/samplePackages';
import {
  createExpiringOptions,
  createOptions,
  describeContract,
  writeDocument,
} from './contractTargets';

const RADAR_PACKAGE = createPackage({ family: 'radar400', version: '1.2.21', fromVersions: [] });

describeContract('installing firmware', getTarget => {
  beforeEach(() => getTarget().world.applyPatch({ network: 'radar400' }));

  function installFirmware(content = RADAR_PACKAGE.content, options = createOptions()) {
    const { deviceClient, disk } = getTarget();
    return deviceClient.installFirmware(writeDocument(disk, content), options);
  }

  function readVersionAfterRestart() {
    getTarget().world.devices.radar400.finishRestart();
    return getTarget().deviceClient.readFirmwareVersion(createOptions());
  }

  it('sends the exact bytes once', async () => {
    await installFirmware();

    expect(getTarget().world.receivedFirmware).toMatchObject([{ sha256: RADAR_PACKAGE.sha256 }]);
  });

  it('reports progress', async () => {
    const options = createOptions();

    await installFirmware(RADAR_PACKAGE.content, options);

    expect(options.onProgress.mock.lastCall[0]).toBeGreaterThan(0);
  });

  it('gets no answer while the device restarts', async () => {
    getTarget().world.applyPatch({ installBehavior: 'neverReturns' });
    await installFirmware();

    const versionRead = getTarget().deviceClient.readFirmwareVersion(createExpiringOptions());

    await expect(versionRead).rejects.toMatchObject({ code: 'aborted' });
  });

  it("reads the package's version after the restart", async () => {
    await installFirmware();

    expect(await readVersionAfterRestart()).toEqual({
      serial: 'R4-20417',
      firmwareVersion: '1.2.21',
    });
  });

  it.each([
    ['truncated', RADAR_PACKAGE.content.subarray(0, -1)],
    ['for another family', createPackage({ ...RADAR_PACKAGE, family: 'announcer500' }).content],
  ])('reads the old version after a package that is %s', async (_description, content) => {
    await installFirmware(content);

    expect(await readVersionAfterRestart()).toMatchObject({ firmwareVersion: '1.2.2' });
  });

  it('rejects when the device restarts before it responds, although it installs', async () => {
    getTarget().world.applyPatch({ installBehavior: 'resetAtEnd' });

    await expect(installFirmware()).rejects.toMatchObject({ code: 'noResponse' });
    expect(await readVersionAfterRestart()).toMatchObject({ firmwareVersion: '1.2.21' });
  });

  it('rejects with the status of a refusal', async () => {
    getTarget().world.applyPatch({ installBehavior: 'refused' });

    await expect(installFirmware()).rejects.toMatchObject({ code: 'httpStatus', statusCode: 400 });
  });

  it('can read the version after aborting a stalled upload', async () => {
    getTarget().world.applyPatch({ installBehavior: 'stallAt93Percent' });

    const install = installFirmware(RADAR_PACKAGE.content, createExpiringOptions());

    await expect(install).rejects.toMatchObject({ code: 'aborted' });
    expect(await readVersionAfterRestart()).toMatchObject({ firmwareVersion: '1.2.2' });
  });

  it('rejects a missing package without a request', async () => {
    const { deviceClient, world } = getTarget();

    const install = deviceClient.installFirmware('/missing', createOptions());

    await expect(install).rejects.toMatchObject({ code: 'fileMissing' });
    expect(world.devices.radar400.requestLog).toEqual([]);
  });
});
