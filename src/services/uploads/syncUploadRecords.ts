import type { RootState } from '../../redux/store';
import { selectBatchSummaries, type BatchFile } from '../../redux/uploadSelectors';
import type { LogFile } from '../../types/logs';
import { getUploadId, type UploadBatch } from '../../types/uploads';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';

/** For a log in several batches, a queued entry counts first, and then the latest result. */
function isMoreCurrent(file: BatchFile, otherFile: BatchFile): boolean {
  return !file.result || (!!otherFile.result && file.result.settledAt > otherFile.result.settledAt);
}

function getOutdatedLogFiles(state: RootState, files: BatchFile[]): LogFile[] {
  const currentFiles = new Map<string, BatchFile>();
  for (const file of files) {
    const otherFile = currentFiles.get(file.fileId);
    if (!otherFile || isMoreCurrent(file, otherFile)) {
      currentFiles.set(file.fileId, file);
    }
  }
  return Object.values(state.records.logFile).flatMap(logFile => {
    const fileState = currentFiles.get(logFile.id)?.state;
    const isActive = fileState === 'queued' && state.uploads.activeUpload?.fileId === logFile.id;
    const stateOutsideBatches = logFile.uploadRef ? 'uploaded' : 'none';
    const uploadState = isActive ? 'uploading' : (fileState ?? stateOutsideBatches);
    return uploadState === logFile.uploadState ? [] : { ...logFile, uploadState };
  });
}

function getOutdatedBatches(state: RootState): UploadBatch[] {
  return selectBatchSummaries(state).flatMap(({ batch, files, state: batchState }) =>
    batchState === batch.state && files.length === batch.fileIds.length
      ? []
      : { ...batch, state: batchState, fileIds: files.map(file => file.fileId) },
  );
}

/**
 * A batch's `fileIds` and its results are the source of truth. This brings `LogFile.uploadState`
 * and `UploadBatch.state` in line with them, and removes empty batches and unused results.
 * It can be interrupted and repeated, so a change to thousands of logs needs no transaction.
 */
export const syncUploadRecords = (): AppThunk =>
  commitRecordChanges(state => {
    const files = selectBatchSummaries(state).flatMap(summary => summary.files);
    const usedBatchIds = new Set(files.map(file => file.batchId));
    const usedResultIds = new Set(files.map(getUploadId));
    const unreadableBatchIds = new Set(state.launch.unreadableIds.uploadBatch);
    return {
      save: { logFile: getOutdatedLogFiles(state, files), uploadBatch: getOutdatedBatches(state) },
      remove: {
        uploadBatch: Object.keys(state.records.uploadBatch).filter(id => !usedBatchIds.has(id)),
        uploadResult: Object.values(state.records.uploadResult)
          .filter(({ id, batchId }) => !usedResultIds.has(id) && !unreadableBatchIds.has(batchId))
          .map(result => result.id),
      },
    };
  });
