import { HEALTH_STATUS_CODE, VENDOR_PATHS } from '../../api/vendorProtocol';
import { selectLaunchStatus } from '../../redux/launchSlice';
import { networkChanged } from '../../redux/networkSlice';
import type { NetworkState } from '../../types/platformModules';
import type { AppThunk } from '../appDependencies';
import { checkConnection } from '../connection/checkConnection';
import { checkManifestIfDue } from '../firmware/firmwareLifecycle';
import { processUploadQueue } from '../uploads/uploadLifecycle';
import { loadRecords } from './loadRecords';
import { LAUNCH_TASK_NAME } from './waitUntilLaunched';

const checkSavedDevices = (): AppThunk<void> => (dispatch, getState) => {
  if (Object.keys(getState().records.device).length > 0) {
    void dispatch(checkConnection());
  }
};

const startInternetJobs = (): AppThunk<void> => (dispatch, getState) => {
  if (selectLaunchStatus(getState()) === 'ready') {
    void dispatch(checkManifestIfDue());
    void dispatch(processUploadQueue());
  }
};

const handleNetworkChange =
  ({ type, isInternetReachable }: NetworkState): AppThunk<void> =>
  (dispatch, getState) => {
    const previous = getState().network;
    if (type === previous.type && isInternetReachable === previous.isInternetReachable) {
      return;
    }
    dispatch(networkChanged({ type, isInternetReachable }));
    if (previous.type !== 'unknown') {
      dispatch(checkSavedDevices());
    }
    if (isInternetReachable) {
      dispatch(startInternetJobs());
    }
  };

/** Follows the network and the foreground state. Returns a function that stops following them. */
export const subscribeToSystemEvents =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { appConfig, platformModules: { appState, netInfo } }) => {
    // By default, NetInfo polls Google on iOS. `configure` drops listeners, so it comes first.
    netInfo.configure({
      reachabilityUrl: appConfig.vendorApiBaseUrl + VENDOR_PATHS.health,
      reachabilityMethod: 'HEAD',
      reachabilityTest: async response => response.status === HEALTH_STATUS_CODE,
    });
    const unsubscribeFromNetwork = netInfo.addEventListener(state =>
      dispatch(handleNetworkChange(state)),
    );
    const appStateSubscription = appState.addEventListener('change', status => {
      if (status === 'active') {
        // iOS sends no event for a Wi-Fi change made while the app was in the background.
        void netInfo.refresh();
        dispatch(checkSavedDevices());
        dispatch(startInternetJobs());
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };

/** Loads the stored data and starts the background jobs. After a failure, call it again to retry. */
export const launchApp =
  (): AppThunk =>
  (dispatch, getState, { tasks }) =>
    tasks.runOnce(LAUNCH_TASK_NAME, async () => {
      if (selectLaunchStatus(getState()) !== 'ready') {
        await dispatch(loadRecords(() => dispatch(checkSavedDevices())));
        dispatch(startInternetJobs());
      }
    });
