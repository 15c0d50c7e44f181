import { PROGRESS_INTERVAL_MS } from '../../constants/timeouts';

const MIN_ESTIMATE_DURATION_MS = 1_000;

export interface TransferProgress {
  transferredBytes: number;
  /** Null until there is enough data for an estimate. */
  remainingMs: number | null;
}

/** Returns an `onProgress` callback that calls `report` at most once per `PROGRESS_INTERVAL_MS`. */
export function createProgressReporter(
  totalBytes: number,
  report: (progress: TransferProgress) => void,
): (transferredBytes: number) => void {
  const startTimeMs = performance.now();
  let lastReportTimeMs = startTimeMs;

  return reportedBytes => {
    const nowMs = performance.now();
    if (nowMs - lastReportTimeMs < PROGRESS_INTERVAL_MS) {
      return;
    }
    lastReportTimeMs = nowMs;
    const transferredBytes = Math.min(reportedBytes, totalBytes);
    const elapsedMs = nowMs - startTimeMs;
    const canEstimate = elapsedMs >= MIN_ESTIMATE_DURATION_MS && transferredBytes > 0;
    report({
      transferredBytes,
      remainingMs: canEstimate
        ? (elapsedMs * (totalBytes - transferredBytes)) / transferredBytes
        : null,
    });
  };
}
