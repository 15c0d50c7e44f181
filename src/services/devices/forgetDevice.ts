import { AppError } from '../../lib/AppError';
import { selectDevice } from '../../redux/deviceSelectors';
import { selectHasUnverifiedInstall, selectInstallHistory } from '../../redux/firmwareSelectors';
import { selectLogDownloadRun } from '../../redux/logDownloadSelectors';
import { isRunActive } from '../../redux/logDownloadsSlice';
import { selectDeviceLogFiles, selectDownloadedLogKeyRecords } from '../../redux/logSelectors';
import type { RootState } from '../../redux/store';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { deleteLogs } from '../logs/deleteLogs';
import { cancelLogDownloads } from '../logs/downloadLogs';

const getIds = (records: { id: string }[]) => records.map(record => record.id);

function assertNoUnverifiedInstall(state: RootState, deviceId: string): void {
  if (selectHasUnverifiedInstall(state, deviceId)) {
    throw new AppError('unverifiedInstall', `Device ${deviceId} has an unverified install`);
  }
}

/** An install or a download can start while the logs are being deleted, so this checks again. */
const removeDeviceWithoutLogs = (deviceId: string): AppThunk =>
  commitRecordChanges(state => {
    assertNoUnverifiedInstall(state, deviceId);
    const isDownloading = isRunActive(selectLogDownloadRun(state, deviceId));
    if (isDownloading || selectDeviceLogFiles(state, deviceId).length > 0) {
      return {};
    }
    return {
      remove: {
        device: [deviceId],
        downloadedLogKeys: getIds(selectDownloadedLogKeyRecords(state, deviceId)),
        installHistoryEntry: getIds(selectInstallHistory(state, deviceId)),
        updateRun: [deviceId],
      },
    };
  });

/**
 * Removes a device with its logs and update history, unless an install on it is unverified.
 * The device goes last, so an interrupted call can be repeated.
 */
export const forgetDevice =
  (deviceId: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(waitUntilLaunched());
    while (selectDevice(getState(), deviceId)) {
      assertNoUnverifiedInstall(getState(), deviceId);
      await dispatch(cancelLogDownloads(deviceId));
      await dispatch(deleteLogs(getIds(selectDeviceLogFiles(getState(), deviceId))));
      await dispatch(removeDeviceWithoutLogs(deviceId));
    }
  };
