import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { SelectionMark } from '../../../components/SelectionMark';
import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useAppSelector } from '../../../hooks/useRedux';
import { useIsSelected, type Selection } from '../../../hooks/useSelection';
import { describeSizeProgress, describeTimeLeft } from '../../../i18n/descriptions';
import { capitalizeText, formatSize, joinDetails } from '../../../lib/formatting';
import { getLogKey } from '../../../lib/logIdentity';
import {
  selectLogDownloadOutcome,
  selectLogDownloadProgress,
  selectRemoteLogStatus,
  type RemoteLogStatus,
} from '../../../redux/logDownloadSelectors';
import type { LogDownloadProgress } from '../../../redux/logDownloadsSlice';
import type { RemoteLog } from '../../../types/logs';

const STATUS_BADGES: Record<Exclude<RemoteLogStatus, 'none'>, Omit<BadgeProps, 'label'>> = {
  new: { tone: 'accent' },
  waiting: { tone: 'neutral' },
  saved: { tone: 'success', icon: 'checkmark' },
  duplicate: { tone: 'neutral' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

const TransferringRow = ({ log, progress }: { log: RemoteLog; progress: LogDownloadProgress }) => {
  const fraction = progress.transferredBytes / Math.max(log.sizeBytes, 1);
  return (
    <ListRow
      leading={<SelectionMark isSelected />}
      title={log.name}
      subtitle={joinDetails(
        capitalizeText(log.type),
        describeSizeProgress(progress.transferredBytes, log.sizeBytes),
        progress.remainingMs !== null && describeTimeLeft(progress.remainingMs),
      )}
      trailing={
        <Text variant="captionStrong" color="accent" isTabular style={styles.percentage}>
          {`${Math.floor(fraction * 100)}%`}
        </Text>
      }
    >
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={log.name} />
      </View>
    </ListRow>
  );
};

interface RemoteLogRowProps {
  deviceId: string;
  log: RemoteLog;
  selection: Selection;
}

export const RemoteLogRow = memo(({ deviceId, log, selection }: RemoteLogRowProps) => {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const logKey = getLogKey(log);
  const isSelected = useIsSelected(selection, logKey);
  const status = useAppSelector(state => selectRemoteLogStatus(state, deviceId, log));
  const progress = useAppSelector(state => selectLogDownloadProgress(state, logKey));
  const outcome = useAppSelector(state => selectLogDownloadOutcome(state, deviceId, logKey));
  const isWaiting = status === 'waiting';

  if (isWaiting && progress) {
    return <TransferringRow log={log} progress={progress} />;
  }
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<SelectionMark isSelected={isSelected || isWaiting} />}
      title={log.name}
      subtitle={joinDetails(
        capitalizeText(log.type),
        formatSize(log.sizeBytes),
        log.recordedAt && formatTime(log.recordedAt),
      )}
      accessory={
        status !== 'none' && (
          <Badge {...STATUS_BADGES[status]} label={t(`deviceLogs.row.${status}`)} />
        )
      }
      accessoryPosition="besideTitle"
      trailing={null}
      onPress={isWaiting ? undefined : () => selection.toggleKey(logKey)}
    >
      {outcome?.status === 'failed' && (
        <Text variant="captionStrong" color="danger">
          {t(`errors.${outcome.errorCode}`)}
        </Text>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  progress: { marginTop: 6 },
  percentage: { minWidth: 36, textAlign: 'right' },
});
