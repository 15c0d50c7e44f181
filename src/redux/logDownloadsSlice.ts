import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { getErrorCode, type AppErrorCode } from '../lib/AppError';
import { getLogKey } from '../lib/logIdentity';
import type { RemoteLog } from '../types/logs';
import { recordsChanged } from './recordsSlice';

type LogDownloadOutcome =
  { status: 'saved' } | { status: 'duplicate' } | { status: 'failed'; errorCode: AppErrorCode };

type SettledLog = LogDownloadOutcome & { log: RemoteLog };

export interface LogDownloadProgress {
  logKey: string;
  transferredBytes: number;
  /** Null until there is enough data for an estimate. */
  remainingMs: number | null;
}

/** The logs that the user asked for since the device was last idle, in download order. */
export interface LogDownloadRun {
  deviceId: string;
  status:
    'running' | 'cancelling' | 'finished' | 'cancelled' | 'deviceLost' | 'interruptedByInstall';
  logs: RemoteLog[];
  /** By log key. A log with no outcome is waiting or in progress, or the run ended before it. */
  outcomes: Record<string, LogDownloadOutcome>;
}

export function createFailureOutcome(log: RemoteLog, error: unknown): SettledLog {
  return { log, status: 'failed', errorCode: getErrorCode(error) };
}

export function isRunActive(run: Pick<LogDownloadRun, 'status'> | null): boolean {
  return run?.status === 'running' || run?.status === 'cancelling';
}

interface LogDownloadsState {
  run: LogDownloadRun | null;
  /** Apart from `run`, so that a progress event leaves the selectors on `run` unchanged. */
  progress: LogDownloadProgress | null;
}

const initialState: LogDownloadsState = { run: null, progress: null };

export const logDownloadsSlice = createSlice({
  name: 'logDownloads',
  initialState,
  reducers: {
    logDownloadsRequested(state, action: PayloadAction<{ deviceId: string; logs: RemoteLog[] }>) {
      const { deviceId, logs } = action.payload;
      if (state.run?.status !== 'running') {
        state.run = { deviceId, status: 'running', logs, outcomes: {} };
        return;
      }
      const requestedKeys = new Set(original(state.run)?.logs.map(getLogKey));
      state.run.logs.push(...logs.filter(log => !requestedKeys.has(getLogKey(log))));
    },
    logDownloadProgressed(state, action: PayloadAction<LogDownloadProgress>) {
      state.progress = action.payload;
    },
    logDownloadsSettled({ run }, action: PayloadAction<SettledLog[]>) {
      if (run) {
        action.payload.forEach(({ log, ...outcome }) => (run.outcomes[getLogKey(log)] = outcome));
      }
    },
    logDownloadRunStatusChanged(state, action: PayloadAction<LogDownloadRun['status']>) {
      if (state.run) {
        state.run.status = action.payload;
      }
      state.progress = null;
    },
    logDownloadRunDismissed: () => initialState,
  },
  extraReducers: builder => {
    // An ended run would go on showing "Saved" for a log that the user has deleted.
    builder.addCase(recordsChanged, (state, action) =>
      action.payload.remove?.logFile?.length && !isRunActive(state.run) ? initialState : state,
    );
  },
});

export const {
  logDownloadProgressed,
  logDownloadRunDismissed,
  logDownloadRunStatusChanged,
  logDownloadsRequested,
  logDownloadsSettled,
} = logDownloadsSlice.actions;
