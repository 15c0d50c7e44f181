import { recordsChanged } from '../redux/recordsSlice';
import type { RootState } from '../redux/store';
import type { RecordChanges } from '../types/records';
import type { AppThunk } from './appDependencies';

const hasEntries = (lists: Record<string, unknown[] | undefined>) =>
  Object.values(lists).some(list => list?.length);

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
      if (hasEntries(remove)) {
        await recordStorage.removeRecords(remove);
        dispatch(recordsChanged({ remove }));
      }
    });
