import { useTranslation } from 'react-i18next';
import { getAnnouncedCount, useAnnouncement } from '../../hooks/useAnnouncement';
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
  const getTitle = (count: number) =>
    isCancelling
      ? t('deviceLogs.run.cancelling')
      : t('deviceLogs.run.downloading', {
          position: Math.min(count + 1, totalCount),
          total: totalCount,
        });
  useAnnouncement(getTitle(getAnnouncedCount(settledCount, totalCount)));

  return (
    <TransferStatus
      title={getTitle(settledCount)}
      detail={t('deviceLogs.run.stayOnWifi')}
      isCancelling={isCancelling}
      onCancel={() => dispatch(cancelLogDownloads(deviceId))}
    />
  );
};
