// The records that each event of an install writes. The saves of one event are one transaction.
import { selectUpdateRun } from '../../redux/firmwareSelectors';
import type { InstallWarning } from '../../redux/firmwareWarningSelectors';
import type { RootState } from '../../redux/store';
import type { Device } from '../../types/devices';
import type {
  InstallFinding,
  InstallHistoryEntry,
  UnverifiedInstall,
  UpdateRun,
} from '../../types/firmware';
import type { RecordChanges } from '../../types/records';
import { changeRunState } from './updateRun';

function createHistoryEntry(
  deviceId: string,
  install: UnverifiedInstall,
  result: InstallHistoryEntry['result'],
  reportedVersion: string | null = null,
): InstallHistoryEntry {
  return {
    id: install.historyEntryId,
    deviceId,
    createdAt: install.startedAt,
    fromVersion: install.fromVersion,
    toVersion: install.targetVersion,
    sha256: install.sha256,
    result,
    reportedVersion,
  };
}

const markAsCleared = (record: UnverifiedInstall | null | undefined) =>
  record ? [{ ...record, isCleared: true }] : [];

/** `install` takes over from `earlierWarning`, so the device is never without a warning. */
export function getStartChanges(
  install: UnverifiedInstall,
  run: UpdateRun,
  earlierWarning: InstallWarning | undefined,
): RecordChanges {
  const recordUnderOtherId = earlierWarning?.id === install.id ? null : earlierWarning?.record;
  return {
    save: {
      updateRun: [run],
      unverifiedInstall: [install, ...markAsCleared(recordUnderOtherId)],
      installHistoryEntry: [createHistoryEntry(install.id, install, 'unverified')],
    },
  };
}

export function getFailureChanges(
  state: RootState,
  deviceId: string,
  install: UnverifiedInstall,
  finding: InstallFinding,
): RecordChanges {
  const reportedVersion = finding.type === 'otherVersion' ? finding.version : null;
  return {
    save: {
      updateRun: changeRunState(state, deviceId, 'failed', finding.type),
      unverifiedInstall: [{ ...install, finding }],
      installHistoryEntry: [createHistoryEntry(deviceId, install, 'failed', reportedVersion)],
    },
  };
}

/** A version that is not one of the steps ends the run. */
function advanceRun(run: UpdateRun, version: string): UpdateRun {
  const currentStep = run.steps.indexOf(version) + 1 || run.steps.length;
  const state = currentStep === run.steps.length ? 'done' : 'ready';
  return { ...run, currentStep, state, error: null };
}

/** `version` is the target of `install`, or a later one. */
export function getVerificationChanges(
  state: RootState,
  device: Device,
  install: UnverifiedInstall,
  version: string,
): RecordChanges {
  const run = selectUpdateRun(state, device.id);
  const result = version === install.targetVersion ? 'done' : 'laterVersion';
  return {
    save: {
      device: [{ ...device, firmwareVersion: version }],
      updateRun: run ? [advanceRun(run, version)] : [],
      unverifiedInstall: markAsCleared(install),
      installHistoryEntry: [createHistoryEntry(device.id, install, result, version)],
    },
    remove: { unverifiedInstall: [install.id] },
  };
}

/** The clearance gets its own history entry, after that of the install. */
export function getClearanceChanges(
  state: RootState,
  { id, record, device }: InstallWarning,
  historyEntryId: string,
): RecordChanges {
  const deviceId = device?.id ?? id;
  const historyEntry: InstallHistoryEntry = {
    id: historyEntryId,
    deviceId,
    createdAt: new Date().toISOString(),
    fromVersion: record?.fromVersion ?? null,
    toVersion: record?.targetVersion ?? null,
    sha256: record?.sha256 ?? null,
    result: 'clearedBySupport',
    reportedVersion: record?.finding.type === 'otherVersion' ? record.finding.version : null,
  };
  return {
    save: {
      updateRun: changeRunState(state, deviceId, 'idle'),
      unverifiedInstall: markAsCleared(record),
      installHistoryEntry: [historyEntry],
    },
    remove: { unverifiedInstall: [id] },
  };
}
