import type { DeviceFamily } from '../../constants/deviceFamilies';
import { PROBE_RETRY_DELAY_MS } from '../../constants/timeouts';
import { getErrorCode } from '../../lib/AppError';
import { selectDeviceByIdentity } from '../../redux/deviceSelectors';
import { selectNetworkType } from '../../redux/networkSlice';
import type { DeviceIdentity } from '../../types/devices';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitForDuration } from '../runtime/timeouts';
import { readDeviceIdentity, recordFailedProbe } from './probeDevice';

type ConnectFailureCause = 'noWifi' | 'mobileData' | 'otherWifi' | 'vpn';

export type ConnectFailure =
  | { outcome: 'wrongModel'; model: string }
  | { outcome: 'notConnected'; cause: ConnectFailureCause }
  | { outcome: 'installInProgress' }
  | { outcome: 'saveFailed' };

type ConnectResult = ConnectFailure | { outcome: 'connected'; deviceId: string };

const probeWithRetry =
  (): AppThunk<Promise<DeviceIdentity>> =>
  async (dispatch, _getState, { deviceQueue, platformModules }) => {
    const runProbe = () => deviceQueue.runEntry(() => dispatch(readDeviceIdentity()));
    try {
      return await runProbe();
    } catch (error) {
      if (platformModules.operatingSystem !== 'ios') {
        throw error;
      }
      // The first request can fail while the Local Network prompt is open.
      await waitForDuration(PROBE_RETRY_DELAY_MS);
      return runProbe();
    }
  };

const getLikelyCause =
  (error: unknown): AppThunk<ConnectFailureCause> =>
  (_dispatch, getState, { platformModules }) => {
    const networkType = selectNetworkType(getState());
    if (networkType === 'vpn') {
      return 'vpn';
    }
    // On Android, NetInfo describes the default network, so only the binding knows about Wi-Fi.
    const isOnWifi =
      platformModules.operatingSystem === 'android'
        ? getErrorCode(error) !== 'noWifi'
        : networkType !== 'cellular' && networkType !== 'none';
    if (isOnWifi) {
      return 'otherWifi';
    }
    return networkType === 'cellular' ? 'mobileData' : 'noWifi';
  };

/** Resolves to the id of the device with this identity, which is created if it is not saved. */
const saveDevice =
  (family: DeviceFamily, identity: DeviceIdentity): AppThunk<Promise<string>> =>
  async (dispatch, getState, { platformModules }) => {
    const now = new Date().toISOString();
    const newDevice = {
      id: platformModules.crypto.randomUUID(),
      family,
      serial: identity.serial,
      firmwareVersion: identity.firmwareVersion,
      nickname: null,
      lastConnectedAt: now,
      createdAt: now,
    };
    await dispatch(
      commitRecordChanges(state =>
        selectDeviceByIdentity(state, identity) ? {} : { save: { device: [newDevice] } },
      ),
    );
    return (selectDeviceByIdentity(getState(), identity) ?? newDevice).id;
  };

/** Probes for a device of `family` and saves it. */
export const connectDevice =
  (family: DeviceFamily): AppThunk<Promise<ConnectResult>> =>
  async dispatch => {
    let identity: DeviceIdentity;
    try {
      identity = await dispatch(probeWithRetry());
    } catch (error) {
      if (getErrorCode(error) === 'installInProgress') {
        return { outcome: 'installInProgress' };
      }
      dispatch(recordFailedProbe());
      return { outcome: 'notConnected', cause: dispatch(getLikelyCause(error)) };
    }
    if (identity.model !== family) {
      return { outcome: 'wrongModel', model: identity.model };
    }
    try {
      return { outcome: 'connected', deviceId: await dispatch(saveDevice(family, identity)) };
    } catch {
      return { outcome: 'saveFailed' };
    }
  };
