import { selectDevice } from '../redux/deviceSelectors';
import type { Device } from '../types/devices';
import { useCloseWhenMissing } from './useCloseWhenMissing';
import { useAppSelector } from './useRedux';

/** The device that a screen is about. The screen closes when that device is forgotten. */
export function useRouteDevice(deviceId: string): Device | undefined {
  const device = useAppSelector(state => selectDevice(state, deviceId));
  useCloseWhenMissing(device);
  return device;
}
