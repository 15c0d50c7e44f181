import pLimit from 'p-limit';
import { AppError } from '../../lib/AppError';
import type { WifiBinding } from './wifiBinding';

/** Serializes access to the device, whose embedded server handles one connection at a time. */
export function createDeviceQueue(wifiBinding: WifiBinding) {
  const runSerially = pLimit(1);
  let entryCount = 0;
  let isReservedForInstall = false;

  async function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    entryCount += 1;
    try {
      return await runSerially(task);
    } finally {
      entryCount -= 1;
    }
  }

  function assertNotReserved(): void {
    if (isReservedForInstall) {
      throw new AppError('installInProgress', 'A firmware install holds the device queue');
    }
  }

  return {
    /** Runs `task` in its turn, with the Wi-Fi binding held. `task` must time out its requests. */
    async runEntry<Result>(task: () => Promise<Result>): Promise<Result> {
      assertNotReserved();
      return enqueue(() => wifiBinding.runBound(task));
    },

    /**
     * Runs `task` in its turn and refuses new entries until it ends. `task` binds each request
     * itself, because the device's network is replaced when it restarts.
     */
    async runInstall<Result>(task: () => Promise<Result>): Promise<Result> {
      assertNotReserved();
      isReservedForInstall = true;
      try {
        return await enqueue(task);
      } finally {
        isReservedForInstall = false;
      }
    },

    isBusy: () => entryCount > 0,

    hasWaitingEntries: () => entryCount > 1,
  };
}
