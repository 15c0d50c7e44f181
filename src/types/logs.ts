import { z } from 'zod/v3';
import { timestampSchema } from './timestamp';

/** A log as the device lists it. */
export interface RemoteLog {
  name: string;
  type: string;
  sizeBytes: number;
  /** ISO 8601 in UTC, or null if the device had no clock. */
  recordedAt: string | null;
}

export interface LogListing {
  logs: RemoteLog[];
  unreadableCount: number;
}

const logFileSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  remoteName: z.string(),
  logType: z.string(),
  sizeBytes: z.number(),
  recordedAt: timestampSchema.nullable(),
  /** Relative to the documents directory, whose absolute path changes on iOS. */
  localPath: z.string(),
  downloadedAt: timestampSchema,
  uploadState: z.enum(['none', 'queued', 'uploading', 'uploaded', 'failed']),
  uploadRef: z.string().nullable(),
});

/**
 * Keys (see `getLogKey`) of downloaded logs that no LogFile carries, mostly because the user
 * deleted them. They keep those logs from counting as new. A device can have several records.
 */
const downloadedLogKeysSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  logKeys: z.array(z.string()),
});

export type LogFile = z.infer<typeof logFileSchema>;

export const logRecordSchemas = {
  logFile: logFileSchema,
  downloadedLogKeys: downloadedLogKeysSchema,
};
