import { createSelector } from '@reduxjs/toolkit';
import { sumSizeBytes } from '../lib/collections';
import { getLogKey } from '../lib/logIdentity';
import type { RemoteLog } from '../types/logs';
import { isRunActive } from './logDownloadsSlice';
import { isLogStored, selectLogFilesByName, selectRememberedLogKeys } from './logSelectors';
import type { RootState } from './store';

export const selectLogDownloadRun = (state: RootState, deviceId: string) =>
  state.logDownloads.run?.deviceId === deviceId ? state.logDownloads.run : null;

const selectRequestedLogKeys = createSelector(
  [(state: RootState, deviceId: string) => selectLogDownloadRun(state, deviceId)?.logs],
  (logs = []) => new Set(logs.map(getLogKey)),
);

export const selectLogDownloadProgress = (state: RootState, logKey: string) =>
  state.logDownloads.progress?.logKey === logKey ? state.logDownloads.progress : null;

export const selectLogDownloadSummary = createSelector([selectLogDownloadRun], run => {
  if (!run) {
    return null;
  }
  const outcomes = Object.values(run.outcomes);
  const failureCodes = outcomes.flatMap(outcome =>
    outcome.status === 'failed' ? [outcome.errorCode] : [],
  );
  return {
    status: run.status,
    isActive: isRunActive(run),
    totalCount: run.logs.length,
    settledCount: outcomes.length,
    savedCount: outcomes.filter(outcome => outcome.status === 'saved').length,
    duplicateCount: outcomes.filter(outcome => outcome.status === 'duplicate').length,
    failureCodes,
  };
});

export type LogDownloadSummary = NonNullable<ReturnType<typeof selectLogDownloadSummary>>;

export const selectLogDownloadOutcome = (state: RootState, deviceId: string, logKey: string) =>
  selectLogDownloadRun(state, deviceId)?.outcomes[logKey];

export type RemoteLogStatus = 'new' | 'waiting' | 'saved' | 'duplicate' | 'failed' | 'none';

export function selectRemoteLogStatus(
  state: RootState,
  deviceId: string,
  log: RemoteLog,
): RemoteLogStatus {
  const logKey = getLogKey(log);
  const run = selectLogDownloadRun(state, deviceId);
  const outcome = run?.outcomes[logKey];
  if (outcome) {
    return outcome.status;
  }
  if (run?.status === 'running' && selectRequestedLogKeys(state, deviceId).has(logKey)) {
    return 'waiting';
  }
  if (isLogStored(selectLogFilesByName(state, deviceId), log)) {
    // An undated log can be a new one under an old name and size.
    return log.recordedAt ? 'duplicate' : 'none';
  }
  return selectRememberedLogKeys(state, deviceId).has(logKey) ? 'none' : 'new';
}

const selectRunBytes = createSelector([(state: RootState) => state.logDownloads.run], run => ({
  totalBytes: sumSizeBytes(run?.logs ?? []),
  settledBytes: sumSizeBytes(run?.logs.filter(log => run.outcomes[getLogKey(log)]) ?? []),
}));

/** The share of the run's bytes that is done, from 0 to 1. */
export function selectLogDownloadFraction(state: RootState): number {
  const { run, progress } = state.logDownloads;
  const { settledBytes, totalBytes } = selectRunBytes(state);
  const currentBytes = progress && !run?.outcomes[progress.logKey] ? progress.transferredBytes : 0;
  return (settledBytes + currentBytes) / Math.max(totalBytes, 1);
}
