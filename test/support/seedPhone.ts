// Writes records and files straight to a phone's storage. The app sees them at its next launch.
import { randomUUID } from 'node:crypto';
import { readAllBytes } from '../../dev/simulator/byteSource';
import { createLog } from '../../dev/simulator/sampleLogs';
import type { SimulatedDeviceId } from '../../dev/simulator/simulatorControl';
import { getLocalPath } from '../../src/storage/fileStorage';
import { createRecordStorage } from '../../src/storage/recordStorage';
import type { Device } from '../../src/types/devices';
import type { LogFile } from '../../src/types/logs';
import { RECORD_TYPES, type RecordLists } from '../../src/types/records';
import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';
import type { TestPhone } from './createTestPhone';

const HOUR_MS = 3_600_000;

export type SeededLogOptions = Partial<LogFile> & { content?: string | Buffer };

const openRecordStorage = (phone: TestPhone) =>
  createRecordStorage(createFakeKeyValueStorage(phone.system.storedValues));

export function seedRecords(phone: TestPhone, records: RecordLists): Promise<void> {
  return openRecordStorage(phone).saveRecords(records);
}

/** Resolves to what the next launch would load. */
export async function readStoredRecords(phone: TestPhone): Promise<Required<RecordLists>> {
  const { records } = await openRecordStorage(phone).loadRecords(RECORD_TYPES);
  return records as Required<RecordLists>;
}

/** Saves a simulated device as if it had been connected an hour ago. */
export async function seedDevice(
  phone: TestPhone,
  simulatedDeviceId: SimulatedDeviceId = 'announcer1000',
  overrides: Partial<Device> = {},
): Promise<Device> {
  const { family, firmwareVersion, serial } = phone.world.devices[simulatedDeviceId];
  const anHourAgo = new Date(Date.now() - HOUR_MS).toISOString();
  const device: Device = {
    id: randomUUID(),
    family,
    serial,
    firmwareVersion,
    nickname: null,
    lastConnectedAt: anHourAgo,
    createdAt: anHourAgo,
    ...overrides,
  };
  await seedRecords(phone, { device: [device] });
  return device;
}

function writeLogFile(
  phone: TestPhone,
  device: Device,
  { content, ...overrides }: SeededLogOptions,
  index: number,
): LogFile {
  const { id = randomUUID(), remoteName = `stored_${index + 1}.log`, logType = 'log' } = overrides;
  const log = createLog({
    name: remoteName,
    type: logType,
    sizeBytes: overrides.sizeBytes,
    content,
  });
  const logFile: LogFile = {
    id,
    deviceId: device.id,
    remoteName,
    logType,
    sizeBytes: log.content.sizeBytes,
    recordedAt: new Date(Date.now() - (index + 2) * HOUR_MS).toISOString(),
    localPath: getLocalPath('logs', id),
    downloadedAt: new Date(Date.now() - HOUR_MS).toISOString(),
    uploadState: 'none',
    uploadRef: null,
    ...overrides,
  };
  phone.writeLocalFile(logFile.localPath, readAllBytes(log.content));
  return logFile;
}

/** Stores logs with their files, newest first: `stored_1.log` and so on, of 1,000 bytes each. */
export async function seedLogs(
  phone: TestPhone,
  device: Device,
  countOrOptions: number | SeededLogOptions[],
): Promise<LogFile[]> {
  const optionList =
    typeof countOrOptions === 'number'
      ? Array.from({ length: countOrOptions }, () => ({}))
      : countOrOptions;
  phone.disk.createDirectory(`${phone.disk.documentsPath}/logs`);
  const logFiles = optionList.map((options, index) => writeLogFile(phone, device, options, index));
  await seedRecords(phone, { logFile: logFiles });
  return logFiles;
}
