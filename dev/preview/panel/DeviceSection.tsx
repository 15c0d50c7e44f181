import { LOG_SET_LABELS, type DeviceSettings, type LogSet } from '../../simulator/simulatorControl';
import { Card, createOptions, SelectField, TextField, type SelectOption } from './controls';
import type { SectionProps } from './useSimulator';

const TITLE = 'Joined device';

const LOG_SET_OPTIONS: Array<SelectOption<LogSet>> = [
  ...createOptions(LOG_SET_LABELS),
  { value: { logCount: 200, sizeBytes: 50_000 }, label: '200 logs of 50 kB' },
  { value: { logCount: 10_000, sizeBytes: 2000 }, label: '10,000 logs of 2 kB' },
  { value: { logCount: 1, sizeBytes: 120_000_000 }, label: 'One log of 120 MB' },
];

export const DeviceSection = ({ state: { network, devices }, updateState }: SectionProps) => {
  if (network === 'home' || network === 'none') {
    return (
      <Card title={TITLE}>
        <p className="caption">Join a device's network to change its serial, firmware or logs.</p>
      </Card>
    );
  }

  const device = devices[network];
  const updateDevice = (settings: Partial<DeviceSettings>) =>
    updateState({ devices: { [network]: settings } });
  return (
    <Card
      title={TITLE}
      accessory={
        device.isRestarting && (
          <span className="badge" data-tone="warning">
            Restarting
          </span>
        )
      }
    >
      <div className="field-pairs">
        <TextField
          label="Serial"
          value={device.serial}
          onCommit={serial => updateDevice({ serial })}
        />
        <TextField
          label="Firmware version"
          value={device.firmwareVersion}
          onCommit={firmwareVersion => updateDevice({ firmwareVersion })}
        />
        <SelectField
          label="Logs"
          value={device.logSet}
          options={LOG_SET_OPTIONS}
          onChange={logSet => updateDevice({ logSet })}
        />
      </div>
    </Card>
  );
};
