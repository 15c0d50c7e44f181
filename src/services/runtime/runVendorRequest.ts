import { isConnectionError } from '../../lib/AppError';
import type { WifiBinding } from './wifiBinding';

const MAX_ATTEMPT_COUNT = 3;

/** Runs `request` again, after the release, if Android's Wi-Fi binding may have cut it off. */
export async function runVendorRequest<Result>(
  wifiBinding: WifiBinding,
  request: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const hasOverlappedBinding = wifiBinding.trackOverlap();
    try {
      return await request();
    } catch (error) {
      const canRetry = isConnectionError(error) && hasOverlappedBinding();
      if (!canRetry || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await wifiBinding.waitUntilReleased();
    }
  }
}
