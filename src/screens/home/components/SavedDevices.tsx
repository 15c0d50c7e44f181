import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Device } from '../../../types/devices';
import { FamilyTiles } from './FamilyTiles';
import { SavedDeviceCard } from './SavedDeviceCard';

/** More devices than this would push the family tiles off a phone's first screen. */
const LEADING_DEVICE_COUNT = 2;

const renderDevice = (device: Device) => <SavedDeviceCard key={device.id} device={device} />;

export const SavedDevices = ({ devices }: { devices: Device[] }) => {
  const { t } = useTranslation();
  const otherDevices = devices.slice(LEADING_DEVICE_COUNT);
  return (
    <>
      <SectionLabel
        title={t(otherDevices.length > 0 ? 'home.recentDevices' : 'home.yourDevices')}
      />
      {devices.slice(0, LEADING_DEVICE_COUNT).map(renderDevice)}
      <SectionLabel title={t('home.connectDevice')} />
      <FamilyTiles />
      {otherDevices.length > 0 && <SectionLabel title={t('home.otherDevices')} />}
      {otherDevices.map(renderDevice)}
    </>
  );
};
