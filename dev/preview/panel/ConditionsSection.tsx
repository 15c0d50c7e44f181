import { Card, SelectField } from './controls';
import type { SectionProps } from './useSimulator';

const TRANSFER_RATE_OPTIONS = [
  { value: 1_000_000, label: '1 Mbit/s' },
  { value: 5_000_000, label: '5 Mbit/s' },
  { value: 20_000_000, label: '20 Mbit/s' },
  { value: null, label: 'Unlimited' },
];

const LATENCY_OPTIONS = [0, 10, 300, 2000].map(value => ({ value, label: `${value} ms` }));

const FREE_STORAGE_OPTIONS = [
  { value: 32_000_000_000, label: '32 GB' },
  { value: 10_000_000, label: '10 MB' },
  { value: 0, label: 'None' },
];

export const ConditionsSection = ({ state, updateState }: SectionProps) => (
  <Card title="Conditions">
    <div className="field-pairs">
      <SelectField
        label="Transfer rate"
        value={state.transferRateBitsPerSecond}
        options={TRANSFER_RATE_OPTIONS}
        onChange={transferRateBitsPerSecond => updateState({ transferRateBitsPerSecond })}
      />
      <SelectField
        label="Latency"
        value={state.latencyMs}
        options={LATENCY_OPTIONS}
        onChange={latencyMs => updateState({ latencyMs })}
      />
      <SelectField
        label="Free storage on the phone"
        value={state.freeStorageBytes}
        options={FREE_STORAGE_OPTIONS}
        onChange={freeStorageBytes => updateState({ freeStorageBytes })}
      />
    </div>
  </Card>
);
