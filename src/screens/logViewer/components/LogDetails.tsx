import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { describeLogSource } from '../../../components/logs/logDescriptions';
import { ReferenceCode } from '../../../components/logs/ReferenceCode';
import { UploadBadge } from '../../../components/logs/UploadBadge';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useAppSelector } from '../../../hooks/useRedux';
import { capitalizeText, formatSize } from '../../../lib/formatting';
import { selectDevice } from '../../../redux/deviceSelectors';
import type { LogFile } from '../../../types/logs';

const DetailRow = ({
  label,
  value,
  children,
}: PropsWithChildren<{ label: string; value?: string }>) => (
  <View accessible style={styles.row}>
    <Text variant="caption" color="textMuted">
      {label}
    </Text>
    {children ?? (
      <Text variant="captionStrong" style={styles.value}>
        {value}
      </Text>
    )}
  </View>
);

export const LogDetails = ({ logFile }: { logFile: LogFile }) => {
  const { t } = useTranslation();
  const { formatFullDateTime } = useDateFormatter();
  const device = useAppSelector(state => selectDevice(state, logFile.deviceId));
  const { downloadedAt, recordedAt } = logFile;
  return (
    <Card style={styles.card}>
      <DetailRow label={t('logViewer.device')} value={describeLogSource(device)} />
      <DetailRow label={t('logViewer.type')} value={capitalizeText(logFile.logType)} />
      <DetailRow label={t('logViewer.size')} value={formatSize(logFile.sizeBytes)} />
      <DetailRow
        label={t('logViewer.recorded')}
        value={recordedAt ? formatFullDateTime(recordedAt) : t('common.noDate')}
      />
      <DetailRow label={t('logViewer.downloaded')} value={formatFullDateTime(downloadedAt)} />
      <DetailRow label={t('logViewer.support')}>
        <UploadBadge uploadState={logFile.uploadState} />
      </DetailRow>
      {logFile.uploadRef && <ReferenceCode code={logFile.uploadRef} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    justifyContent: 'space-between',
  },
  value: { flex: 1, textAlign: 'right' },
});
