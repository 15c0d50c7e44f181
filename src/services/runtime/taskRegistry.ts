interface RunningTask {
  controller: AbortController;
  promise: Promise<unknown>;
}

/** Long-running tasks by name, so that a second trigger joins the first and anyone can abort it. */
export function createTaskRegistry() {
  const runningTasks = new Map<string, RunningTask>();

  /** Never rejects: the task's result goes to the caller that started it. */
  async function waitForTask(name: string): Promise<void> {
    await Promise.allSettled([runningTasks.get(name)?.promise]);
  }

  return {
    /** Starts `task`, or returns the promise of the running task with the same `name`. */
    runOnce<Result>(name: string, task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
      const runningTask = runningTasks.get(name);
      if (runningTask) {
        return runningTask.promise as Promise<Result>;
      }
      const controller = new AbortController();
      // Starting in a microtask registers the task before it can trigger itself.
      const promise = Promise.resolve()
        .then(() => task(controller.signal))
        .finally(() => runningTasks.delete(name));
      runningTasks.set(name, { controller, promise });
      return promise;
    },

    waitForTask,

    /** Resolves when the task has ended. */
    abortTask(name: string): Promise<void> {
      runningTasks.get(name)?.controller.abort();
      return waitForTask(name);
    },

    isRunning: (name: string) => runningTasks.has(name),
  };
}
