import { AppError } from '../lib/AppError';
import { groupByKey, splitIntoChunks } from '../lib/collections';
import type { KeyValueStorageModule } from '../types/platformModules';
import {
  RECORD_TYPES,
  recordSchemas,
  type RecordIdLists,
  type RecordLists,
  type RecordType,
  type StoredRecord,
} from '../types/records';

const SCHEMA_VERSION = 1;

/** Older SQLite accepts at most 999 variables in a query, and AsyncStorage does not split them. */
export const MAX_KEYS_PER_CALL = 500;

export type StorageKeysByType = Map<string, string[]>;

export interface LoadedRecords {
  records: RecordLists;
  /** Records that fail validation. They stay in storage. */
  unreadableIds: RecordIdLists;
}

const getStorageKey = (type: RecordType, id: string) => `${type}:${id}`;

function parseRecord(type: RecordType, id: string, text: string): StoredRecord | null {
  try {
    const envelope: { schemaVersion?: unknown; record?: unknown } = JSON.parse(text);
    const record = recordSchemas[type].parse(envelope.record);
    return envelope.schemaVersion === SCHEMA_VERSION && record.id === id ? record : null;
  } catch {
    return null;
  }
}

async function convertStorageError<Result>(call: Promise<Result>, callName: string) {
  try {
    return await call;
  } catch (cause) {
    throw new AppError('storageFailed', `AsyncStorage ${callName} failed`, { cause });
  }
}

/** One AsyncStorage key per record. Callers serialize writes; see `commitRecordChanges`. */
export function createRecordStorage(storage: KeyValueStorageModule) {
  async function loadType(type: RecordType, typeKeys: string[] = []) {
    const prefix = getStorageKey(type, '');
    const records: StoredRecord[] = [];
    const unreadableIds: string[] = [];
    for (const keys of splitIntoChunks(typeKeys, MAX_KEYS_PER_CALL)) {
      const values = await convertStorageError(storage.getMany(keys), 'getMany');
      for (const key of keys) {
        const id = key.slice(prefix.length);
        const record = parseRecord(type, id, values[key] ?? '');
        if (record) {
          records.push(record);
        } else {
          unreadableIds.push(id);
        }
      }
    }
    return { type, records, unreadableIds };
  }

  async function listKeysByType(): Promise<StorageKeysByType> {
    const storageKeys = await convertStorageError(storage.getAllKeys(), 'getAllKeys');
    return groupByKey(storageKeys, key => key.slice(0, key.indexOf(':')));
  }

  return {
    listKeysByType,

    /** Listing thousands of keys is slow, so a caller that loads in stages passes one listing. */
    async loadRecords(
      types: readonly RecordType[],
      listedKeys?: StorageKeysByType,
    ): Promise<LoadedRecords> {
      const keysByType = listedKeys ?? (await listKeysByType());
      const results = await Promise.all(types.map(type => loadType(type, keysByType.get(type))));
      return {
        records: Object.fromEntries(results.map(result => [result.type, result.records])),
        unreadableIds: Object.fromEntries(
          results.map(result => [result.type, result.unreadableIds]),
        ),
      };
    },

    /** Writes in `RECORD_TYPES` order, in one transaction per `MAX_KEYS_PER_CALL` records. */
    async saveRecords(recordLists: RecordLists): Promise<void> {
      const entries = RECORD_TYPES.flatMap(type =>
        (recordLists[type] ?? []).map((record): [string, string] => [
          getStorageKey(type, record.id),
          JSON.stringify({ schemaVersion: SCHEMA_VERSION, record }),
        ]),
      );
      for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
        await convertStorageError(storage.setMany(Object.fromEntries(chunk)), 'setMany');
      }
    },

    async removeRecords(idLists: RecordIdLists): Promise<void> {
      const storageKeys = RECORD_TYPES.flatMap(type =>
        (idLists[type] ?? []).map(id => getStorageKey(type, id)),
      );
      for (const keys of splitIntoChunks(storageKeys, MAX_KEYS_PER_CALL)) {
        await convertStorageError(storage.removeMany(keys), 'removeMany');
      }
    },
  };
}
