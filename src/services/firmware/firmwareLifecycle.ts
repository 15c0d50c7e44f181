import type { AppThunk } from '../appDependencies';

export const recoverInterruptedUpdates = (): AppThunk => async () => {};

export const checkManifestIfDue = (): AppThunk => async () => {};
