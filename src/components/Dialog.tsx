import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixedColors, radii, spacing, type Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useLayoutClass } from '../hooks/useLayout';
import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** While an async `onPress` runs, the button shows a spinner. Its failure shows in the dialog. */
  confirm?: Pick<ButtonProps, 'isDisabled' | 'label' | 'onPress' | 'variant'>;
  cancelLabel?: string;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

/** Shown while it is mounted. Never show two at once: iOS presents one modal at a time. */
export const Dialog = ({
  title,
  message,
  icon,
  tone,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>) => {
  const { t } = useTranslation();
  // A toast would be behind the modal.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runAction, isPending } = useAsyncAction(() => confirm?.onPress(), setErrorMessage);
  useAnnouncement(errorMessage);
  const { top, bottom } = useSafeAreaInsets();
  const { isShort } = useLayoutClass();

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={[
            styles.scrollContent,
            { paddingVertical: Math.max(top, bottom) + spacing.sm },
          ]}
          keyboardShouldPersistTaps="handled"
        >
          <Card style={styles.card}>
            {icon && !isShort && <IconTile icon={icon} tone={tone} />}
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
            {errorMessage && (
              <Text variant="rowTitle" color="danger">
                {errorMessage}
              </Text>
            )}
            <View style={styles.actions}>
              <ButtonRow>
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  onPress={onCancel}
                />
                {confirm && <Button {...confirm} isLoading={isPending} onPress={runAction} />}
              </ButtonRow>
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: fixedColors.scrim, flex: 1 },
  scrollContent: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: { borderRadius: radii.hero, gap: spacing.md, maxWidth: 400, padding: 20, width: '100%' },
  actions: { marginTop: spacing.sm },
});
