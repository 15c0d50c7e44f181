import {
  DEVICE_PATHS,
  getLogPath,
  parseDeviceIdentity,
  parseLogListing,
  parseVersionReport,
} from '../../src/api/deviceProtocol';
import type { DeviceClient } from '../../src/types/apiClients';
import {
  createFileReceiver,
  createRequestSenders,
  prepareUpload,
  type TransferFiles,
} from './inProcessTransport';
import type { SimulatedDevice } from './SimulatedDevice';
import type { SimulatedWorld } from './SimulatedWorld';

/** Reaches the joined device in process, so it works under fake timers. */
export function createFakeDeviceClient(world: SimulatedWorld, files: TransferFiles): DeviceClient {
  const { requestBody, runExchange } = createRequestSenders<SimulatedDevice>(exchange =>
    world.runDeviceExchange(exchange),
  );

  return {
    probeDevice: async options =>
      parseDeviceIdentity(
        await requestBody(`GET ${DEVICE_PATHS.probe}`, options, device => device.answerProbe()),
      ),

    listLogs: async options =>
      parseLogListing(
        await requestBody(`GET ${DEVICE_PATHS.logs}`, options, (device, connection) =>
          device.answerListing(connection),
        ),
      ),

    readFirmwareVersion: async options =>
      parseVersionReport(
        await requestBody(`GET ${DEVICE_PATHS.version}`, options, device => device.answerVersion()),
      ),

    downloadLog: (log, destinationPath, options) =>
      runExchange({
        requestLine: `GET ${getLogPath(log)}`,
        signal: options.signal,
        createResponse: (device, connection) => device.answerLog(connection, log),
        sendResponse: createFileReceiver(files, destinationPath, options),
      }),

    installFirmware: async (packagePath, options) => {
      const openUpload = prepareUpload(files, packagePath, options);
      await requestBody(`POST ${DEVICE_PATHS.firmware}`, options, (device, connection) =>
        device.receiveFirmware(connection, openUpload(connection)),
      );
    },
  };
}
