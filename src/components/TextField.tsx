import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

interface TextFieldProps extends TextInputProps {
  /** For screen readers. Show the same words in a SectionLabel above the field. */
  label: string;
}

export const TextField = ({ label, style, onFocus, onBlur, ...props }: TextFieldProps) => {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const themedStyle = {
    backgroundColor: colors.card,
    borderColor: isFocused ? colors.accent : colors.fieldBorder,
    color: colors.text,
  };
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      {...props}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, props.multiline && styles.multiline, themedStyle, style]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    borderRadius: radii.control,
    borderWidth: 1.5,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    minHeight: sizes.button,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 116, textAlignVertical: 'top' },
});
