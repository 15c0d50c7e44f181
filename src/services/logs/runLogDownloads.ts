import { getErrorCode } from '../../lib/AppError';
import { getLogKey } from '../../lib/logIdentity';
import { logDownloadsSettled, type LogDownloadOutcome } from '../../redux/logDownloadsSlice';
import { selectLogFilesByName } from '../../redux/logSelectors';
import type { Device } from '../../types/devices';
import type { RemoteLog } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { confirmDeviceIdentity } from '../connection/probeDevice';
import { storeDownloadedLog, type DownloadedLog } from './storeDownloadedLog';
import { transferLog } from './transferLog';

const settleLog = (log: RemoteLog, outcome: LogDownloadOutcome) =>
  logDownloadsSettled({ [getLogKey(log)]: outcome });

const failLog = (log: RemoteLog, error: unknown) =>
  settleLog(log, { status: 'failed', errorCode: getErrorCode(error) });

/**
 * Downloads `log` and confirms that `device` sent it. Resolves to null if only this file failed,
 * and rejects if the device is gone or another one answers.
 */
const transferFromDevice =
  (device: Device, log: RemoteLog, signal: AbortSignal): AppThunk<Promise<DownloadedLog | null>> =>
  async (dispatch, _getState, { fileStorage }) => {
    let download: DownloadedLog;
    try {
      download = await dispatch(transferLog(log, signal));
    } catch (error) {
      if (!signal.aborted) {
        await dispatch(confirmDeviceIdentity(device));
        dispatch(failLog(log, error));
      }
      return null;
    }
    try {
      await dispatch(confirmDeviceIdentity(device));
      return download;
    } catch (error) {
      await fileStorage.discardFile(download.temporaryPath);
      throw error;
    }
  };

const storeAndSettle =
  (device: Device, download: DownloadedLog, usedNames: Set<string>): AppThunk =>
  async (dispatch, _getState, { fileStorage }) => {
    try {
      const status = await dispatch(storeDownloadedLog(device.id, download, usedNames));
      dispatch(settleLog(download.log, { status }));
    } catch (error) {
      await fileStorage.discardFile(download.temporaryPath);
      dispatch(failLog(download.log, error));
    }
  };

/**
 * Works through the current run, including logs added meanwhile. Rejects if the device is lost.
 *
 * Consecutive logs share a queue entry, so the identity check after one log is also the check
 * before the next. Each log is stored while the next one transfers.
 */
export const runLogDownloads =
  (device: Device, signal: AbortSignal): AppThunk =>
  async (dispatch, getState, { deviceQueue }) => {
    // Only a run adds logs, and there is one run at a time.
    const usedNames = new Set(selectLogFilesByName(getState(), device.id).keys());
    let logIndex = 0;
    let pendingStore = Promise.resolve();

    const getNextLog = () => {
      const run = getState().logDownloads.run;
      let log = run?.logs[logIndex];
      while (log && run?.outcomes[getLogKey(log)]) {
        logIndex += 1;
        log = run.logs[logIndex];
      }
      return signal.aborted ? undefined : log;
    };

    const transferUntilQueueIsNeeded = async () => {
      await dispatch(confirmDeviceIdentity(device));
      for (let log = getNextLog(); log; log = getNextLog()) {
        logIndex += 1;
        const download = await dispatch(transferFromDevice(device, log, signal));
        await pendingStore;
        if (download) {
          pendingStore = dispatch(storeAndSettle(device, download, usedNames));
        }
        if (deviceQueue.hasWaitingEntries()) {
          return;
        }
      }
    };

    while (getNextLog()) {
      try {
        await deviceQueue.runEntry(transferUntilQueueIsNeeded);
      } finally {
        await pendingStore;
      }
    }
  };
