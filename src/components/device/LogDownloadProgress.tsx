import { useTranslation } from 'react-i18next';
import { shouldAnnounceProgress, useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useRedux';
import type { LogDownloadSummary } from '../../redux/logDownloadSelectors';
import { cancelLogDownloads } from '../../services/logs/downloadLogs';
import { TransferStatus } from '../TransferStatus';

interface LogDownloadProgressProps {
  deviceId: string;
  summary: LogDownloadSummary;
}

/** The position in a running download, with Cancel. */
export const LogDownloadProgress = ({ deviceId, summary }: LogDownloadProgressProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { settledCount, status, totalCount } = summary;
  const isCancelling = status === 'cancelling';
  const title = isCancelling
    ? t('deviceLogs.run.cancelling')
    : t('deviceLogs.run.downloading', {
        position: Math.min(settledCount + 1, totalCount),
        total: totalCount,
      });
  useAnnouncement(shouldAnnounceProgress(settledCount, totalCount) ? title : null);

  return (
    <TransferStatus
      title={title}
      detail={t('deviceLogs.run.stayOnWifi')}
      isCancelling={isCancelling}
      onCancel={() => dispatch(cancelLogDownloads(deviceId))}
    />
  );
};
