import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeleteLogsDialog } from '../../../components/logs/DeleteLogsDialog';
import { Column, Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { SelectAllButton } from '../../../components/SelectAllButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../constants/theme';
import { useBackButton } from '../../../hooks/useBackButton';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../hooks/useRedux';
import { useSelection } from '../../../hooks/useSelection';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';
import { selectDeviceLogGroups, type ListedLog } from '../../../redux/localLogSelectors';
import { selectBatchCount } from '../../../redux/uploadSelectors';
import { DeviceFilter } from './DeviceFilter';
import { LocalLogList } from './LocalLogList';
import { SelectionBar } from './SelectionBar';

interface StoredLogsSectionProps {
  sectionSwitch: ReactNode;
  /** Undefined shows every device. */
  deviceId: string | undefined;
  onSelectDevice: (deviceId: string | undefined) => void;
}

export const StoredLogsSection = ({
  sectionSwitch,
  deviceId,
  onSelectDevice,
}: StoredLogsSectionProps) => {
  const { t } = useTranslation();
  const groups = useFocusedSelector(selectDeviceLogGroups);
  const { hasLargeText, isShort } = useLayoutClass();
  const selection = useSelection();
  const [isSelectionModeOn, setIsSelectionModeOn] = useState(false);
  const [logsToDelete, setLogsToDelete] = useState<ListedLog[] | null>(null);

  // The chosen device may have no logs left.
  const chosenGroup = groups.find(group => group.deviceId === deviceId);
  const visibleGroups = useMemo(
    () => (chosenGroup ? [chosenGroup] : groups),
    [chosenGroup, groups],
  );
  const logFiles = useMemo(() => visibleGroups.flatMap(group => group.logFiles), [visibleGroups]);
  const logFileIds = useMemo(() => logFiles.map(logFile => logFile.id), [logFiles]);
  const hasLogs = logFiles.length > 0;
  const isSelecting = isSelectionModeOn && hasLogs;

  const startSelecting = useCallback(() => setIsSelectionModeOn(true), []);
  const stopSelecting = useCallback(() => {
    selection.replaceKeys([]);
    setIsSelectionModeOn(false);
    setLogsToDelete(null);
  }, [selection]);
  useBackButton(useIsFocused() && isSelecting, stopSelecting);
  // The selection outlives a visit to Send to Support, unless it is sent.
  const batchCount = useAppSelector(selectBatchCount);
  useEffect(stopSelecting, [batchCount, stopSelecting]);

  const summary = t('localLogs.summary', {
    logs: t('common.logCount', { count: logFiles.length }),
    size: formatSize(sumSizeBytes(logFiles)),
  });
  const deviceFilter =
    groups.length > 1 ? (
      <DeviceFilter
        groups={groups}
        selectedDeviceId={chosenGroup?.deviceId}
        onSelect={onSelectDevice}
      />
    ) : null;
  // Where height is scarce, the filter scrolls with the list.
  const isFilterPinned = !isShort && !hasLargeText;
  const modeButton = isSelecting ? (
    <TextButton label={t('common.done')} onPress={stopSelecting} />
  ) : (
    <TextButton label={t('localLogs.select')} onPress={startSelecting} />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('localLogs.title')}
          subtitle={hasLogs ? summary : undefined}
          trailing={hasLogs && modeButton}
        />
      }
      footer={
        isSelecting && (
          <SelectionBar logFiles={logFiles} selection={selection} onDelete={setLogsToDelete} />
        )
      }
    >
      <Column>
        {isSelecting ? (
          <View style={styles.selectionRow}>
            <Text color="textMuted" style={styles.selectionHint}>
              {!hasLargeText && t('localLogs.selectionHint')}
            </Text>
            <SelectAllButton selection={selection} visibleKeys={logFileIds} />
          </View>
        ) : (
          sectionSwitch
        )}
        {isFilterPinned && deviceFilter}
      </Column>
      <LocalLogList
        groups={visibleGroups}
        header={isFilterPinned ? null : <View style={styles.listHeader}>{deviceFilter}</View>}
        selection={selection}
        isSelecting={isSelecting}
        onStartSelecting={startSelecting}
      />
      {logsToDelete && (
        <DeleteLogsDialog
          logFiles={logsToDelete}
          onDeleted={stopSelecting}
          onCancel={() => setLogsToDelete(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.sm },
  selectionRow: { alignItems: 'center', flexDirection: 'row' },
  selectionHint: { flex: 1 },
});
