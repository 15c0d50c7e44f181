import { createSelector } from '@reduxjs/toolkit';
import { compareLogFiles } from '../lib/logIdentity';
import type { LogFile } from '../types/logs';
import type { RootStackParamList } from '../types/navigation';
import type { RootState } from './store';

type DraftSource = RootStackParamList['SendToSupport'];

/** The last two flights, since a device writes two log types for each. */
const PROBLEM_REPORT_LOG_COUNT = 4;

/** The logs that Send to Support starts with, newest first. */
export const selectDraftLogFiles = createSelector(
  [(state: RootState) => state.records.logFile, (_state: RootState, source: DraftSource) => source],
  (logFiles, source): LogFile[] => {
    if ('problemDeviceId' in source) {
      return Object.values(logFiles)
        .filter(logFile => logFile.deviceId === source.problemDeviceId)
        .sort(compareLogFiles)
        .slice(0, PROBLEM_REPORT_LOG_COUNT);
    }
    return source.logFileIds.flatMap(id => logFiles[id] ?? []).sort(compareLogFiles);
  },
);
