import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fixedColors, MAX_FONT_SCALE, typography, type ThemeColors } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export type ColorName = keyof ThemeColors | keyof typeof fixedColors;

const isFixedColor = (name: ColorName): name is keyof typeof fixedColors => name in fixedColors;

export function useColor(name: ColorName): string {
  const { colors } = useTheme();
  return isFixedColor(name) ? fixedColors[name] : colors[name];
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Keeps digits the same width, for a number that changes. */
  isTabular?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...props}
    style={[
      variants[variant],
      { color: useColor(color) },
      isCentered && styles.centered,
      isTabular && styles.tabular,
      style,
    ]}
  />
);

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
