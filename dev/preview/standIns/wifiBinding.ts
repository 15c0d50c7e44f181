import type { WifiBindingModule } from '../../../src/types/platformModules';
import type { SimulatorMirror } from './simulatorMirror';

/** Loopback needs no routing, so only the failure without Wi-Fi is simulated. */
export function createWifiBindingModule(simulator: SimulatorMirror): WifiBindingModule {
  return {
    async bindToWifi() {
      if (simulator.getState().network === 'none') {
        throw new Error('No Wi-Fi network to bind to');
      }
    },

    async releaseWifi() {},
  };
}
