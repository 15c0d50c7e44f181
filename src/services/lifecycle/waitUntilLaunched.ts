import { AppError } from '../../lib/AppError';
import { selectLaunchStatus } from '../../redux/launchSlice';
import type { AppThunk } from '../appDependencies';

export const LAUNCH_TASK_NAME = 'launchApp';

/** Work on files or deferred records starts here, or the cleanup at launch could delete its files. */
export const waitUntilLaunched =
  (): AppThunk =>
  async (_dispatch, getState, { tasks }) => {
    await tasks.waitForTask(LAUNCH_TASK_NAME);
    const status = selectLaunchStatus(getState());
    if (status !== 'ready') {
      throw new AppError('storageFailed', `Launch status is ${status}, expected ready`);
    }
  };
