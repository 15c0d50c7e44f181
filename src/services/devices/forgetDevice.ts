import { selectDeviceLogFiles, selectDownloadedLogKeyRecords } from '../../redux/logSelectors';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { deleteLogs } from '../logs/deleteLogs';
import { cancelLogDownloads } from '../logs/downloadLogs';

const getIds = (records: { id: string }[]) => records.map(record => record.id);

/** Removes a device with its logs. The device goes last, so an interrupted call can be repeated. */
export const forgetDevice =
  (deviceId: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(waitUntilLaunched());
    await dispatch(cancelLogDownloads(deviceId));
    await dispatch(deleteLogs(getIds(selectDeviceLogFiles(getState(), deviceId))));
    await dispatch(
      commitRecordChanges(state => ({
        remove: {
          device: [deviceId],
          downloadedLogKeys: getIds(selectDownloadedLogKeyRecords(state, deviceId)),
        },
      })),
    );
  };
