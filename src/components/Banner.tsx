import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS, radii, spacing, TONE_COLORS, type Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayoutClass } from '../hooks/useLayout';
import { Icon, type IconName } from './Icon';
import { Text, useColor } from './Text';
import { TextButton } from './TextButton';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);

export interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Beside the title, or under the message if there is one. */
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

/** A status message inside a screen. Screen readers hear its title when it appears. */
export const Banner = ({ tone, title, message, icon, action, trailing }: BannerProps) => {
  const { text, tint } = TONE_COLORS[tone];
  const isActionInline = !useLayoutClass().isCompact && !message;
  useAnnouncement(useIsFocused() ? title : null);

  const actionButton = action && <TextButton {...action} color={text} />;
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.banner, { backgroundColor: useColor(tint) }]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={text} />
      </View>
      <View style={styles.text}>
        <Text variant="rowTitle" color={text}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={text}>
            {message}
          </Text>
        ) : null}
        {!isActionInline && action && <View style={styles.stackedAction}>{actionButton}</View>}
      </View>
      {isActionInline && actionButton}
      {trailing}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
  },
  icon: { height: 44, justifyContent: 'center' },
  text: { flex: 1, gap: 2, paddingVertical: 11 },
  stackedAction: { alignItems: 'flex-start', marginBottom: -spacing.sm, marginTop: -spacing.xs },
});
