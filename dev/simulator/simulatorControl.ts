// The simulator's control API. Browser-safe: the preview and its control panel import it.
import type { DeviceFamily } from '../../src/constants/deviceFamilies';
import { NO_FAULTS, type FaultSettings } from './simulatorFaults';

export * from './simulatorFaults';

/** Each allows any origin and responds with a `SimulatorState`, or with 400 for an invalid patch. */
export const CONTROL_PATHS = {
  /** GET reads the state. PATCH takes a `SimulatorPatch` as JSON. */
  state: '/state',
  /** GET is a server-sent event stream: the state on connecting, then after each change. */
  events: '/events',
  /** POST restores the initial state. */
  reset: '/reset',
} as const;

export const DEVICE_LABELS = {
  announcer500: 'Announcer 500',
  announcer1000: 'Announcer 1000',
  radar400: 'Radar 400',
  secondRadar400: 'Second Radar 400',
} as const;

export type SimulatedDeviceId = keyof typeof DEVICE_LABELS;

export const SIMULATED_DEVICE_IDS = Object.keys(DEVICE_LABELS) as SimulatedDeviceId[];

/** The Wi-Fi networks that the phone can join. */
export const NETWORK_LABELS = { ...DEVICE_LABELS, home: 'Home Wi-Fi', none: 'No Wi-Fi' } as const;

export type PhoneNetwork = keyof typeof NETWORK_LABELS;

export const LOG_SET_LABELS = {
  sample: 'Sample logs',
  none: 'No logs',
  awkwardNames: 'Awkward and very long names',
} as const;

/** A named set, or `logCount` text logs (at most 20,000) of `sizeBytes` each (at most 200 MB). */
export type LogSet = keyof typeof LOG_SET_LABELS | { logCount: number; sizeBytes: number };

export interface SimulatorSettings extends FaultSettings {
  network: PhoneNetwork;
  isMobileDataOn: boolean;
  /** What the phone reports as free. Only the stand-ins for the phone use it. */
  freeStorageBytes: number;
  /** Null is unlimited. */
  transferRateBitsPerSecond: number | null;
  latencyMs: number;
  /** Limits `logFault` and `uploadFault` to files of this name. Null applies them to every file. */
  faultyFileName: string | null;
}

export const DEFAULT_SETTINGS: SimulatorSettings = {
  ...NO_FAULTS,
  network: 'announcer1000',
  isMobileDataOn: true,
  freeStorageBytes: 32_000_000_000,
  transferRateBitsPerSecond: 20_000_000,
  latencyMs: 10,
  faultyFileName: null,
};

export interface DeviceSettings {
  serial: string;
  firmwareVersion: string;
  logSet: LogSet;
}

export interface DeviceState extends DeviceSettings {
  family: DeviceFamily;
  wifiName: string;
  isRestarting: boolean;
}

export interface ReceivedUpload {
  fileName: string;
  sizeBytes: number;
  sha256: string;
  note: string;
  contact: string;
  batchId: string;
  referenceCode: string;
  idempotencyKey: string;
}

export interface ReceivedFirmware {
  deviceId: SimulatedDeviceId;
  serial: string;
  /** The version in the package's header, or null if the bytes are not a package for this family. */
  version: string | null;
  sizeBytes: number;
  sha256: string;
}

export interface SimulatorState extends SimulatorSettings {
  /** Derived from `network`, `isMobileDataOn` and `vendorFault`, as NetInfo would report it. */
  hasInternet: boolean;
  networkType: 'wifi' | 'cellular' | 'none';
  devices: Record<SimulatedDeviceId, DeviceState>;
  /** One entry per idempotency key, oldest first. */
  receivedUploads: ReceivedUpload[];
  /** Complete uploads only, oldest first. */
  receivedFirmware: ReceivedFirmware[];
}

export interface SimulatorPatch extends Partial<SimulatorSettings> {
  devices?: Partial<Record<SimulatedDeviceId, Partial<DeviceSettings>>>;
}
