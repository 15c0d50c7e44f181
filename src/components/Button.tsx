import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { useLayoutClass } from '../hooks/useLayout';
import { Icon, type IconName } from './Icon';
import { Text, useColor, type ColorName } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'white' },
  secondary: { fill: 'neutralTint', content: 'text' },
  tinted: { fill: 'accentTint', content: 'accent' },
  danger: { fill: 'doNotFly', content: 'white' },
  onTint: { fill: 'card', content: 'text' },
  onDangerPrimary: { fill: 'white', content: 'doNotFly' },
  onDarkSecondary: { fill: 'onHeroTint', content: 'white' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** 44 dp high, for a button inside a card or a banner. */
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  isSmall,
  style,
}: ButtonProps) => {
  const { fill, content } = VARIANTS[variant];
  const contentColor = useColor(content);
  const { isCompact, isShort } = useLayoutClass();
  // In a compact layout, the label needs the icon's width.
  const hasIcon = icon && !isLoading && !isCompact;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: useColor(fill) },
        (isSmall || isShort) && styles.small,
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={contentColor} aria-hidden />}
      {hasIcon && <Icon name={icon} color={content} size={20} />}
      <Text
        variant={isSmall ? 'rowTitle' : 'subheading'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
