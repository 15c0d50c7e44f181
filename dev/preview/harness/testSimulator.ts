import { startSimulator } from '../../simulator/startSimulator';
import { createControlClient } from '../controlClient';

/** Starts a simulator on free ports, with `getState`, `updateState` and `resetState`. */
export async function startTestSimulator() {
  const { deviceBaseUrl, vendorApiBaseUrl, controlBaseUrl, world, close } = await startSimulator({
    devicePort: 0,
    vendorPort: 0,
    controlPort: 0,
  });
  const { getState, updateState, resetState } = createControlClient(controlBaseUrl);
  const baseUrls = { deviceBaseUrl, vendorApiBaseUrl, controlBaseUrl };
  return { baseUrls, getState, updateState, resetState, world, close };
}

export type TestSimulator = Awaited<ReturnType<typeof startTestSimulator>>;
