import type { RecordLists } from '../../src/types/records';
import { RADAR_DEVICE } from './sampleRecords';
import type { AppDriver } from './scenario';

export async function restartWithRecords(app: AppDriver, records: RecordLists): Promise<void> {
  await app.page.waitForFunction(() => 'appDependencies' in window);
  // Playwright passes one string much faster than thousands of objects.
  await app.page.evaluate(
    json => window.appDependencies.recordStorage.saveRecords(JSON.parse(json)),
    JSON.stringify(records),
  );
  await app.page.reload();
}

/** Opens the Device Hub of N123AB, which `records` may accompany or replace. */
export async function openRadarHub(app: AppDriver, records: RecordLists = {}): Promise<void> {
  await restartWithRecords(app, { device: [RADAR_DEVICE], ...records });
  await app.tapButton(/^N123AB/);
}

/** Downloads every log of the simulator's Radar 400 and opens Local Logs. */
export async function downloadRadarLogs(app: AppDriver): Promise<void> {
  await openRadarHub(app);
  await app.tapButton(/^Download \d+ new/);
  await app.tapButton('View logs');
}

export async function openFirmwareUpdate(app: AppDriver): Promise<void> {
  await openRadarHub(app);
  await app.tapButton(/^Firmware Update/);
}

export async function startInstall(app: AppDriver, buttonName: string): Promise<void> {
  await app.tapCheckbox('Aircraft on ground, power stable');
  await app.tapButton(buttonName);
}
