import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { groupByKey, haveSameKeys } from '../lib/collections';
import { compareLogFiles } from '../lib/logIdentity';
import type { Device } from '../types/devices';
import type { LogFile } from '../types/logs';
import { selectLogFiles } from './logSelectors';
import type { RootState } from './store';

/** The fields of a log that never change. */
export type ListedLog = Omit<LogFile, 'uploadRef' | 'uploadState'>;

export interface DeviceLogGroup {
  deviceId: string;
  /** Undefined if the device's record is unreadable. */
  device: Device | undefined;
  logFiles: ListedLog[];
}

const haveSameIds = (left: LogFile[], right: LogFile[]) =>
  haveSameKeys(left, right, logFile => logFile.id);

/** Ignores changes of upload state, or each uploaded file would sort and render the whole list. */
const groupSortedLogs = lruMemoize(
  (logFiles: LogFile[]): Map<string, ListedLog[]> =>
    groupByKey([...logFiles].sort(compareLogFiles), logFile => logFile.deviceId),
  haveSameIds,
);

const selectLogsByDevice = createSelector([selectLogFiles], logFiles => groupSortedLogs(logFiles));

/** Newest log first, within each group and among the groups. */
export const selectDeviceLogGroups = createSelector(
  [selectLogsByDevice, (state: RootState) => state.records.device],
  (logsByDevice, devices): DeviceLogGroup[] =>
    [...logsByDevice].map(([deviceId, logFiles]) => ({
      deviceId,
      device: devices[deviceId],
      logFiles,
    })),
);
