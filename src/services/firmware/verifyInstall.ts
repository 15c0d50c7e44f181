import { VERIFY_POLL_INTERVAL_MS, VERIFY_TIMEOUT_MS } from '../../constants/firmware';
import { PROBE_TIMEOUT_MS } from '../../constants/timeouts';
import { hasReachedVersion } from '../../lib/firmwareVersion';
import {
  installNoticeChanged,
  installPhaseChanged,
  verificationWaitChanged,
} from '../../redux/firmwareSlice';
import { selectInstallWarning } from '../../redux/firmwareWarningSelectors';
import type { Device } from '../../types/devices';
import type { InstallFinding } from '../../types/firmware';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { recordDeviceIdentity, recordFailedProbe } from '../connection/probeDevice';
import { waitForDuration } from '../runtime/timeouts';
import { recordInstallFailure, resolveUnverifiedInstall } from './resolveUnverifiedInstall';
import { changeRunState } from './updateRun';

type Reading = InstallFinding | { type: 'reached'; version: string };

/** Never rejects. A read that reaches the target also ends the warning, as any probe would. */
const readVersion =
  (device: Device, targetVersion: string): AppThunk<Promise<Reading>> =>
  async (dispatch, _getState, { deviceClient, runWithTimeout, wifiBinding }) => {
    const report = await wifiBinding
      .runBound(() =>
        runWithTimeout({ timeoutMs: PROBE_TIMEOUT_MS }, signal =>
          deviceClient.readFirmwareVersion({ signal }),
        ),
      )
      .catch(() => null);
    if (report?.serial !== device.serial) {
      dispatch(recordFailedProbe());
      return report ? { type: 'otherDevice', serial: report.serial } : { type: 'noAnswer' };
    }
    await dispatch(recordDeviceIdentity({ ...report, model: device.family }));
    const version = report.firmwareVersion;
    const hasReachedTarget = hasReachedVersion(device.family, version, targetVersion);
    return { type: hasReachedTarget ? 'reached' : 'otherVersion', version };
  };

/**
 * Resolves to the reading that reaches the target, or else to the first that starts after the
 * deadline: timers stop in the background, so an earlier one can be stale.
 */
const pollVersion =
  (device: Device, targetVersion: string): AppThunk<Promise<Reading>> =>
  async dispatch => {
    let deadlineMs = performance.now() + VERIFY_TIMEOUT_MS;
    let hasBeenSilent = false;
    dispatch(verificationWaitChanged({ deadlineMs, isDeviceSilent: false }));

    for (;;) {
      const readTimeMs = performance.now();
      const reading = await dispatch(readVersion(device, targetVersion));
      const isDeviceSilent = reading.type === 'noAnswer' || reading.type === 'otherDevice';
      if (isDeviceSilent && !hasBeenSilent) {
        hasBeenSilent = true;
        deadlineMs = readTimeMs + VERIFY_TIMEOUT_MS;
      }
      if (reading.type === 'reached' || readTimeMs >= deadlineMs) {
        return reading;
      }
      dispatch(verificationWaitChanged({ deadlineMs, isDeviceSilent }));
      const nextReadTimeMs = Math.min(readTimeMs + VERIFY_POLL_INTERVAL_MS, deadlineMs);
      await waitForDuration(Math.max(nextReadTimeMs - performance.now(), 0));
    }
  };

/**
 * Decides an install by the version that `device` reports. The caller holds the device queue.
 * Never rejects: if a write fails, the stored warning stays and a later probe decides.
 */
export const verifyInstall =
  (device: Device, targetVersion: string, mode: 'poll' | 'readOnce'): AppThunk =>
  async (dispatch, getState, { platformModules }) => {
    dispatch(installPhaseChanged('verifying'));
    await dispatch(
      commitRecordChanges(state => ({
        save: { updateRun: changeRunState(state, device.id, 'verifying') },
      })),
    ).catch(() => {});

    const readResult = mode === 'poll' ? pollVersion : readVersion;
    const reading = await dispatch(readResult(device, targetVersion));
    if (reading.type !== 'reached') {
      await dispatch(recordInstallFailure(device.id, reading)).catch(() => {});
      platformModules.haptics.trigger('notificationError');
      return;
    }

    // This writes only if the write that the read caused has failed.
    await dispatch(resolveUnverifiedInstall(device.id, reading.version)).catch(() => {});
    if (selectInstallWarning(getState(), device.id)) {
      const notice = { type: 'resultNotSaved', version: reading.version } as const;
      dispatch(installNoticeChanged({ deviceId: device.id, notice }));
    }
  };
