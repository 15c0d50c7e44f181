import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../lib/AppError';
import type { CatalogSnapshot } from '../types/videos';

interface VideosState {
  /** The last catalog that was fetched since launch. It shows even if it could not be stored. */
  fetchedCatalog: CatalogSnapshot | null;
  isRefreshing: boolean;
  /** Why the last refresh failed. It stays while the next one runs. */
  errorCode: AppErrorCode | null;
}

const initialState: VideosState = { fetchedCatalog: null, isRefreshing: false, errorCode: null };

export const videosSlice = createSlice({
  name: 'videos',
  initialState,
  reducers: {
    catalogRefreshStarted(state) {
      state.isRefreshing = true;
    },
    catalogRefreshSucceeded: (_state, action: PayloadAction<CatalogSnapshot>) => ({
      ...initialState,
      fetchedCatalog: action.payload,
    }),
    catalogRefreshFailed(state, action: PayloadAction<AppErrorCode>) {
      state.isRefreshing = false;
      state.errorCode = action.payload;
    },
  },
});

export const { catalogRefreshFailed, catalogRefreshStarted, catalogRefreshSucceeded } =
  videosSlice.actions;
