import type { AppThunk } from '../appDependencies';

/** Keeps the binding that the next probe makes, until the returned function is called. */
export const retainWifiBinding =
  (): AppThunk<() => void> =>
  (_dispatch, _getState, { wifiBinding }) => {
    const releaseBinding = wifiBinding.retain();
    return () => {
      void releaseBinding();
    };
  };
