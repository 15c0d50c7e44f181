import {
  CONTROL_PATHS,
  type SimulatorPatch,
  type SimulatorState,
} from '../simulator/simulatorControl';

/** A client of the simulator's control API. All but `subscribe` also work in Node. */
export function createControlClient(controlBaseUrl: string) {
  async function requestState(method: string, path: string, patch?: SimulatorPatch) {
    const url = controlBaseUrl + path;
    const response = await fetch(url, {
      method,
      headers: patch && { 'Content-Type': 'application/json' },
      body: patch && JSON.stringify(patch),
    }).catch(cause => {
      throw new Error(`${method} ${url} got no response from the simulator`, { cause });
    });
    if (!response.ok) {
      const responseText = await response.text();
      throw new Error(`${method} ${url} returned status ${response.status}: ${responseText}`);
    }
    return (await response.json()) as SimulatorState;
  }

  return {
    getState: () => requestState('GET', CONTROL_PATHS.state),

    updateState: (patch: SimulatorPatch) => requestState('PATCH', CONTROL_PATHS.state, patch),

    resetState: () => requestState('POST', CONTROL_PATHS.reset),

    /** Reconnects by itself after `onDisconnect`. Returns the function that unsubscribes. */
    subscribe(onState: (state: SimulatorState) => void, onDisconnect?: () => void): () => void {
      const eventSource = new EventSource(controlBaseUrl + CONTROL_PATHS.events);
      eventSource.onmessage = event => onState(JSON.parse(event.data));
      eventSource.onerror = () => onDisconnect?.();
      return () => eventSource.close();
    },
  };
}

export type ControlClient = ReturnType<typeof createControlClient>;
