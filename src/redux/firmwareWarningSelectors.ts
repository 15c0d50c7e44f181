import { createSelector } from '@reduxjs/toolkit';
import type { Device } from '../types/devices';
import type { UnverifiedInstall } from '../types/firmware';
import { matchesIdentity } from './deviceSelectors';
import type { RootState } from './store';

export interface InstallWarning {
  /** The id of the UnverifiedInstall record. */
  id: string;
  /** Null if that record is unreadable. */
  record: UnverifiedInstall | null;
  /** Undefined if the Device record is unreadable. */
  device: Device | undefined;
}

/** One for each install that is not verified, including one that is still running. */
export const selectInstallWarnings = createSelector(
  [
    (state: RootState) => state.records.unverifiedInstall,
    (state: RootState) => state.launch.unreadableIds.unverifiedInstall,
    (state: RootState) => state.records.device,
  ],
  (records, unreadableIds = [], devices): InstallWarning[] => {
    // A device whose record is unreadable gets a new id when it connects again.
    const findDevice = ({ id, family, serial, fromVersion }: UnverifiedInstall) =>
      devices[id] ??
      Object.values(devices).find(device =>
        matchesIdentity(device, { model: family, serial, firmwareVersion: fromVersion }),
      );
    return [
      ...Object.values(records)
        .filter(record => !record.isCleared)
        .map(record => ({ id: record.id, record, device: findDevice(record) })),
      ...unreadableIds.map(id => ({ id, record: null, device: devices[id] })),
    ];
  },
);

export const selectInstallWarning = (state: RootState, deviceId: string) =>
  selectInstallWarnings(state).find(warning => warning.device?.id === deviceId);

/** The warnings that show as "Do not fly". A first attempt that is still running has not failed. */
export const selectDoNotFlyWarnings = createSelector(
  [selectInstallWarnings, (state: RootState) => state.firmware.install],
  (warnings, install) =>
    warnings.filter(warning => warning.id !== install?.deviceId || install.hasEarlierWarning),
);
