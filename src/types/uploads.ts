import { z } from 'zod/v3';

const uploadBatchSchema = z.object({
  id: z.string(),
  fileIds: z.array(z.string()),
  note: z.string(),
  contact: z.string().nullable(),
  createdAt: z.string().datetime(),
  state: z.enum(['queued', 'sending', 'done', 'partial', 'failed']),
  attempts: z.number(),
});

export type UploadBatch = z.infer<typeof uploadBatchSchema>;

export const uploadRecordSchemas = { uploadBatch: uploadBatchSchema };
