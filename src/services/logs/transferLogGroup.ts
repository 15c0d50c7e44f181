import { MAX_GROUPED_LOG_BYTES } from '../../constants/limits';
import { LOG_GROUP_DURATION_MS } from '../../constants/timeouts';
import { createFailureOutcome, logDownloadsSettled } from '../../redux/logDownloadsSlice';
import type { Device } from '../../types/devices';
import type { RemoteLog } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { confirmDeviceIdentity } from '../connection/probeDevice';
import { transferLog, type DownloadedLog } from './transferLog';

/** The logs of a run that have not been requested yet. */
export interface LogCursor {
  peekLog(): RemoteLog | undefined;
  advanceIndex(): void;
}

interface LogGroup {
  downloads: DownloadedLog[];
  /** The log that ended the group by failing. A cancelled transfer is not a failure. */
  failure?: { log: RemoteLog; error: unknown };
}

/**
 * Downloads the next log, and the small logs that can start within `LOG_GROUP_DURATION_MS` of the
 * last serial check. A check takes about as long as a small log, so they share the next one.
 */
export const transferLogGroup =
  (cursor: LogCursor, checkTimeMs: number, signal: AbortSignal): AppThunk<Promise<LogGroup>> =>
  async dispatch => {
    const downloads: DownloadedLog[] = [];
    const deadlineMs = checkTimeMs + LOG_GROUP_DURATION_MS;
    const canJoinGroup = (log: RemoteLog) =>
      downloads.length === 0 ||
      (log.sizeBytes <= MAX_GROUPED_LOG_BYTES && performance.now() < deadlineMs);

    for (let log = cursor.peekLog(); log && canJoinGroup(log); log = cursor.peekLog()) {
      cursor.advanceIndex();
      try {
        downloads.push(await dispatch(transferLog(log, signal)));
      } catch (error) {
        return signal.aborted ? { downloads } : { downloads, failure: { log, error } };
      }
    }
    return { downloads };
  };

/** Confirms that `device` sent the group. Otherwise it deletes the files and rejects. */
export const confirmLogGroup =
  (device: Device, { downloads, failure }: LogGroup): AppThunk =>
  async (dispatch, _getState, { fileStorage }) => {
    try {
      if (downloads.length > 0 || failure) {
        await dispatch(confirmDeviceIdentity(device));
      }
    } catch (error) {
      for (const { temporaryPath } of downloads) {
        await fileStorage.discardFile(temporaryPath);
      }
      throw error;
    }
    // The device still answers, so the failure is that log's own.
    if (failure) {
      dispatch(logDownloadsSettled([createFailureOutcome(failure.log, failure.error)]));
    }
  };
