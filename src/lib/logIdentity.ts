import type { LogFile, RemoteLog } from '../types/logs';
import { compareStrings } from './collections';

/** Identifies a log on one device. Devices reuse names, so the size and date are part of it. */
export function getLogKey(log: RemoteLog): string {
  return JSON.stringify([log.type, log.name, log.sizeBytes, log.recordedAt]);
}

export function convertToRemoteLog(logFile: LogFile): RemoteLog {
  return {
    name: logFile.remoteName,
    type: logFile.logType,
    sizeBytes: logFile.sizeBytes,
    recordedAt: logFile.recordedAt,
  };
}

/** Newest first, with undated logs last. The name and type make the order stable. */
export function compareRemoteLogs(left: RemoteLog, right: RemoteLog): number {
  return (
    compareStrings(right.recordedAt ?? '', left.recordedAt ?? '') ||
    compareStrings(left.name, right.name) ||
    compareStrings(left.type, right.type)
  );
}

/** The order of `compareRemoteLogs`, for stored logs. */
export function compareLogFiles(left: LogFile, right: LogFile): number {
  return (
    compareStrings(right.recordedAt ?? '', left.recordedAt ?? '') ||
    compareStrings(left.remoteName, right.remoteName) ||
    compareStrings(right.downloadedAt, left.downloadedAt) ||
    compareStrings(left.id, right.id)
  );
}
