import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../lib/collections';
import type { Device, DeviceIdentity } from '../types/devices';
import type { ConnectionStatus } from './connectionSlice';
import type { RootState } from './store';

export type DeviceConnectionStatus = ConnectionStatus | 'differentDevice';

export function matchesIdentity(device: Device, identity: DeviceIdentity | null): boolean {
  return device.serial === identity?.serial && device.family === identity.model;
}

export const selectDevice = (state: RootState, deviceId: string): Device | undefined =>
  state.records.device[deviceId];

export const selectDeviceByIdentity = (state: RootState, identity: DeviceIdentity | null) =>
  Object.values(state.records.device).find(device => matchesIdentity(device, identity));

/** The device that answers comes first, then the most recently connected. */
export const selectDevices = createSelector(
  [(state: RootState) => state.records.device, (state: RootState) => state.connection.identity],
  (devices, identity) =>
    Object.values(devices).sort(
      (left, right) =>
        Number(matchesIdentity(right, identity)) - Number(matchesIdentity(left, identity)) ||
        compareStrings(right.lastConnectedAt ?? '', left.lastConnectedAt ?? '') ||
        compareStrings(left.id, right.id),
    ),
);

export function selectDeviceConnectionStatus(
  state: RootState,
  deviceId: string,
): DeviceConnectionStatus {
  const { status, identity } = state.connection;
  const device = selectDevice(state, deviceId);
  const isSameDevice = device !== undefined && matchesIdentity(device, identity);
  return status === 'connected' && !isSameDevice ? 'differentDevice' : status;
}
