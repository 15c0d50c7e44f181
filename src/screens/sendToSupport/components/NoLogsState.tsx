import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { TextButton } from '../../../components/TextButton';
import { useAppSelector } from '../../../hooks/useRedux';
import { useSupportEmail } from '../../../hooks/useSupportEmail';
import { selectDeviceConnectionStatus } from '../../../redux/deviceSelectors';
import type { Device } from '../../../types/devices';
import { describeDeviceDetails } from '../describeDeviceDetails';

/** An upload needs a file, so a problem report without logs goes by email. */
export const NoLogsState = ({ device }: { device: Device | undefined }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSupportEmail = useSupportEmail();
  const isConnected = useAppSelector(
    state => device !== undefined && selectDeviceConnectionStatus(state, device.id) === 'connected',
  );

  const emailAction = {
    label: t('support.noLogs.email'),
    onPress: () =>
      openSupportEmail(t('support.noLogs.emailSubject'), device && describeDeviceDetails(device)),
  };
  const downloadAction = device && {
    label: t('support.noLogs.download'),
    onPress: () => navigation.navigate('DeviceLogs', { deviceId: device.id }),
  };

  return (
    <EmptyState
      icon="documents-outline"
      title={t('support.noLogs.title')}
      message={t(device ? 'support.noLogs.deviceMessage' : 'support.noLogs.selectionMessage')}
      action={isConnected ? downloadAction : emailAction}
    >
      {isConnected && <TextButton {...emailAction} />}
    </EmptyState>
  );
};
