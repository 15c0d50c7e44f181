import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { PROBE_INTERVAL_MS } from '../constants/timeouts';
import { checkConnection, probeConnection } from '../services/connection/checkConnection';
import { useAppDispatch } from './useRedux';

/** Keeps the connection state current while the screen is focused. */
export function usePeriodicProbe(isEnabled = true): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      void dispatch(checkConnection());
      const timer = setInterval(() => dispatch(probeConnection()), PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [dispatch, isEnabled]),
  );
}
