import type { SimulatorState } from '../../simulator/simulatorControl';
import type { ControlClient } from '../controlClient';

/** A local copy of the simulator's state, so that stand-ins answer without a request. */
export interface SimulatorMirror {
  getState(): SimulatorState;
  addListener(listener: () => void): void;
}

export async function createSimulatorMirror(client: ControlClient): Promise<SimulatorMirror> {
  const listeners: Array<() => void> = [];
  let state = await client.getState();
  client.subscribe(nextState => {
    state = nextState;
    listeners.forEach(listener => listener());
  });
  return { getState: () => state, addListener: listener => listeners.push(listener) };
}
