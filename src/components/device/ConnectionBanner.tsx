import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeviceFamily, WIFI_NAME_PATTERNS } from '../../constants/deviceFamilies';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { describeModel, getDeviceName } from '../../i18n/descriptions';
import { selectConnectedIdentity } from '../../redux/connectionSlice';
import { selectDeviceByIdentity, selectDeviceConnectionStatus } from '../../redux/deviceSelectors';
import { checkConnection } from '../../services/connection/checkConnection';
import { connectDevice } from '../../services/connection/connectDevice';
import type { Device, DeviceIdentity } from '../../types/devices';
import { Banner } from '../Banner';

const DifferentDeviceBanner = ({ identity }: { identity: DeviceIdentity }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const savedDevice = useAppSelector(state => selectDeviceByIdentity(state, identity));
  const name = savedDevice ? getDeviceName(savedDevice) : identity.serial;
  const family = isDeviceFamily(identity.model) ? identity.model : null;

  const { runAction: switchDevice } = useAsyncAction(async () => {
    const result = family && (await dispatch(connectDevice(family)));
    if (result?.outcome === 'connected') {
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('DeviceHub', { deviceId: result.deviceId });
    }
  });

  const switchAction = {
    label: t('deviceHub.switchDevice', { device: name }),
    onPress: switchDevice,
  };
  return (
    <Banner
      tone="warning"
      icon="swap-horizontal"
      title={t('deviceHub.differentDevice')}
      message={t('deviceHub.differentDeviceMessage', {
        otherDevice: `${name} (${describeModel(identity.model)})`,
      })}
      action={family ? switchAction : undefined}
    />
  );
};

/** Announces that the connection was lost or came back, but not the state that a screen opens in. */
function useConnectionAnnouncement(isConnected: boolean): void {
  const { t } = useTranslation();
  const [wasInitiallyConnected] = useState(isConnected);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && isConnected !== wasInitiallyConnected) {
    setHasChanged(true);
  }
  const label = t(`deviceHub.status.${isConnected ? 'connected' : 'unreachable'}`);
  useAnnouncement(hasChanged ? label : null);
}

/** Says how to reach `device`. Shows nothing while it is connected. */
export const ConnectionBanner = ({ device }: { device: Device }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectDeviceConnectionStatus(state, device.id));
  const identity = useAppSelector(selectConnectedIdentity);
  const network = WIFI_NAME_PATTERNS[device.family];
  useConnectionAnnouncement(status === 'connected');

  if (status === 'connected') {
    return null;
  }
  if (identity) {
    return <DifferentDeviceBanner identity={identity} />;
  }
  if (status === 'probing') {
    return (
      <Banner tone="accent" icon="wifi" title={t('deviceHub.lookingForDevice', { network })} />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="wifi"
      title={t('deviceHub.joinNetwork', { network })}
      action={{ label: t('deviceHub.reconnect'), onPress: () => dispatch(checkConnection()) }}
    />
  );
};
