import { advanceUntilSettled } from '../../../test/support/advanceTime';
import { createTestPhone, TEST_APP_CONFIG } from '../../../test/support/createTestPhone';
import { launchAppWithDeviceLogs } from '../../../test/support/logDownloads';
import { seedDevice, seedLogs } from '../../../test/support/seedPhone';
import { selectLaunchStatus, selectUnreadableRecordCount } from '../../redux/launchSlice';
import { selectLogFiles } from '../../redux/logSelectors';
import { launchApp } from './launchApp';

async function createPhoneWithLogs(logCount) {
  const phone = createTestPhone({ network: 'none', isMobileDataOn: false });
  const logFiles = await seedLogs(phone, await seedDevice(phone), logCount);
  return { phone, logFiles };
}

describe('launchApp', () => {
  it('loads the devices and logs of the last run', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'a.log' }]);
    await app.downloadAll();
    const { device, logFile } = app.store.getState().records;

    const { store } = await app.phone.launchApp();

    expect(store.getState().records).toMatchObject({ device, logFile });
  });

  it('finds a log after the documents directory has moved', async () => {
    const app = await launchAppWithDeviceLogs([{ name: 'a.log', content: 'landing' }]);
    await app.downloadAll();
    app.phone.disk.moveContainer();

    const { store, dependencies } = await app.phone.launchApp();

    const [{ localPath }] = selectLogFiles(store.getState());
    const absolutePath = dependencies.fileStorage.getAbsolutePath(localPath);
    expect(String(app.phone.disk.readFile(absolutePath))).toBe('landing');
  });

  it('loads more logs than one storage call accepts', async () => {
    const { phone } = await createPhoneWithLogs(1_200);

    const { store } = await phone.launchApp();

    expect(selectLogFiles(store.getState())).toHaveLength(1_200);
  });

  it.each(['tmp/partial', 'logs/unrecorded', 'firmware/unrecorded'])('deletes %s', async path => {
    const { phone, logFiles } = await createPhoneWithLogs(1);
    await phone.launchApp();
    phone.writeLocalFile(path, 'bytes');

    await phone.launchApp();

    expect(phone.disk.listFiles()).toEqual([logFiles[0].localPath]);
  });

  it("points NetInfo's reachability check at the vendor", async () => {
    const phone = createTestPhone();

    await phone.launchApp();

    expect(phone.system.netInfoConfiguration.reachabilityUrl).toBe(
      `${TEST_APP_CONFIG.vendorApiBaseUrl}/health`,
    );
  });

  describe.each([
    ['is not JSON', '{"schemaVersion":1,"rec'],
    ['lacks a field', '{"schemaVersion":1,"record":{}}'],
    ['has a later schemaVersion', '{"schemaVersion":2,"record":{}}'],
  ])('with a record that %s', (_description, storedText) => {
    async function launchWithUnreadableRecord() {
      const { phone, logFiles } = await createPhoneWithLogs(3);
      const storageKey = `logFile:${logFiles[0].id}`;
      phone.system.storedValues.set(storageKey, storedText);
      return { ...(await phone.launchApp()), phone, storageKey };
    }

    it('loads the others', async () => {
      const { store } = await launchWithUnreadableRecord();

      expect(selectLogFiles(store.getState())).toHaveLength(2);
    });

    it('reports it', async () => {
      const { store } = await launchWithUnreadableRecord();

      expect(selectUnreadableRecordCount(store.getState())).toBe(1);
    });

    it('leaves it and its file in place', async () => {
      const { phone, storageKey } = await launchWithUnreadableRecord();

      expect([phone.system.storedValues.get(storageKey), phone.disk.listFiles().length]).toEqual([
        storedText,
        3,
      ]);
    });
  });

  describe('when storage cannot be read', () => {
    async function launchWithFailedRead() {
      const { phone } = await createPhoneWithLogs(2);
      phone.operations.failWhen('keyValueStorage.getMany');
      return { ...(await phone.launchApp()), phone };
    }

    it('writes and deletes nothing', async () => {
      const { phone } = await launchWithFailedRead();

      const names = phone.operations.log.map(operation => operation.name);
      expect(names.filter(name => /setMany|removeMany|unlink/.test(name))).toEqual([]);
    });

    it('succeeds on a retry', async () => {
      const { phone, store } = await launchWithFailedRead();
      const failedStatus = selectLaunchStatus(store.getState());
      phone.operations.clearFaults();

      await advanceUntilSettled(store.dispatch(launchApp()));

      expect([failedStatus, selectLaunchStatus(store.getState())]).toEqual(['failed', 'ready']);
    });
  });
});
