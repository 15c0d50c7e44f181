import { FAULT_GROUP_NAMES, FAULT_GROUPS, NO_FAULTS } from '../../simulator/simulatorControl';
import { Button, Card, createOptions, SelectField, TextField } from './controls';
import { corruptStoredPackages } from './corruptStoredPackages';
import type { SectionProps } from './useSimulator';

export const FaultsSection = ({ state, updateState }: SectionProps) => {
  const activeNames = FAULT_GROUP_NAMES.filter(name => state[name] !== NO_FAULTS[name]);
  return (
    <Card
      title="Faults"
      accessory={
        activeNames.length > 0 && (
          <>
            <span className="badge" data-tone="warning">
              {activeNames.length} active
            </span>
            <Button
              icon="close-outline"
              label="Clear faults"
              onClick={() => updateState({ ...NO_FAULTS, faultyFileName: null })}
            />
          </>
        )
      }
    >
      <div className="field-grid">
        {FAULT_GROUP_NAMES.map(name => (
          <SelectField<string>
            key={name}
            label={FAULT_GROUPS[name].label}
            value={state[name]}
            options={createOptions<string>(FAULT_GROUPS[name].options)}
            isHighlighted={activeNames.includes(name)}
            onChange={fault => updateState({ [name]: fault })}
          />
        ))}
        <TextField
          label="Log and upload faults apply to"
          value={state.faultyFileName ?? ''}
          placeholder="Any file name"
          onCommit={fileName => updateState({ faultyFileName: fileName || null })}
        />
      </div>
      <div className="field-actions">
        <Button
          icon="bug-outline"
          label="Corrupt stored packages"
          onClick={corruptStoredPackages}
        />
      </div>
    </Card>
  );
};
