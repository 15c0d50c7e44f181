import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  RECORD_TYPES,
  type RecordChanges,
  type RecordType,
  type StoredRecord,
} from '../types/records';

export type RecordTable<Type extends RecordType> = Readonly<Record<string, StoredRecord<Type>>>;

/** The stored records by type and id. Only `commitRecordChanges` and the loader change them. */
export type RecordsState = { [Type in RecordType]: RecordTable<Type> };

export const recordsChanged = createAction<RecordChanges>('records/changed');

const initialState = Object.fromEntries(RECORD_TYPES.map(type => [type, {}])) as RecordsState;

function applyChanges(state: RecordsState, type: RecordType, changes: RecordChanges) {
  const savedRecords = changes.save?.[type] ?? [];
  const removedIds = changes.remove?.[type] ?? [];
  if (savedRecords.length === 0 && removedIds.length === 0) {
    return state[type];
  }
  // On a table of thousands of keys, this loop is faster than a spread.
  const table: Record<string, StoredRecord | undefined> = {};
  Object.keys(state[type]).forEach(id => (table[id] = state[type][id]));
  savedRecords.forEach(record => (table[record.id] = record));
  removedIds.forEach(id => delete table[id]);
  return table;
}

// A plain reducer: Immer would draft and freeze each of 10,000 logs.
export const recordsReducer: Reducer<RecordsState> = (state = initialState, action) =>
  recordsChanged.match(action)
    ? (Object.fromEntries(
        RECORD_TYPES.map(type => [type, applyChanges(state, type, action.payload)]),
      ) as RecordsState)
    : state;
