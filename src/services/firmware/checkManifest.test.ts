import { createPackage } from '../../../test/fakes/samplePackages';
import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchConnectedApp } from '../../../test/support/connectToDevice';
import {
  launchCheckedApp,
  launchReadyApp,
  relaunchApp,
  withdrawPackage,
} from '../../../test/support/firmwareUpdates';
import { MANIFEST_CHECK_INTERVAL_MS } from '../../constants/firmware';
import { selectStoredPackages, selectUpdateStatus } from '../../redux/firmwareSelectors';

const countChecks = ({ vendor }) =>
  vendor.requestLog.filter(request => request.requestLine.includes('manifest')).length;

const getStoredVersions = store =>
  selectStoredPackages(store.getState()).map(entry => entry.version);

async function returnToForeground({ system }) {
  system.setAppState('background');
  system.setAppState('active');
  await advanceTime(5_000);
}

describe('the automatic check', () => {
  it('runs when the internet returns', async () => {
    const { store, device, world } = await launchConnectedApp('radar400', {
      isMobileDataOn: false,
    });

    world.applyPatch({ network: 'home' });
    await advanceTime(1_000);

    expect(selectUpdateStatus(store.getState(), device.id)).toBe('available');
  });

  it('does not run without internet', async () => {
    const { store, device, phone } = await launchConnectedApp('radar400', {
      isMobileDataOn: false,
    });

    await returnToForeground(phone);

    expect(selectUpdateStatus(store.getState(), device.id)).toBe('notChecked');
  });

  it('does not run again within an hour', async () => {
    const { phone, world } = await launchCheckedApp();
    const checkCount = countChecks(world);

    await advanceTime(MANIFEST_CHECK_INTERVAL_MS - 60_000);
    await returnToForeground(phone);

    expect(countChecks(world)).toBe(checkCount);
  });

  it('runs on return to the foreground after an hour', async () => {
    const { phone, world } = await launchCheckedApp();
    const checkCount = countChecks(world);

    await advanceTime(MANIFEST_CHECK_INTERVAL_MS);
    await returnToForeground(phone);

    expect(countChecks(world)).toBe(checkCount + 1);
  });

  it('waits an hour after a server error too', async () => {
    const { phone, world } = await launchCheckedApp('radar400', { manifestFault: 'serverError' });
    const checkCount = countChecks(world);

    await returnToForeground(phone);

    expect(countChecks(world)).toBe(checkCount);
  });
});

describe('checkManifest', () => {
  it('does not leave a device "up to date" after a failure', async () => {
    const devices = { radar400: { firmwareVersion: '1.2.3' } };
    const { store, device, world, check } = await launchCheckedApp('radar400', { devices });
    world.applyPatch({ manifestFault: 'serverError' });

    await check();

    expect(selectUpdateStatus(store.getState(), device.id)).toBe('checkFailed');
  });

  it('keeps the saved manifest when the new one is malformed', async () => {
    const { store, device, world, check } = await launchReadyApp();
    world.applyPatch({ manifestFault: 'malformedPackage' });

    await check();

    expect(selectUpdateStatus(store.getState(), device.id)).toBe('downloaded');
  });

  it('keeps the files of unchanged packages', async () => {
    const { store, check } = await launchReadyApp();

    await check();

    expect(getStoredVersions(store)).toEqual(['1.2.21', '1.2.3']);
  });

  it('deletes a stored package that is withdrawn', async () => {
    const { store, phone, check } = await launchReadyApp();
    withdrawPackage(phone, '1.2.3');

    await check();

    expect(getStoredVersions(store)).toEqual(['1.2.21']);
    expect(phone.disk.listFiles()).toHaveLength(1);
  });

  it('deletes a stored package that has another checksum now', async () => {
    const { store, phone, world, check } = await launchReadyApp();
    withdrawPackage(phone, '1.2.3');
    world.vendor.packages.push(
      createPackage({ family: 'radar400', version: '1.2.3', fromVersions: ['1.2.21'] }),
    );

    await check();

    expect(getStoredVersions(store)).toEqual(['1.2.21']);
    expect(phone.disk.listFiles()).toHaveLength(1);
  });

  it('keeps a withdrawn package until its running install ends', async () => {
    const app = await launchReadyApp('announcer1000', { operatingSystem: 'ios' });
    const install = app.startInstall();
    await app.advanceToPhase('uploading');
    withdrawPackage(app.phone, '3.2.0');

    await app.check();
    expect(app.phone.disk.listFiles()).toHaveLength(1);

    await advanceUntilSettled(install);
    expect(app.phone.disk.listFiles()).toEqual([]);
  });
});

describe('a saved manifest with an unreadable package', () => {
  it('counts as never checked', async () => {
    const { phone, device, world, getPlan } = await launchCheckedApp();
    phone.system.storedValues.set(`firmwarePackage:${getPlan().packages[1].id}`, '{');
    world.applyPatch({ isMobileDataOn: false });

    const { store } = await relaunchApp(phone, device.id);

    expect(selectUpdateStatus(store.getState(), device.id)).toBe('notChecked');
  });
});
