import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TONE_COLORS } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useShowLocalLogs } from '../../hooks/useShowLocalLogs';
import { joinDetails } from '../../lib/formatting';
import { selectDeviceConnectionStatus } from '../../redux/deviceSelectors';
import type { LogDownloadSummary } from '../../redux/logDownloadSelectors';
import { logDownloadRunDismissed } from '../../redux/logDownloadsSlice';
import { retryLogDownloads } from '../../services/logs/downloadLogs';
import type { Device } from '../../types/devices';
import { Banner, type BannerProps } from '../Banner';
import { IconButton } from '../IconButton';

function describeResult(
  summary: LogDownloadSummary,
  t: TFunction,
): Pick<BannerProps, 'message' | 'title' | 'tone'> {
  const { duplicateCount, failureCodes, savedCount, status, totalCount } = summary;
  const saved = savedCount > 0 && t('deviceLogs.run.saved', { count: savedCount });
  const duplicates =
    duplicateCount > 0 && t('deviceLogs.run.duplicates', { count: duplicateCount });
  const missingCount = totalCount - savedCount - duplicateCount;

  if (missingCount === 0) {
    return saved
      ? { tone: 'success', title: saved, message: duplicates || undefined }
      : {
          tone: 'neutral',
          title: t('deviceLogs.row.duplicate'),
          message: t('deviceLogs.run.nothingNew'),
        };
  }
  if (status === 'cancelled' || status === 'deviceLost' || status === 'interruptedByInstall') {
    return {
      tone: status === 'cancelled' ? 'neutral' : 'danger',
      title: t(`deviceLogs.run.${status}`),
      message: joinDetails(saved, t('deviceLogs.run.remaining', { count: missingCount })),
    };
  }
  const causes = [...new Set(failureCodes)].map(code => t(`errors.${code}`));
  return {
    tone: 'danger',
    title: t('deviceLogs.run.failed', { count: failureCodes.length }),
    message: joinDetails(...causes, saved),
  };
}

interface LogDownloadResultProps {
  device: Device;
  summary: LogDownloadSummary;
}

/** How the last download ended, with Retry or the way to the saved logs. */
export const LogDownloadResult = ({ device, summary }: LogDownloadResultProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showLocalLogs = useShowLocalLogs(device.id);
  const isConnected = useAppSelector(
    state => selectDeviceConnectionStatus(state, device.id) === 'connected',
  );
  const result = describeResult(summary, t);
  const phoneCount = summary.savedCount + summary.duplicateCount;

  const retryAction = {
    label: t('common.retry'),
    onPress: () => dispatch(retryLogDownloads(device)),
  };
  const viewAction = {
    label: t('deviceLogs.run.viewLogs'),
    onPress: () => {
      dispatch(logDownloadRunDismissed());
      showLocalLogs();
    },
  };
  const canRetry = isConnected && phoneCount < summary.totalCount;
  const otherAction = phoneCount > 0 ? viewAction : undefined;

  return (
    <Banner
      {...result}
      action={canRetry ? retryAction : otherAction}
      trailing={
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            color={TONE_COLORS[result.tone].text}
            label={t('common.dismiss')}
            onPress={() => dispatch(logDownloadRunDismissed())}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
