import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { getLogSourceName } from '../../../components/logs/logDescriptions';
import type { DeviceLogGroup } from '../../../redux/localLogSelectors';

interface DeviceFilterProps {
  groups: DeviceLogGroup[];
  /** Undefined shows every device. */
  selectedDeviceId: string | undefined;
  onSelect: (deviceId: string | undefined) => void;
}

export const DeviceFilter = ({ groups, selectedDeviceId, onSelect }: DeviceFilterProps) => {
  const { t } = useTranslation();
  return (
    <ChipRow label={t('localLogs.deviceFilter')}>
      <Chip
        label={t('localLogs.allDevices')}
        isSelected={selectedDeviceId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {groups.map(({ deviceId, device }) => (
        <Chip
          key={deviceId}
          label={getLogSourceName(device)}
          isSelected={deviceId === selectedDeviceId}
          onPress={() => onSelect(deviceId)}
        />
      ))}
    </ChipRow>
  );
};
