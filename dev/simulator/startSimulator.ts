import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createControlServer } from './createControlServer';
import { createDeviceServer } from './createDeviceServer';
import { createVendorServer, MANUAL_PATH } from './createVendorServer';
import { SimulatedWorld } from './SimulatedWorld';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Larger than the loopback socket buffers, which would otherwise hide an upload's progress. */
const PACKAGE_SIZE_BYTES = 8_400_000;

/** A port of 0 selects a free one. */
export interface SimulatorOptions {
  devicePort: number;
  vendorPort: number;
  controlPort: number;
  packageSizeBytes?: number;
}

export interface RunningSimulator {
  deviceBaseUrl: string;
  vendorApiBaseUrl: string;
  controlBaseUrl: string;
  world: SimulatedWorld;
  close(): Promise<void>;
}

/** Serves the device, the vendor and the control API on loopback. */
export async function startSimulator({
  devicePort,
  vendorPort,
  controlPort,
  packageSizeBytes = PACKAGE_SIZE_BYTES,
}: SimulatorOptions): Promise<RunningSimulator> {
  const world = new SimulatedWorld({ packageSizeBytes });
  const servers: Server[] = [];

  async function startServer(listener: RequestListener, port: number): Promise<string> {
    // An upload at a low transfer rate outlasts Node's default request timeout.
    const server = createServer({ requestTimeout: 0 }, listener).listen(port, LOOPBACK_ADDRESS);
    await once(server, 'listening');
    servers.push(server);
    return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
  }

  async function close(): Promise<void> {
    world.reset();
    servers.forEach(server => server.close().closeAllConnections());
    await Promise.all(servers.map(server => once(server, 'close')));
  }

  try {
    const vendorApiBaseUrl = await startServer(createVendorServer(world), vendorPort);
    const deviceServer = createDeviceServer(world, vendorApiBaseUrl + MANUAL_PATH);
    const deviceBaseUrl = await startServer(deviceServer, devicePort);
    const controlBaseUrl = await startServer(createControlServer(world), controlPort);
    return { deviceBaseUrl, vendorApiBaseUrl, controlBaseUrl, world, close };
  } catch (error) {
    await close();
    throw error;
  }
}
