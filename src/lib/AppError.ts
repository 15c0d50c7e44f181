export type AppErrorCode =
  /** The caller's `signal` was aborted. */
  | 'aborted'
  | 'checksumMismatch'
  /** Another serial or model answered at the device address. */
  | 'differentDevice'
  | 'fileMissing'
  /** A response with an unexpected status; see `statusCode`. */
  | 'httpStatus'
  | 'incompleteDownload'
  /** A firmware install holds the device. */
  | 'installInProgress'
  /** A response that is not what the protocol specifies, such as a login page. */
  | 'invalidResponse'
  /** A list with more entries than the app accepts; see `limit`. */
  | 'limitExceeded'
  /** A refused, reset or unroutable connection. */
  | 'noResponse'
  | 'notEnoughStorage'
  | 'noWifi'
  | 'storageFailed'
  | 'timeout'
  | 'unexpected'
  /** The device has a "Do not fly" warning. */
  | 'unverifiedInstall';

interface AppErrorDetails {
  cause?: unknown;
  limit?: number;
  statusCode?: number;
}

/** `message` is for developers. Screens show the text in i18n/ that belongs to `code`. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly limit?: number;
  readonly statusCode?: number;

  constructor(code: AppErrorCode, message: string, details: AppErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'AppError';
    this.code = code;
    this.limit = details.limit;
    this.statusCode = details.statusCode;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** Whether the request ended without a response from the server. */
export function isConnectionError(error: unknown): boolean {
  return ['noResponse', 'noWifi', 'timeout'].includes(getErrorCode(error));
}
