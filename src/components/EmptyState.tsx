import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, radii, spacing, TONE_COLORS, type Tone } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'icon' | 'isLoading' | 'label' | 'onPress'>;
}

/** Fills a ScrollContent with an empty, error or result message and the next action. */
export const EmptyState = ({ icon, title, message, tone = 'accent', action }: EmptyStateProps) => {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { backgroundColor: colors[tint] }]}>
        <View style={[styles.tile, { backgroundColor: colors.card }]}>
          <Icon name={icon} color={text} size={44} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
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
  },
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
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
