import pLimit from 'p-limit';
import { WIFI_NAME_PATTERNS, type DeviceFamily } from '../../src/constants/deviceFamilies';
import { computeSha256, createByteSource, joinByteSources } from './byteSource';
import { readImageVersion } from './firmwareImage';
import { createLogSet, type SimulatedLog } from './sampleLogs';
import type { SimulatedConnection, UploadStream } from './SimulatedConnection';
import {
  applyFault,
  createEmptyResponse,
  createFileResponse,
  createJsonResponse,
  type LoggedRequest,
  type SimulatedResponse,
} from './simulatedResponse';
import type {
  DeviceSettings,
  DeviceState,
  FaultSettings,
  LogSet,
  ReceivedFirmware,
  SimulatedDeviceId,
  SimulatorPatch,
  SimulatorSettings,
} from './simulatorControl';

export const UNSUPPORTED_MODEL = 'announcer2000';
export const REPLACEMENT_SERIAL = 'XX-99001';
export const LOG_GROWTH_BYTES = 200;

const RESTART_DURATION_MS = 4_000;
const RESTART_DELAY_MS = 5_000;
const STALL_FRACTION = 0.93;

const RESTART_DURATIONS_MS: Partial<Record<FaultSettings['installBehavior'], number>> = {
  silentFor30Seconds: 30_000,
  silentFor150Seconds: 150_000,
  neverReturns: Infinity,
};

const MALFORMED_ENTRIES = [{ name: 'no_size.log', type: 'log' }, 'not an object'];

/** What a device needs of the world around it. */
export interface DeviceEnvironment {
  settings: SimulatorSettings;
  applyPatch(patch: SimulatorPatch): void;
  recordFirmware(firmware: ReceivedFirmware): void;
  notifyChange(): void;
}

/** A device's behaviour. `FakeDeviceClient` and the HTTP server are its two transports. */
export class SimulatedDevice {
  serial: string;
  firmwareVersion: string;
  logs: SimulatedLog[] = [];
  audioOutput: 'bluetooth' | 'wired' = 'bluetooth';
  enabledReminders = ['Gear', 'GUMPS check', 'Flaps', 'Gear reminder 1', 'Gear reminder 2'];
  isRestarting = false;
  /** Each restart replaces the device's Wi-Fi network. */
  restartCount = 0;

  readonly requestLog: LoggedRequest[] = [];
  /** Counts requests that wait for the device's single connection too. */
  maxConcurrentRequestCount = 0;
  /** Complete uploads. */
  receivedFirmwareCount = 0;
  /** Counts the bytes of incomplete uploads too. */
  receivedFirmwareBytes = 0;

  private logSet: LogSet = 'sample';
  private openRequestCount = 0;
  private restartTimer?: ReturnType<typeof setTimeout>;
  private readonly runExclusively = pLimit(1);

  constructor(
    readonly id: SimulatedDeviceId,
    readonly family: DeviceFamily,
    { serial, firmwareVersion }: Omit<DeviceSettings, 'logSet'>,
    private readonly environment: DeviceEnvironment,
  ) {
    this.serial = serial;
    this.firmwareVersion = firmwareVersion;
    this.applySettings({ logSet: this.logSet });
  }

  applySettings({ serial, firmwareVersion, logSet }: Partial<DeviceSettings>): void {
    this.serial = serial ?? this.serial;
    this.firmwareVersion = firmwareVersion ?? this.firmwareVersion;
    if (logSet) {
      this.logSet = logSet;
      this.logs = createLogSet(logSet, this.family, this.serial);
    }
  }

  getState(): DeviceState {
    const { family, firmwareVersion, isRestarting, logSet, serial } = this;
    const wifiName = WIFI_NAME_PATTERNS[family].replace('XXXX', () => serial.slice(-4));
    return { family, firmwareVersion, isRestarting, logSet, serial, wifiName };
  }

  /** Runs one exchange in its turn, since the device serves one connection at a time. */
  async serveRequest<Result>(
    requestLine: string,
    connection: SimulatedConnection,
    runExchange: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isRestarting || this.environment.settings.deviceFault === 'timeout') {
      return connection.waitUntilClosed();
    }
    this.requestLog.push({ requestLine, timeMs: Date.now() });
    this.openRequestCount += 1;
    this.maxConcurrentRequestCount = Math.max(
      this.maxConcurrentRequestCount,
      this.openRequestCount,
    );
    const whenClosed = connection.waitUntilClosed();
    const runUntilClosed = async () => {
      await connection.waitForDuration(0);
      return Promise.race([runExchange(), whenClosed]);
    };
    try {
      return await Promise.race([this.runExclusively(runUntilClosed), whenClosed]);
    } finally {
      this.openRequestCount -= 1;
    }
  }

  answerProbe(): SimulatedResponse {
    const { firmwareVersion, serial } = this;
    return createJsonResponse({ model: this.getReportedModel(), serial, firmwareVersion });
  }

  answerVersion(): SimulatedResponse {
    return createJsonResponse({ serial: this.serial, firmwareVersion: this.firmwareVersion });
  }

  answerListing(connection: SimulatedConnection): Promise<SimulatedResponse> {
    const { listingFault } = this.environment.settings;
    const entries = this.logs.map(({ content, ...log }) => ({ ...log, size: content.sizeBytes }));
    const extraEntries = listingFault === 'malformedEntries' ? MALFORMED_ENTRIES : [];
    return applyFault(listingFault, connection, () =>
      createJsonResponse({ logs: [...entries, ...extraEntries] }),
    );
  }

  async answerLog(
    connection: SimulatedConnection,
    { name, type }: Pick<SimulatedLog, 'name' | 'type'>,
  ): Promise<SimulatedResponse> {
    const { faultyFileName, logFault } = this.environment.settings;
    const fault = (faultyFileName ?? name) === name ? logFault : 'none';
    const content = this.logs.find(log => log.name === name && log.type === type)?.content;
    if (!content) {
      return createEmptyResponse(404);
    }
    if (fault === 'grown') {
      const addedLine = createByteSource(`${'# closed'.padEnd(LOG_GROWTH_BYTES - 1)}\n`);
      return createFileResponse(joinByteSources(content, addedLine));
    }
    if (fault === 'deviceDropped') {
      const interruptHalfway = () => {
        this.environment.applyPatch({ deviceFault: 'timeout', logFault: 'none' });
        return connection.waitUntilClosed();
      };
      return { ...createFileResponse(content), interruptHalfway };
    }
    return applyFault(fault, connection, () => createFileResponse(content));
  }

  async receiveFirmware(
    connection: SimulatedConnection,
    upload: UploadStream,
  ): Promise<SimulatedResponse> {
    const { installBehavior } = this.environment.settings;
    const onChunkRead = (chunk: Buffer) => {
      this.receivedFirmwareBytes += chunk.length;
      upload.onChunkRead?.(chunk);
    };
    const stallFraction = installBehavior === 'stallAt93Percent' ? STALL_FRACTION : null;
    const image = await connection.receiveUpload({ ...upload, onChunkRead }, stallFraction);

    const version = readImageVersion(image, this.family);
    this.receivedFirmwareCount += 1;
    this.environment.recordFirmware({
      deviceId: this.id,
      serial: this.serial,
      version,
      sizeBytes: image.length,
      sha256: computeSha256(image),
    });
    if (installBehavior === 'refused') {
      return createEmptyResponse(400);
    }
    this.startInstall(installBehavior, version ?? this.firmwareVersion);
    return installBehavior === 'resetAtEnd' ? connection.reset() : createEmptyResponse(202);
  }

  /** Makes the device silent for `durationMs`. After `Infinity`, only `finishRestart` ends it. */
  restart(durationMs = RESTART_DURATION_MS): void {
    clearTimeout(this.restartTimer);
    this.isRestarting = true;
    this.restartCount += 1;
    this.restartTimer = Number.isFinite(durationMs)
      ? setTimeout(() => this.finishRestart(), durationMs)
      : undefined;
    this.environment.notifyChange();
  }

  finishRestart(): void {
    clearTimeout(this.restartTimer);
    this.isRestarting = false;
    this.environment.notifyChange();
  }

  private startInstall(behavior: FaultSettings['installBehavior'], version: string): void {
    const restartIntoVersion = () => {
      this.firmwareVersion = version;
      this.serial = behavior === 'differentSerial' ? REPLACEMENT_SERIAL : this.serial;
      this.restart(RESTART_DURATIONS_MS[behavior]);
    };
    if (behavior === 'delayedRestart') {
      this.restartTimer = setTimeout(restartIntoVersion, RESTART_DELAY_MS);
    } else if (behavior !== 'versionUnchanged') {
      restartIntoVersion();
    }
  }

  private getReportedModel(): string {
    switch (this.environment.settings.deviceFault) {
      case 'wrongModel':
        return this.family === 'announcer500' ? 'announcer1000' : 'announcer500';
      case 'unsupportedModel':
        return UNSUPPORTED_MODEL;
      default:
        return this.family;
    }
  }
}
