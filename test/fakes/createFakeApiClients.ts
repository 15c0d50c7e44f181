import { createFakeDeviceClient } from '../../dev/simulator/createFakeDeviceClient';
import {
  createFileReceiver,
  createRequestSenders,
  prepareUpload,
  type TransferFiles,
} from '../../dev/simulator/inProcessTransport';
import type { SimulatedWorld } from '../../dev/simulator/SimulatedWorld';
import {
  HEALTH_STATUS_CODE,
  parseManifest,
  parseUploadReceipt,
  parseVideoCatalog,
  VENDOR_PATHS,
} from '../../src/api/vendorProtocol';
import { AppError } from '../../src/lib/AppError';
import type { ApiClients } from '../../src/types/apiClients';
import type { SimulatedVendor } from './SimulatedVendor';

/** Clients that reach the world in process, so they work under fake timers. */
export function createFakeApiClients(
  world: SimulatedWorld,
  files: TransferFiles,
  vendorApiBaseUrl: string,
): ApiClients {
  const { requestBody, runExchange } = createRequestSenders<SimulatedVendor>(exchange =>
    world.runVendorExchange(exchange),
  );

  return {
    deviceClient: createFakeDeviceClient(world, files),

    updateManifest: {
      async fetchPackages(options) {
        const body = await requestBody(
          `GET ${VENDOR_PATHS.manifest}`,
          options,
          (vendor, connection) => vendor.answerManifest(connection, vendorApiBaseUrl),
        );
        return parseManifest(body, vendorApiBaseUrl);
      },

      downloadPackage(url, destinationPath, options) {
        const path = url.slice(vendorApiBaseUrl.length);
        return runExchange({
          requestLine: `GET ${path}`,
          signal: options.signal,
          createResponse: (vendor, connection) => vendor.answerPackage(connection, path),
          sendResponse: createFileReceiver(files, destinationPath, options),
        });
      },
    },

    videoCatalog: {
      async fetchVideos(options) {
        const body = await requestBody(
          `GET ${VENDOR_PATHS.catalog}`,
          options,
          (vendor, connection) => vendor.answerCatalog(connection, vendorApiBaseUrl),
        );
        return parseVideoCatalog(body, vendorApiBaseUrl);
      },
    },

    supportUpload: {
      async uploadFile({ absolutePath, batchId, contact, fileId, fileName, note }, options) {
        const openUpload = prepareUpload(files, absolutePath, options);
        const idempotencyKey = `${batchId}:${fileId}`;
        const fields = { batchId, contact: contact ?? '', fileName, idempotencyKey, note };
        const body = await requestBody(
          `POST ${VENDOR_PATHS.uploads}`,
          options,
          (vendor, connection) => vendor.receiveUpload(connection, fields, openUpload(connection)),
        );
        return parseUploadReceipt(body);
      },

      checkHealth: ({ signal }) =>
        runExchange({
          requestLine: `HEAD ${VENDOR_PATHS.health}`,
          signal,
          createResponse: vendor => vendor.answerHealth(),
          async sendResponse({ statusCode }) {
            if (statusCode !== HEALTH_STATUS_CODE) {
              throw new AppError('invalidResponse', `Health check returned status ${statusCode}`);
            }
          },
        }),
    },
  };
}
