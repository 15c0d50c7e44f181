import { version } from '../../../package.json';
import type { PlatformModules } from '../../../src/types/platformModules';
import type { SimulatorMirror } from './simulatorMirror';

export function createDeviceInfo(simulator: SimulatorMirror): PlatformModules['deviceInfo'] {
  return {
    getBuildNumber: () => '1',
    getFreeDiskStorage: async () => simulator.getState().freeStorageBytes,
    getVersion: () => version,
  };
}
