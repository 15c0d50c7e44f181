import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useDependencies } from '../../../context/DependenciesContext';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { selectDeviceConnectionStatus } from '../../../redux/deviceSelectors';
import { selectRunningInstall } from '../../../redux/firmwareSlice';
import { selectInstallWarning } from '../../../redux/firmwareWarningSelectors';
import { checkConnection } from '../../../services/connection/checkConnection';
import { installFirmwareStep } from '../../../services/firmware/installFirmwareStep';
import type { Device } from '../../../types/devices';
import type { FirmwarePackage } from '../../../types/firmware';

interface InstallActionsProps {
  device: Device;
  firmwarePackage: FirmwarePackage;
}

const ConfirmedInstallButton = ({ device, firmwarePackage }: InstallActionsProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies().platformModules;
  const isRetry = useAppSelector(state => selectInstallWarning(state, device.id)) !== undefined;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { isShort } = useLayoutClass();

  const toggleConfirmation = () => {
    haptics.trigger('selection');
    setIsConfirmed(!isConfirmed);
  };
  const startInstall = () => {
    setIsConfirmed(false);
    void dispatch(installFirmwareStep(device.id, firmwarePackage.id));
  };

  return (
    <View style={[styles.actions, isShort && styles.row]}>
      <Touchable
        role="checkbox"
        aria-checked={isConfirmed}
        aria-label={t('firmware.install.confirm')}
        onPress={toggleConfirmation}
        style={[styles.confirmation, isShort && styles.fill]}
      >
        <Icon
          name={isConfirmed ? 'checkbox' : 'square-outline'}
          color={isConfirmed ? 'accent' : 'textMuted'}
          size={28}
        />
        <Text variant="rowTitle" style={styles.fill}>
          {t('firmware.install.confirm')}
        </Text>
      </Touchable>
      <Button
        label={
          isRetry
            ? t('doNotFly.retry')
            : t('firmware.install.action', { version: firmwarePackage.version })
        }
        isDisabled={!isConfirmed}
        onPress={startInstall}
        style={isShort && styles.fill}
      />
    </View>
  );
};

/** The way from a stored package to its install. */
export const InstallActions = ({ device, firmwarePackage }: InstallActionsProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(state => selectDeviceConnectionStatus(state, device.id));
  const otherDeviceId = useAppSelector(state => selectRunningInstall(state)?.deviceId);

  if (otherDeviceId) {
    return (
      <>
        <Text variant="caption" color="textMuted" isCentered>
          {t('firmware.install.otherInstall')}
        </Text>
        <Button
          label={t('doNotFly.viewProgress')}
          onPress={() => navigation.navigate('FirmwareUpdate', { deviceId: otherDeviceId })}
        />
      </>
    );
  }
  if (status !== 'connected') {
    return (
      <Button
        icon="wifi"
        label={t('firmware.install.checkConnection')}
        isLoading={status === 'probing'}
        onPress={() => dispatch(checkConnection())}
      />
    );
  }
  // The key discards a confirmation that was given for another step.
  return (
    <ConfirmedInstallButton
      key={`${device.firmwareVersion} ${firmwarePackage.id}`}
      device={device}
      firmwarePackage={firmwarePackage}
    />
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  confirmation: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
  },
  fill: { flex: 1 },
});
