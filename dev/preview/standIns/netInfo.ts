import { shallowEqual } from 'react-redux';
import type { NetInfoModule, NetworkState } from '../../../src/types/platformModules';
import type { SimulatorMirror } from './simulatorMirror';

export function createNetInfo(simulator: SimulatorMirror): NetInfoModule {
  const listeners = new Set<(state: NetworkState) => void>();

  function readNetworkState(): NetworkState {
    const { networkType, hasInternet } = simulator.getState();
    return { type: networkType, isInternetReachable: hasInternet };
  }

  // As on a phone, moving between two Wi-Fi networks of the same kind emits no event.
  let networkState = readNetworkState();
  simulator.addListener(() => {
    if (!shallowEqual(networkState, readNetworkState())) {
      networkState = readNetworkState();
      listeners.forEach(listener => listener(networkState));
    }
  });

  return {
    // The library drops its listeners on each call.
    configure: () => listeners.clear(),

    addEventListener(listener) {
      listeners.add(listener);
      queueMicrotask(() => listeners.has(listener) && listener(networkState));
      return () => listeners.delete(listener);
    },

    refresh: async () => networkState,
  };
}
