import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { UploadBadge } from '../../../components/logs/UploadBadge';
import { SelectionMark } from '../../../components/SelectionMark';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useAppSelector } from '../../../hooks/useRedux';
import { useIsSelected, type Selection } from '../../../hooks/useSelection';
import {
  capitalizeText,
  formatSize,
  joinDetails,
  preventLineBreaks,
} from '../../../lib/formatting';
import type { ListedLog } from '../../../redux/localLogSelectors';
import { selectLogFile } from '../../../redux/logSelectors';

export interface SelectionModeProps {
  selection: Selection;
  isSelecting: boolean;
  onStartSelecting: () => void;
}

/** Opens the log, or toggles it while the list is in selection mode. */
export const LocalLogRow = memo((props: SelectionModeProps & { logFile: ListedLog }) => {
  const { logFile, selection, isSelecting, onStartSelecting } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const isSelected = useIsSelected(selection, logFile.id);
  const uploadState = useAppSelector(state => selectLogFile(state, logFile.id)?.uploadState);
  const date = logFile.recordedAt ? formatDateTime(logFile.recordedAt) : t('common.noDate');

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
        // In a narrow row, the date and time move to the next line together.
        preventLineBreaks(date),
      )}
      accessory={uploadState && <UploadBadge uploadState={uploadState} />}
      accessoryPosition="besideTitle"
      trailing={null}
      onPress={isSelecting ? selectLog : openLog}
      onLongPress={selectLog}
    />
  );
});
