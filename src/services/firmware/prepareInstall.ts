// The checks and the write that come before the first byte of an install.
import { getErrorCode, isConnectionError } from '../../lib/AppError';
import {
  isStoredPackage,
  selectUpdatePlan,
  type StoredPackage,
} from '../../redux/firmwareSelectors';
import type { InstallRefusal } from '../../redux/firmwareSlice';
import { selectInstallWarning } from '../../redux/firmwareWarningSelectors';
import type { RootState } from '../../redux/store';
import type { Device } from '../../types/devices';
import type { UnverifiedInstall } from '../../types/firmware';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { confirmDeviceIdentity } from '../connection/probeDevice';
import { getStartChanges } from './installRecords';
import { createUpdateRun } from './updateRun';

/** Longer than three probes with their delays. */
const MAX_TARGET_CHECK_AGE_MS = 15_000;

class InstallRefusedError extends Error {
  constructor(
    readonly reason: InstallRefusal,
    message: string,
  ) {
    super(message);
  }
}

export function getRefusalReason(error: unknown): InstallRefusal {
  if (error instanceof InstallRefusedError) {
    return error.reason;
  }
  const errorCode = getErrorCode(error);
  if (errorCode === 'checksumMismatch' || errorCode === 'fileMissing') {
    return 'packageDamaged';
  }
  if (errorCode === 'differentDevice' || errorCode === 'storageFailed') {
    return errorCode;
  }
  return isConnectionError(error) ? 'notConnected' : 'unexpected';
}

/** Throws unless, by the saved manifest, `packageId` is the device's next step and is stored. */
export function getNextStep(state: RootState, deviceId: string, packageId: string) {
  const plan = selectUpdatePlan(state, deviceId);
  if (plan?.nextPackage.id !== packageId) {
    const message = `Next package of device ${deviceId} is ${plan?.nextPackage.id}, expected ${packageId}`;
    throw new InstallRefusedError('packageWithdrawn', message);
  }
  if (!isStoredPackage(plan.nextPackage)) {
    throw new InstallRefusedError('packageDamaged', `Package ${packageId} is not downloaded`);
  }
  return { plan, storedPackage: plan.nextPackage };
}

/** Rejects unless the serial, family and version that answer are those that the user confirmed. */
export const confirmInstallTarget =
  (device: Device): AppThunk =>
  async dispatch => {
    const { firmwareVersion } = await dispatch(confirmDeviceIdentity(device));
    if (firmwareVersion !== device.firmwareVersion) {
      const message = `Device reports ${firmwareVersion}, expected ${device.firmwareVersion}`;
      throw new InstallRefusedError('versionChanged', message);
    }
  };

/** While the app is suspended or waits for a write, the phone can join another device's Wi-Fi. */
function assertRecentTargetCheck(checkTimeMs: number): void {
  // `performance.now()` stops while the phone sleeps.
  const ageMs = Math.abs(Date.now() - checkTimeMs);
  if (ageMs > MAX_TARGET_CHECK_AGE_MS) {
    const message = `Target check is ${ageMs} ms old, expected at most ${MAX_TARGET_CHECK_AGE_MS}`;
    throw new InstallRefusedError('notConnected', message);
  }
}

/** Stores the warning, so that the next launch shows it if the app is killed from here on. */
export const recordInstallStart =
  (
    device: Device,
    { id: packageId, sha256, version }: StoredPackage,
    checkTimeMs: number,
  ): AppThunk =>
  (dispatch, _getState, { platformModules }) =>
    dispatch(
      commitRecordChanges(state => {
        assertRecentTargetCheck(checkTimeMs);
        // Checked here again, after every manifest that was saved during the other checks.
        const { plan } = getNextStep(state, device.id, packageId);
        const install: UnverifiedInstall = {
          id: device.id,
          historyEntryId: platformModules.crypto.randomUUID(),
          family: device.family,
          serial: device.serial,
          fromVersion: device.firmwareVersion,
          targetVersion: version,
          sha256,
          startedAt: new Date().toISOString(),
          finding: { type: 'interrupted' },
          isCleared: false,
        };
        const run = createUpdateRun(device.id, plan, 'installing');
        return getStartChanges(install, run, selectInstallWarning(state, device.id));
      }),
    );
