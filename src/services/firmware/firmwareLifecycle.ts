import { MANIFEST_CHECK_INTERVAL_MS, MAX_INSTALL_DURATION_MS } from '../../constants/firmware';
import { selectManifestCheckedAt, selectUpdateRun } from '../../redux/firmwareSelectors';
import type { RunningInstall } from '../../redux/firmwareSlice';
import { selectInstallWarnings } from '../../redux/firmwareWarningSelectors';
import type { UpdateRun } from '../../types/firmware';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { checkManifest } from './checkManifest';
import { removeWithdrawnPackages } from './deletePackageFiles';
import { runExclusiveInstall } from './runExclusiveInstall';
import { verifyInstall } from './verifyInstall';

const STATES_AFTER_LAUNCH: Partial<Record<UpdateRun['state'], UpdateRun['state']>> = {
  downloading: 'idle',
  validating: 'idle',
  installing: 'verifying',
};

/** A time far in the future is not recent: the phone's clock was set back. */
const isRecent = (isoTime: string | null, maxAgeMs: number) =>
  isoTime !== null && Math.abs(Date.now() - Date.parse(isoTime)) < maxAgeMs;

const repairRecords = (): AppThunk =>
  commitRecordChanges(({ records }) => ({
    save: {
      updateRun: Object.values(records.updateRun).flatMap(run => {
        const state = STATES_AFTER_LAUNCH[run.state];
        return state ? [{ ...run, state }] : [];
      }),
    },
    remove: {
      unverifiedInstall: Object.values(records.unverifiedInstall)
        .filter(install => install.isCleared)
        .map(install => install.id),
    },
  }));

/** A device that may still be installing must not get a retry. An older install waits for a probe. */
const resumeVerification = (): AppThunk<void> => (dispatch, getState) => {
  const { device, record } =
    selectInstallWarnings(getState()).find(
      warning =>
        warning.record?.finding.type === 'interrupted' &&
        isRecent(warning.record.startedAt, MAX_INSTALL_DURATION_MS),
    ) ?? {};
  if (!device || !record) {
    return;
  }
  const run = selectUpdateRun(getState(), device.id);
  const install: RunningInstall = {
    deviceId: device.id,
    sentPackage: null,
    targetVersion: record.targetVersion,
    stepNumber: (run?.currentStep ?? 0) + 1,
    stepCount: run?.steps.length ?? 1,
    hasEarlierWarning: true,
    phase: 'verifying',
  };
  void dispatch(
    runExclusiveInstall(install, async () => {
      // The launch's own probe has its turn first, and may have verified the install.
      if (selectInstallWarnings(getState()).some(warning => warning.id === record.id)) {
        await dispatch(verifyInstall(device, record.targetVersion, 'poll'));
      }
    }),
  );
};

export const recoverInterruptedUpdates = (): AppThunk => async dispatch => {
  dispatch(resumeVerification());
  await dispatch(removeWithdrawnPackages());
  await dispatch(repairRecords());
};

/** A check that did not reach the vendor does not count against the interval. Never rejects. */
export const checkManifestIfDue = (): AppThunk => async (dispatch, getState) => {
  const state = getState();
  const wasAnsweredRecently = [selectManifestCheckedAt(state), state.firmware.checkFailedAt].some(
    time => isRecent(time, MANIFEST_CHECK_INTERVAL_MS),
  );
  if (state.network.isInternetReachable && !wasAnsweredRecently) {
    await dispatch(checkManifest());
  }
};
