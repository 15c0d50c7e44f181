import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../lib/AppError';
import type { LogListing } from '../types/logs';

export interface DeviceLogsState {
  /** The last listing that was read. It stays while a refresh runs or fails. */
  listing: LogListing | null;
  isLoading: boolean;
  errorCode: AppErrorCode | null;
}

export const INITIAL_DEVICE_LOGS: DeviceLogsState = {
  listing: null,
  isLoading: false,
  errorCode: null,
};

export const deviceLogsChanged = createAction<{ deviceId: string } & Partial<DeviceLogsState>>(
  'deviceLogs/changed',
);

// A plain reducer: Immer would freeze each of 20,000 listed logs.
export const deviceLogsReducer: Reducer<Record<string, DeviceLogsState>> = (state = {}, action) => {
  if (!deviceLogsChanged.match(action)) {
    return state;
  }
  const { deviceId, ...changes } = action.payload;
  return { ...state, [deviceId]: { ...(state[deviceId] ?? INITIAL_DEVICE_LOGS), ...changes } };
};
