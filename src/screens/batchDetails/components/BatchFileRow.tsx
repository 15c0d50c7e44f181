import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { UploadBadge } from '../../../components/logs/UploadBadge';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useRedux';
import { describeSizeProgress } from '../../../i18n/descriptions';
import { formatSize } from '../../../lib/formatting';
import type { BatchFile } from '../../../redux/uploadSelectors';
import { selectActiveUpload } from '../../../redux/uploadsSlice';

const SECOND_MS = 1_000;

const RetryCountdown = ({ retryAtMs }: { retryAtMs: number }) => {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(performance.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  const count = Math.max(1, Math.round((retryAtMs - nowMs) / SECOND_MS));
  return (
    <Text variant="captionStrong" color="warning" isTabular>
      {t('support.batch.retryIn', { count })}
    </Text>
  );
};

export const BatchFileRow = memo((file: BatchFile) => {
  const { fileName, result, sizeBytes } = file;
  const { t } = useTranslation();
  const upload = useAppSelector(state => (result ? null : selectActiveUpload(state, file)));
  const isTransferring = upload?.retryAtMs === null;

  // A log whose record is unreadable has only its id.
  if (fileName === file.fileId) {
    return (
      <ListRow
        title={t('support.unreadableLog')}
        accessory={<UploadBadge uploadState={file.state} />}
      />
    );
  }
  return (
    <ListRow
      title={fileName}
      subtitle={
        isTransferring
          ? describeSizeProgress(upload.transferredBytes, sizeBytes)
          : formatSize(sizeBytes)
      }
      accessory={<UploadBadge uploadState={upload ? 'uploading' : file.state} />}
    >
      {isTransferring && (
        <View style={styles.progress}>
          <ProgressBar fraction={upload.transferredBytes / sizeBytes} label={fileName} />
        </View>
      )}
      {upload?.retryAtMs ? (
        <RetryCountdown key={upload.retryAtMs} retryAtMs={upload.retryAtMs} />
      ) : null}
      {result?.failureCause && (
        <Text variant="captionStrong" color="danger">
          {t(`support.failureCause.${result.failureCause}`)}
        </Text>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  progress: { marginTop: 6 },
});
