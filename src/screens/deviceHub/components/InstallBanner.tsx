import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { STATUS_STYLES } from '../../../components/firmware/updateDescriptions';

/** The way back to an install that the user has left. */
export const InstallBanner = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      {...STATUS_STYLES.installing}
      title={t('firmware.status.installing')}
      message={t('firmware.install.keepPowerOn')}
      action={{
        label: t('doNotFly.viewProgress'),
        onPress: () => navigation.navigate('FirmwareUpdate', { deviceId }),
      }}
    />
  );
};
