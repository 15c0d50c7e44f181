export const PROBE_TIMEOUT_MS = 3_000;
export const PROBE_INTERVAL_MS = 10_000;
export const PROBE_RETRY_DELAY_MS = 1_000;
export const MAX_FAILED_PROBE_COUNT = 3;

/** Total time for a JSON request other than a probe. */
export const REQUEST_TIMEOUT_MS = 30_000;

/** A transfer fails after this long without a byte. */
export const TRANSFER_IDLE_TIMEOUT_MS = 15_000;

export const PROGRESS_INTERVAL_MS = 250;

/** Logs that start this soon after a serial check share the next. Assumes a slower Wi-Fi change. */
export const LOG_GROUP_DURATION_MS = 500;
