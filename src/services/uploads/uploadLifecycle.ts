import type { AppThunk } from '../appDependencies';

export const recoverInterruptedUploads = (): AppThunk => async () => {};

export const processUploadQueue = (): AppThunk => async () => {};
