import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { describePlan } from '../../../components/firmware/updateDescriptions';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../hooks/useRedux';
import { selectUpdatePlan, selectUpdateStatus } from '../../../redux/firmwareSelectors';

interface FirmwareRowProps {
  deviceId: string;
  isConnected: boolean;
}

/** While the device is disconnected, the UpdateCard has the status instead. */
export const FirmwareRow = ({ deviceId, isConnected }: FirmwareRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(state => selectUpdateStatus(state, deviceId));
  const plan = useAppSelector(state => selectUpdatePlan(state, deviceId));
  const hasUpdate = plan && (status === 'available' || status === 'downloaded');
  const statusText = hasUpdate ? describePlan(plan) : t(`firmware.status.${status}`);
  const badge =
    status === 'downloaded' ? (
      <Badge tone="success" label={t('firmware.summary.ready')} />
    ) : (
      <Badge tone="accent" label={t('firmware.summary.new')} />
    );

  return (
    <ListRow
      icon="hardware-chip-outline"
      title={t('deviceHub.firmwareUpdate')}
      subtitle={isConnected ? statusText : t('deviceHub.firmwareUpdateSubtitle')}
      accessory={isConnected && hasUpdate && badge}
      isDisabled={!isConnected}
      onPress={() => navigation.navigate('FirmwareUpdate', { deviceId })}
    />
  );
};
