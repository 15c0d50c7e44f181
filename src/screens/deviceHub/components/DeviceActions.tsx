import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../hooks/useRedux';
import { selectIsInstalling } from '../../../redux/firmwareSelectors';
import { FirmwareRow } from './FirmwareRow';
import { LogsRow } from './LogsRow';

interface DeviceActionsProps {
  deviceId: string;
  isConnected: boolean;
}

/** The three actions that need the device. */
export const DeviceActions = ({ deviceId, isConnected }: DeviceActionsProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInstalling = useAppSelector(selectIsInstalling);
  const isAvailable = isConnected && !isInstalling;
  const installNote = isInstalling ? t('deviceHub.unavailableDuringUpdate') : null;

  return (
    <RowCard>
      <ListRow
        icon="globe-outline"
        title={t('deviceHub.webInterface')}
        subtitle={installNote ?? t('deviceHub.webInterfaceSubtitle')}
        isDisabled={!isAvailable}
        onPress={() => navigation.navigate('WebInterface', { deviceId })}
      />
      <LogsRow deviceId={deviceId} isAvailable={isAvailable} installNote={installNote} />
      <FirmwareRow deviceId={deviceId} isConnected={isConnected} />
    </RowCard>
  );
};
