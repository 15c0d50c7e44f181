import type { LogFile, RemoteLog } from '../types/logs';
import { compareStrings } from './collections';

/** A listing has up to 20,000 logs, and the parser, the list and the selection each need its keys. */
const logKeys = new WeakMap<RemoteLog, string>();

/** Identifies a log on one device. Devices reuse names, so the size and date are part of it. */
export function getLogKey(log: RemoteLog): string {
  let logKey = logKeys.get(log);
  if (logKey === undefined) {
    logKey = JSON.stringify([log.type, log.name, log.sizeBytes, log.recordedAt]);
    logKeys.set(log, logKey);
  }
  return logKey;
}

export function convertToRemoteLog(logFile: LogFile): RemoteLog {
  return {
    name: logFile.remoteName,
    type: logFile.logType,
    sizeBytes: logFile.sizeBytes,
    recordedAt: logFile.recordedAt,
  };
}

/** Whether both have the same key, without building the keys. */
export function matchesRemoteLog(logFile: LogFile, log: RemoteLog): boolean {
  return (
    logFile.remoteName === log.name &&
    logFile.logType === log.type &&
    logFile.sizeBytes === log.sizeBytes &&
    logFile.recordedAt === log.recordedAt
  );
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
