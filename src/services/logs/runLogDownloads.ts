import { getLogKey } from '../../lib/logIdentity';
import type { RootState } from '../../redux/store';
import type { Device } from '../../types/devices';
import type { AppThunk } from '../appDependencies';
import { confirmDeviceIdentity } from '../connection/probeDevice';
import { storeDownloadedLogs } from './storeDownloadedLogs';
import { confirmLogGroup, transferLogGroup, type LogCursor } from './transferLogGroup';

/** Follows the current run, including logs added meanwhile, until `signal` is aborted. */
function createLogCursor(getState: () => RootState, signal: AbortSignal): LogCursor {
  let logIndex = 0;
  return {
    peekLog() {
      const { run } = getState().logDownloads;
      let log = run?.logs[logIndex];
      while (log && run?.outcomes[getLogKey(log)]) {
        logIndex += 1;
        log = run.logs[logIndex];
      }
      return signal.aborted ? undefined : log;
    },
    advanceIndex() {
      logIndex += 1;
    },
  };
}

/**
 * Works through the current run. Rejects if the device is lost.
 *
 * Consecutive groups share a queue entry, so the identity check after one group is also the check
 * before the next. Each group is stored while the next one transfers.
 */
export const runLogDownloads =
  (device: Device, signal: AbortSignal): AppThunk =>
  async (dispatch, getState, { deviceQueue }) => {
    const cursor = createLogCursor(getState, signal);
    let pendingStore = Promise.resolve();

    const transferUntilQueueIsNeeded = async () => {
      let checkTimeMs = performance.now();
      await dispatch(confirmDeviceIdentity(device));
      do {
        const group = await dispatch(transferLogGroup(cursor, checkTimeMs, signal));
        checkTimeMs = performance.now();
        await dispatch(confirmLogGroup(device, group));
        await pendingStore;
        pendingStore = dispatch(storeDownloadedLogs(device.id, group.downloads));
      } while (cursor.peekLog() && !deviceQueue.hasWaitingEntries());
    };

    while (cursor.peekLog()) {
      try {
        await deviceQueue.runEntry(transferUntilQueueIsNeeded);
      } finally {
        await pendingStore;
      }
    }
  };
