import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import {
  isDeviceFamily,
  WIFI_NAME_PATTERNS,
  type DeviceFamily,
} from '../../../constants/deviceFamilies';
import { useDependencies } from '../../../context/DependenciesContext';
import { describeModel } from '../../../i18n/descriptions';
import type { ConnectFailure } from '../../../services/connection/connectDevice';

interface ConnectFailureBannerProps {
  family: DeviceFamily;
  failure: ConnectFailure;
}

export const ConnectFailureBanner = ({ family, failure }: ConnectFailureBannerProps) => {
  const { t } = useTranslation();
  const { linking, operatingSystem } = useDependencies().platformModules;

  switch (failure.outcome) {
    case 'notConnected': {
      const cause = t(`connect.causes.${failure.cause}`, { network: WIFI_NAME_PATTERNS[family] });
      // iOS reports a denied Local Network permission as an ordinary network error.
      const mayLackPermission = operatingSystem === 'ios' && failure.cause !== 'noWifi';
      const settingsAction = {
        label: t('connect.openAppSettings'),
        onPress: () => linking.openSettings(),
      };
      return (
        <Banner
          tone="danger"
          title={t('connect.notConnected')}
          message={mayLackPermission ? `${cause} ${t('connect.localNetworkHint')}` : cause}
          action={mayLackPermission ? settingsAction : undefined}
        />
      );
    }
    case 'wrongModel':
      return (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={t('connect.wrongModel', { model: describeModel(failure.model) })}
          message={
            isDeviceFamily(failure.model)
              ? t('connect.wrongModelMessage', { chosenModel: describeModel(family) })
              : t('connect.unsupportedModelMessage')
          }
        />
      );
    case 'installInProgress':
      return (
        <Banner
          tone="warning"
          title={t('errors.installInProgress')}
          message={t('connect.installInProgressMessage')}
        />
      );
    case 'saveFailed':
      return (
        <Banner
          tone="danger"
          title={t('connect.saveFailed')}
          message={t('connect.saveFailedMessage')}
        />
      );
  }
};
