import { AppError } from '../../lib/AppError';
import type { AppStateModule } from '../../types/platformModules';

interface TimeoutOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/** A request that calls `restartTimer` on progress turns the timeout into an idle timeout. */
type TimedRequest<Result> = (signal: AbortSignal, restartTimer: () => void) => Promise<Result>;

/** The platforms disagree on what a native timeout means, so the app aborts requests itself. */
export function createTimeoutRunner(appState: AppStateModule) {
  return async function runWithTimeout<Result>(
    { timeoutMs, signal }: TimeoutOptions,
    request: TimedRequest<Result>,
  ): Promise<Result> {
    if (signal?.aborted) {
      throw new AppError('aborted', 'The signal was aborted before the request started');
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasSettled = false;

    const restartTimer = () => {
      clearTimeout(timer);
      // Timers stop in the background and fire on return, before the progress made meanwhile arrives.
      if (!hasSettled && appState.currentState !== 'background') {
        timer = setTimeout(abortRequest, timeoutMs);
      }
    };
    const subscription = appState.addEventListener('change', restartTimer);
    signal?.addEventListener('abort', abortRequest);
    restartTimer();

    try {
      return await request(controller.signal, restartTimer);
    } catch (cause) {
      if (controller.signal.aborted && !signal?.aborted) {
        throw new AppError('timeout', `No response within ${timeoutMs} ms`, { cause });
      }
      throw cause;
    } finally {
      hasSettled = true;
      clearTimeout(timer);
      subscription.remove();
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}

/** Resolves after `durationMs`, or as soon as `signal` is aborted. */
export function waitForDuration(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const finishWaiting = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, signal?.aborted ? 0 : durationMs);
    signal?.addEventListener('abort', finishWaiting);
  });
}
