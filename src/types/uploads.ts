import { z } from 'zod/v3';
import { timestampSchema } from './timestamp';

const uploadBatchSchema = z.object({
  id: z.string(),
  /** In upload order. A file with no UploadResult is queued. */
  fileIds: z.array(z.string()),
  note: z.string(),
  contact: z.string().nullable(),
  createdAt: timestampSchema,
  state: z.enum(['queued', 'sending', 'done', 'partial', 'failed']),
  /** How often the user submitted the batch: once, plus each resend. */
  attempts: z.number(),
  referenceCode: z.string().nullable(),
});

/**
 * How one file of a batch ended. It is a record of its own, so that finishing a file does not
 * rewrite a batch of thousands, and it keeps the name of a log that is deleted later.
 */
const uploadResultSchema = z.object({
  /** See `getUploadId`. */
  id: z.string(),
  batchId: z.string(),
  fileName: z.string(),
  sizeBytes: z.number(),
  settledAt: timestampSchema,
  /** Null if the file was uploaded. */
  failureCause: z
    .enum(['refused', 'serverError', 'timeout', 'invalidResponse', 'fileMissing', 'unexpected'])
    .nullable(),
});

export type UploadBatch = z.infer<typeof uploadBatchSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type UploadFailureCause = NonNullable<UploadResult['failureCause']>;

/** One file of one batch. */
export interface UploadTarget {
  batchId: string;
  fileId: string;
}

export const getUploadId = ({ batchId, fileId }: UploadTarget) => `${batchId}:${fileId}`;

export const uploadRecordSchemas = {
  uploadBatch: uploadBatchSchema,
  uploadResult: uploadResultSchema,
};
