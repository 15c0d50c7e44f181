import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { sumSizeBytes } from '../../lib/collections';
import { formatSize } from '../../lib/formatting';
import type { ListedLog } from '../../redux/localLogSelectors';
import { selectQueuedFileIds } from '../../redux/uploadSelectors';
import { deleteLogs } from '../../services/logs/deleteLogs';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

interface DeleteLogsDialogProps {
  logFiles: ListedLog[];
  onDeleted: () => void;
  onCancel: () => void;
}

export const DeleteLogsDialog = ({ logFiles, onDeleted, onCancel }: DeleteLogsDialogProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const count = logFiles.length;
  const queuedFileIds = useAppSelector(selectQueuedFileIds);
  const queuedCount = logFiles.filter(logFile => queuedFileIds.has(logFile.id)).length;

  const confirmDeletion = async () => {
    await dispatch(deleteLogs(logFiles.map(logFile => logFile.id)));
    showToast(t('localLogs.deleted', { count }));
    onDeleted();
  };

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('localLogs.deleteTitle', { count })}
      message={t('localLogs.deleteMessage', { size: formatSize(sumSizeBytes(logFiles)) })}
      confirm={{ label: t('localLogs.delete'), variant: 'danger', onPress: confirmDeletion }}
      onCancel={onCancel}
    >
      {queuedCount > 0 && (
        <Text variant="rowTitle" color="warning">
          {t('localLogs.deleteQueued', { count: queuedCount })}
        </Text>
      )}
    </Dialog>
  );
};
