import { uploadQueueStopped, type UploadPauseReason } from '../../redux/uploadsSlice';
import type { AppThunk } from '../appDependencies';
import { waitForDuration } from '../runtime/timeouts';
import { deleteAllShareCopies } from '../sharing/shareCopies';
import { sendQueuedBatches } from './sendQueuedBatches';
import { syncUploadRecords } from './syncUploadRecords';
import { abortRemovedUpload } from './uploadBatchFile';

const QUEUE_TASK_NAME = 'processUploadQueue';
const POLL_TASK_NAME = 'waitForUploadPoll';
const POLL_INTERVAL_MS = 30_000;

/** Returns `uploading` to `queued`, completes interrupted writes and deletes share copies. */
export const recoverInterruptedUploads = (): AppThunk => async dispatch => {
  await dispatch(deleteAllShareCopies());
  await dispatch(syncUploadRecords());
};

const resumeQueueLater =
  (pauseReason: UploadPauseReason): AppThunk =>
  async (dispatch, _getState, { tasks, wifiBinding }) => {
    const pollDelay = tasks.runOnce(POLL_TASK_NAME, () => waitForDuration(POLL_INTERVAL_MS));
    await (pauseReason === 'wifiBinding'
      ? Promise.race([pollDelay, wifiBinding.waitUntilReleased()])
      : pollDelay);
    await dispatch(processUploadQueue());
  };

/** Sends what is queued, and runs again later if files stay queued. Never rejects. */
export const processUploadQueue =
  (): AppThunk =>
  async (dispatch, _getState, { tasks }) => {
    // The current run may be about to give up on a network that this trigger has just replaced.
    await tasks.waitForTask(QUEUE_TASK_NAME);
    await tasks.runOnce(QUEUE_TASK_NAME, async () => {
      const pauseReason = await dispatch(sendQueuedBatches()).catch(() => 'storageFailed' as const);
      dispatch(uploadQueueStopped(pauseReason));
      if (pauseReason) {
        void dispatch(resumeQueueLater(pauseReason));
      }
    });
  };

/** Follows a change to a batch or a deletion of logs. Never rejects: the next run repeats the sync. */
export const applyQueueChange = (): AppThunk => async dispatch => {
  await dispatch(abortRemovedUpload());
  await Promise.allSettled([dispatch(syncUploadRecords())]);
  void dispatch(processUploadQueue());
};
