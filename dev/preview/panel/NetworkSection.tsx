import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import {
  NETWORK_LABELS,
  type PhoneNetwork,
  type SimulatorState,
} from '../../simulator/simulatorControl';
import { Card, createOptions, Icon } from './controls';
import type { SectionProps } from './useSimulator';
import './networkSection.css';

function describeNetwork(
  network: PhoneNetwork,
  { devices }: SimulatorState,
): { icon: IoniconsIconName; detail: string } {
  switch (network) {
    case 'home':
      return { icon: 'home-outline', detail: 'Internet, no device' };
    case 'none':
      return { icon: 'close-circle-outline', detail: 'No device' };
    default:
      return { icon: 'wifi-outline', detail: devices[network].wifiName };
  }
}

export const NetworkSection = ({ state, updateState }: SectionProps) => (
  <Card
    title="Phone's network"
    accessory={
      <>
        <span className="badge" data-tone={state.hasInternet ? 'success' : 'warning'} role="status">
          {state.hasInternet ? 'Internet available' : 'No internet'}
        </span>
        <label className="switch">
          Mobile data
          <input
            type="checkbox"
            role="switch"
            checked={state.isMobileDataOn}
            onChange={event => updateState({ isMobileDataOn: event.target.checked })}
          />
        </label>
      </>
    }
  >
    <div className="network-grid" role="radiogroup" aria-label="Wi-Fi network">
      {createOptions(NETWORK_LABELS).map(({ value: network, label }) => {
        const { icon, detail } = describeNetwork(network, state);
        return (
          <label key={network} className="network-option">
            <input
              type="radio"
              name="network"
              aria-label={label}
              checked={state.network === network}
              onChange={() => updateState({ network })}
            />
            <span className="icon-tile">
              <Icon name={icon} />
            </span>
            <span>
              <strong>{label}</strong>
              <span className="caption">{detail}</span>
            </span>
          </label>
        );
      })}
    </div>
  </Card>
);
