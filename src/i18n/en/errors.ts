import type { AppErrorCode } from '../../lib/AppError';

/** Short causes that fit on a row or follow a title. */
export const errors = {
  aborted: 'Cancelled',
  checksumMismatch: 'The file is damaged',
  differentDevice: 'A different device answered',
  fileMissing: 'The file is no longer on this phone',
  httpStatus: 'The request was refused',
  incompleteDownload: 'Only part of the file arrived',
  installInProgress: 'A firmware update is in progress',
  invalidResponse: 'The reply could not be read',
  limitExceeded: 'The list is too long to show',
  noResponse: 'The connection was lost',
  notEnoughStorage: 'Not enough storage',
  noWifi: 'This phone is not on Wi-Fi',
  storageFailed: 'Could not save on this phone',
  timeout: 'The connection stopped responding',
  unexpected: 'Something went wrong',
  unverifiedInstall: 'The last update is not verified',
} as const satisfies Record<AppErrorCode, string>;
