import { INSTALL_IDLE_TIMEOUT_MS } from '../../constants/firmware';
import { AppError } from '../../lib/AppError';
import { selectDevice } from '../../redux/deviceSelectors';
import { selectIsInstalling, type StoredPackage } from '../../redux/firmwareSelectors';
import {
  installNoticeChanged,
  installPhaseChanged,
  installProgressed,
  selectInstallNotice,
  type InstallRefusal,
  type RunningInstall,
} from '../../redux/firmwareSlice';
import { selectInstallWarning } from '../../redux/firmwareWarningSelectors';
import { selectIsOffline } from '../../redux/networkSlice';
import type { Device } from '../../types/devices';
import type { AppThunk } from '../appDependencies';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { createProgressReporter } from '../runtime/progressReporter';
import { deletePackageFiles } from './deletePackageFiles';
import { downloadPackages } from './downloadPackages';
import {
  confirmInstallTarget,
  getNextStep,
  getRefusalReason,
  recordInstallStart,
} from './prepareInstall';
import { runExclusiveInstall } from './runExclusiveInstall';
import { validatePackageFile } from './validatePackageFile';
import { verifyInstall } from './verifyInstall';

const isClientError = (error: unknown) =>
  error instanceof AppError && Math.floor((error.statusCode ?? 0) / 100) === 4;

const uploadPackage =
  ({ localPath, sizeBytes }: StoredPackage): AppThunk =>
  async (dispatch, _getState, { deviceClient, fileStorage, runWithTimeout }) => {
    dispatch(installPhaseChanged('uploading'));
    const reportProgress = createProgressReporter(sizeBytes, progress =>
      dispatch(installProgressed(progress.transferredBytes)),
    );
    await runWithTimeout({ timeoutMs: INSTALL_IDLE_TIMEOUT_MS }, (signal, restartTimer) =>
      deviceClient.installFirmware(fileStorage.getAbsolutePath(localPath), {
        signal,
        onProgress: transferredBytes => {
          restartTimer();
          reportProgress(transferredBytes);
        },
      }),
    );
    dispatch(installProgressed(sizeBytes));
  };

/** Rejects only if nothing was sent and no warning was stored. The caller holds the device queue. */
const sendAndVerify =
  (device: Device, storedPackage: StoredPackage): AppThunk =>
  async (dispatch, _getState, { fileStorage, wifiBinding }) => {
    // Hashing takes longest, so it comes before the read that the upload must follow closely.
    await validatePackageFile(fileStorage, storedPackage.localPath, storedPackage);

    let hasStarted = false;
    let wasDeclined = false;
    try {
      await wifiBinding.runBound(async () => {
        const checkTimeMs = Date.now();
        await dispatch(confirmInstallTarget(device));
        await dispatch(recordInstallStart(device, storedPackage, checkTimeMs));
        hasStarted = true;
        await dispatch(uploadPackage(storedPackage));
      });
    } catch (error) {
      if (!hasStarted) {
        throw error;
      }
      // Only a 4xx shows that the device is idle. After any other error it may be installing.
      wasDeclined = isClientError(error);
    }
    await dispatch(verifyInstall(device, storedPackage.version, wasDeclined ? 'readOnce' : 'poll'));
  };

const handleRefusal =
  (deviceId: string, packageId: string, reason: InstallRefusal): AppThunk =>
  async (dispatch, getState, { platformModules }) => {
    if (reason === 'versionChanged' && selectInstallNotice(getState(), deviceId)) {
      // The read before a retry has verified the earlier attempt.
      return;
    }
    dispatch(installNoticeChanged({ deviceId, notice: { type: 'refused', reason } }));
    platformModules.haptics.trigger('notificationError');
    if (reason !== 'packageDamaged') {
      return;
    }
    // If this write fails, the next attempt finds the damage again and sends nothing either.
    await dispatch(
      deletePackageFiles(state =>
        Object.values(state.records.firmwarePackage).filter(entry => entry.id === packageId),
      ),
    ).catch(() => {});
    if (!selectIsOffline(getState())) {
      await dispatch(downloadPackages(deviceId));
    }
  };

/**
 * Sends the package that the user confirmed, once, and verifies the result. It does nothing while
 * another install runs. The outcome goes to the store.
 */
export const installFirmwareStep =
  (deviceId: string, packageId: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(waitUntilLaunched());
    const state = getState();
    const device = selectDevice(state, deviceId);
    if (!device || selectIsInstalling(state)) {
      return;
    }
    try {
      const { plan, storedPackage } = getNextStep(state, deviceId, packageId);
      const install: RunningInstall = {
        deviceId,
        sentPackage: storedPackage,
        targetVersion: storedPackage.version,
        stepNumber: plan.stepNumber,
        stepCount: plan.stepCount,
        hasEarlierWarning: selectInstallWarning(state, deviceId) !== undefined,
        phase: 'preparing',
      };
      await dispatch(
        runExclusiveInstall(install, () => dispatch(sendAndVerify(device, storedPackage))),
      );
    } catch (error) {
      await dispatch(handleRefusal(deviceId, packageId, getRefusalReason(error)));
    }
  };
