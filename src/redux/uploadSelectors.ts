import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../lib/collections';
import type { LogFile } from '../types/logs';
import {
  getUploadId,
  type UploadBatch,
  type UploadResult,
  type UploadTarget,
} from '../types/uploads';
import type { RecordTable } from './recordsSlice';
import type { RootState } from './store';

export interface BatchFile extends UploadTarget {
  fileName: string;
  sizeBytes: number;
  state: 'queued' | 'uploaded' | 'failed';
  result: UploadResult | undefined;
}

export interface BatchSummary {
  batch: UploadBatch;
  /** Computed from the files. `batch.state` is its stored copy, and can lag behind. */
  state: UploadBatch['state'];
  files: BatchFile[];
  queuedCount: number;
  uploadedCount: number;
  failedCount: number;
}

function getFileState(result: UploadResult | undefined): BatchFile['state'] {
  if (!result) {
    return 'queued';
  }
  return result.failureCause ? 'failed' : 'uploaded';
}

/** Not stored. It keeps a file with an unreadable record in its batch, and out of the queue. */
function createUnreadableResult(
  batch: UploadBatch,
  fileId: string,
  logFile: LogFile | undefined,
): UploadResult {
  return {
    id: getUploadId({ batchId: batch.id, fileId }),
    batchId: batch.id,
    fileName: logFile?.remoteName ?? fileId,
    sizeBytes: logFile?.sizeBytes ?? 0,
    settledAt: batch.createdAt,
    failureCause: 'unexpected',
  };
}

/** A deleted log stays in its batch only if support received it. */
function getBatchFiles(
  batch: UploadBatch,
  results: RecordTable<'uploadResult'>,
  logFiles: RecordTable<'logFile'>,
  unreadableIds: ReadonlySet<string>,
): BatchFile[] {
  return batch.fileIds.flatMap(fileId => {
    const target = { batchId: batch.id, fileId };
    const uploadId = getUploadId(target);
    const logFile = logFiles[fileId];
    const isUnreadable = unreadableIds.has(fileId) || unreadableIds.has(uploadId);
    const result =
      results[uploadId] ??
      (isUnreadable ? createUnreadableResult(batch, fileId, logFile) : undefined);
    const file = { ...target, result, state: getFileState(result) };
    if (logFile) {
      return { ...file, fileName: logFile.remoteName, sizeBytes: logFile.sizeBytes };
    }
    return result && (file.state === 'uploaded' || isUnreadable)
      ? { ...file, fileName: result.fileName, sizeBytes: result.sizeBytes }
      : [];
  });
}

function summarizeBatch(batch: UploadBatch, files: BatchFile[], isSending: boolean): BatchSummary {
  const countFiles = (state: BatchFile['state']) =>
    files.filter(file => file.state === state).length;
  const queuedCount = countFiles('queued');
  const uploadedCount = countFiles('uploaded');
  const failedCount = countFiles('failed');

  let state: UploadBatch['state'] = 'done';
  if (queuedCount > 0) {
    state = isSending ? 'sending' : 'queued';
  } else if (failedCount > 0) {
    state = uploadedCount > 0 ? 'partial' : 'failed';
  }
  return { batch, state, files, queuedCount, uploadedCount, failedCount };
}

/** Of logs and of results, whose ids never coincide. */
const selectUnreadableIds = createSelector(
  [
    (state: RootState) => state.launch.unreadableIds.logFile,
    (state: RootState) => state.launch.unreadableIds.uploadResult,
  ],
  (logFileIds, resultIds) => new Set([...(logFileIds ?? []), ...(resultIds ?? [])]),
);

/** The batches that have files, newest first. */
export const selectBatchSummaries = createSelector(
  [
    (state: RootState) => state.records.uploadBatch,
    (state: RootState) => state.records.uploadResult,
    (state: RootState) => state.records.logFile,
    (state: RootState) => state.uploads.sendingBatchId,
    selectUnreadableIds,
  ],
  (batches, results, logFiles, sendingBatchId, unreadableIds) =>
    Object.values(batches)
      .reverse()
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt))
      .map(batch => {
        const files = getBatchFiles(batch, results, logFiles, unreadableIds);
        return summarizeBatch(batch, files, batch.id === sendingBatchId);
      })
      .filter(summary => summary.files.length > 0),
);

export const selectBatchSummary = (state: RootState, batchId: string) =>
  selectBatchSummaries(state).find(summary => summary.batch.id === batchId);

export const selectBatchCount = (state: RootState) => Object.keys(state.records.uploadBatch).length;

export const selectOldestQueuedBatch = (state: RootState) =>
  selectBatchSummaries(state)
    .filter(summary => summary.queuedCount > 0)
    .at(-1);

/** The ids of the logs that are waiting or being sent, in any batch. */
export const selectQueuedFileIds = createSelector(
  [selectBatchSummaries],
  summaries =>
    new Set(
      summaries.flatMap(({ files }) =>
        files.filter(file => file.state === 'queued').map(file => file.fileId),
      ),
    ),
);

/** The batch's failed files that have a log, except those that another batch has queued since. */
export const selectResendableFiles = createSelector(
  [selectBatchSummary, selectQueuedFileIds, (state: RootState) => state.records.logFile],
  (summary, queuedFileIds, logFiles) =>
    summary?.files.filter(
      ({ fileId, state }) => state === 'failed' && logFiles[fileId] && !queuedFileIds.has(fileId),
    ) ?? [],
);

const selectBatchFileIds = createSelector(
  [(state: RootState, batchId: string) => state.records.uploadBatch[batchId]?.fileIds],
  fileIds => new Set(fileIds),
);

/** The queue asks this for every file, so it avoids the summaries, which walk whole batches. */
export const selectIsUploadQueued = (state: RootState, target: UploadTarget) =>
  selectBatchFileIds(state, target.batchId).has(target.fileId) &&
  state.records.logFile[target.fileId] !== undefined &&
  state.records.uploadResult[getUploadId(target)] === undefined;
