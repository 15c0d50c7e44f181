import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { describePath, describePlan } from '../../../components/firmware/updateDescriptions';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../hooks/useRedux';
import {
  selectUpdatePlan,
  selectUpdateStatus,
  type UpdatePlan,
  type UpdateStatus,
} from '../../../redux/firmwareSelectors';

function getSummary(status: UpdateStatus, plan: UpdatePlan | null, t: TFunction) {
  if (plan && status === 'downloaded') {
    const accessory = <Badge tone="success" label={t('firmware.summary.ready')} />;
    return { subtitle: describePlan(plan), accessory };
  }
  if (plan && status === 'available') {
    const accessory = <Badge tone="accent" label={t('firmware.summary.toDownload')} />;
    return { subtitle: describePath(plan), accessory };
  }
  return { subtitle: t(`firmware.status.${status}`) };
}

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

  return (
    <ListRow
      icon="hardware-chip-outline"
      title={t('deviceHub.firmwareUpdate')}
      {...(isConnected
        ? getSummary(status, plan, t)
        : { subtitle: t('deviceHub.firmwareUpdateSubtitle') })}
      isDisabled={!isConnected}
      onPress={() => navigation.navigate('FirmwareUpdate', { deviceId })}
    />
  );
};
