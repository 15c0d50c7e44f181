import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { TransferStatus } from '../../../components/TransferStatus';
import type { DeviceFamily } from '../../../constants/deviceFamilies';
import { spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { describeSizeProgress } from '../../../i18n/descriptions';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';
import type { UpdatePlan } from '../../../redux/firmwareSelectors';
import { selectDownloadFailure, selectPackageDownload } from '../../../redux/firmwareSlice';
import {
  cancelPackageDownload,
  downloadPackages,
} from '../../../services/firmware/downloadPackages';

export const DownloadButton = ({ deviceId, plan }: { deviceId: string; plan: UpdatePlan }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => selectDownloadFailure(state, deviceId)) !== null;
  const size = formatSize(sumSizeBytes(plan.missingPackages));
  return (
    <>
      {!hasFailed && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('firmware.download.hint')}
        </Text>
      )}
      <Button
        icon={hasFailed ? 'refresh' : 'cloud-download-outline'}
        label={hasFailed ? t('common.retry') : t('firmware.download.action', { size })}
        onPress={() => dispatch(downloadPackages(deviceId))}
      />
    </>
  );
};

export const DownloadProgress = ({ family }: { family: DeviceFamily }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const download = useAppSelector(state => selectPackageDownload(state, family));
  const title = download && t(`firmware.download.${download.phase}`);
  useAnnouncement(title);

  if (!download || !title) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ProgressBar label={title} fraction={download.transferredBytes / download.totalBytes} />
      <TransferStatus
        title={title}
        detail={describeSizeProgress(download.transferredBytes, download.totalBytes)}
        onCancel={() => dispatch(cancelPackageDownload(family))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.xs },
});
