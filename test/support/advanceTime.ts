const MAX_WAIT_MS = 30 * 60_000;

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances the fake clock from timer to timer, and stops as soon as `isDone` returns true. */
export async function advanceUntil(isDone: () => unknown, maxWaitMs = MAX_WAIT_MS): Promise<void> {
  const deadlineMs = performance.now() + maxWaitMs;
  await advanceTime();
  while (!isDone()) {
    if (jest.getTimerCount() === 0 || performance.now() > deadlineMs) {
      const timerCount = jest.getTimerCount();
      throw new Error(
        `${isDone} stayed false; maxWaitMs is ${maxWaitMs}, ${timerCount} timers left`,
      );
    }
    await jest.advanceTimersToNextTimerAsync();
  }
}

/** Advances the fake clock until `promise` settles, and settles as it did. */
export async function advanceUntilSettled<Result>(
  promise: Promise<Result>,
  maxWaitMs = MAX_WAIT_MS,
): Promise<Result> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(() => isSettled, maxWaitMs);
  return promise;
}
