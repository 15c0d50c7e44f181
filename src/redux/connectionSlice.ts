import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_FAILED_PROBE_COUNT } from '../constants/timeouts';
import type { DeviceIdentity } from '../types/devices';

export type ConnectionStatus = 'unknown' | 'probing' | 'connected' | 'unreachable';

/** The state of the device address. Every device has that address, so there is one connection. */
interface ConnectionState {
  status: ConnectionStatus;
  /** The device that answers, while `status` is connected. */
  identity: DeviceIdentity | null;
  failedProbeCount: number;
  lastCheckedAt: string | null;
}

const initialState: ConnectionState = {
  status: 'unknown',
  identity: null,
  failedProbeCount: 0,
  lastCheckedAt: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    probingStarted(state) {
      if (state.status !== 'connected') {
        state.status = 'probing';
        state.failedProbeCount = 0;
      }
    },
    probeSucceeded(state, action: PayloadAction<{ identity: DeviceIdentity; checkedAt: string }>) {
      const { identity, checkedAt } = action.payload;
      state.status = 'connected';
      // Assigning field by field keeps the reference when the identity is unchanged.
      state.identity = Object.assign(state.identity ?? {}, identity);
      state.failedProbeCount = 0;
      state.lastCheckedAt = checkedAt;
    },
    probeFailed(state, action: PayloadAction<{ checkedAt: string }>) {
      state.failedProbeCount += 1;
      state.lastCheckedAt = action.payload.checkedAt;
      if (state.failedProbeCount >= MAX_FAILED_PROBE_COUNT) {
        state.status = 'unreachable';
        state.identity = null;
      }
    },
  },
  selectors: {
    selectConnectedIdentity: state => state.identity,
    selectLastCheckedAt: state => state.lastCheckedAt,
  },
});

export const { probeFailed, probeSucceeded, probingStarted } = connectionSlice.actions;
export const { selectConnectedIdentity, selectLastCheckedAt } = connectionSlice.selectors;
