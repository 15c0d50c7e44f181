import { MAX_FAILED_PROBE_COUNT, PROBE_RETRY_DELAY_MS } from '../../constants/timeouts';
import { probingStarted } from '../../redux/connectionSlice';
import type { AppThunk } from '../appDependencies';
import { waitForDuration } from '../runtime/timeouts';
import { readDeviceIdentity, recordFailedProbe } from './probeDevice';

/**
 * Probes once, for the periodic check. It is skipped while another request runs: that request
 * confirms the device's identity itself, and a device busy with it would not answer.
 */
export const probeConnection =
  (): AppThunk =>
  async (dispatch, _getState, { deviceQueue }) => {
    if (deviceQueue.isBusy()) {
      return;
    }
    try {
      await deviceQueue.runEntry(() => dispatch(readDeviceIdentity()));
    } catch {
      dispatch(recordFailedProbe());
    }
  };

/** Probes until the device answers or counts as unreachable. */
export const checkConnection =
  (): AppThunk =>
  (dispatch, getState, { deviceQueue, tasks }) =>
    tasks.runOnce('checkConnection', async () => {
      if (deviceQueue.isBusy()) {
        return;
      }
      dispatch(probingStarted());
      await dispatch(probeConnection());
      const isUndecided = () => {
        const { failedProbeCount } = getState().connection;
        return failedProbeCount > 0 && failedProbeCount < MAX_FAILED_PROBE_COUNT;
      };
      while (isUndecided()) {
        await waitForDuration(PROBE_RETRY_DELAY_MS);
        await dispatch(probeConnection());
      }
    });
