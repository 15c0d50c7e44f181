import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceFamily } from '../constants/deviceFamilies';
import type { AppErrorCode } from '../lib/AppError';

export type ManifestCheckFailure = 'offline' | 'failed';

export interface PackageDownload {
  phase: 'downloading' | 'validating';
  /** Both count every package that the download covers. */
  transferredBytes: number;
  totalBytes: number;
}

export type DownloadFailure = AppErrorCode | 'offline';

export interface RunningInstall {
  deviceId: string;
  /** Null for a wait that a launch resumed. */
  sentPackage: { id: string; sizeBytes: number } | null;
  targetVersion: string;
  stepNumber: number;
  stepCount: number;
  /** The device had a "Do not fly" before this started, and it stays in view. */
  hasEarlierWarning: boolean;
  phase: 'preparing' | 'uploading' | 'verifying';
}

export interface VerificationWait {
  /** On the clock of `performance.now()`. */
  deadlineMs: number;
  isDeviceSilent: boolean;
}

/** Why nothing was sent. */
export type InstallRefusal =
  | 'differentDevice'
  | 'notConnected'
  | 'packageDamaged'
  | 'packageWithdrawn'
  | 'storageFailed'
  | 'unexpected'
  | 'versionChanged';

/** How an install ended, apart from "Do not fly", which comes from its own record. */
export type InstallNotice =
  | { type: 'refused'; reason: InstallRefusal }
  | { type: 'verified' | 'laterVersion' | 'resultNotSaved'; version: string };

interface FirmwareState {
  isChecking: boolean;
  checkFailure: ManifestCheckFailure | null;
  /** When the vendor last answered a check with an error. */
  checkFailedAt: string | null;
  downloads: Partial<Record<DeviceFamily, PackageDownload | null>>;
  /** By device id. */
  downloadFailures: Record<string, DownloadFailure | null>;
  install: RunningInstall | null;
  /** These two are apart from `install`, so that progress renders only what shows it. */
  uploadedBytes: number;
  wait: VerificationWait | null;
  /** By device id. */
  notices: Record<string, InstallNotice | null>;
}

const initialState: FirmwareState = {
  isChecking: false,
  checkFailure: null,
  checkFailedAt: null,
  downloads: {},
  downloadFailures: {},
  install: null,
  uploadedBytes: 0,
  wait: null,
  notices: {},
};

type DeviceAction<Fields> = PayloadAction<{ deviceId: string } & Fields>;

export const firmwareSlice = createSlice({
  name: 'firmware',
  initialState,
  reducers: {
    manifestCheckStarted(state) {
      state.isChecking = true;
    },
    manifestCheckEnded(
      state,
      action: PayloadAction<{ failure: ManifestCheckFailure | null; endedAt: string }>,
    ) {
      const { failure, endedAt } = action.payload;
      state.isChecking = false;
      state.checkFailure = failure;
      state.checkFailedAt = failure === 'failed' ? endedAt : null;
    },
    packageDownloadChanged(
      state,
      action: PayloadAction<{ family: DeviceFamily; download: PackageDownload | null }>,
    ) {
      state.downloads[action.payload.family] = action.payload.download;
    },
    downloadFailureChanged(state, action: DeviceAction<{ failure: DownloadFailure | null }>) {
      state.downloadFailures[action.payload.deviceId] = action.payload.failure;
    },
    installStarted(state, action: PayloadAction<RunningInstall>) {
      state.install = action.payload;
      state.uploadedBytes = 0;
      state.notices[action.payload.deviceId] = null;
    },
    installPhaseChanged(state, action: PayloadAction<RunningInstall['phase']>) {
      if (state.install) {
        state.install.phase = action.payload;
      }
    },
    installProgressed(state, action: PayloadAction<number>) {
      state.uploadedBytes = action.payload;
    },
    verificationWaitChanged(state, action: PayloadAction<VerificationWait>) {
      state.wait = action.payload;
    },
    installEnded(state) {
      state.install = null;
      state.wait = null;
    },
    installNoticeChanged(state, action: DeviceAction<{ notice: InstallNotice | null }>) {
      state.notices[action.payload.deviceId] = action.payload.notice;
    },
  },
  selectors: {
    selectIsCheckingManifest: state => state.isChecking,
    selectManifestCheckFailure: state => state.checkFailure,
    selectPackageDownload: (state, family: DeviceFamily) => state.downloads[family] ?? null,
    selectDownloadFailure: (state, deviceId: string) => state.downloadFailures[deviceId] ?? null,
    selectRunningInstall: state => state.install,
    selectDeviceInstall: (state, deviceId: string) =>
      state.install?.deviceId === deviceId ? state.install : null,
    selectUploadedBytes: state => state.uploadedBytes,
    selectVerificationWait: state => state.wait,
    selectInstallNotice: (state, deviceId: string) => state.notices[deviceId] ?? null,
  },
});

export const {
  downloadFailureChanged,
  installEnded,
  installNoticeChanged,
  installPhaseChanged,
  installProgressed,
  installStarted,
  manifestCheckEnded,
  manifestCheckStarted,
  packageDownloadChanged,
  verificationWaitChanged,
} = firmwareSlice.actions;

export const {
  selectDeviceInstall,
  selectDownloadFailure,
  selectInstallNotice,
  selectIsCheckingManifest,
  selectManifestCheckFailure,
  selectPackageDownload,
  selectRunningInstall,
  selectUploadedBytes,
  selectVerificationWait,
} = firmwareSlice.selectors;
