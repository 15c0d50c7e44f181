import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { describeLogSource } from '../../../components/logs/logDescriptions';
import { ScrollContent } from '../../../components/Screen';
import type { DeviceLogGroup, ListedLog } from '../../../redux/localLogSelectors';
import { LocalLogRow, type SelectionModeProps } from './LocalLogRow';

const getLogFileId = (logFile: ListedLog) => logFile.id;

interface LocalLogListProps extends SelectionModeProps {
  groups: DeviceLogGroup[];
  header: ReactElement | null;
}

/** The stored logs by device, or the empty state. */
export const LocalLogList = (props: LocalLogListProps) => {
  const { groups, header, selection, isSelecting, onStartSelecting } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();

  const listGroups = useMemo(
    () =>
      groups.map(({ deviceId, device, logFiles }) => ({
        key: deviceId,
        title: describeLogSource(device),
        items: logFiles,
      })),
    [groups],
  );
  const renderRow = useCallback(
    (logFile: ListedLog) => (
      <LocalLogRow
        logFile={logFile}
        selection={selection}
        isSelecting={isSelecting}
        onStartSelecting={onStartSelecting}
      />
    ),
    [isSelecting, onStartSelecting, selection],
  );

  if (groups.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="documents-outline"
          title={t('localLogs.emptyTitle')}
          action={{
            label: t('localLogs.connectDevice'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <GroupedList
      groups={listGroups}
      getKey={getLogFileId}
      renderRow={renderRow}
      ListHeaderComponent={header}
    />
  );
};
