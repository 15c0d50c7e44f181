import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/device/ConnectionBanner';
import { Column, Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SelectAllButton } from '../../components/SelectAllButton';
import { useDeviceLogRefresh } from '../../hooks/useDeviceLogRefresh';
import { usePeriodicProbe } from '../../hooks/usePeriodicProbe';
import { useAppSelector } from '../../hooks/useRedux';
import { useRouteDevice } from '../../hooks/useRouteDevice';
import { useSelection } from '../../hooks/useSelection';
import { getDeviceName } from '../../i18n/descriptions';
import { groupByKey } from '../../lib/collections';
import { getLogKey } from '../../lib/logIdentity';
import { selectDeviceConnectionStatus } from '../../redux/deviceSelectors';
import { selectDeviceLogs } from '../../redux/logSelectors';
import type { RemoteLog } from '../../types/logs';
import type { RootScreenProps } from '../../types/navigation';
import { DownloadBar } from './components/DownloadBar';
import { ListingPlaceholder } from './components/ListingStatus';
import { RemoteLogList } from './components/RemoteLogList';
import { TypeFilter } from './components/TypeFilter';

const NO_LOGS: RemoteLog[] = [];

export const DeviceLogsScreen = ({ route }: RootScreenProps<'DeviceLogs'>) => {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const device = useRouteDevice(deviceId);
  const logs = useAppSelector(state => selectDeviceLogs(state, deviceId).listing?.logs ?? NO_LOGS);
  const isConnected = useAppSelector(
    state => selectDeviceConnectionStatus(state, deviceId) === 'connected',
  );
  const selection = useSelection();
  const [chosenType, setChosenType] = useState<string | null>(null);
  usePeriodicProbe();
  useDeviceLogRefresh(deviceId, isConnected);

  const logsByType = useMemo(() => groupByKey(logs, log => log.type), [logs]);
  // A refresh can remove the chosen type.
  const typeLogs = chosenType === null ? undefined : logsByType.get(chosenType);
  const visibleLogs = typeLogs ?? logs;
  const visibleKeys = useMemo(() => visibleLogs.map(getLogKey), [visibleLogs]);
  const hasLogs = logs.length > 0;

  if (!device) {
    return <Screen />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('deviceLogs.title')}
          subtitle={getDeviceName(device)}
          trailing={hasLogs && <SelectAllButton selection={selection} visibleKeys={visibleKeys} />}
        />
      }
      footer={
        hasLogs && (
          <DownloadBar
            device={device}
            logs={logs}
            selection={selection}
            isConnected={isConnected}
          />
        )
      }
    >
      <Column>
        {device.family === 'radar400' && hasLogs && (
          <TypeFilter
            logsByType={logsByType}
            selectedType={typeLogs ? chosenType : null}
            onSelect={setChosenType}
          />
        )}
        <ConnectionBanner device={device} />
      </Column>
      {hasLogs ? (
        <RemoteLogList deviceId={deviceId} logs={visibleLogs} selection={selection} />
      ) : (
        <ListingPlaceholder deviceId={deviceId} />
      )}
    </Screen>
  );
};
