import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { RECORD_TYPES, type RecordIdLists } from '../types/records';
import { recordsChanged } from './recordsSlice';

interface LaunchState {
  /** At `loadingLogs`, Home can render. At `ready`, every record is loaded and files are cleaned up. */
  status: 'loading' | 'loadingLogs' | 'ready' | 'failed';
  /** Records that were in storage at launch but failed validation. */
  unreadableIds: RecordIdLists;
}

const initialState: LaunchState = { status: 'loading', unreadableIds: {} };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<LaunchState['status']>) {
      state.status = action.payload;
    },
    unreadableRecordsFound(state, action: PayloadAction<RecordIdLists>) {
      Object.assign(state.unreadableIds, action.payload);
    },
  },
  extraReducers: builder => {
    // A record that is written or removed is no longer unreadable.
    builder.addCase(recordsChanged, (state, { payload: { save, remove } }) => {
      for (const type of RECORD_TYPES) {
        const unreadableIds = state.unreadableIds[type] ?? [];
        const remainingIds = unreadableIds.filter(
          id => !remove?.[type]?.includes(id) && !save?.[type]?.some(record => record.id === id),
        );
        if (remainingIds.length < unreadableIds.length) {
          state.unreadableIds[type] = remainingIds;
        }
      }
    });
  },
  selectors: {
    selectLaunchStatus: state => state.status,
    selectUnreadableRecordCount: state => Object.values(state.unreadableIds).flat().length,
  },
});

export const { launchStatusChanged, unreadableRecordsFound } = launchSlice.actions;
export const { selectLaunchStatus, selectUnreadableRecordCount } = launchSlice.selectors;
