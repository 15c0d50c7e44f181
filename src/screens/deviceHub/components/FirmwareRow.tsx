import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';

export const FirmwareRow = ({
  deviceId,
  isConnected,
}: {
  deviceId: string;
  isConnected: boolean;
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="hardware-chip-outline"
      title={t('deviceHub.firmwareUpdate')}
      subtitle={t('deviceHub.firmwareUpdateSubtitle')}
      isDisabled={!isConnected}
      onPress={() => navigation.navigate('FirmwareUpdate', { deviceId })}
    />
  );
};
