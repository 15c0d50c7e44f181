import type { RootState } from './store';

export const selectIsInstalling = (_state: RootState): boolean => false;

export const selectHasUnverifiedInstall = (_state: RootState, _deviceId: string): boolean => false;

export const selectHasUpdateBadge = (_state: RootState, _deviceId: string): boolean => false;
