import { selectUpdatePlan, type UpdatePlan } from '../../redux/firmwareSelectors';
import { selectInstallWarning } from '../../redux/firmwareWarningSelectors';
import type { RootState } from '../../redux/store';
import type { UpdateRun } from '../../types/firmware';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';

export function createUpdateRun(
  deviceId: string,
  { completedVersions, packages }: UpdatePlan,
  runState: UpdateRun['state'],
  error: string | null = null,
): UpdateRun {
  return {
    id: deviceId,
    deviceId,
    steps: [...completedVersions, ...packages.map(entry => entry.version)],
    currentStep: completedVersions.length,
    state: runState,
    error,
  };
}

/** Returns the device's run in `runState`, as a list to save. It is empty if there is no run. */
export function changeRunState(
  state: RootState,
  deviceId: string,
  runState: UpdateRun['state'],
  error: string | null = null,
): UpdateRun[] {
  const run = state.records.updateRun[deviceId];
  return run ? [{ ...run, state: runState, error }] : [];
}

/**
 * Records the progress of a download, unless the run describes an unverified install.
 * Never rejects: the package records decide what is downloaded, so this write is not essential.
 */
export const saveDownloadState =
  (deviceId: string, runState: UpdateRun['state'], error: string | null = null): AppThunk =>
  dispatch =>
    dispatch(
      commitRecordChanges(state => {
        const plan = selectUpdatePlan(state, deviceId);
        return plan && !selectInstallWarning(state, deviceId)
          ? { save: { updateRun: [createUpdateRun(deviceId, plan, runState, error)] } }
          : {};
      }),
    ).catch(() => {});
