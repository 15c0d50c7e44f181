import { getErrorCode } from '../../lib/AppError';
import { selectDevice } from '../../redux/deviceSelectors';
import type { AppThunk } from '../appDependencies';
import { checkConnection } from '../connection/checkConnection';
import { confirmDeviceIdentity } from '../connection/probeDevice';

/**
 * Resolves to whether this device answers at the device address now. Unlike the periodic probe,
 * it waits for its turn and is never skipped. The reason for `false` is in the connection state.
 */
export const verifyDeviceAddress =
  (deviceId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { deviceQueue }) => {
    const device = selectDevice(getState(), deviceId);
    if (!device) {
      return false;
    }
    try {
      await deviceQueue.runEntry(() => dispatch(confirmDeviceIdentity(device)));
      return true;
    } catch (error) {
      if (getErrorCode(error) === 'noWifi') {
        // The binding failed before any probe was sent, so no failure has been recorded.
        await dispatch(checkConnection());
      }
      return false;
    }
  };
