import { createLog } from '../../dev/simulator/sampleLogs';
import { downloadLogs } from '../../src/services/logs/downloadLogs';
import { advanceTime, advanceUntilSettled } from './advanceTime';
import { launchConnectedApp } from './connectToDevice';
import { createTestPhone } from './createTestPhone';
import { readStoredRecords, seedDevice, seedLogs } from './seedPhone';

async function prepareDownload() {
  const app = await launchConnectedApp();
  const log = createLog({ name: 'long.bin', type: 'raw', sizeBytes: 5_000_000 });
  app.simulatedDevice.logs = [log];
  const remoteLog = { name: log.name, type: log.type, sizeBytes: 5_000_000, recordedAt: null };
  return { ...app, startDownload: () => app.store.dispatch(downloadLogs(app.device, [remoteLog])) };
}

function probeDevice({ deviceClient }) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 3_000);
  return advanceUntilSettled(deviceClient.probeDevice({ signal: controller.signal }));
}

describe('a test phone', () => {
  it('keeps seeded logs and their files across a launch', async () => {
    const phone = createTestPhone();
    const [logFile] = await seedLogs(phone, await seedDevice(phone), [{ content: 'landed' }]);

    const { store } = await phone.launchApp();

    expect(store.getState().records.logFile).toEqual({ [logFile.id]: logFile });
    expect(phone.readLocalFile(logFile.localPath).toString()).toBe('landed');
  });

  it('transfers at the selected rate', async () => {
    const { startDownload } = await prepareDownload();
    const startTimeMs = Date.now();

    await advanceUntilSettled(startDownload());

    expect((Date.now() - startTimeMs) / 1000).toBeCloseTo(2, 1);
  });

  it('leaves only the partial file of an app that was killed during a download', async () => {
    const { phone, startDownload } = await prepareDownload();
    void startDownload();
    await advanceTime(1_000);

    phone.killApp();
    await advanceTime(60_000);

    expect(phone.disk.listFiles()).toEqual([expect.stringMatching(/^tmp\//)]);
    expect((await readStoredRecords(phone)).logFile).toEqual([]);
  });

  it('starts no operation after a planned kill', async () => {
    const { phone, startDownload } = await prepareDownload();
    const operationCount = phone.operations.log.length;
    phone.operations.killAfter(2);

    await phone.runUntilKilled(startDownload());
    await advanceTime(60_000);

    expect(phone.operations.log).toHaveLength(operationCount + 2);
  });

  it('fails only the planned operation', async () => {
    const phone = createTestPhone();
    const { keyValueStorage } = phone.startProcess().platformModules;
    phone.operations.failAt(2);

    await Promise.allSettled(['a', 'b', 'c'].map(key => keyValueStorage.setMany({ [key]: '' })));

    expect([...phone.system.storedValues.keys()]).toEqual(['a', 'c']);
  });
});

describe("a test phone's Wi-Fi binding", () => {
  it('is needed to reach a device while mobile data is on', async () => {
    const dependencies = createTestPhone().startProcess();

    await expect(probeDevice(dependencies)).rejects.toMatchObject({ code: 'aborted' });
  });

  it('is stale after the device restarts', async () => {
    const phone = createTestPhone();
    const dependencies = phone.startProcess();
    await dependencies.platformModules.wifiBinding.bindToWifi();

    phone.world.devices.announcer1000.restart(1_000);
    await advanceTime(1_000);

    await expect(probeDevice(dependencies)).rejects.toMatchObject({ code: 'noResponse' });
  });

  it('cuts off the internet', async () => {
    const { platformModules, supportUpload } = createTestPhone().startProcess();
    await platformModules.wifiBinding.bindToWifi();

    const healthCheck = supportUpload.checkHealth({ signal: new AbortController().signal });

    await expect(healthCheck).rejects.toMatchObject({ code: 'noResponse' });
  });

  it('rejects with no Wi-Fi', async () => {
    const { platformModules } = createTestPhone({ network: 'none' }).startProcess();

    await expect(platformModules.wifiBinding.bindToWifi()).rejects.toThrow('No Wi-Fi');
  });
});
