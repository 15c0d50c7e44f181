import { advanceTime, advanceUntil, advanceUntilSettled } from '../../../test/support/advanceTime';
import { connectToDevice } from '../../../test/support/connectToDevice';
import { TEST_PACKAGE_SIZE_BYTES } from '../../../test/support/createTestPhone';
import {
  createUpdateDriver,
  launchCheckedApp,
  launchReadyApp,
  withdrawPackage,
} from '../../../test/support/firmwareUpdates';
import { READ_CHUNK_BYTES } from '../../constants/limits';
import { selectStoredPackages } from '../../redux/firmwareSelectors';
import { selectDownloadFailure } from '../../redux/firmwareSlice';
import { cancelPackageDownload, downloadPackages } from './downloadPackages';
import { removeUnneededPackages } from './removeUnneededPackages';

const getStoredVersions = store =>
  selectStoredPackages(store.getState()).map(entry => entry.version);

const countDownloads = ({ vendor }) =>
  vendor.requestLog.filter(request => request.requestLine.includes('/packages/')).length;

describe('downloadPackages', () => {
  it('stores every package of the path', async () => {
    const { store, getRun } = await launchReadyApp();

    expect(getStoredVersions(store)).toEqual(['1.2.21', '1.2.3']);
    expect(getRun()).toMatchObject({ state: 'ready', steps: ['1.2.21', '1.2.3'], currentStep: 0 });
  });

  it('hashes in chunks', async () => {
    const { phone } = await launchReadyApp();

    expect(phone.disk.maxReadBytes).toBe(READ_CHUNK_BYTES);
  });

  it('downloads each package once after a double tap', async () => {
    const { store, device, world, download } = await launchCheckedApp();

    void store.dispatch(downloadPackages(device.id));
    await download();

    expect(countDownloads(world)).toBe(2);
  });

  it('deletes a file with the wrong checksum and fails the run', async () => {
    const { phone, getRun } = await launchReadyApp('radar400', { packageFault: 'badHash' });

    expect(phone.disk.listFiles()).toEqual([]);
    expect(getRun()).toMatchObject({ state: 'failed', error: 'checksumMismatch' });
  });

  it.each(['truncated', 'stalled', 'serverError', 'loginPage', 'emptyBody'])(
    'keeps no file after the fault %s',
    async packageFault => {
      const { phone, getRun } = await launchReadyApp('radar400', { packageFault });

      expect(phone.disk.listFiles()).toEqual([]);
      expect(getRun().state).toBe('failed');
    },
  );

  it('refuses with less than twice the size free', async () => {
    const freeStorageBytes = 2 * TEST_PACKAGE_SIZE_BYTES - 1;
    const { store, device, world } = await launchReadyApp('radar400', { freeStorageBytes });

    expect(selectDownloadFailure(store.getState(), device.id)).toBe('notEnoughStorage');
    expect(countDownloads(world)).toBe(0);
  });

  it('keeps the finished package when it is cancelled', async () => {
    const { store, device, phone } = await launchCheckedApp();
    void store.dispatch(downloadPackages(device.id));
    await advanceUntil(() => getStoredVersions(store).length === 1);

    await advanceUntilSettled(store.dispatch(cancelPackageDownload('radar400')));

    expect(phone.disk.listFiles()).toHaveLength(1);
    expect(selectDownloadFailure(store.getState(), device.id)).toBeNull();
  });

  it('keeps no file of a package that is withdrawn during its download', async () => {
    const { store, device, phone, check } = await launchCheckedApp('announcer1000');
    const download = store.dispatch(downloadPackages(device.id));
    await advanceTime(100);

    withdrawPackage(phone, '3.2.0');
    await check();
    await advanceUntilSettled(download);

    expect(phone.disk.listFiles()).toEqual([]);
  });
});

describe('two devices of one family', () => {
  async function connectSecondDevice(app) {
    const secondDevice = await connectToDevice(app.phone, app, 'secondRadar400');
    return createUpdateDriver(app.store, secondDevice.id);
  }

  it('share their packages', async () => {
    const second = await connectSecondDevice(await launchReadyApp());

    expect(second.getPlan().missingPackages).toEqual([]);
  });

  it('have separate runs', async () => {
    const first = await launchReadyApp();
    const second = await connectSecondDevice(first);

    await second.install();

    expect([first.getPlan().stepNumber, second.getPlan().stepNumber]).toEqual([1, 2]);
  });
});

describe('removeUnneededPackages', () => {
  it('deletes only the packages that no device needs', async () => {
    const { store, phone, install } = await launchReadyApp();
    await install();

    await store.dispatch(removeUnneededPackages());

    expect(getStoredVersions(store)).toEqual(['1.2.3']);
    expect(phone.disk.listFiles()).toHaveLength(1);
  });

  it('keeps the package of a failed step for its retry', async () => {
    const { store, install } = await launchReadyApp('announcer500', { installBehavior: 'refused' });
    await install();

    await store.dispatch(removeUnneededPackages());

    expect(getStoredVersions(store)).toEqual(['2.1.0']);
  });
});
