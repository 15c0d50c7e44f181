import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { AppError, getErrorCode, isConnectionError } from '../../lib/AppError';
import {
  uploadInterrupted,
  uploadProgressed,
  type UploadPauseReason,
} from '../../redux/uploadsSlice';
import type { LogFile } from '../../types/logs';
import { getUploadId, type UploadBatch, type UploadFailureCause } from '../../types/uploads';
import type { AppThunk } from '../appDependencies';
import { createProgressReporter } from '../runtime/progressReporter';

const HEALTH_TIMEOUT_MS = 10_000;

/** An open Device Hub binds every 10 s, so without a limit a failing file would be sent forever. */
const MAX_INTERRUPTION_COUNT = 10;

export type AttemptOutcome =
  | { status: 'uploaded'; referenceCode: string }
  | { status: 'failed'; cause: UploadFailureCause; canRetry: boolean }
  | { status: 'paused'; reason: UploadPauseReason };

export const checkVendorHealth =
  (signal?: AbortSignal): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { runWithTimeout, supportUpload }) =>
    runWithTimeout({ timeoutMs: HEALTH_TIMEOUT_MS, signal }, requestSignal =>
      supportUpload.checkHealth({ signal: requestSignal }),
    ).then(
      () => true,
      () => false,
    );

function classifyFailure(error: unknown): AttemptOutcome {
  const code = getErrorCode(error);
  if (error instanceof AppError && error.statusCode !== undefined) {
    const isRefused = error.statusCode >= 400 && error.statusCode < 500;
    return { status: 'failed', cause: isRefused ? 'refused' : 'serverError', canRetry: !isRefused };
  }
  if (isConnectionError(error)) {
    return { status: 'failed', cause: 'timeout', canRetry: true };
  }
  if (code === 'invalidResponse') {
    return { status: 'failed', cause: code, canRetry: true };
  }
  return { status: 'failed', cause: code === 'fileMissing' ? code : 'unexpected', canRetry: false };
}

const postLogFile =
  (
    batch: UploadBatch,
    logFile: LogFile,
    signal: AbortSignal,
    onBytesSent: () => void,
  ): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { fileStorage, runWithTimeout, supportUpload }) => {
    const request = {
      batchId: batch.id,
      fileId: logFile.id,
      absolutePath: fileStorage.getAbsolutePath(logFile.localPath),
      fileName: logFile.remoteName,
      note: batch.note,
      contact: batch.contact,
    };
    const reportProgress = createProgressReporter(logFile.sizeBytes, progress =>
      dispatch(uploadProgressed(progress.transferredBytes)),
    );
    // Longer than a download's idle timeout: progress ends when the socket has buffered the last byte.
    const { referenceCode } = await runWithTimeout(
      { timeoutMs: REQUEST_TIMEOUT_MS, signal },
      (requestSignal, restartTimer) =>
        supportUpload.uploadFile(request, {
          signal: requestSignal,
          onProgress(transferredBytes) {
            onBytesSent();
            restartTimer();
            reportProgress(transferredBytes);
          },
        }),
    );
    return referenceCode;
  };

/** Sends one request. Never rejects. The outcome has no meaning if `signal` was aborted. */
export const attemptUpload =
  (batch: UploadBatch, logFile: LogFile, signal: AbortSignal): AppThunk<Promise<AttemptOutcome>> =>
  async (dispatch, getState, { wifiBinding }) => {
    const target = { batchId: batch.id, fileId: logFile.id };
    const hasOverlappedBinding = wifiBinding.trackOverlap();
    let hasSentBytes = false;
    try {
      const referenceCode = await dispatch(
        postLogFile(batch, logFile, signal, () => (hasSentBytes = true)),
      );
      return { status: 'uploaded', referenceCode };
    } catch (error) {
      // A captive portal's login page is not the vendor's response either.
      if (!isConnectionError(error) && getErrorCode(error) !== 'invalidResponse') {
        return classifyFailure(error);
      }
      const interruptionCount = getState().uploads.interruptionCounts[getUploadId(target)] ?? 0;
      const isOverLimit = hasSentBytes && interruptionCount >= MAX_INTERRUPTION_COUNT;
      if (hasOverlappedBinding() && !isOverLimit) {
        if (hasSentBytes) {
          dispatch(uploadInterrupted(target));
        }
        return { status: 'paused', reason: 'wifiBinding' };
      }
      return (await dispatch(checkVendorHealth(signal)))
        ? classifyFailure(error)
        : { status: 'paused', reason: hasOverlappedBinding() ? 'wifiBinding' : 'offline' };
    }
  };
