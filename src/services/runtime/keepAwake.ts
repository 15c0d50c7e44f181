import type { PlatformModules } from '../../types/platformModules';

/** Counts references, because the library does not: one job's end must not undo another's lock. */
export function createKeepAwakeRunner(keepAwake: PlatformModules['keepAwake']) {
  let referenceCount = 0;

  return async function runAwake<Result>(task: () => Promise<Result>): Promise<Result> {
    referenceCount += 1;
    keepAwake.activateKeepAwake();
    try {
      return await task();
    } finally {
      referenceCount -= 1;
      if (referenceCount === 0) {
        keepAwake.deactivateKeepAwake();
      }
    }
  };
}
