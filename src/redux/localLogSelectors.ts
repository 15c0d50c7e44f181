import { createSelector } from '@reduxjs/toolkit';
import { groupByKey } from '../lib/collections';
import { compareLogFiles } from '../lib/logIdentity';
import type { Device } from '../types/devices';
import type { LogFile } from '../types/logs';
import { selectLogFiles } from './logSelectors';
import type { RootState } from './store';

export interface DeviceLogGroup {
  deviceId: string;
  /** Undefined if the device's record is unreadable. */
  device: Device | undefined;
  logFiles: LogFile[];
}

const selectSortedLogFilesByDevice = createSelector([selectLogFiles], logFiles =>
  groupByKey([...logFiles].sort(compareLogFiles), logFile => logFile.deviceId),
);

/** Newest log first, within each group and among the groups. */
export const selectDeviceLogGroups = createSelector(
  [selectSortedLogFilesByDevice, (state: RootState) => state.records.device],
  (logFilesByDevice, devices): DeviceLogGroup[] =>
    [...logFilesByDevice].map(([deviceId, logFiles]) => ({
      deviceId,
      device: devices[deviceId],
      logFiles,
    })),
);
