import { splitIntoChunks } from '../lib/collections';
import { recordsChanged } from '../redux/recordsSlice';
import type { RootState } from '../redux/store';
import { MAX_KEYS_PER_CALL } from '../storage/recordStorage';
import {
  RECORD_TYPES,
  type RecordChanges,
  type RecordIdLists,
  type RecordType,
} from '../types/records';
import type { AppThunk } from './appDependencies';

const hasEntries = (lists: Record<string, unknown[] | undefined>) =>
  Object.values(lists).some(list => list?.length);

function groupIdsByType(keys: { type: RecordType; id: string }[]): RecordIdLists {
  const idLists: RecordIdLists = {};
  keys.forEach(({ type, id }) => (idLists[type] ??= []).push(id));
  return idLists;
}

/** After a failure part-way, the store must not show records that the next launch will lack. */
const removeRecords =
  (idLists: RecordIdLists): AppThunk =>
  async (dispatch, _getState, { recordStorage }) => {
    const keys = RECORD_TYPES.flatMap(type => (idLists[type] ?? []).map(id => ({ type, id })));
    let removedCount = 0;
    try {
      for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
        await recordStorage.removeRecords(groupIdsByType(chunk));
        removedCount += chunk.length;
      }
    } finally {
      if (removedCount > 0) {
        dispatch(recordsChanged({ remove: groupIdsByType(keys.slice(0, removedCount)) }));
      }
    }
  };

/**
 * The only way to change a record. `getChanges` runs after all earlier writes, so it sees their
 * result, and the store changes only after storage has.
 *
 * AsyncStorage has no transaction that both saves and removes: the saves land first.
 */
export const commitRecordChanges =
  (getChanges: (state: RootState) => RecordChanges): AppThunk =>
  (dispatch, getState, { recordStorage, runRecordWrite }) =>
    runRecordWrite(async () => {
      const { save = {}, remove = {} } = getChanges(getState());
      if (hasEntries(save)) {
        await recordStorage.saveRecords(save);
        dispatch(recordsChanged({ save }));
      }
      await dispatch(removeRecords(remove));
    });
