import { isAnyOf, SHOULD_AUTOBATCH, type Middleware } from '@reduxjs/toolkit';
import { probeSucceeded } from './connectionSlice';
import { isRunActive, logDownloadsSettled } from './logDownloadsSlice';
import { recordsChanged } from './recordsSlice';
import type { RootState } from './store';
import { uploadAttemptStarted, uploadSettled } from './uploadsSlice';

const isPerFileAction = isAnyOf(
  logDownloadsSettled,
  probeSucceeded,
  recordsChanged,
  uploadAttemptStarted,
  uploadSettled,
);

const isTransferRunning = ({ logDownloads, uploads }: RootState) =>
  isRunActive(logDownloads.run) || uploads.sendingBatchId !== null;

/**
 * Marks the actions that repeat for each file of a download or an upload for `autoBatchEnhancer`.
 * The state changes at once, but selectors and components run once for several small files.
 */
export const transferBatchingMiddleware: Middleware<object, RootState> =
  ({ getState }) =>
  next =>
  action =>
    next(
      isPerFileAction(action) && isTransferRunning(getState())
        ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } }
        : action,
    );
