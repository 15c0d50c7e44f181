import { useIsFocused } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteLogsDialog } from '../../components/logs/DeleteLogsDialog';
import { Column, Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SelectAllButton } from '../../components/SelectAllButton';
import { SkeletonList } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppSelector } from '../../hooks/useRedux';
import { useSelection } from '../../hooks/useSelection';
import { sumSizeBytes } from '../../lib/collections';
import { formatSize } from '../../lib/formatting';
import { selectLaunchStatus } from '../../redux/launchSlice';
import { selectDeviceLogGroups } from '../../redux/localLogSelectors';
import type { LogFile } from '../../types/logs';
import type { TabParamList } from '../../types/navigation';
import { DeviceFilter } from './components/DeviceFilter';
import { LocalLogList } from './components/LocalLogList';
import { SelectionBar } from './components/SelectionBar';

export const LocalLogsScreen = ({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Logs'>) => {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(state => selectLaunchStatus(state) === 'ready');
  const groups = useAppSelector(selectDeviceLogGroups);
  const selection = useSelection();
  const [isSelecting, setIsSelecting] = useState(false);
  const [logsToDelete, setLogsToDelete] = useState<LogFile[] | null>(null);

  // The chosen device may have no logs left.
  const chosenGroup = groups.find(group => group.deviceId === route.params?.deviceId);
  const visibleGroups = useMemo(
    () => (chosenGroup ? [chosenGroup] : groups),
    [chosenGroup, groups],
  );
  const logFiles = useMemo(() => visibleGroups.flatMap(group => group.logFiles), [visibleGroups]);
  const logFileIds = useMemo(() => logFiles.map(logFile => logFile.id), [logFiles]);
  const hasLogs = isLoaded && logFiles.length > 0;

  const startSelecting = useCallback(() => setIsSelecting(true), []);
  const stopSelecting = useCallback(() => {
    selection.replaceKeys([]);
    setIsSelecting(false);
    setLogsToDelete(null);
  }, [selection]);
  useBackButton(useIsFocused() && isSelecting, stopSelecting);

  const summary = t('localLogs.summary', {
    logs: t('common.logCount', { count: logFiles.length }),
    size: formatSize(sumSizeBytes(logFiles)),
  });
  const headerActions = isSelecting ? (
    <>
      <SelectAllButton selection={selection} visibleKeys={logFileIds} />
      <TextButton label={t('common.done')} onPress={stopSelecting} />
    </>
  ) : (
    <TextButton label={t('localLogs.select')} onPress={startSelecting} />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('localLogs.title')}
          subtitle={hasLogs ? summary : undefined}
          trailing={hasLogs && headerActions}
        />
      }
      footer={
        hasLogs &&
        isSelecting && (
          <SelectionBar logFiles={logFiles} selection={selection} onDelete={setLogsToDelete} />
        )
      }
    >
      {groups.length > 1 && (
        <Column>
          <DeviceFilter
            groups={groups}
            selectedDeviceId={chosenGroup?.deviceId}
            onSelect={deviceId => navigation.setParams({ deviceId })}
          />
        </Column>
      )}
      {isLoaded ? (
        <LocalLogList
          groups={visibleGroups}
          selection={selection}
          isSelecting={isSelecting}
          onStartSelecting={startSelecting}
        />
      ) : (
        <ScrollContent>
          <SkeletonList />
        </ScrollContent>
      )}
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
