import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { useAppDispatch } from '../../hooks/useRedux';
import { sumSizeBytes } from '../../lib/collections';
import { formatSize } from '../../lib/formatting';
import { deleteLogs } from '../../services/logs/deleteLogs';
import type { LogFile } from '../../types/logs';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

interface DeleteLogsDialogProps {
  logFiles: LogFile[];
  onDeleted: () => void;
  onCancel: () => void;
}

export const DeleteLogsDialog = ({ logFiles, onDeleted, onCancel }: DeleteLogsDialogProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const count = logFiles.length;
  const queuedCount = logFiles.filter(
    ({ uploadState }) => uploadState === 'queued' || uploadState === 'uploading',
  ).length;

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
