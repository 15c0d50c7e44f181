import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { useTheme } from '../../context/ThemeContext';
import { useCopyText } from '../../hooks/useCopyText';
import { useSupportEmail } from '../../hooks/useSupportEmail';
import { describeModel } from '../../i18n/descriptions';
import type { Device } from '../../types/devices';
import type { UnverifiedInstall } from '../../types/firmware';
import { Button, type ButtonProps } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

interface ContactSupportButtonProps extends Pick<ButtonProps, 'isSmall' | 'style' | 'variant'> {
  /** Either record can be unreadable. */
  device: Device | undefined;
  install?: UnverifiedInstall | null;
  problem: string;
}

/** Opens an email with the device's details, and offers them to copy. */
export const ContactSupportButton = ({
  device,
  install,
  problem,
  ...buttonProps
}: ContactSupportButtonProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { supportEmail } = useDependencies().appConfig;
  const openSupportEmail = useSupportEmail();
  const copyText = useCopyText();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const identity = device ?? install;
  const details = [
    identity && t('doNotFly.support.model', { value: describeModel(identity.family) }),
    identity && t('doNotFly.support.serial', { value: identity.serial }),
    install && t('doNotFly.support.fromVersion', { value: install.fromVersion }),
    install && t('doNotFly.support.targetVersion', { value: install.targetVersion }),
    device && t('doNotFly.support.currentVersion', { value: device.firmwareVersion }),
    problem,
  ]
    .filter(Boolean)
    .join('\n');

  const contactSupport = () => {
    setIsDialogOpen(true);
    const name = identity?.serial ?? t('doNotFly.unknownDevice');
    void openSupportEmail(t('doNotFly.support.subject', { device: name }), details);
  };
  const copyDetails = () => {
    setIsDialogOpen(false);
    copyText(details);
  };

  return (
    <>
      <Button {...buttonProps} label={t('doNotFly.contactSupport')} onPress={contactSupport} />
      {isDialogOpen && (
        <Dialog
          icon="mail-outline"
          title={t('doNotFly.support.title')}
          message={t('doNotFly.support.message', { address: supportEmail })}
          confirm={{ label: t('doNotFly.support.copy'), onPress: copyDetails }}
          cancelLabel={t('common.close')}
          onCancel={() => setIsDialogOpen(false)}
        >
          <View style={[styles.details, { backgroundColor: colors.neutralTint }]}>
            <Text variant="caption" selectable>
              {details}
            </Text>
          </View>
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  details: { borderRadius: radii.control, padding: spacing.md },
});
