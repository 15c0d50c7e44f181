import { DEVICE_FAMILIES } from '../../src/constants/deviceFamilies';
import type { Device } from '../../src/types/devices';
import type { InstallHistoryEntry, UnverifiedInstall } from '../../src/types/firmware';
import type { LogFile } from '../../src/types/logs';

const HOUR_MS = 3_600_000;
const SHA256 = '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08';

const getPastTime = (ageHours: number) => new Date(Date.now() - ageHours * HOUR_MS).toISOString();

/** The simulator's Radar 400. */
export const RADAR_DEVICE: Device = {
  id: 'radar',
  family: 'radar400',
  serial: 'R4-20417',
  firmwareVersion: '1.2.2',
  nickname: 'N123AB',
  lastConnectedAt: getPastTime(1),
  createdAt: getPastTime(1_000),
};

export const LONG_NICKNAME = 'N7734Q CARAVAN AMPHIBIAN, NORTH HANGAR 2';

const FLEET_NICKNAMES = [
  'N456CD',
  LONG_NICKNAME,
  'C-GKXP',
  null,
  'N88TW',
  'D-EFGH',
  'N902SP',
  null,
  'VH-OQA',
];

/** Ten devices, most recently connected first. */
export const FLEET_DEVICES: Device[] = [
  RADAR_DEVICE,
  ...FLEET_NICKNAMES.map((nickname, index): Device => {
    const family = DEVICE_FAMILIES[(index + 1) % DEVICE_FAMILIES.length] ?? 'radar400';
    const [prefix, firmwareVersion] = {
      announcer500: ['A5', '2.1.0'] as const,
      announcer1000: ['A10', '3.1.0'] as const,
      radar400: ['R4', '1.2.3'] as const,
    }[family];
    return {
      ...RADAR_DEVICE,
      id: `fleet-${index}`,
      family,
      serial: `${prefix}-${41_200 + index * 37}`,
      firmwareVersion,
      nickname,
      lastConnectedAt: getPastTime(20 * (index + 1) ** 2),
    };
  }),
];

/** Records without files, for screens that only list logs. Every third one is uploaded. */
export function createLogRecords(device: Device, logCount: number): LogFile[] {
  return Array.from({ length: logCount }, (_value, index) => ({
    id: `${device.id}-${index}`,
    deviceId: device.id,
    remoteName: `flight_0${900 - index}.log`,
    logType: 'flight',
    sizeBytes: 96_000 + ((index * 173_000) % 900_000),
    recordedAt: getPastTime(3 + index * 19),
    localPath: `logs/${device.id}-${index}`,
    downloadedAt: getPastTime(1),
    uploadState: index % 3 === 2 ? 'uploaded' : 'none',
    uploadRef: index % 3 === 2 ? 'RO-7K2M-94QD' : null,
  }));
}

const HISTORY_OUTCOMES = [
  { result: 'unverified', reportedVersion: null },
  { result: 'done', reportedVersion: '1.2.21' },
  { result: 'failed', reportedVersion: '1.2.2' },
  { result: 'clearedBySupport', reportedVersion: null },
  { result: 'laterVersion', reportedVersion: '1.2.3' },
] as const;

/** One entry for each result. */
export const HISTORY_ENTRIES: InstallHistoryEntry[] = HISTORY_OUTCOMES.map((outcome, index) => ({
  ...outcome,
  id: `history-${index}`,
  deviceId: RADAR_DEVICE.id,
  createdAt: getPastTime(2 + index * 300),
  fromVersion: '1.2.2',
  toVersion: '1.2.21',
  sha256: SHA256,
}));

export const UNVERIFIED_INSTALL: UnverifiedInstall = {
  id: RADAR_DEVICE.id,
  historyEntryId: 'history-0',
  family: RADAR_DEVICE.family,
  serial: RADAR_DEVICE.serial,
  fromVersion: '1.2.2',
  targetVersion: '1.2.21',
  sha256: SHA256,
  startedAt: getPastTime(2),
  finding: { type: 'noAnswer' },
  isCleared: false,
};
