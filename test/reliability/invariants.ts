// What must hold after any sequence of user actions, faults and restarts.
import { computeSha256 } from '../../dev/simulator/byteSource';
import { NO_FAULTS } from '../../dev/simulator/simulatorControl';
import { selectDoNotFlyWarnings } from '../../src/redux/firmwareWarningSelectors';
import { selectUnreadableRecordCount } from '../../src/redux/launchSlice';
import { probeConnection } from '../../src/services/connection/checkConnection';
import { advanceTime, advanceUntil, advanceUntilSettled } from '../support/advanceTime';
import { OFFLINE } from '../support/uploads';
import { hasReached } from './FirmwareLedger';
import type { ObservedPhone } from './ObservedPhone';

/** Returns the violations. */
type Invariant = (observed: ObservedPhone) => unknown[];

const getLogFiles = (observed: ObservedPhone) => Object.values(observed.getState().records.logFile);

function getRecordedPaths(observed: ObservedPhone): string[] {
  const packages = Object.values(observed.getState().records.firmwarePackage);
  return [...getLogFiles(observed), ...packages].flatMap(record => record.localPath ?? []);
}

const getWarnedSerials = (observed: ObservedPhone) =>
  selectDoNotFlyWarnings(observed.getState()).map(warning => warning.device?.serial);

const LOG_INVARIANTS: Record<string, Invariant> = {
  'no log is lost': observed => {
    const { deletedLogIds, shownLogs } = observed.logLedger;
    const { logFile } = observed.getState().records;
    return [...shownLogs.keys()].filter(id => !logFile[id] && !deletedLogIds.has(id));
  },

  'no log is duplicated': observed => {
    const names = getLogFiles(observed).map(log => `${log.deviceId} ${log.remoteName}`);
    return names.filter((name, index) => names.indexOf(name) !== index);
  },

  'no record is without its file': observed => {
    const filePaths = new Set(observed.phone.disk.listFiles());
    return getRecordedPaths(observed).filter(path => !filePaths.has(path));
  },

  'each log has the bytes of its own device': observed =>
    getLogFiles(observed).filter(
      ({ id, localPath }) =>
        computeSha256(observed.phone.readLocalFile(localPath)) !==
        observed.logLedger.shownLogs.get(id)?.sha256,
    ),

  'no log is without its device': observed =>
    getLogFiles(observed).filter(log => !observed.getState().records.device[log.deviceId]),
};

const UPLOAD_INVARIANTS: Record<string, Invariant> = {
  'support receives only the bytes of chosen logs': ({ logLedger, phone }) =>
    phone.world.vendor.receivedUploads.filter(({ idempotencyKey, sha256 }) => {
      const fileId = logLedger.shownUploads.get(idempotencyKey)?.fileId ?? '';
      const isChosen = logLedger.chosenLogIds.has(fileId);
      return !isChosen || sha256 !== logLedger.shownLogs.get(fileId)?.sha256;
    }),

  'a file shows as uploaded only if support has it': ({ logLedger, phone }) => {
    const receivedIds = new Set(
      phone.world.vendor.receivedUploads.map(file => file.idempotencyKey),
    );
    return [...logLedger.finalAttemptCounts.keys()].filter(id => !receivedIds.has(id));
  },

  'an uploaded file is not sent again': ({ logLedger }) =>
    [...logLedger.finalAttemptCounts].filter(([id, count]) => logLedger.countAttempts(id) > count),

  'no file leaves its batch by itself': observed => {
    const { cancelledBatchIds, deletedLogIds, finalAttemptCounts, shownUploads } =
      observed.logLedger;
    const { uploadBatch } = observed.getState().records;
    return [...shownUploads].filter(([id, { batchId, fileId }]) => {
      const wasWithdrawn = deletedLogIds.has(fileId) || cancelledBatchIds.has(batchId);
      const mustStay = finalAttemptCounts.has(id) || !wasWithdrawn;
      return mustStay && !uploadBatch[batchId]?.fileIds.includes(fileId);
    });
  },
};

const FIRMWARE_INVARIANTS: Record<string, Invariant> = {
  'no package is sent without a tap of its own': ({ firmwareLedger }) =>
    firmwareLedger.sentPackages.filter(sent => !sent.wasTapped).map(sent => sent.serial),

  'no wrong package is sent': ({ firmwareLedger }) =>
    firmwareLedger.sentPackages
      .filter(
        ({ family, fromVersion, published }) =>
          published?.family !== family ||
          !published.fromVersions.includes(fromVersion) ||
          (fromVersion === '1.2.2' && published.version === '1.2.3'),
      )
      .map(sent => `${sent.published?.version} to ${sent.serial} at ${sent.fromVersion}`),

  'no success is shown that the same serial did not report': observed => {
    const { firmware, records } = observed.getState();
    const successes = [
      ...Object.values(records.installHistoryEntry).flatMap(({ deviceId, result, toVersion }) =>
        result === 'done' ? { deviceId, version: toVersion } : [],
      ),
      ...Object.entries(firmware.notices).flatMap(([deviceId, notice]) =>
        notice?.type === 'verified' ? { deviceId, version: notice.version } : [],
      ),
    ];
    return successes.filter(({ deviceId, version }) => {
      const serial = records.device[deviceId]?.serial;
      return serial && !observed.firmwareLedger.reportedVersions.has(`${serial} ${version}`);
    });
  },

  'no "Do not fly" is lost': observed => {
    const { runningTaps, unconfirmedVersions } = observed.firmwareLedger;
    const isFirstAttemptRunning = (serial: string) =>
      [...runningTaps].some(tap => tap.serial === serial && tap.isFirstAttempt);
    return [...unconfirmedVersions.keys()].filter(
      serial => !getWarnedSerials(observed).includes(serial) && !isFirstAttemptRunning(serial),
    );
  },

  'no "Do not fly" shows without an open attempt': observed =>
    getWarnedSerials(observed).filter(
      serial => !observed.firmwareLedger.attemptedSerials.has(serial ?? ''),
    ),

  'no "Do not fly" shows beside the version that ends it': observed =>
    selectDoNotFlyWarnings(observed.getState()).filter(
      ({ device, record }) =>
        device && record && hasReached(device.firmwareVersion, record.targetVersion),
    ),
};

/** These hold after a launch without faults, before the user starts anything. */
const LAUNCH_INVARIANTS: Record<string, Invariant> = {
  'no temporary or unrecorded file is left': observed => {
    const { disk } = observed.phone;
    const recordedPaths = new Set(getRecordedPaths(observed));
    const localPaths = [...disk.listFiles(), ...disk.listFiles(disk.cachesPath)];
    return localPaths.filter(path => !recordedPaths.has(path));
  },

  'every record is readable': observed =>
    selectUnreadableRecordCount(observed.getState()) ? [observed.getState().launch] : [],
};

/** These hold once the app has had the internet, and has read every device. */
const RECOVERY_INVARIANTS: Record<string, Invariant> = {
  'no log stays queued': observed =>
    getLogFiles(observed).filter(log => ['queued', 'uploading'].includes(log.uploadState)),

  'no batch stays queued': observed =>
    Object.values(observed.getState().records.uploadBatch).filter(batch =>
      ['queued', 'sending'].includes(batch.state),
    ),

  'no "Do not fly" outlasts a read of its target': observed =>
    selectDoNotFlyWarnings(observed.getState()).filter(({ record }) =>
      Object.values(observed.phone.world.devices).some(
        ({ firmwareVersion, serial }) =>
          serial === record?.serial && hasReached(firmwareVersion, record.targetVersion),
      ),
    ),

  'the screen can sleep and the Wi-Fi binding is released': ({ phone }) =>
    phone.system.isScreenKeptAwake || phone.world.isBoundToWifi() ? ['held'] : [],
};

function assertAll(observed: ObservedPhone, invariants: Record<string, Invariant>): void {
  for (const [description, findViolations] of Object.entries(invariants)) {
    const violations = findViolations(observed);
    if (violations.length > 0) {
      throw new Error(`Expected that ${description}; violations: ${JSON.stringify(violations)}`);
    }
  }
}

/** Holds at any moment. It checks nothing while the app is killed or has failed to launch. */
export function assertInvariants(observed: ObservedPhone): void {
  if (observed.isAppReady()) {
    // The store notifies its subscribers late during a transfer.
    observed.recordShownRecords();
    assertAll(observed, { ...LOG_INVARIANTS, ...UPLOAD_INVARIANTS, ...FIRMWARE_INVARIANTS });
    observed.firmwareLedger.closeAttemptsExcept(getWarnedSerials(observed));
  }
}

/** Relaunches without faults and offline, so that only what was stored decides. */
export async function assertCleanRelaunch(observed: ObservedPhone): Promise<void> {
  observed.phone.killApp();
  observed.phone.operations.clearFaults();
  observed.phone.world.applyPatch({ ...NO_FAULTS, ...OFFLINE });
  await observed.relaunchApp();
  expect(observed.isAppReady()).toBe(true);
  assertInvariants(observed);
  assertAll(observed, LAUNCH_INVARIANTS);
}

/** Longer than a device's restart, a resumed wait and the upload queue's poll. */
const RECOVERY_DURATION_MS = 160_000;

/** After `assertCleanRelaunch`: gives the app the internet and then each device, without a tap. */
export async function assertRecovery(observed: ObservedPhone): Promise<void> {
  const { world } = observed.phone;
  world.applyPatch({ network: 'home' });
  await advanceTime(RECOVERY_DURATION_MS);
  await advanceUntil(() => !observed.getState().firmware.install);
  for (const { id } of Object.values(world.devices)) {
    world.applyPatch({ network: id });
    await advanceTime(5_000);
    await advanceUntilSettled(observed.dispatch(probeConnection()));
  }
  assertInvariants(observed);
  assertAll(observed, RECOVERY_INVARIANTS);
}
