import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, radii, spacing, TONE_COLORS, type Tone } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useLayoutClass } from '../hooks/useLayout';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { StatusIcon } from './StatusIcon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'icon' | 'isLoading' | 'label' | 'onPress'>;
  /** Under the action, such as a second one. */
  children?: ReactNode;
}

const Illustration = ({ icon, tone }: { icon: IconName; tone: Tone }) => {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.halo, { backgroundColor: colors[tint] }]}>
      <View style={[styles.tile, { backgroundColor: colors.card }]}>
        <Icon name={icon} color={text} size={44} />
      </View>
    </View>
  );
};

/** Fills a ScrollContent with an empty, error or result message and the next action. */
export const EmptyState = ({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps) => {
  const { isCompact, isShort } = useLayoutClass();
  const Picture = isCompact || isShort ? StatusIcon : Illustration;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <Picture icon={icon} tone={tone} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: 420,
    padding: spacing.lg,
    width: '100%',
  },
  shortContainer: { maxWidth: 600, paddingVertical: 0 },
  halo: {
    borderRadius: radii.round,
    marginBottom: spacing.md,
    padding: spacing.xl,
  },
  tile: {
    alignItems: 'center',
    borderRadius: 26,
    boxShadow: CARD_SHADOW,
    height: 92,
    justifyContent: 'center',
    width: 92,
  },
  extra: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
