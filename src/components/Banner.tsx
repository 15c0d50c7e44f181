import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  MAX_FONT_SCALE,
  MOTION_DURATION_MS,
  radii,
  spacing,
  TONE_COLORS,
  typography,
  type Tone,
} from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayoutClass } from '../hooks/useLayout';
import { Button } from './Button';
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
  /** Beside the title, or under the text where that needs the width. */
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

/** A status message inside a screen. Screen readers hear its title when it appears. */
export const Banner = ({ tone, title, message, icon, action, trailing }: BannerProps) => {
  const { text, tint } = TONE_COLORS[tone];
  const { isDark } = useTheme();
  const { isCompact, isWide } = useLayoutClass();
  const isActionInline = isWide || (!isCompact && !message);
  const titleLineHeight =
    typography.rowTitle.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  useAnnouncement(title);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.banner, { backgroundColor: useColor(tint) }]}
    >
      <View style={[styles.icon, { height: titleLineHeight }]}>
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
        {!isActionInline && action && (
          <Button
            {...action}
            variant={isDark ? 'onDarkSecondary' : 'onTint'}
            isSmall
            style={styles.stackedAction}
          />
        )}
      </View>
      {isActionInline && action && <TextButton {...action} color={text} />}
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
    paddingVertical: spacing.xs,
  },
  icon: { justifyContent: 'center', marginTop: 11 },
  text: { flex: 1, gap: 2, paddingVertical: 11 },
  stackedAction: { alignSelf: 'flex-start', marginTop: spacing.sm, minWidth: 88 },
});
