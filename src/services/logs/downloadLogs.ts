import { getErrorCode } from '../../lib/AppError';
import { getLogKey } from '../../lib/logIdentity';
import { selectLogDownloadRun, selectLogDownloadSummary } from '../../redux/logDownloadSelectors';
import {
  isRunActive,
  logDownloadRunStatusChanged,
  logDownloadsRequested,
  logDownloadsSettled,
  type LogDownloadRun,
} from '../../redux/logDownloadsSlice';
import { isLogStored, selectLogFilesByName } from '../../redux/logSelectors';
import type { Device } from '../../types/devices';
import type { RemoteLog } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { runLogDownloads } from './runLogDownloads';

const TASK_NAME = 'downloadLogs';

/** An undated log can be a new one under an old name and size, so only its content can tell. */
const skipStoredLogs =
  (deviceId: string, logs: RemoteLog[]): AppThunk<void> =>
  (dispatch, getState) => {
    const logFilesByName = selectLogFilesByName(getState(), deviceId);
    const outcomes = selectLogDownloadRun(getState(), deviceId)?.outcomes ?? {};
    const duplicates = logs
      .filter(log => log.recordedAt !== null && isLogStored(logFilesByName, log))
      .filter(log => !outcomes[getLogKey(log)]);
    dispatch(logDownloadsSettled(duplicates.map(log => ({ log, status: 'duplicate' }))));
  };

const completeRun =
  (device: Device, signal: AbortSignal): AppThunk =>
  async (dispatch, getState, { platformModules }) => {
    let status: LogDownloadRun['status'] = 'finished';
    try {
      await dispatch(runLogDownloads(device, signal));
    } catch (error) {
      status = getErrorCode(error) === 'installInProgress' ? 'interruptedByInstall' : 'deviceLost';
    }
    if (signal.aborted) {
      dispatch(logDownloadRunStatusChanged('cancelled'));
      return;
    }
    dispatch(logDownloadRunStatusChanged(status));
    const failureCodes = selectLogDownloadSummary(getState(), device.id)?.failureCodes;
    const hasSucceeded = status === 'finished' && failureCodes?.length === 0;
    platformModules.haptics.trigger(hasSucceeded ? 'notificationSuccess' : 'notificationError');
  };

/** Downloads `logs`, or adds them to the device's current run. The outcomes go to the store. */
export const downloadLogs =
  (device: Device, logs: RemoteLog[]): AppThunk =>
  async (dispatch, getState, { runAwake, tasks }) => {
    await dispatch(waitUntilLaunched());
    // A run that is ending, or is for another device, cannot take these logs.
    const canJoinRun = () => selectLogDownloadRun(getState(), device.id)?.status === 'running';
    while (tasks.isRunning(TASK_NAME) && !canJoinRun()) {
      await tasks.waitForTask(TASK_NAME);
    }
    dispatch(logDownloadsRequested({ deviceId: device.id, logs }));
    dispatch(skipStoredLogs(device.id, logs));
    await tasks.runOnce(TASK_NAME, signal => runAwake(() => dispatch(completeRun(device, signal))));
  };

/** Downloads the logs of the last run that failed or that it did not reach. */
export const retryLogDownloads =
  (device: Device): AppThunk =>
  (dispatch, getState) => {
    const { logs = [], outcomes = {} } = selectLogDownloadRun(getState(), device.id) ?? {};
    const remainingLogs = logs.filter(
      log => (outcomes[getLogKey(log)]?.status ?? 'failed') === 'failed',
    );
    return dispatch(downloadLogs(device, remainingLogs));
  };

/** Resolves when the device's run has ended. Logs that finished stay on the phone. */
export const cancelLogDownloads =
  (deviceId: string): AppThunk =>
  async (dispatch, getState, { tasks }) => {
    if (isRunActive(selectLogDownloadRun(getState(), deviceId))) {
      dispatch(logDownloadRunStatusChanged('cancelling'));
      await tasks.abortTask(TASK_NAME);
    }
  };
