import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useAppSelector } from '../../../hooks/useRedux';
import { selectIsInstalling } from '../../../redux/firmwareSelectors';
import { selectDeviceLogs, selectNewLogs } from '../../../redux/logSelectors';
import { FirmwareRow } from './FirmwareRow';

interface DeviceActionsProps {
  deviceId: string;
  isConnected: boolean;
}

/** The three actions that need the device. */
export const DeviceActions = ({ deviceId, isConnected }: DeviceActionsProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInstalling = useAppSelector(selectIsInstalling);
  const listing = useAppSelector(state => selectDeviceLogs(state, deviceId).listing);
  const newLogCount = useFocusedSelector(state => selectNewLogs(state, deviceId).length);
  const isAvailable = isConnected && !isInstalling;
  const installNote = isInstalling ? t('deviceHub.unavailableDuringUpdate') : null;
  const logsSubtitle =
    isAvailable && listing
      ? t('deviceHub.logsOnDevice', { count: listing.logs.length })
      : t('deviceHub.logsSubtitle');

  return (
    <RowCard>
      <ListRow
        icon="globe-outline"
        title={t('deviceHub.webInterface')}
        subtitle={installNote ?? t('deviceHub.webInterfaceSubtitle')}
        isDisabled={!isAvailable}
        onPress={() => navigation.navigate('WebInterface', { deviceId })}
      />
      <ListRow
        icon="documents-outline"
        title={t('deviceHub.logs')}
        subtitle={installNote ?? logsSubtitle}
        accessory={
          isAvailable &&
          newLogCount > 0 && (
            <Badge tone="accent" label={t('deviceHub.newLogs', { count: newLogCount })} />
          )
        }
        isDisabled={!isAvailable}
        onPress={() => navigation.navigate('DeviceLogs', { deviceId })}
      />
      <FirmwareRow deviceId={deviceId} isConnected={isConnected} />
    </RowCard>
  );
};
