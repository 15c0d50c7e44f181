import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { getLogSourceName } from '../../../components/logs/logDescriptions';
import { ShareLogsButton } from '../../../components/logs/ShareLogsButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useRedux';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize, joinDetails } from '../../../lib/formatting';
import { selectDevice } from '../../../redux/deviceSelectors';
import { getIncludedLogFiles, type DraftFile } from '../useSupportDraft';

/** The list is not virtualized, and a long one would push the note out of reach. */
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

const DraftFileRow = ({ file, onRemove }: { file: DraftFile; onRemove?: () => void }) => {
  const { t } = useTranslation();
  const { exclusionReason, logFile } = file;
  const name = logFile.remoteName;
  const device = useAppSelector(state => selectDevice(state, logFile.deviceId));
  const removeButton = onRemove && (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('support.removeFile', { name })}
      onPress={onRemove}
    />
  );
  return (
    <ListRow
      icon={exclusionReason ? 'warning-outline' : 'document-text-outline'}
      tone={exclusionReason ? 'warning' : 'accent'}
      title={name}
      subtitle={joinDetails(getLogSourceName(device), formatSize(logFile.sizeBytes))}
      trailing={
        <View style={styles.rowAction}>
          {exclusionReason === 'tooLarge' ? (
            <ShareLogsButton logFileIds={[logFile.id]} label={t('support.shareFile', { name })} />
          ) : (
            removeButton
          )}
        </View>
      }
    >
      {exclusionReason && (
        <Text variant="captionStrong" color="warning">
          {t(`support.exclusion.${exclusionReason}`)}
        </Text>
      )}
    </ListRow>
  );
};

interface DraftFileListProps {
  files: DraftFile[];
  onRemove: (logFileId: string) => void;
}

export const DraftFileList = ({ files, onRemove }: DraftFileListProps) => {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const includedLogFiles = getIncludedLogFiles(files);
  // Files that are left out come first, so that none is behind "Show more".
  const sortedFiles = [
    ...files.filter(file => file.exclusionReason),
    ...files.filter(file => !file.exclusionReason),
  ];
  const nextRowCount = Math.min(files.length - rowCount, ROW_COUNT_STEP);

  return (
    <>
      <SectionLabel
        title={t('support.fileCount', { count: includedLogFiles.length })}
        detail={formatSize(sumSizeBytes(includedLogFiles))}
      />
      <RowCard>
        {sortedFiles.slice(0, rowCount).map(file => (
          <DraftFileRow
            key={file.logFile.id}
            file={file}
            // A batch needs a file, and an empty list would offer no way to add one.
            onRemove={files.length > 1 ? () => onRemove(file.logFile.id) : undefined}
          />
        ))}
        {nextRowCount > 0 && (
          <TextButton
            label={t('support.showMoreFiles', { count: nextRowCount })}
            onPress={() => setRowCount(rowCount + nextRowCount)}
          />
        )}
      </RowCard>
    </>
  );
};

const styles = StyleSheet.create({
  rowAction: { marginRight: -spacing.sm },
});
