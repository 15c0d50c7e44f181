import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { UploadBadge } from '../../../components/logs/UploadBadge';
import { SelectionMark } from '../../../components/SelectionMark';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useIsSelected, type Selection } from '../../../hooks/useSelection';
import { capitalizeText, formatSize, joinDetails } from '../../../lib/formatting';
import type { LogFile } from '../../../types/logs';

export interface SelectionModeProps {
  selection: Selection;
  isSelecting: boolean;
  onStartSelecting: () => void;
}

/** Opens the log, or toggles it while the list is in selection mode. */
export const LocalLogRow = memo((props: SelectionModeProps & { logFile: LogFile }) => {
  const { logFile, selection, isSelecting, onStartSelecting } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const isSelected = useIsSelected(selection, logFile.id);

  const selectLog = () => {
    selection.toggleKey(logFile.id);
    onStartSelecting();
  };
  const openLog = () => navigation.navigate('LogViewer', { logFileId: logFile.id });

  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      leading={isSelecting && <SelectionMark isSelected={isSelected} />}
      title={logFile.remoteName}
      subtitle={joinDetails(
        capitalizeText(logFile.logType),
        formatSize(logFile.sizeBytes),
        logFile.recordedAt ? formatDateTime(logFile.recordedAt) : t('common.noDate'),
      )}
      accessory={<UploadBadge uploadState={logFile.uploadState} />}
      trailing={isSelecting ? null : undefined}
      onPress={isSelecting ? selectLog : openLog}
      onLongPress={selectLog}
    />
  );
});
