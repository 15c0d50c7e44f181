import { useTranslation } from 'react-i18next';
import { useIsAllSelected, type Selection } from '../hooks/useSelection';
import { TextButton } from './TextButton';

interface SelectAllButtonProps {
  selection: Selection;
  /** The keys of the rows that the current filter shows. */
  visibleKeys: readonly string[];
}

export const SelectAllButton = ({ selection, visibleKeys }: SelectAllButtonProps) => {
  const { t } = useTranslation();
  const isAllSelected = useIsAllSelected(selection, visibleKeys);
  return (
    <TextButton
      label={t(isAllSelected ? 'common.selectNone' : 'common.selectAll')}
      onPress={() =>
        selection.replaceKeys(isAllSelected ? [] : [...selection.getKeys(), ...visibleKeys])
      }
    />
  );
};
