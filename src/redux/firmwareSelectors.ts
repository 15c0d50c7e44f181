import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../lib/collections';
import { findUpdatePath } from '../lib/updatePath';
import {
  MANIFEST_ID,
  type FirmwarePackage,
  type InstallHistoryEntry,
  type UpdateRun,
} from '../types/firmware';
import { selectDevice } from './deviceSelectors';
import { selectDeviceInstall, selectPackageDownload } from './firmwareSlice';
import { selectInstallWarning } from './firmwareWarningSelectors';
import type { RootState } from './store';

export type StoredPackage = FirmwarePackage & { localPath: string };

export interface UpdatePlan {
  /** The steps of this update that the device has behind it. */
  completedVersions: string[];
  nextPackage: FirmwarePackage;
  /** `nextPackage` and the packages after it. */
  packages: FirmwarePackage[];
  missingPackages: FirmwarePackage[];
  latestVersion: string;
  stepNumber: number;
  stepCount: number;
}

export type UpdateStatus =
  | 'installing'
  | 'unverified'
  | 'downloading'
  | 'available'
  | 'downloaded'
  | 'checkFailed'
  | 'notChecked'
  | 'noPath'
  | 'upToDate';

export const isStoredPackage = (entry: FirmwarePackage): entry is StoredPackage =>
  entry.localPath !== null && entry.validated;

const selectPackageTable = (state: RootState) => state.records.firmwarePackage;

export const selectManifest = (state: RootState) => state.records.firmwareManifest[MANIFEST_ID];

export const selectUpdateRun = (state: RootState, deviceId: string): UpdateRun | undefined =>
  state.records.updateRun[deviceId];

/** Null without a complete manifest: one unreadable package could change the update path. */
export const selectListedPackages = createSelector(
  [selectManifest, selectPackageTable],
  (manifest, packageTable) => {
    const packages = manifest?.packageIds.flatMap(id => packageTable[id] ?? []) ?? [];
    return packages.length === manifest?.packageIds.length ? packages : null;
  },
);

export const selectManifestCheckedAt = (state: RootState) =>
  (selectListedPackages(state) && selectManifest(state)?.checkedAt) ?? null;

/** See `findUpdatePath`. Also null without a manifest. */
const selectUpdatePath = createSelector(
  [
    selectListedPackages,
    (state: RootState, deviceId: string) => selectDevice(state, deviceId)?.family,
    (state: RootState, deviceId: string) => selectDevice(state, deviceId)?.firmwareVersion,
  ],
  (packages, family, version) =>
    packages && family && version ? findUpdatePath(packages, family, version) : null,
);

/** Null if there is nothing to install. The stored run only numbers the steps. */
export const selectUpdatePlan = createSelector(
  [
    selectUpdatePath,
    selectUpdateRun,
    (state: RootState, deviceId: string) => selectDevice(state, deviceId)?.firmwareVersion,
  ],
  (packages, run, currentVersion): UpdatePlan | null => {
    const nextPackage = packages?.[0];
    const latestVersion = packages?.at(-1)?.version;
    if (!packages || !nextPackage || !latestVersion) {
      return null;
    }
    const isRunUnfinished =
      run &&
      run.currentStep < run.steps.length &&
      run.steps[run.currentStep - 1] === currentVersion;
    const completedVersions = isRunUnfinished ? run.steps.slice(0, run.currentStep) : [];
    return {
      completedVersions,
      nextPackage,
      packages,
      missingPackages: packages.filter(entry => !isStoredPackage(entry)),
      latestVersion,
      stepNumber: completedVersions.length + 1,
      stepCount: completedVersions.length + packages.length,
    };
  },
);

export function selectUpdateStatus(state: RootState, deviceId: string): UpdateStatus {
  // A wait that the launch resumed counts as unverified.
  if (selectDeviceInstall(state, deviceId)?.sentPackage) {
    return 'installing';
  }
  if (selectInstallWarning(state, deviceId)) {
    return 'unverified';
  }
  const plan = selectUpdatePlan(state, deviceId);
  if (plan?.missingPackages.length === 0) {
    return 'downloaded';
  }
  if (plan) {
    return selectPackageDownload(state, plan.nextPackage.family) ? 'downloading' : 'available';
  }
  if (state.firmware.checkFailure) {
    return 'checkFailed';
  }
  if (!selectListedPackages(state)) {
    return 'notChecked';
  }
  return selectUpdatePath(state, deviceId) ? 'upToDate' : 'noPath';
}

export const selectIsInstalling = (state: RootState): boolean => state.firmware.install !== null;

/** Also true while an install is being prepared, just before its record is written. */
export const selectHasUnverifiedInstall = (state: RootState, deviceId: string): boolean =>
  Boolean(selectInstallWarning(state, deviceId) ?? selectDeviceInstall(state, deviceId));

export const selectHasUpdateBadge = (state: RootState, deviceId: string): boolean =>
  selectHasUnverifiedInstall(state, deviceId) || selectUpdatePlan(state, deviceId) !== null;

export const selectStoredPackages = createSelector([selectPackageTable], packageTable =>
  Object.values(packageTable).filter(isStoredPackage),
);

/** Downloaded packages that no saved device needs. Without a manifest, any may be needed. */
export const selectUnneededPackages = createSelector(
  [
    selectStoredPackages,
    selectListedPackages,
    (state: RootState) => state.records.device,
    (state: RootState) => state.firmware.install?.sentPackage?.id,
  ],
  (storedPackages, listedPackages, devices, installPackageId) => {
    if (!listedPackages) {
      return [];
    }
    const neededPackages = Object.values(devices).flatMap(
      device => findUpdatePath(listedPackages, device.family, device.firmwareVersion) ?? [],
    );
    return storedPackages.filter(
      entry => entry.id !== installPackageId && !neededPackages.includes(entry),
    );
  },
);

/** Newest first. */
export const selectInstallHistory = createSelector(
  [
    (state: RootState) => state.records.installHistoryEntry,
    (_state: RootState, deviceId: string) => deviceId,
  ],
  (entries, deviceId): InstallHistoryEntry[] =>
    Object.values(entries)
      .filter(entry => entry.deviceId === deviceId)
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);
