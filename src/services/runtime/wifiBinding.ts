import pLimit from 'p-limit';
import { AppError } from '../../lib/AppError';
import type { WifiBindingModule } from '../../types/platformModules';

/**
 * Counts references to Android's process-wide Wi-Fi binding. While it is held, requests reach the
 * device but may not reach the internet. With no module (iOS) it is never held.
 */
export function createWifiBinding(nativeModule: WifiBindingModule | null) {
  // A release that overtook the next bind would unbind a running request.
  const runNativeCall = pLimit(1);
  let referenceCount = 0;
  let acquisitionCount = 0;
  let releaseListeners: (() => void)[] = [];

  /** Keeps a binding made by `runBound` in place until the returned function is called. */
  function retain(): () => Promise<void> {
    if (!nativeModule) {
      return async () => {};
    }
    referenceCount += 1;
    acquisitionCount += 1;
    return async () => {
      referenceCount -= 1;
      if (referenceCount === 0) {
        await runNativeCall(() => nativeModule.releaseWifi());
        releaseListeners.forEach(listener => listener());
        releaseListeners = [];
      }
    };
  }

  async function bindToCurrentNetwork(): Promise<void> {
    try {
      await runNativeCall(() => nativeModule?.bindToWifi());
    } catch (cause) {
      throw new AppError('noWifi', 'There is no Wi-Fi network to bind to', { cause });
    }
  }

  return {
    retain,

    /** Binds afresh, even if already bound: the network is a new one after the device restarts. */
    async runBound<Result>(task: () => Promise<Result>): Promise<Result> {
      const release = retain();
      try {
        await bindToCurrentNetwork();
        return await task();
      } finally {
        await release();
      }
    },

    /** Returns a function that tells whether the binding was held at any time since this call. */
    trackOverlap(): () => boolean {
      const wasHeld = referenceCount > 0;
      const initialAcquisitionCount = acquisitionCount;
      return () => wasHeld || acquisitionCount !== initialAcquisitionCount;
    },

    async waitUntilReleased(): Promise<void> {
      if (referenceCount > 0) {
        await new Promise<void>(resolve => releaseListeners.push(resolve));
      }
    },
  };
}

export type WifiBinding = ReturnType<typeof createWifiBinding>;
