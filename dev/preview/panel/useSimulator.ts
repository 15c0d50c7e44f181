import { useEffect, useMemo, useState } from 'react';
import type { SimulatorPatch, SimulatorState } from '../../simulator/simulatorControl';
import { createControlClient } from '../controlClient';

export interface SectionProps {
  state: SimulatorState;
  updateState(patch: SimulatorPatch): void;
}

/** `state` is null until the simulator first responds. */
export function useSimulator(controlBaseUrl: string) {
  const client = useMemo(() => createControlClient(controlBaseUrl), [controlBaseUrl]);
  const [state, setState] = useState<SimulatorState | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(
    () =>
      client.subscribe(
        nextState => {
          setState(nextState);
          setErrorMessage(null);
        },
        () => setErrorMessage(`No simulator answers at ${controlBaseUrl}. Run npm run dev.`),
      ),
    [client, controlBaseUrl],
  );

  const showError = (error: Error) => setErrorMessage(error.message);
  return {
    state,
    errorMessage,
    resetState: () => client.resetState().catch(showError),
    updateState(patch: SimulatorPatch) {
      // A controlled input would otherwise revert until the simulator's event arrives.
      setState(current => current && { ...current, ...patch, devices: current.devices });
      client.updateState(patch).catch(showError);
    },
  };
}
