import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useRedux';
import type { LogDownloadSummary } from '../../redux/logDownloadSelectors';
import { cancelLogDownloads } from '../../services/logs/downloadLogs';
import { Button } from '../Button';
import { Text } from '../Text';

/** A screen reader hears about a long run this many times, not once per log. */
const ANNOUNCEMENT_COUNT = 5;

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
  const isMilestone = settledCount % Math.ceil(totalCount / ANNOUNCEMENT_COUNT) === 0;
  useAnnouncement(useIsFocused() && isMilestone ? title : null);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="subheading" isTabular>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('deviceLogs.run.stayOnWifi')}
        </Text>
      </View>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={isCancelling}
        onPress={() => dispatch(cancelLogDownloads(deviceId))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
