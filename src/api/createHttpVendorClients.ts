import type { ApiClients, RequestOptions } from '../types/apiClients';
import { AppError } from '../lib/AppError';
import { createAxiosInstance } from './createAxiosInstance';
import { downloadToFile } from './downloadToFile';
import { postFile, type UploadModules } from './postFile';
import {
  HEALTH_STATUS_CODE,
  parseManifest,
  parseUploadReceipt,
  parseVideoCatalog,
  VENDOR_PATHS,
} from './vendorProtocol';

export function createHttpVendorClients(
  platformModules: UploadModules,
  vendorApiBaseUrl: string,
): Omit<ApiClients, 'deviceClient'> {
  // A cached manifest could still list a withdrawn package.
  const axiosInstance = createAxiosInstance(vendorApiBaseUrl, { 'Cache-Control': 'no-cache' });

  const getJson = async (path: string, { signal }: RequestOptions) =>
    (await axiosInstance.get<unknown>(path, { signal })).data;

  return {
    updateManifest: {
      fetchPackages: async options =>
        parseManifest(await getJson(VENDOR_PATHS.manifest, options), vendorApiBaseUrl),

      downloadPackage: (url, destinationPath, options) =>
        downloadToFile(platformModules.fileSystem, { url, destinationPath }, options),
    },

    videoCatalog: {
      fetchVideos: async options =>
        parseVideoCatalog(await getJson(VENDOR_PATHS.catalog, options), vendorApiBaseUrl),
    },

    supportUpload: {
      uploadFile: async ({ batchId, fileId, absolutePath, fileName, note, contact }, options) => {
        const request = {
          path: VENDOR_PATHS.uploads,
          fileFieldName: 'file',
          file: { absolutePath, fileName },
          // React Native percent-encodes the part's own file name, so `fileName` has the exact one.
          textFields: { fileName, batchId, note, contact: contact ?? '' },
          headers: { 'Idempotency-Key': `${batchId}:${fileId}` },
        };
        const response = await postFile(axiosInstance, platformModules, request, options);
        return parseUploadReceipt(response.data);
      },

      checkHealth: async ({ signal }) => {
        const { status } = await axiosInstance.head(VENDOR_PATHS.health, { signal });
        if (status !== HEALTH_STATUS_CODE) {
          const message = `Health check returned status ${status}, expected ${HEALTH_STATUS_CODE}`;
          throw new AppError('invalidResponse', message);
        }
      },
    },
  };
}
