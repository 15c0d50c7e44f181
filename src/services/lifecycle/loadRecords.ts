import { launchStatusChanged, unreadableRecordsFound } from '../../redux/launchSlice';
import { recordsChanged } from '../../redux/recordsSlice';
import type { StorageKeysByType } from '../../storage/recordStorage';
import { RECORD_TYPES, type RecordType } from '../../types/records';
import type { AppThunk } from '../appDependencies';
import { recoverInterruptedUpdates } from '../firmware/firmwareLifecycle';
import { waitForDuration } from '../runtime/timeouts';
import { recoverInterruptedUploads } from '../uploads/uploadLifecycle';
import { deleteOrphanedFiles } from './deleteOrphanedFiles';

/** These can number in the thousands, and Home renders without them. */
const DEFERRED_TYPES: RecordType[] = ['logFile', 'downloadedLogKeys', 'videoItem'];
const INITIAL_TYPES = RECORD_TYPES.filter(type => !DEFERRED_TYPES.includes(type));

const loadRecordTypes =
  (types: RecordType[], keysByType: StorageKeysByType): AppThunk =>
  async (dispatch, _getState, { recordStorage }) => {
    const { records, unreadableIds } = await recordStorage.loadRecords(types, keysByType);
    dispatch(recordsChanged({ save: records }));
    dispatch(unreadableRecordsFound(unreadableIds));
  };

/** Loads the records and repairs what an interrupted run left. A failed read leads to no write. */
export const loadRecords =
  (onInitialRecordsLoaded: () => void): AppThunk =>
  async (dispatch, _getState, { fileStorage, recordStorage }) => {
    dispatch(launchStatusChanged('loading'));
    try {
      const keysByType = await recordStorage.listKeysByType();
      await dispatch(loadRecordTypes(INITIAL_TYPES, keysByType));
      dispatch(launchStatusChanged('loadingLogs'));
      onInitialRecordsLoaded();
      // Lets Home render before the first read of the logs is prepared.
      await waitForDuration(0);
      await dispatch(loadRecordTypes(DEFERRED_TYPES, keysByType));
      await fileStorage.createDirectories();
    } catch {
      dispatch(launchStatusChanged('failed'));
      return;
    }
    // A repair that fails, as on a full disk, must not lock the user out. The next launch repeats it.
    await Promise.allSettled([
      dispatch(deleteOrphanedFiles()),
      dispatch(recoverInterruptedUpdates()),
      dispatch(recoverInterruptedUploads()),
    ]);
    dispatch(launchStatusChanged('ready'));
  };
