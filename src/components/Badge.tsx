import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONE_COLORS, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text, useColor, type ColorName } from './Text';

const ON_HERO_COLORS = { text: 'white', tint: 'onHeroTint' } as const;

export interface BadgeProps {
  label: string;
  tone?: Tone | 'onHero';
  icon?: IconName;
  iconColor?: ColorName;
}

export const Badge = ({ label, tone = 'neutral', icon, iconColor }: BadgeProps) => {
  const { text, tint } = tone === 'onHero' ? ON_HERO_COLORS : TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColor(tint) }]}>
      {icon && <Icon name={icon} color={iconColor ?? text} size={icon === 'ellipse' ? 9 : 13} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
