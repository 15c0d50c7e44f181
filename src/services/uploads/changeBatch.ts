import { selectBatchSummary, selectResendableFiles } from '../../redux/uploadSelectors';
import { getUploadId } from '../../types/uploads';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { applyQueueChange } from './uploadLifecycle';

/** Queues the failed files again, under the same batch and idempotency keys. */
export const resendFailedFiles =
  (batchId: string): AppThunk =>
  async dispatch => {
    await dispatch(waitUntilLaunched());
    await dispatch(
      commitRecordChanges(state => {
        const batch = state.records.uploadBatch[batchId];
        const files = selectResendableFiles(state, batchId);
        return batch && files.length > 0
          ? {
              save: { uploadBatch: [{ ...batch, attempts: batch.attempts + 1 }] },
              remove: { uploadResult: files.map(getUploadId) },
            }
          : {};
      }),
    );
    await dispatch(applyQueueChange());
  };

/** Takes every file that support has not received out of the batch. The logs stay on the phone. */
export const cancelBatch =
  (batchId: string): AppThunk =>
  async dispatch => {
    await dispatch(waitUntilLaunched());
    await dispatch(
      commitRecordChanges(state => {
        const summary = selectBatchSummary(state, batchId);
        if (!summary) {
          return {};
        }
        const uploadedFiles = summary.files.filter(file => file.state === 'uploaded');
        const fileIds = uploadedFiles.map(file => file.fileId);
        return { save: { uploadBatch: [{ ...summary.batch, fileIds }] } };
      }),
    );
    await dispatch(applyQueueChange());
  };
