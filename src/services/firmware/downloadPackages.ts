import type { DeviceFamily } from '../../constants/deviceFamilies';
import { TRANSFER_IDLE_TIMEOUT_MS } from '../../constants/timeouts';
import { getErrorCode, isConnectionError } from '../../lib/AppError';
import { sumSizeBytes } from '../../lib/collections';
import { selectDevice } from '../../redux/deviceSelectors';
import { selectUpdatePlan } from '../../redux/firmwareSelectors';
import {
  downloadFailureChanged,
  packageDownloadChanged,
  type PackageDownload,
} from '../../redux/firmwareSlice';
import { selectIsOffline } from '../../redux/networkSlice';
import { getLocalPath } from '../../storage/fileStorage';
import type { Device } from '../../types/devices';
import type { FirmwarePackage } from '../../types/firmware';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { createProgressReporter } from '../runtime/progressReporter';
import { runVendorRequest } from '../runtime/runVendorRequest';
import { checkManifest } from './checkManifest';
import { saveDownloadState } from './updateRun';
import { validatePackageFile } from './validatePackageFile';

/** The devices of a family share its packages, so a family has one download at a time. */
const getTaskName = (family: DeviceFamily) => `downloadPackages:${family}`;

const transferPackage =
  (
    { sizeBytes, url }: FirmwarePackage,
    localPath: string,
    cancelSignal: AbortSignal,
    onProgress: (transferredBytes: number) => void,
  ): AppThunk =>
  async (_dispatch, _getState, { fileStorage, runWithTimeout, updateManifest, wifiBinding }) => {
    const reportProgress = createProgressReporter(sizeBytes, progress =>
      onProgress(progress.transferredBytes),
    );
    await runVendorRequest(wifiBinding, () =>
      runWithTimeout(
        { timeoutMs: TRANSFER_IDLE_TIMEOUT_MS, signal: cancelSignal },
        (signal, restartTimer) =>
          updateManifest.downloadPackage(url, fileStorage.getAbsolutePath(localPath), {
            signal,
            onProgress: transferredBytes => {
              restartTimer();
              reportProgress(transferredBytes);
            },
          }),
      ),
    );
  };

/** Moves a validated file into place, and only then records it. */
const storePackageFile =
  (packageId: string, temporaryPath: string): AppThunk =>
  async (dispatch, getState, { fileStorage }) => {
    const localPath = getLocalPath('firmware', packageId);
    const download = { localPath, validated: true, downloadedAt: new Date().toISOString() };
    // A file whose deletion failed would make the move fail on iOS.
    await fileStorage.discardFile(localPath);
    await fileStorage.moveFile(temporaryPath, localPath);
    try {
      await dispatch(
        commitRecordChanges(state => {
          const record = state.records.firmwarePackage[packageId];
          return { save: { firmwarePackage: record ? [{ ...record, ...download }] : [] } };
        }),
      );
    } finally {
      // The write failed, or a check withdrew the package during the download.
      if (!getState().records.firmwarePackage[packageId]?.localPath) {
        await fileStorage.discardFile(localPath);
      }
    }
  };

/** Reads the plan again after each package, since a check can change it meanwhile. */
const downloadMissingPackages =
  ({ id: deviceId, family }: Device, signal: AbortSignal): AppThunk =>
  async (dispatch, getState, { fileStorage }) => {
    const getMissingPackages = () => selectUpdatePlan(getState(), deviceId)?.missingPackages ?? [];
    let completedBytes = 0;

    for (let [next] = getMissingPackages(); next; [next] = getMissingPackages()) {
      const totalBytes = completedBytes + sumSizeBytes(getMissingPackages());
      const reportPhase = (phase: PackageDownload['phase'], packageBytes: number) => {
        const download = { phase, transferredBytes: completedBytes + packageBytes, totalBytes };
        dispatch(packageDownloadChanged({ family, download }));
      };
      reportPhase('downloading', 0);
      await fileStorage.assertFreeSpace(next.sizeBytes);
      await dispatch(saveDownloadState(deviceId, 'downloading'));

      const temporaryPath = fileStorage.createTemporaryPath();
      try {
        await dispatch(
          transferPackage(next, temporaryPath, signal, bytes => reportPhase('downloading', bytes)),
        );
        reportPhase('validating', next.sizeBytes);
        await dispatch(saveDownloadState(deviceId, 'validating'));
        await validatePackageFile(fileStorage, temporaryPath, next);
        await dispatch(storePackageFile(next.id, temporaryPath));
      } catch (error) {
        await fileStorage.discardFile(temporaryPath);
        throw error;
      }
      completedBytes += next.sizeBytes;
    }
  };

const recordDownloadFailure =
  (deviceId: string, error: unknown): AppThunk =>
  async (dispatch, getState, { platformModules }) => {
    const errorCode = getErrorCode(error);
    if (errorCode === 'aborted') {
      await dispatch(saveDownloadState(deviceId, 'idle'));
      return;
    }
    await dispatch(saveDownloadState(deviceId, 'failed', errorCode));
    const failure = isConnectionError(error) && selectIsOffline(getState()) ? 'offline' : errorCode;
    dispatch(downloadFailureChanged({ deviceId, failure }));
    platformModules.haptics.trigger('notificationError');
    if (errorCode === 'checksumMismatch' || errorCode === 'httpStatus') {
      // If the vendor replaced the package, Retry succeeds only with the new manifest.
      void dispatch(checkManifest());
    }
  };

/** Downloads and validates every package of the device's path. The outcome goes to the store. */
export const downloadPackages =
  (deviceId: string): AppThunk =>
  async (dispatch, getState, { platformModules, runAwake, tasks }) => {
    await dispatch(waitUntilLaunched());
    const device = selectDevice(getState(), deviceId);
    if (!device) {
      return;
    }
    await tasks.runOnce(getTaskName(device.family), async signal => {
      dispatch(downloadFailureChanged({ deviceId, failure: null }));
      try {
        await runAwake(() => dispatch(downloadMissingPackages(device, signal)));
        await dispatch(saveDownloadState(deviceId, 'ready'));
        platformModules.haptics.trigger('notificationSuccess');
      } catch (error) {
        await dispatch(recordDownloadFailure(deviceId, error));
      }
      dispatch(packageDownloadChanged({ family: device.family, download: null }));
    });
  };

/** Resolves when the download has ended. Packages that finished stay on the phone. */
export const cancelPackageDownload =
  (family: DeviceFamily): AppThunk =>
  (_dispatch, _getState, { tasks }) =>
    tasks.abortTask(getTaskName(family));
