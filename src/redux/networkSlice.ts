import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NetworkState } from '../types/platformModules';

const initialState: NetworkState = { type: 'unknown', isInternetReachable: null };

/** What NetInfo reports. It is a hint: only a real request shows what can be reached. */
export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    networkChanged: (_state, action: PayloadAction<NetworkState>) => action.payload,
  },
  selectors: {
    selectIsOffline: state => state.isInternetReachable === false,
    selectNetworkType: state => state.type,
  },
});

export const { networkChanged } = networkSlice.actions;
export const { selectIsOffline, selectNetworkType } = networkSlice.selectors;
