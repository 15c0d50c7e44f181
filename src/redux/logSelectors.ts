import { createSelector } from '@reduxjs/toolkit';
import { groupByKey } from '../lib/collections';
import { getLogKey, matchesRemoteLog } from '../lib/logIdentity';
import type { LogFile, RemoteLog } from '../types/logs';
import { INITIAL_DEVICE_LOGS } from './deviceLogsSlice';
import type { RootState } from './store';

const selectDeviceIdArgument = (_state: RootState, deviceId: string) => deviceId;

export const selectLogFile = (state: RootState, logFileId: string): LogFile | undefined =>
  state.records.logFile[logFileId];

export const selectLogFiles = createSelector(
  [(state: RootState) => state.records.logFile],
  logFiles => Object.values(logFiles),
);

export const selectDeviceLogFiles = createSelector(
  [selectLogFiles, selectDeviceIdArgument],
  (logFiles, deviceId) => logFiles.filter(logFile => logFile.deviceId === deviceId),
);

export const selectDeviceLogs = (state: RootState, deviceId: string) =>
  state.deviceLogs[deviceId] ?? INITIAL_DEVICE_LOGS;

export const selectLogFilesByName = createSelector([selectDeviceLogFiles], logFiles =>
  groupByKey(logFiles, logFile => logFile.remoteName),
);

/** `logFilesByName` is the result of `selectLogFilesByName`. */
export function isLogStored(logFilesByName: Map<string, LogFile[]>, log: RemoteLog): boolean {
  return logFilesByName.get(log.name)?.some(logFile => matchesRemoteLog(logFile, log)) ?? false;
}

export const selectDownloadedLogKeyRecords = createSelector(
  [(state: RootState) => state.records.downloadedLogKeys, selectDeviceIdArgument],
  (records, deviceId) => Object.values(records).filter(record => record.deviceId === deviceId),
);

/** Keys of the device's logs that were downloaded but have no LogFile of their own. */
export const selectRememberedLogKeys = createSelector(
  [selectDownloadedLogKeyRecords],
  records => new Set(records.flatMap(record => record.logKeys)),
);

/** The listed logs that were never downloaded. */
export const selectNewLogs = createSelector(
  [
    (state: RootState, deviceId: string) => selectDeviceLogs(state, deviceId).listing?.logs,
    selectLogFilesByName,
    selectRememberedLogKeys,
  ],
  (logs = [], logFilesByName, rememberedKeys) =>
    logs.filter(log => !isLogStored(logFilesByName, log) && !rememberedKeys.has(getLogKey(log))),
);

const selectUnsentLogFiles = createSelector([selectLogFiles], logFiles =>
  logFiles.filter(({ uploadState }) => uploadState !== 'none' && uploadState !== 'uploaded'),
);

/** For one device, or without `deviceId` for all. A log that is being sent counts as queued. */
export const selectUploadCounts = createSelector(
  [selectUnsentLogFiles, (_state: RootState, deviceId?: string) => deviceId],
  (unsentLogFiles, deviceId) => {
    const logFiles = unsentLogFiles.filter(logFile => !deviceId || logFile.deviceId === deviceId);
    const failedCount = logFiles.filter(logFile => logFile.uploadState === 'failed').length;
    return { queuedCount: logFiles.length - failedCount, failedCount };
  },
);
