import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { compareStrings } from '../../../lib/collections';
import { capitalizeText } from '../../../lib/formatting';
import type { RemoteLog } from '../../../types/logs';

interface TypeFilterProps {
  logsByType: Map<string, RemoteLog[]>;
  /** Null shows every type. */
  selectedType: string | null;
  onSelect: (type: string | null) => void;
}

export const TypeFilter = ({ logsByType, selectedType, onSelect }: TypeFilterProps) => {
  const { t } = useTranslation();
  const types = [...logsByType].sort(([left], [right]) => compareStrings(left, right));
  const totalCount = types.reduce((count, [, logs]) => count + logs.length, 0);
  return (
    <ChipRow label={t('deviceLogs.typeFilter')}>
      <Chip
        label={t('deviceLogs.allTypes', { count: totalCount })}
        isSelected={selectedType === null}
        onPress={() => onSelect(null)}
      />
      {types.map(([type, logs]) => (
        <Chip
          key={type}
          label={t('deviceLogs.typeCount', { type: capitalizeText(type), count: logs.length })}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  );
};
