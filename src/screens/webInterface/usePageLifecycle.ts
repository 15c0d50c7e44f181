import { useEffect, useState } from 'react';
import { usePeriodicProbe } from '../../hooks/usePeriodicProbe';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { selectDeviceConnectionStatus } from '../../redux/deviceSelectors';
import { selectIsInstalling } from '../../redux/firmwareSelectors';
import type { RootState } from '../../redux/store';
import { checkConnection } from '../../services/connection/checkConnection';
import { retainWifiBinding } from '../../services/webInterface/retainWifiBinding';
import { verifyDeviceAddress } from '../../services/webInterface/verifyDeviceAddress';

type DeviceProblem = 'installing' | 'differentDevice' | 'unreachable';

export type PageProblem = DeviceProblem | 'loadFailed';

function selectDeviceProblem(state: RootState, deviceId: string): DeviceProblem | null {
  if (selectIsInstalling(state)) {
    return 'installing';
  }
  const status = selectDeviceConnectionStatus(state, deviceId);
  if (status === 'connected') {
    return null;
  }
  return status === 'differentDevice' ? status : 'unreachable';
}

/** Decides when the device's page may be mounted, and which problem covers it. */
export function usePageLifecycle(deviceId: string) {
  const dispatch = useAppDispatch();
  const deviceProblem = useAppSelector(state => selectDeviceProblem(state, deviceId));
  const [pageState, setPageState] = useState<'unverified' | 'mounted' | 'failed'>('unverified');

  useEffect(() => dispatch(retainWifiBinding()), [dispatch]);
  usePeriodicProbe();

  // A page outlasts a lost connection, so that a form in it does. It does not outlast another
  // device or an install, since its scripts would go on sending requests to them.
  const isPageKept = pageState === 'mounted' && deviceProblem === 'unreachable';
  if (deviceProblem && pageState !== 'unverified' && !isPageKept) {
    setPageState('unverified');
  }

  // The connection state can be 10 s old, so the page loads only after a probe of its own.
  const shouldVerify = pageState === 'unverified' && !deviceProblem;
  useEffect(() => {
    if (!shouldVerify) {
      return undefined;
    }
    let isCurrent = true;
    void dispatch(verifyDeviceAddress(deviceId)).then(
      isVerified => isCurrent && setPageState(isVerified ? 'mounted' : 'failed'),
    );
    return () => {
      isCurrent = false;
    };
  }, [deviceId, dispatch, shouldVerify]);

  const problem: PageProblem | null =
    deviceProblem ?? (pageState === 'failed' ? 'loadFailed' : null);
  return {
    problem,
    isMounted: pageState === 'mounted',
    reportFailure: () => setPageState('failed'),
    retryPage: () => (deviceProblem ? dispatch(checkConnection()) : setPageState('unverified')),
  };
}
