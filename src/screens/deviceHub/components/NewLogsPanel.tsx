import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LogDownloadProgress } from '../../../components/device/LogDownloadProgress';
import { LogDownloadResult } from '../../../components/device/LogDownloadResult';
import { ProgressBar } from '../../../components/ProgressBar';
import { spacing } from '../../../constants/theme';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';
import {
  selectLogDownloadFraction,
  selectLogDownloadSummary,
} from '../../../redux/logDownloadSelectors';
import { selectDeviceLogs, selectNewLogs } from '../../../redux/logSelectors';
import { downloadLogs } from '../../../services/logs/downloadLogs';
import { refreshDeviceLogs } from '../../../services/logs/refreshDeviceLogs';
import type { Device } from '../../../types/devices';

const RunProgressBar = () => {
  const { t } = useTranslation();
  const fraction = useFocusedSelector(selectLogDownloadFraction);
  return <ProgressBar fraction={fraction} label={t('deviceLogs.run.progress')} />;
};

const NewLogsButton = ({ device, hasResult }: { device: Device; hasResult: boolean }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { errorCode, listing } = useAppSelector(state => selectDeviceLogs(state, device.id));
  const newLogs = useFocusedSelector(state => selectNewLogs(state, device.id));

  if (errorCode) {
    return (
      <Banner
        tone="warning"
        title={t('deviceLogs.listFailed')}
        action={{ label: t('common.retry'), onPress: () => dispatch(refreshDeviceLogs(device.id)) }}
      />
    );
  }
  if (newLogs.length > 0 || !listing) {
    const size = formatSize(sumSizeBytes(newLogs));
    return (
      <Button
        label={
          listing
            ? t('deviceHub.downloadNewLogs', { count: newLogs.length, size })
            : t('deviceHub.checkingLogs')
        }
        icon="download-outline"
        isLoading={!listing}
        onPress={() => dispatch(downloadLogs(device, newLogs))}
      />
    );
  }
  return !hasResult && <Banner tone="success" title={t('deviceHub.noNewLogs')} />;
};

/** The one-tap download of new logs, its progress and its result. */
export const NewLogsPanel = ({ device, isAvailable }: { device: Device; isAvailable: boolean }) => {
  const summary = useFocusedSelector(state => selectLogDownloadSummary(state, device.id));

  if (summary?.isActive) {
    return (
      <Card style={styles.progressCard}>
        <LogDownloadProgress deviceId={device.id} summary={summary} />
        <RunProgressBar />
      </Card>
    );
  }
  return (
    <>
      {summary && <LogDownloadResult device={device} summary={summary} />}
      {isAvailable && <NewLogsButton device={device} hasResult={summary !== null} />}
    </>
  );
};

const styles = StyleSheet.create({
  progressCard: { gap: spacing.md },
});
