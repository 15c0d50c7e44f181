import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectDevice } from '../redux/deviceSelectors';
import type { Device } from '../types/devices';
import { useAppSelector } from './useRedux';

/** The device that a screen is about. The screen closes when that device is forgotten. */
export function useRouteDevice(deviceId: string): Device | undefined {
  const navigation = useNavigation();
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const isForgotten = device === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isForgotten) {
        navigation.goBack();
      }
    }, [isForgotten, navigation]),
  );
  return device;
}
