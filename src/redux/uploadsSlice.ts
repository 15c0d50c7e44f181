import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getUploadId, type UploadTarget } from '../types/uploads';

export type UploadPauseReason = 'offline' | 'wifiBinding' | 'storageFailed';

export interface ActiveUpload extends UploadTarget {
  transferredBytes: number;
  /** On the `performance.now()` clock. Null unless the file is waiting for a retry. */
  retryAtMs: number | null;
}

interface UploadsState {
  sendingBatchId: string | null;
  activeUpload: ActiveUpload | null;
  /** By upload id. A pause keeps the count, so it neither uses nor restores a retry. */
  usedRetryCounts: Record<string, number>;
  /** By upload id: the attempts that sent bytes and were then paused for the Wi-Fi binding. */
  interruptionCounts: Record<string, number>;
  /** Why the last run of the queue left files queued. */
  pauseReason: UploadPauseReason | null;
}

const initialState: UploadsState = {
  sendingBatchId: null,
  activeUpload: null,
  usedRetryCounts: {},
  interruptionCounts: {},
  pauseReason: null,
};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    batchStarted(state, action: PayloadAction<string>) {
      state.sendingBatchId = action.payload;
      state.pauseReason = null;
    },
    batchStopped(state) {
      state.sendingBatchId = null;
      state.activeUpload = null;
    },
    uploadAttemptStarted(state, action: PayloadAction<UploadTarget>) {
      state.activeUpload = { ...action.payload, transferredBytes: 0, retryAtMs: null };
    },
    uploadProgressed(state, action: PayloadAction<number>) {
      if (state.activeUpload) {
        state.activeUpload.transferredBytes = action.payload;
      }
    },
    uploadRetryScheduled(state, action: PayloadAction<{ retryAtMs: number }>) {
      if (state.activeUpload) {
        const uploadId = getUploadId(state.activeUpload);
        state.activeUpload.retryAtMs = action.payload.retryAtMs;
        state.usedRetryCounts[uploadId] = (state.usedRetryCounts[uploadId] ?? 0) + 1;
      }
    },
    uploadInterrupted(state, action: PayloadAction<UploadTarget>) {
      const uploadId = getUploadId(action.payload);
      state.interruptionCounts[uploadId] = (state.interruptionCounts[uploadId] ?? 0) + 1;
    },
    uploadSettled(state, action: PayloadAction<UploadTarget>) {
      state.activeUpload = null;
      delete state.usedRetryCounts[getUploadId(action.payload)];
      delete state.interruptionCounts[getUploadId(action.payload)];
    },
    uploadQueueStopped(state, action: PayloadAction<UploadPauseReason | null>) {
      state.pauseReason = action.payload;
    },
  },
  selectors: {
    selectUploadPauseReason: state => state.pauseReason,
    selectActiveUpload: ({ activeUpload }, { batchId, fileId }: UploadTarget) =>
      activeUpload?.batchId === batchId && activeUpload.fileId === fileId ? activeUpload : null,
  },
});

export const {
  batchStarted,
  batchStopped,
  uploadAttemptStarted,
  uploadInterrupted,
  uploadProgressed,
  uploadQueueStopped,
  uploadRetryScheduled,
  uploadSettled,
} = uploadsSlice.actions;
export const { selectActiveUpload, selectUploadPauseReason } = uploadsSlice.selectors;
