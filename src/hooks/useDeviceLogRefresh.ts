import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { refreshDeviceLogs } from '../services/logs/refreshDeviceLogs';
import { useAppDispatch } from './useRedux';

/** Reads the log listing when the screen gains focus, and when the device becomes available. */
export function useDeviceLogRefresh(deviceId: string, isAvailable: boolean): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (isAvailable) {
        void dispatch(refreshDeviceLogs(deviceId));
      }
    }, [deviceId, dispatch, isAvailable]),
  );
}
