import { selectLogFile } from '../../redux/logSelectors';
import { selectIsUploadQueued } from '../../redux/uploadSelectors';
import {
  uploadAttemptStarted,
  uploadRetryScheduled,
  uploadSettled,
  type UploadPauseReason,
} from '../../redux/uploadsSlice';
import { getUploadId, type UploadTarget } from '../../types/uploads';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitForDuration } from '../runtime/timeouts';
import { attemptUpload, type AttemptOutcome } from './attemptUpload';

const UPLOAD_TASK_NAME = 'uploadBatchFile';
const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];

const saveUploadingState = (target: UploadTarget): AppThunk =>
  commitRecordChanges(state => {
    const logFile = selectLogFile(state, target.fileId);
    return logFile && selectIsUploadQueued(state, target)
      ? { save: { logFile: [{ ...logFile, uploadState: 'uploading' }] } }
      : {};
  });

/** One transaction, so a file is never uploaded without its reference code. */
const saveResult = (
  target: UploadTarget,
  outcome: Exclude<AttemptOutcome, { status: 'paused' }>,
): AppThunk =>
  commitRecordChanges(state => {
    const batch = state.records.uploadBatch[target.batchId];
    const logFile = selectLogFile(state, target.fileId);
    if (!batch || !logFile || !selectIsUploadQueued(state, target)) {
      return {};
    }
    const referenceCode = outcome.status === 'uploaded' ? outcome.referenceCode : null;
    const result = {
      id: getUploadId(target),
      batchId: batch.id,
      fileName: logFile.remoteName,
      sizeBytes: logFile.sizeBytes,
      settledAt: new Date().toISOString(),
      failureCause: outcome.status === 'failed' ? outcome.cause : null,
    };
    const uploadRef = referenceCode ?? logFile.uploadRef;
    return {
      save: {
        logFile: [{ ...logFile, uploadState: outcome.status, uploadRef }],
        uploadBatch: referenceCode && !batch.referenceCode ? [{ ...batch, referenceCode }] : [],
        uploadResult: [result],
      },
    };
  });

/** Resolves to null if the file left the queue meanwhile. */
const uploadWithRetries =
  (target: UploadTarget, signal: AbortSignal): AppThunk<Promise<AttemptOutcome | null>> =>
  async (dispatch, getState) => {
    const batch = getState().records.uploadBatch[target.batchId];
    const logFile = selectLogFile(getState(), target.fileId);
    while (batch && logFile && !signal.aborted && selectIsUploadQueued(getState(), target)) {
      dispatch(uploadAttemptStarted(target));
      const outcome = await dispatch(attemptUpload(batch, logFile, signal));
      if (signal.aborted) {
        break;
      }
      const delayMs = RETRY_DELAYS_MS[getState().uploads.usedRetryCounts[getUploadId(target)] ?? 0];
      if (outcome.status !== 'failed' || !outcome.canRetry || delayMs === undefined) {
        return outcome;
      }
      dispatch(uploadRetryScheduled({ retryAtMs: performance.now() + delayMs }));
      await waitForDuration(delayMs, signal);
    }
    return null;
  };

/** Resolves to the reason if the file stays queued. Rejects if a record cannot be written. */
export const uploadBatchFile =
  (target: UploadTarget): AppThunk<Promise<UploadPauseReason | null>> =>
  (dispatch, _getState, { tasks }) =>
    tasks.runOnce(UPLOAD_TASK_NAME, async signal => {
      // On a full disk this fails first, so no file is sent whose result could not be saved.
      await dispatch(saveUploadingState(target));
      const outcome = await dispatch(uploadWithRetries(target, signal));
      if (outcome?.status === 'paused') {
        return outcome.reason;
      }
      if (outcome) {
        await dispatch(saveResult(target, outcome));
      }
      dispatch(uploadSettled(target));
      return null;
    });

/** Stops the request or the retry delay of a file that was deleted or cancelled. */
export const abortRemovedUpload =
  (): AppThunk =>
  async (_dispatch, getState, { tasks }) => {
    const { activeUpload } = getState().uploads;
    if (activeUpload && !selectIsUploadQueued(getState(), activeUpload)) {
      await tasks.abortTask(UPLOAD_TASK_NAME);
    }
  };
