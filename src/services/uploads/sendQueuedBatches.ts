import { selectIsOffline } from '../../redux/networkSlice';
import {
  selectBatchSummary,
  selectOldestQueuedBatch,
  type BatchSummary,
} from '../../redux/uploadSelectors';
import { batchStarted, batchStopped, type UploadPauseReason } from '../../redux/uploadsSlice';
import type { AppThunk } from '../appDependencies';
import { checkVendorHealth } from './attemptUpload';
import { syncUploadRecords } from './syncUploadRecords';
import { uploadBatchFile } from './uploadBatchFile';

type QueueThunk = AppThunk<Promise<UploadPauseReason | null>>;

const sendBatch =
  ({ batch, files }: BatchSummary): QueueThunk =>
  async (dispatch, getState, { platformModules: { haptics } }) => {
    dispatch(batchStarted(batch.id));
    try {
      await dispatch(syncUploadRecords());
      for (const { batchId, fileId } of files.filter(file => file.state === 'queued')) {
        const pauseReason = await dispatch(uploadBatchFile({ batchId, fileId }));
        if (pauseReason) {
          return pauseReason;
        }
      }
    } finally {
      dispatch(batchStopped());
      await dispatch(syncUploadRecords());
    }
    const summary = selectBatchSummary(getState(), batch.id);
    if (summary?.queuedCount === 0) {
      haptics.trigger(summary.state === 'done' ? 'notificationSuccess' : 'notificationError');
    }
    return null;
  };

/**
 * Sends the queued files one at a time, oldest batch first, including those queued meanwhile.
 * Resolves to the reason if some stay queued. Rejects if a record cannot be written.
 */
export const sendQueuedBatches =
  (): QueueThunk =>
  async (dispatch, getState, { runAwake }) => {
    await dispatch(syncUploadRecords());
    const getNextBatch = () => selectOldestQueuedBatch(getState());
    if (!getNextBatch()) {
      return null;
    }
    // NetInfo can be wrong, and a health check costs less than the start of an upload.
    if (selectIsOffline(getState()) && !(await dispatch(checkVendorHealth()))) {
      return 'offline';
    }
    return runAwake(async () => {
      for (let summary = getNextBatch(); summary; summary = getNextBatch()) {
        const pauseReason = await dispatch(sendBatch(summary));
        if (pauseReason) {
          return pauseReason;
        }
      }
      return null;
    });
  };
