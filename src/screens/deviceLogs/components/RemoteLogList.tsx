import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../../components/GroupedList';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useAppDispatch } from '../../../hooks/useRedux';
import type { Selection } from '../../../hooks/useSelection';
import { groupByKey } from '../../../lib/collections';
import { getLogKey } from '../../../lib/logIdentity';
import { refreshDeviceLogs } from '../../../services/logs/refreshDeviceLogs';
import type { RemoteLog } from '../../../types/logs';
import { ListingBanners } from './ListingStatus';
import { RemoteLogRow } from './RemoteLogRow';

const getDayStartMs = (log: RemoteLog) =>
  log.recordedAt ? startOfDay(new Date(log.recordedAt)).getTime() : null;

interface RemoteLogListProps {
  deviceId: string;
  logs: RemoteLog[];
  selection: Selection;
}

/** The device's logs by day. */
export const RemoteLogList = ({ deviceId, logs, selection }: RemoteLogListProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDayHeading } = useDateFormatter();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const groups = useMemo(
    () =>
      [...groupByKey(logs, getDayStartMs)].map(([dayStartMs, items]) => ({
        key: String(dayStartMs),
        title: () =>
          dayStartMs ? formatDayHeading(new Date(dayStartMs).toISOString()) : t('common.noDate'),
        items,
      })),
    [formatDayHeading, logs, t],
  );
  const renderRow = useCallback(
    (log: RemoteLog) => <RemoteLogRow deviceId={deviceId} log={log} selection={selection} />,
    [deviceId, selection],
  );

  const refreshList = async () => {
    setIsRefreshing(true);
    await dispatch(refreshDeviceLogs(deviceId));
    setIsRefreshing(false);
  };

  return (
    <GroupedList
      groups={groups}
      getKey={getLogKey}
      renderRow={renderRow}
      ListHeaderComponent={<ListingBanners deviceId={deviceId} />}
      refreshing={isRefreshing}
      onRefresh={refreshList}
    />
  );
};
