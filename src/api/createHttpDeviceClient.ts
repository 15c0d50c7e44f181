import type { DeviceClient, RequestOptions } from '../types/apiClients';
import type { PlatformModules } from '../types/platformModules';
import { createAxiosInstance } from './createAxiosInstance';
import {
  DEVICE_PATHS,
  FIRMWARE_FIELD_NAME,
  getLogPath,
  parseDeviceIdentity,
  parseLogListing,
  parseVersionReport,
} from './deviceProtocol';
import { downloadToFile } from './downloadToFile';
import { postFile, type UploadModules } from './postFile';

export function createHttpDeviceClient(
  platformModules: UploadModules & Pick<PlatformModules, 'crypto'>,
  deviceBaseUrl: string,
): DeviceClient {
  const { crypto, fileSystem, operatingSystem } = platformModules;
  // A pooled socket stays on the network that opened it, and OkHttp resends a POST on a stale one.
  const headers = { ...(operatingSystem === 'android' && { Connection: 'close' }) };
  // React Native's HTTP client has a disk cache. `downloadToFile` uses none.
  const axiosInstance = createAxiosInstance(deviceBaseUrl, {
    ...headers,
    'Cache-Control': 'no-cache, no-store',
  });

  // Every device has the same address, so a cached response could come from another device.
  const addCacheBuster = (path: string) => `${path}?nonce=${crypto.randomUUID()}`;

  const getJson = async (path: string, { signal }: RequestOptions) =>
    (await axiosInstance.get<unknown>(addCacheBuster(path), { signal })).data;

  return {
    probeDevice: async options => parseDeviceIdentity(await getJson(DEVICE_PATHS.probe, options)),

    listLogs: async options => parseLogListing(await getJson(DEVICE_PATHS.logs, options)),

    readFirmwareVersion: async options =>
      parseVersionReport(await getJson(DEVICE_PATHS.version, options)),

    downloadLog: (log, destinationPath, options) => {
      const url = deviceBaseUrl + addCacheBuster(getLogPath(log));
      return downloadToFile(fileSystem, { url, destinationPath, headers }, options);
    },

    installFirmware: async (packagePath, options) => {
      const request = {
        path: DEVICE_PATHS.firmware,
        fileFieldName: FIRMWARE_FIELD_NAME,
        file: { absolutePath: packagePath, fileName: 'firmware.bin' },
      };
      await postFile(axiosInstance, platformModules, request, options);
    },
  };
}
