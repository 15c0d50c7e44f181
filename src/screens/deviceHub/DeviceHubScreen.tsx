import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/device/ConnectionBanner';
import { DoNotFlyBanners } from '../../components/firmware/DoNotFlyBanners';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeviceLogRefresh } from '../../hooks/useDeviceLogRefresh';
import { usePeriodicProbe } from '../../hooks/usePeriodicProbe';
import { useAppSelector } from '../../hooks/useRedux';
import { useRouteDevice } from '../../hooks/useRouteDevice';
import { selectDeviceConnectionStatus } from '../../redux/deviceSelectors';
import { selectIsInstalling } from '../../redux/firmwareSelectors';
import { selectDeviceInstall } from '../../redux/firmwareSlice';
import type { RootScreenProps } from '../../types/navigation';
import { DeviceActions } from './components/DeviceActions';
import { DeviceHero } from './components/DeviceHero';
import { DeviceLinks } from './components/DeviceLinks';
import { DeviceMenu } from './components/DeviceMenu';
import { InstallBanner } from './components/InstallBanner';
import { NewLogsPanel } from './components/NewLogsPanel';
import { UpdateCard } from './components/UpdateCard';

export const DeviceHubScreen = ({ route }: RootScreenProps<'DeviceHub'>) => {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const device = useRouteDevice(deviceId);
  const status = useAppSelector(state => selectDeviceConnectionStatus(state, deviceId));
  const isInstalling = useAppSelector(selectIsInstalling);
  // A retry has its way back to the progress in the "Do not fly" banner.
  const hasInstallBanner = useAppSelector(
    state => selectDeviceInstall(state, deviceId)?.hasEarlierWarning === false,
  );
  const isConnected = status === 'connected';
  const isAvailable = isConnected && !isInstalling;
  usePeriodicProbe();
  useDeviceLogRefresh(deviceId, isAvailable);

  if (!device) {
    return <Screen />;
  }
  return (
    <Screen
      header={
        <ScreenHeader title={t('deviceHub.title')} iconButtons={<DeviceMenu device={device} />} />
      }
    >
      <ScrollContent>
        <DoNotFlyBanners deviceId={deviceId} />
        {hasInstallBanner ? (
          <InstallBanner deviceId={deviceId} />
        ) : (
          <ConnectionBanner device={device} />
        )}
        <DeviceHero device={device} status={status} />
        <NewLogsPanel device={device} isAvailable={isAvailable} />
        <DeviceActions deviceId={deviceId} isConnected={isConnected} />
        {!isConnected && !hasInstallBanner && <UpdateCard deviceId={deviceId} />}
        <DeviceLinks device={device} />
      </ScrollContent>
    </Screen>
  );
};
