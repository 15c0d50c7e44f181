import { computeSha256, readAllBytes } from '../../dev/simulator/byteSource';
import type { SimulatedWorld } from '../../dev/simulator/SimulatedWorld';
import type { RootState } from '../../src/redux/store';
import { getUploadId, type UploadTarget } from '../../src/types/uploads';

/** What the app has shown the user about logs and batches, and what the user then asked for. */
export class LogLedger {
  /** Every log that the app has shown, by id, with the checksum of its device's copy. */
  readonly shownLogs = new Map<string, { sha256: string | undefined }>();
  /** The logs that the user deleted, even if the deletion was interrupted. */
  readonly deletedLogIds = new Set<string>();
  /** While a device is being forgotten, a log that its download still stores counts as deleted. */
  readonly forgettingDeviceIds = new Set<string>();
  /** The logs that the user chose to send. */
  readonly chosenLogIds = new Set<string>();
  /** Every file that the app has shown in a batch, by upload id. */
  readonly shownUploads = new Map<string, UploadTarget>();
  readonly cancelledBatchIds = new Set<string>();
  /** By upload id: the number of requests made by the time that the app showed it as uploaded. */
  readonly finalAttemptCounts = new Map<string, number>();

  private lastRecords: RootState['records'] | undefined;

  constructor(private readonly world: SimulatedWorld) {}

  countAttempts(uploadId: string): number {
    const { uploadAttempts } = this.world.vendor;
    return uploadAttempts.filter(attempt => attempt.idempotencyKey === uploadId).length;
  }

  recordShownRecords(records: RootState['records']): void {
    if (records === this.lastRecords) {
      return;
    }
    this.lastRecords = records;
    for (const { id, deviceId, remoteName } of Object.values(records.logFile)) {
      if (!this.shownLogs.has(id)) {
        const sha256 = this.computeDeviceLogSha256(records.device[deviceId]?.serial, remoteName);
        this.shownLogs.set(id, { sha256 });
      }
      if (this.forgettingDeviceIds.has(deviceId)) {
        this.deletedLogIds.add(id);
      }
    }
    for (const batch of Object.values(records.uploadBatch)) {
      for (const target of batch.fileIds.map(fileId => ({ batchId: batch.id, fileId }))) {
        this.shownUploads.set(getUploadId(target), target);
      }
    }
    for (const { id, failureCause } of Object.values(records.uploadResult)) {
      if (!failureCause && !this.finalAttemptCounts.has(id)) {
        this.finalAttemptCounts.set(id, this.countAttempts(id));
      }
    }
  }

  private computeDeviceLogSha256(serial: string | undefined, name: string): string | undefined {
    const device = Object.values(this.world.devices).find(entry => entry.serial === serial);
    const log = device?.logs.find(entry => entry.name === name);
    return log && computeSha256(readAllBytes(log.content));
  }
}
