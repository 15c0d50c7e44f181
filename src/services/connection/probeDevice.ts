import {
  MAX_FAILED_PROBE_COUNT,
  PROBE_INTERVAL_MS,
  PROBE_RETRY_DELAY_MS,
  PROBE_TIMEOUT_MS,
} from '../../constants/timeouts';
import { AppError } from '../../lib/AppError';
import { probeFailed, probeSucceeded } from '../../redux/connectionSlice';
import { matchesIdentity, selectDevice, selectDeviceByIdentity } from '../../redux/deviceSelectors';
import type { Device, DeviceIdentity } from '../../types/devices';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { resolveUnverifiedInstall } from '../firmware/resolveUnverifiedInstall';
import { waitForDuration } from '../runtime/timeouts';

/** `lastConnectedAt` shows to the minute, so a probe need not write more often. */
const LAST_CONNECTED_PRECISION_MS = 60_000;

/** Whole seconds, so that a burst of probes re-renders "Last checked" once. */
const getCheckedAt = () => new Date(Math.floor(Date.now() / 1000) * 1000).toISOString();

const updateSavedDevice = (identity: DeviceIdentity): AppThunk =>
  commitRecordChanges(state => {
    const device = selectDeviceByIdentity(state, identity);
    const ageMs = Math.abs(Date.now() - Date.parse(device?.lastConnectedAt ?? ''));
    const isCurrent =
      device?.firmwareVersion === identity.firmwareVersion && ageMs < LAST_CONNECTED_PRECISION_MS;
    if (!device || isCurrent) {
      return {};
    }
    const { firmwareVersion } = identity;
    const lastConnectedAt = new Date().toISOString();
    return { save: { device: [{ ...device, firmwareVersion, lastConnectedAt }] } };
  });

/** Applies a successful read to the connection state and to the saved device, if there is one. */
export const recordDeviceIdentity =
  (identity: DeviceIdentity): AppThunk =>
  async (dispatch, getState) => {
    const device = selectDeviceByIdentity(getState(), identity);
    if (device) {
      try {
        // The warning comes first: a saved version offers the next step, so it must be verified.
        await dispatch(resolveUnverifiedInstall(device.id, identity.firmwareVersion));
        await dispatch(updateSavedDevice(identity));
      } catch {
        // A failed write does not make the device unreachable, and the next probe writes again.
      }
    }
    dispatch(probeSucceeded({ identity, checkedAt: getCheckedAt() }));
  };

/** Received bytes stand in for the periodic probe, which is skipped during a transfer. */
export const recordReceivedBytes = (): AppThunk<void> => (dispatch, getState) => {
  const { identity, lastCheckedAt } = getState().connection;
  if (identity && Date.now() - Date.parse(lastCheckedAt ?? '') >= PROBE_INTERVAL_MS) {
    dispatch(probeSucceeded({ identity, checkedAt: getCheckedAt() }));
  }
};

export const recordFailedProbe = () => probeFailed({ checkedAt: getCheckedAt() });

/** Sends one probe. The caller holds the device queue and records a failure. */
export const readDeviceIdentity =
  (): AppThunk<Promise<DeviceIdentity>> =>
  async (dispatch, _getState, { deviceClient, runWithTimeout }) => {
    const identity = await runWithTimeout({ timeoutMs: PROBE_TIMEOUT_MS }, signal =>
      deviceClient.probeDevice({ signal }),
    );
    await dispatch(recordDeviceIdentity(identity));
    return identity;
  };

/**
 * Rejects unless `device` is the one that answers, and is still saved. The caller holds the device
 * queue, so that the check and the request that depends on it are adjacent. One lost probe does
 * not fail the check.
 */
export const confirmDeviceIdentity =
  (device: Device): AppThunk<Promise<DeviceIdentity>> =>
  async (dispatch, getState) => {
    for (let attemptCount = 1; attemptCount <= MAX_FAILED_PROBE_COUNT; attemptCount += 1) {
      if (attemptCount > 1) {
        await waitForDuration(PROBE_RETRY_DELAY_MS);
      }
      const identity = await dispatch(readDeviceIdentity()).catch(() => null);
      if (!selectDevice(getState(), device.id)) {
        throw new AppError('aborted', `Device ${device.id} was forgotten`);
      }
      if (!identity) {
        dispatch(recordFailedProbe());
      } else if (matchesIdentity(device, identity)) {
        return identity;
      } else {
        throw new AppError(
          'differentDevice',
          `Device is ${identity.model} ${identity.serial}, expected ${device.family} ${device.serial}`,
        );
      }
    }
    throw new AppError(
      'noResponse',
      `Device ${device.serial} did not answer ${MAX_FAILED_PROBE_COUNT} probes`,
    );
  };
