import { createLog } from '../../dev/simulator/sampleLogs';
import type { SimulatedDeviceId } from '../../dev/simulator/simulatorControl';
import { selectUpdatePlan } from '../../src/redux/firmwareSelectors';
import { selectInstallWarning } from '../../src/redux/firmwareWarningSelectors';
import { selectLaunchStatus } from '../../src/redux/launchSlice';
import { selectDeviceLogFiles, selectDeviceLogs } from '../../src/redux/logSelectors';
import type { RootState } from '../../src/redux/store';
import type { AppThunk } from '../../src/services/appDependencies';
import { forgetDevice } from '../../src/services/devices/forgetDevice';
import { confirmSupportClearance } from '../../src/services/firmware/confirmSupportClearance';
import { installFirmwareStep } from '../../src/services/firmware/installFirmwareStep';
import { deleteLogs } from '../../src/services/logs/deleteLogs';
import { downloadLogs } from '../../src/services/logs/downloadLogs';
import { refreshDeviceLogs } from '../../src/services/logs/refreshDeviceLogs';
import { cancelBatch } from '../../src/services/uploads/changeBatch';
import { sendToSupport } from '../../src/services/uploads/sendToSupport';
import type { Device } from '../../src/types/devices';
import {
  createTestPhone,
  type TestApp,
  type TestPhone,
  type TestPhoneOptions,
} from '../support/createTestPhone';
import { FirmwareLedger } from './FirmwareLedger';
import { LogLedger } from './LogLedger';

/** Every device uses these names for content of its own. An undated log is compared by checksum. */
export const DEVICE_LOGS = [
  { name: 'first.log' },
  { name: 'second.log' },
  { name: 'undated.log', date: null },
];

/** A phone with the user actions that the invariants depend on, and the ledgers that record them. */
export class ObservedPhone {
  readonly phone: TestPhone;
  readonly firmwareLedger: FirmwareLedger;
  readonly logLedger: LogLedger;

  private store!: TestApp['store'];

  private constructor(options: TestPhoneOptions) {
    this.phone = createTestPhone({ packageSizeBytes: 10_000, ...options });
    for (const device of Object.values(this.phone.world.devices)) {
      device.logs = DEVICE_LOGS.map(log => createLog({ ...log, seed: device.serial }));
    }
    this.firmwareLedger = new FirmwareLedger(this.phone.world);
    this.logLedger = new LogLedger(this.phone.world);
  }

  static async launch(options: TestPhoneOptions): Promise<ObservedPhone> {
    const observed = new ObservedPhone(options);
    await observed.relaunchApp();
    return observed;
  }

  async relaunchApp(): Promise<void> {
    this.firmwareLedger.runningTaps.clear();
    this.store = (await this.phone.launchApp()).store;
    this.logLedger.forgettingDeviceIds.clear();
    this.store.subscribe(() => this.recordShownRecords());
    this.recordShownRecords();
  }

  recordShownRecords(): void {
    if (this.isAppReady()) {
      this.logLedger.recordShownRecords(this.getState().records);
    }
  }

  /** False after a kill, and after a launch that could not read storage. */
  isAppReady(): boolean {
    return this.phone.isAppRunning() && selectLaunchStatus(this.getState()) === 'ready';
  }

  getState(): RootState {
    return this.store.getState();
  }

  dispatch<Result>(thunk: AppThunk<Result>): Result {
    return this.store.dispatch(thunk);
  }

  findSavedDevice(simulatedDeviceId: SimulatedDeviceId): Device | undefined {
    const { serial } = this.phone.world.devices[simulatedDeviceId];
    return Object.values(this.getState().records.device).find(device => device.serial === serial);
  }

  getLogIds(): string[] {
    return Object.keys(this.getState().records.logFile);
  }

  async downloadAllLogs(device: Device): Promise<void> {
    const { store } = this;
    await store.dispatch(refreshDeviceLogs(device.id));
    const { listing } = selectDeviceLogs(store.getState(), device.id);
    // The screen closes when its device is forgotten.
    if (listing && store.getState().records.device[device.id]) {
      await store.dispatch(downloadLogs(device, listing.logs));
    }
  }

  deleteLogs(logFileIds: string[]): Promise<void> {
    logFileIds.forEach(id => this.logLedger.deletedLogIds.add(id));
    return this.dispatch(deleteLogs(logFileIds));
  }

  async forgetDevice(device: Device): Promise<void> {
    const { deletedLogIds, forgettingDeviceIds } = this.logLedger;
    selectDeviceLogFiles(this.getState(), device.id).forEach(({ id }) => deletedLogIds.add(id));
    forgettingDeviceIds.add(device.id);
    await this.dispatch(forgetDevice(device.id)).finally(() =>
      forgettingDeviceIds.delete(device.id),
    );
  }

  sendLogs(logFileIds: string[]): Promise<string | null> {
    logFileIds.forEach(id => this.logLedger.chosenLogIds.add(id));
    return this.dispatch(sendToSupport({ logFileIds, note: '', contact: '' }));
  }

  cancelBatch(batchId: string): Promise<void> {
    this.logLedger.cancelledBatchIds.add(batchId);
    return this.dispatch(cancelBatch(batchId));
  }

  /** One tap on Install, if the device has a step left. */
  async installNextStep(device: Device): Promise<void> {
    const nextPackage = selectUpdatePlan(this.getState(), device.id)?.nextPackage;
    if (nextPackage) {
      const tap = this.firmwareLedger.recordTap(device.serial, nextPackage.version);
      await this.dispatch(installFirmwareStep(device.id, nextPackage.id));
      this.firmwareLedger.runningTaps.delete(tap);
    }
  }

  /** The app can be killed after the write that clears the warning, so the ledger goes first. */
  async confirmClearance(device: Device): Promise<void> {
    const warning = selectInstallWarning(this.getState(), device.id);
    if (warning && !this.getState().firmware.install) {
      this.firmwareLedger.unconfirmedVersions.delete(device.serial);
      await this.dispatch(confirmSupportClearance(warning.id));
    }
  }
}
