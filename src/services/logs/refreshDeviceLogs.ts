import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { getErrorCode, isConnectionError } from '../../lib/AppError';
import { haveSameKeys } from '../../lib/collections';
import { getLogKey } from '../../lib/logIdentity';
import { deviceLogsChanged } from '../../redux/deviceLogsSlice';
import { selectDevice } from '../../redux/deviceSelectors';
import { selectDeviceLogs } from '../../redux/logSelectors';
import type { LogListing } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { checkConnection } from '../connection/checkConnection';
import { confirmDeviceIdentity } from '../connection/probeDevice';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { pruneLogKeys } from './rememberLogKeys';

/** Keeps the previous array of an unchanged listing, so that the list is not built again. */
const storeListing =
  (deviceId: string, listing: LogListing): AppThunk<void> =>
  (dispatch, getState) => {
    const previousLogs = selectDeviceLogs(getState(), deviceId).listing?.logs ?? [];
    const logs = haveSameKeys(previousLogs, listing.logs, getLogKey) ? previousLogs : listing.logs;
    dispatch(deviceLogsChanged({ deviceId, isLoading: false, listing: { ...listing, logs } }));
  };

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
        dispatch(storeListing(deviceId, listing));
        if (listing.unreadableCount === 0) {
          // Stale keys are harmless, so a failed write is not the user's concern.
          await Promise.allSettled([dispatch(pruneLogKeys(deviceId, listing.logs))]);
        }
      } catch (error) {
        dispatch(deviceLogsChanged({ deviceId, isLoading: false, errorCode: getErrorCode(error) }));
        if (isConnectionError(error) && getState().connection.status === 'connected') {
          // The periodic probes were skipped during the request, and would take 30 s to decide.
          void dispatch(checkConnection());
        }
      }
    });
