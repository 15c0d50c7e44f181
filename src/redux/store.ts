import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { PROGRESS_INTERVAL_MS } from '../constants/timeouts';
import { connectionSlice } from './connectionSlice';
import { deviceLogsReducer } from './deviceLogsSlice';
import { firmwareSlice } from './firmwareSlice';
import { launchSlice } from './launchSlice';
import { logDownloadsSlice } from './logDownloadsSlice';
import { networkSlice } from './networkSlice';
import { recordsReducer } from './recordsSlice';
import { transferBatchingMiddleware } from './transferBatching';
import { uploadsSlice } from './uploadsSlice';
import { videosSlice } from './videosSlice';

/** `records` mirrors storage. The other slices are never stored. */
const rootReducer = combineReducers({
  records: recordsReducer,
  connection: connectionSlice.reducer,
  deviceLogs: deviceLogsReducer,
  firmware: firmwareSlice.reducer,
  launch: launchSlice.reducer,
  logDownloads: logDownloadsSlice.reducer,
  network: networkSlice.reducer,
  uploads: uploadsSlice.reducer,
  videos: videosSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export function createAppStore<Dependencies>(dependencies: Dependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(transferBatchingMiddleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: PROGRESS_INTERVAL_MS } }),
  });
}
