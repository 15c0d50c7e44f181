import type { z } from 'zod/v3';
import { deviceRecordSchemas } from './devices';
import { firmwareRecordSchemas } from './firmware';
import { logRecordSchemas } from './logs';
import { settingsRecordSchemas } from './settings';
import { uploadRecordSchemas } from './uploads';
import { videoRecordSchemas } from './videos';

/** Every stored record type. A key of this object is the prefix of its storage keys. */
export const recordSchemas = {
  ...deviceRecordSchemas,
  ...logRecordSchemas,
  ...uploadRecordSchemas,
  ...firmwareRecordSchemas,
  ...videoRecordSchemas,
  ...settingsRecordSchemas,
};

export type RecordType = keyof typeof recordSchemas;

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

export type StoredRecord<Type extends RecordType = RecordType> = z.infer<
  (typeof recordSchemas)[Type]
>;

export type RecordLists = { [Type in RecordType]?: StoredRecord<Type>[] };

export type RecordIdLists = { [Type in RecordType]?: string[] };

export interface RecordChanges {
  save?: RecordLists;
  remove?: RecordIdLists;
}
