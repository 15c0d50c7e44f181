import type { ApiClients } from '../types/apiClients';
import type { AppConfig } from '../types/config';
import type { PlatformModules } from '../types/platformModules';
import { createHttpDeviceClient } from './createHttpDeviceClient';
import { createHttpVendorClients } from './createHttpVendorClients';

export function createHttpClients(
  platformModules: PlatformModules,
  appConfig: AppConfig,
): ApiClients {
  return {
    deviceClient: createHttpDeviceClient(platformModules, appConfig.deviceBaseUrl),
    ...createHttpVendorClients(platformModules, appConfig.vendorApiBaseUrl),
  };
}
