import { MAX_NOTE_LENGTH, MAX_UPLOAD_SIZE_BYTES } from '../../constants/limits';
import { AppError } from '../../lib/AppError';
import { selectLogFile } from '../../redux/logSelectors';
import { selectQueuedFileIds } from '../../redux/uploadSelectors';
import type { LogFile } from '../../types/logs';
import type { UploadBatch } from '../../types/uploads';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { updateSettings } from '../updateSettings';
import { applyQueueChange } from './uploadLifecycle';

/** This many ids take 0.8 MB, and Android cannot read back a record of over 2 MB. */
export const MAX_BATCH_FILE_COUNT = 20_000;

export type ExclusionReason = 'tooLarge' | 'alreadyQueued';

/** Why a new batch leaves `logFile` out, or null if it can be sent. */
export function getExclusionReason(
  logFile: LogFile,
  queuedFileIds: ReadonlySet<string>,
): ExclusionReason | null {
  if (logFile.sizeBytes > MAX_UPLOAD_SIZE_BYTES) {
    return 'tooLarge';
  }
  return queuedFileIds.has(logFile.id) ? 'alreadyQueued' : null;
}

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new AppError('limitExceeded', `${name} is ${value}, expected at most ${limit}`, {
      limit,
    });
  }
}

export interface SupportRequest {
  logFileIds: string[];
  note: string;
  contact: string;
}

/** Queues a batch and starts the queue. Resolves to its id, or to null if no log can be sent. */
export const sendToSupport =
  ({ logFileIds, note, contact }: SupportRequest): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { platformModules }) => {
    assertWithinLimit('note.length', note.length, MAX_NOTE_LENGTH);
    assertWithinLimit('logFileIds.length', logFileIds.length, MAX_BATCH_FILE_COUNT);
    await dispatch(waitUntilLaunched());
    const batchId = platformModules.crypto.randomUUID();
    const supportContact = contact.trim();

    // This one record queues every file, so an interruption cannot leave half a batch.
    await dispatch(
      commitRecordChanges(state => {
        const queuedFileIds = selectQueuedFileIds(state);
        const fileIds = [...new Set(logFileIds)].filter(id => {
          const logFile = selectLogFile(state, id);
          return logFile && !getExclusionReason(logFile, queuedFileIds);
        });
        const batch: UploadBatch = {
          id: batchId,
          fileIds,
          note,
          contact: supportContact || null,
          createdAt: new Date().toISOString(),
          state: 'queued',
          attempts: 1,
          referenceCode: null,
        };
        return fileIds.length > 0 ? { save: { uploadBatch: [batch] } } : {};
      }),
    );
    if (!getState().records.uploadBatch[batchId]) {
      return null;
    }
    // The batch is queued either way. Without this write, the contact is only not remembered.
    await Promise.allSettled([dispatch(updateSettings({ supportContact }))]);
    await dispatch(applyQueueChange());
    return batchId;
  };
