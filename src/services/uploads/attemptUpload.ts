import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { AppError, getErrorCode, isConnectionError } from '../../lib/AppError';
import { uploadProgressed, type UploadPauseReason } from '../../redux/uploadsSlice';
import type { LogFile } from '../../types/logs';
import type { UploadBatch, UploadFailureCause } from '../../types/uploads';
import type { AppThunk } from '../appDependencies';
import { createProgressReporter } from '../runtime/progressReporter';

const HEALTH_TIMEOUT_MS = 10_000;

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
  (batch: UploadBatch, logFile: LogFile, signal: AbortSignal): AppThunk<Promise<string>> =>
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
  async (dispatch, _getState, { wifiBinding }) => {
    const hasOverlappedBinding = wifiBinding.trackOverlap();
    try {
      const referenceCode = await dispatch(postLogFile(batch, logFile, signal));
      return { status: 'uploaded', referenceCode };
    } catch (error) {
      // A captive portal's login page is not the vendor's response either.
      const canBeNetworkFault =
        isConnectionError(error) || getErrorCode(error) === 'invalidResponse';
      if (
        canBeNetworkFault &&
        (hasOverlappedBinding() || !(await dispatch(checkVendorHealth(signal))))
      ) {
        return { status: 'paused', reason: hasOverlappedBinding() ? 'wifiBinding' : 'offline' };
      }
      return classifyFailure(error);
    }
  };
