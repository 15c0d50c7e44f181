import { createSelector } from '@reduxjs/toolkit';
import { getLogKey } from '../lib/logIdentity';
import type { RootState } from './store';

export const selectLogDownloadRun = (state: RootState, deviceId: string) =>
  state.logDownloads.run?.deviceId === deviceId ? state.logDownloads.run : null;

export const selectIsDownloadingLogs = (state: RootState) =>
  state.logDownloads.run?.status === 'running' || state.logDownloads.run?.status === 'cancelling';

export const selectRequestedLogKeys = createSelector(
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
    totalCount: run.logs.length,
    settledCount: outcomes.length,
    savedCount: outcomes.filter(outcome => outcome.status === 'saved').length,
    duplicateCount: outcomes.filter(outcome => outcome.status === 'duplicate').length,
    failureCodes,
  };
});

export type LogDownloadSummary = NonNullable<ReturnType<typeof selectLogDownloadSummary>>;
