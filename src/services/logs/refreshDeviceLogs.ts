import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { getErrorCode } from '../../lib/AppError';
import { deviceLogsChanged } from '../../redux/deviceLogsSlice';
import { selectDevice } from '../../redux/deviceSelectors';
import type { AppThunk } from '../appDependencies';
import { confirmDeviceIdentity } from '../connection/probeDevice';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { pruneLogKeys } from './rememberLogKeys';

/** Reads the device's log listing. A failure goes to the store and keeps the previous listing. */
export const refreshDeviceLogs =
  (deviceId: string): AppThunk =>
  (dispatch, getState, { deviceClient, deviceQueue, runWithTimeout, tasks }) =>
    tasks.runOnce(`refreshDeviceLogs:${deviceId}`, async () => {
      const device = selectDevice(getState(), deviceId);
      if (!device) {
        return;
      }
      dispatch(deviceLogsChanged({ deviceId, isLoading: true, errorCode: null }));
      try {
        // Until the stored logs are loaded, every listed log would look new.
        await dispatch(waitUntilLaunched());
        const listing = await deviceQueue.runEntry(async () => {
          await dispatch(confirmDeviceIdentity(device));
          return runWithTimeout({ timeoutMs: REQUEST_TIMEOUT_MS }, signal =>
            deviceClient.listLogs({ signal }),
          );
        });
        dispatch(deviceLogsChanged({ deviceId, isLoading: false, listing }));
        if (listing.unreadableCount === 0) {
          // Stale keys are harmless, so a failed write is not the user's concern.
          await Promise.allSettled([dispatch(pruneLogKeys(deviceId, listing.logs))]);
        }
      } catch (error) {
        dispatch(deviceLogsChanged({ deviceId, isLoading: false, errorCode: getErrorCode(error) }));
      }
    });
