import type { AppThunk } from '../appDependencies';

export const resolveUnverifiedInstall =
  (_deviceId: string, _reportedVersion: string): AppThunk =>
  async () => {};
