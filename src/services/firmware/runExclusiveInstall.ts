import { installEnded, installStarted, type RunningInstall } from '../../redux/firmwareSlice';
import type { AppThunk } from '../appDependencies';
import { removeWithdrawnPackages } from './deletePackageFiles';

/** Runs `task` with the device and the package of `install` to itself, and the screen awake. */
export const runExclusiveInstall =
  (install: RunningInstall, task: () => Promise<void>): AppThunk =>
  async (dispatch, _getState, { deviceQueue, runAwake }) => {
    dispatch(installStarted(install));
    try {
      await runAwake(() => deviceQueue.runInstall(task));
    } finally {
      dispatch(installEnded());
      // A check may have withdrawn the package meanwhile.
      await dispatch(removeWithdrawnPackages());
    }
  };
