import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useRedux';
import { describeModel, getDeviceName } from '../../i18n/descriptions';
import { joinDetails } from '../../lib/formatting';
import { selectDeviceInstall } from '../../redux/firmwareSlice';
import { selectDoNotFlyWarnings, type InstallWarning } from '../../redux/firmwareWarningSelectors';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ContactSupportButton } from './ContactSupportButton';
import { SupportClearanceButton } from './SupportClearanceButton';
import { describeFinding } from './updateDescriptions';

type Placement = 'home' | 'deviceHub' | 'firmwareUpdate';

const DeviceLine = ({ warning: { device, record } }: { warning: InstallWarning }) => {
  const { t } = useTranslation();
  const identity = device ?? record;
  const name = device ? getDeviceName(device) : record?.serial;
  return (
    <Text variant="rowTitle" color="white">
      {identity ? joinDetails(name, describeModel(identity.family)) : t('doNotFly.unknownDevice')}
    </Text>
  );
};

/** Without a Device record, connecting saves the device again, and its Hub has the warning. */
const RetryButton = ({ warning, label }: { warning: InstallWarning; label: string }) => {
  const navigation = useNavigation();
  const { device, record } = warning;
  const openRetry = () => {
    if (device) {
      navigation.navigate('FirmwareUpdate', { deviceId: device.id });
    } else if (record) {
      navigation.navigate('Connect', { family: record.family });
    }
  };
  return device || record ? (
    <Button
      label={label}
      variant="onDangerPrimary"
      isSmall
      onPress={openRetry}
      style={styles.action}
    />
  ) : null;
};

interface DoNotFlyBannerProps {
  warning: InstallWarning;
  placement: Placement;
}

const DoNotFlyBanner = ({ warning, placement }: DoNotFlyBannerProps) => {
  const { t } = useTranslation();
  const { device, id, record } = warning;
  const install = useAppSelector(state => selectDeviceInstall(state, device?.id ?? id));
  const finding = describeFinding(warning);
  const isOnUpdateScreen = placement === 'firmwareUpdate';
  // Home leaves the clearance to the device's Hub, if there is one.
  const canClear = !install && (placement !== 'home' || !device);
  useAnnouncement(t('doNotFly.title'));

  return (
    <View style={styles.banner}>
      <View style={styles.header}>
        <Icon name="warning" color="white" size={26} />
        <View style={styles.text}>
          <Text role="heading" variant="subheading" color="white">
            {t('doNotFly.title')}
          </Text>
          {placement === 'home' && <DeviceLine warning={warning} />}
          <Text variant="caption" color="white">
            {install
              ? t('doNotFly.findings.inProgress', { target: install.targetVersion })
              : finding}
          </Text>
        </View>
      </View>
      {!(isOnUpdateScreen && install) && (
        <View style={styles.actions}>
          {!isOnUpdateScreen && (
            <RetryButton
              warning={warning}
              label={t(install ? 'doNotFly.viewProgress' : 'doNotFly.retry')}
            />
          )}
          <ContactSupportButton
            device={device}
            install={record}
            problem={finding}
            variant="onDarkSecondary"
            isSmall
            style={styles.action}
          />
        </View>
      )}
      {canClear && <SupportClearanceButton warningId={id} />}
    </View>
  );
};

interface DoNotFlyBannersProps {
  /** Without it, every device's warning shows, with the device's name. */
  deviceId?: string;
  /** That screen has its own way to retry. */
  isOnUpdateScreen?: boolean;
}

export const DoNotFlyBanners = ({ deviceId, isOnUpdateScreen }: DoNotFlyBannersProps) => {
  const warnings = useAppSelector(selectDoNotFlyWarnings);
  const devicePlacement = isOnUpdateScreen ? 'firmwareUpdate' : 'deviceHub';
  return warnings
    .filter(warning => !deviceId || warning.device?.id === deviceId)
    .map(warning => (
      <DoNotFlyBanner
        key={warning.id}
        warning={warning}
        placement={deviceId ? devicePlacement : 'home'}
      />
    ));
};

const styles = StyleSheet.create({
  banner: {
    backgroundColor: fixedColors.doNotFly,
    borderRadius: radii.card,
    gap: spacing.md,
    padding: spacing.lg,
  },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
});
