import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { BATCH_APPEARANCE } from '../../../components/logs/batchAppearance';
import { ReferenceCode } from '../../../components/logs/ReferenceCode';
import { StatusIcon } from '../../../components/StatusIcon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { getAnnouncedCount, useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../hooks/useRedux';
import type { BatchSummary } from '../../../redux/uploadSelectors';
import { selectUploadPauseReason } from '../../../redux/uploadsSlice';

const PauseBanner = () => {
  const { t } = useTranslation();
  const pauseReason = useAppSelector(selectUploadPauseReason);
  if (pauseReason === 'storageFailed') {
    const message = t('support.batch.storageFailed');
    return <Banner tone="danger" title={t('errors.storageFailed')} message={message} />;
  }
  return (
    pauseReason && (
      <Banner tone="warning" icon="cloud-offline-outline" title={t('common.internetNeeded')} />
    )
  );
};

/** The batch's state and its reference code. */
export const BatchOverview = ({ summary }: { summary: BatchSummary }) => {
  const { batch, files, queuedCount, state, uploadedCount } = summary;
  const { t } = useTranslation();
  const total = files.length;
  const settledCount = total - queuedCount;
  const getHeading = (count: number) =>
    t(`support.batch.heading.${state}`, { position: count + 1, total });
  useAnnouncement(getHeading(getAnnouncedCount(settledCount, total)));

  return (
    <View style={styles.overview}>
      {state === 'queued' && <PauseBanner />}
      <Card style={styles.status}>
        <StatusIcon {...BATCH_APPEARANCE[state]} />
        <View style={styles.statusText}>
          <Text role="heading" variant="heading" isCentered isTabular>
            {getHeading(settledCount)}
          </Text>
          <Text color="textMuted" isCentered>
            {t(`support.batch.message.${state}`, { uploadedCount, total })}
          </Text>
        </View>
        {batch.referenceCode && <ReferenceCode isLarge code={batch.referenceCode} />}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.xs },
  status: { gap: spacing.md },
  statusText: { gap: spacing.xs },
});
