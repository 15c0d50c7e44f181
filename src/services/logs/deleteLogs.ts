import pLimit from 'p-limit';
import { groupByKey } from '../../lib/collections';
import { convertToRemoteLog } from '../../lib/logIdentity';
import { selectLogFile } from '../../redux/logSelectors';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { deleteShareCopies } from '../sharing/shareCopies';
import { applyQueueChange } from '../uploads/uploadLifecycle';
import { rememberLogKeys } from './rememberLogKeys';

const DELETE_CONCURRENCY = 8;

/** Removes the records before the files, so that no record is ever without its file. */
export const deleteLogs =
  (logFileIds: string[]): AppThunk =>
  async (dispatch, getState, { fileStorage }) => {
    await dispatch(waitUntilLaunched());
    const logFiles = logFileIds.flatMap(id => selectLogFile(getState(), id) ?? []);

    // Deleting is how the user frees a full disk, so it must not depend on this write.
    await Promise.allSettled(
      [...groupByKey(logFiles, logFile => logFile.deviceId)].map(([deviceId, deviceLogFiles]) =>
        dispatch(rememberLogKeys(deviceId, deviceLogFiles.map(convertToRemoteLog))),
      ),
    );
    await dispatch(commitRecordChanges(() => ({ remove: { logFile: logFileIds } })));
    await dispatch(applyQueueChange());
    await dispatch(deleteShareCopies(logFileIds));

    const runLimited = pLimit(DELETE_CONCURRENCY);
    await Promise.all(
      logFiles.map(logFile => runLimited(() => fileStorage.discardFile(logFile.localPath))),
    );
  };
