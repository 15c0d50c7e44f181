import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useShowLocalLogs } from '../../../hooks/useShowLocalLogs';
import { selectDeviceLogFiles } from '../../../redux/logSelectors';
import type { Device } from '../../../types/devices';

const SavedLogsRow = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const showLocalLogs = useShowLocalLogs(deviceId);
  const logCount = useFocusedSelector(state => selectDeviceLogFiles(state, deviceId).length);
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={t('deviceHub.savedLogs')}
      subtitle={t('deviceHub.savedLogsSubtitle', { count: logCount })}
      onPress={showLocalLogs}
    />
  );
};

/** What is available without a connection. */
export const DeviceLinks = ({ device }: { device: Device }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLogs = useFocusedSelector(state => selectDeviceLogFiles(state, device.id).length > 0);

  return (
    <RowCard>
      {hasLogs && <SavedLogsRow deviceId={device.id} />}
      <ListRow
        icon="chatbubble-ellipses-outline"
        title={t('deviceHub.reportProblem')}
        onPress={() => navigation.navigate('SendToSupport', { problemDeviceId: device.id })}
      />
      <ListRow
        icon="time-outline"
        title={t('deviceHub.updateHistory')}
        onPress={() => navigation.navigate('UpdateHistory', { deviceId: device.id })}
      />
      <ListRow
        icon="information-circle-outline"
        title={t('deviceHub.aboutDevice')}
        onPress={() => navigation.navigate('AboutDevice', { family: device.family })}
      />
    </RowCard>
  );
};
