import { SimulatedVendor } from '../../test/fakes/SimulatedVendor';
import { SimulatedConnection } from './SimulatedConnection';
import { SimulatedDevice } from './SimulatedDevice';
import { applyFault, type SimulatedResponse } from './simulatedResponse';
import {
  DEFAULT_SETTINGS,
  SIMULATED_DEVICE_IDS,
  type ReceivedFirmware,
  type SimulatedDeviceId,
  type SimulatorPatch,
  type SimulatorSettings,
  type SimulatorState,
} from './simulatorControl';

export interface WorldOptions {
  packageSizeBytes: number;
  /** As on Android: with mobile data on, a device is reachable only while bound to its Wi-Fi. */
  requiresWifiBinding?: boolean;
}

/** One request, as a transport hands it to the world. */
export interface Exchange<Server, Result> {
  requestLine: string;
  /** Aborted when the client gives up. */
  signal: AbortSignal;
  createResponse(
    server: Server,
    connection: SimulatedConnection,
  ): SimulatedResponse | Promise<SimulatedResponse>;
  sendResponse(response: SimulatedResponse, connection: SimulatedConnection): Promise<Result>;
}

const INITIAL_DEVICES = {
  announcer500: { family: 'announcer500', serial: 'A5-10482', firmwareVersion: '2.0.4' },
  announcer1000: { family: 'announcer1000', serial: 'A10-30951', firmwareVersion: '3.1.0' },
  radar400: { family: 'radar400', serial: 'R4-20417', firmwareVersion: '1.2.2' },
  secondRadar400: { family: 'radar400', serial: 'R4-20988', firmwareVersion: '1.2.2' },
} as const;

function mapDeviceIds<Value>(getValue: (id: SimulatedDeviceId) => Value) {
  const entries = SIMULATED_DEVICE_IDS.map(id => [id, getValue(id)]);
  return Object.fromEntries(entries) as Record<SimulatedDeviceId, Value>;
}

/** The devices, the vendor, and the networks between them and the phone. */
export class SimulatedWorld {
  /** Change these through `applyPatch`, which also closes connections and notifies listeners. */
  readonly settings: SimulatorSettings = { ...DEFAULT_SETTINGS };
  devices: Record<SimulatedDeviceId, SimulatedDevice>;
  vendor: SimulatedVendor;
  receivedFirmware: ReceivedFirmware[] = [];

  private boundNetworkId: string | null = null;
  private joinCount = 0;
  private readonly deviceConnections = new Set<SimulatedConnection>();
  private readonly vendorConnections = new Set<SimulatedConnection>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: WorldOptions) {
    this.devices = this.createDevices();
    this.vendor = new SimulatedVendor(this, options.packageSizeBytes);
  }

  getState(): SimulatorState {
    const { isMobileDataOn, network } = this.settings;
    const typeWithoutWifi = isMobileDataOn ? 'cellular' : 'none';
    return {
      ...this.settings,
      hasInternet: this.getInternetRoute() !== null && this.settings.vendorFault === 'none',
      networkType: network === 'none' ? typeWithoutWifi : 'wifi',
      devices: mapDeviceIds(id => this.devices[id].getState()),
      receivedUploads: this.vendor.receivedUploads,
      receivedFirmware: this.receivedFirmware,
    };
  }

  applyPatch({ devices, ...settings }: SimulatorPatch): void {
    const { installBehavior, network } = this.settings;
    const internetRoute = this.getInternetRoute();
    Object.assign(this.settings, settings);
    SIMULATED_DEVICE_IDS.forEach(id => this.devices[id].applySettings(devices?.[id] ?? {}));

    if (this.settings.network !== network) {
      this.joinCount += 1;
      this.deviceConnections.forEach(connection => connection.close());
    }
    if (this.getInternetRoute() !== internetRoute) {
      this.vendorConnections.forEach(connection => connection.close());
    }
    if (installBehavior === 'neverReturns' && this.settings.installBehavior !== installBehavior) {
      Object.values(this.devices).forEach(device => device.finishRestart());
    }
    this.notifyChange();
  }

  /** Restores the initial state, and leaves no timer or connection behind. */
  reset(): void {
    [...this.deviceConnections, ...this.vendorConnections].forEach(open => open.close());
    Object.values(this.devices).forEach(device => device.finishRestart());
    this.devices = this.createDevices();
    this.vendor = new SimulatedVendor(this, this.options.packageSizeBytes);
    this.receivedFirmware = [];
    this.applyPatch(DEFAULT_SETTINGS);
  }

  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyChange(): void {
    this.listeners.forEach(listener => listener());
  }

  recordFirmware(firmware: ReceivedFirmware): void {
    this.receivedFirmware.push(firmware);
    this.notifyChange();
  }

  /** The device whose Wi-Fi the phone has joined. */
  getJoinedDevice(): SimulatedDevice | null {
    const { network } = this.settings;
    return network === 'home' || network === 'none' ? null : this.devices[network];
  }

  bindToWifi(): void {
    const networkId = this.getWifiNetworkId();
    if (networkId === null) {
      throw new Error(`No Wi-Fi network is available; network is ${this.settings.network}`);
    }
    this.boundNetworkId = networkId;
  }

  releaseWifi(): void {
    this.boundNetworkId = null;
  }

  isBoundToWifi(): boolean {
    return this.boundNetworkId !== null;
  }

  /** Rejects with `ConnectionClosedError` if the exchange does not complete. */
  runDeviceExchange<Result>(exchange: Exchange<SimulatedDevice, Result>): Promise<Result> {
    return this.runConnection(this.deviceConnections, exchange.signal, async connection => {
      const { isMobileDataOn, network } = this.settings;
      if (this.isBindingStale() || (network === 'none' && !isMobileDataOn)) {
        connection.reset();
      }
      const device = this.getJoinedDevice();
      const isRoutedOverCellular =
        this.options.requiresWifiBinding && isMobileDataOn && !this.isBoundToWifi();
      if (!device || isRoutedOverCellular) {
        return connection.waitUntilClosed();
      }
      return device.serveRequest(exchange.requestLine, connection, () =>
        this.completeExchange(exchange, device, connection, this.settings.deviceFault),
      );
    });
  }

  /** Rejects with `ConnectionClosedError` if the exchange does not complete. */
  runVendorExchange<Result>(exchange: Exchange<SimulatedVendor, Result>): Promise<Result> {
    return this.runConnection(this.vendorConnections, exchange.signal, async connection => {
      if (!this.canReachVendor()) {
        connection.reset();
      }
      this.vendor.requestLog.push({ requestLine: exchange.requestLine, timeMs: Date.now() });
      return this.completeExchange(exchange, this.vendor, connection, this.settings.vendorFault);
    });
  }

  /** The binding applies to new connections only. */
  canReachVendor(): boolean {
    const isBoundToDevice = this.isBoundToWifi() && this.settings.network !== 'home';
    return this.getInternetRoute() !== null && !isBoundToDevice && !this.isBindingStale();
  }

  private async completeExchange<Server, Result>(
    exchange: Exchange<Server, Result>,
    server: Server,
    connection: SimulatedConnection,
    fault: string,
  ): Promise<Result> {
    await connection.waitForDuration(this.settings.latencyMs);
    const response = await applyFault(fault, connection, () =>
      exchange.createResponse(server, connection),
    );
    return exchange.sendResponse(response, connection);
  }

  private async runConnection<Result>(
    openConnections: Set<SimulatedConnection>,
    signal: AbortSignal,
    handleConnection: (connection: SimulatedConnection) => Promise<Result>,
  ): Promise<Result> {
    const connection = new SimulatedConnection(this.settings);
    if (signal.aborted) {
      connection.reset();
    }
    const closeConnection = () => connection.close();
    signal.addEventListener('abort', closeConnection);
    openConnections.add(connection);
    try {
      return await Promise.race([handleConnection(connection), connection.waitUntilClosed()]);
    } finally {
      openConnections.delete(connection);
      signal.removeEventListener('abort', closeConnection);
    }
  }

  private getInternetRoute(): 'wifi' | 'cellular' | null {
    const { isMobileDataOn, network, vendorFault } = this.settings;
    if (vendorFault === 'offline') {
      return null;
    }
    if (network === 'home') {
      return 'wifi';
    }
    return isMobileDataOn ? 'cellular' : null;
  }

  /** Android creates a new network each time the phone joins one, also after a device restart. */
  private getWifiNetworkId(): string | null {
    const device = this.getJoinedDevice();
    const hasWifi = this.settings.network !== 'none' && !device?.isRestarting;
    return hasWifi ? `${this.joinCount}:${device?.restartCount}` : null;
  }

  private isBindingStale(): boolean {
    return this.isBoundToWifi() && this.boundNetworkId !== this.getWifiNetworkId();
  }

  private createDevices(): Record<SimulatedDeviceId, SimulatedDevice> {
    return mapDeviceIds(
      id => new SimulatedDevice(id, INITIAL_DEVICES[id].family, INITIAL_DEVICES[id], this),
    );
  }
}
