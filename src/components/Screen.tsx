import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type RefAttributes,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset, useColumnPadding, useLayoutClass } from '../hooks/useLayout';

const HasFooterContext = createContext(false);

interface ScreenProps {
  header?: ReactNode;
  /** An ActionBar. It stays above the keyboard. */
  footer?: ReactNode;
}

export const Screen = ({ header, footer, children }: PropsWithChildren<ScreenProps>) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    // With edge-to-edge, Android no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: top }]}
    >
      {header}
      <HasFooterContext value={Boolean(footer)}>
        <View style={styles.fill}>{children}</View>
      </HasFooterContext>
      {footer}
    </KeyboardAvoidingView>
  );
};

/** Content in the centred column, for the parts of a screen that do not scroll. */
export const Column = ({ style, ...props }: ViewProps) => (
  <View {...props} style={[styles.column, useColumnPadding(), style]} />
);

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useScrollPadding() {
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.lg + (useContext(HasFooterContext) ? 0 : bottomInset);
  return { ...useColumnPadding(), paddingBottom };
}

export const ScrollContent = ({
  contentContainerStyle,
  ...props
}: ScrollViewProps & RefAttributes<ScrollView>) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...props}
    contentContainerStyle={[styles.scrollContent, useScrollPadding(), contentContainerStyle]}
  />
);

/** Holds a screen's primary action at the bottom edge. */
export const ActionBar = ({ children }: PropsWithChildren) => {
  const { colors } = useTheme();
  const padding = useLayoutClass().isShort ? spacing.sm : spacing.md;
  const themedStyle = {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    paddingBottom: Math.max(useBottomInset(), padding),
    paddingTop: padding,
  };
  return <Column style={[styles.actionBar, themedStyle]}>{children}</Column>;
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { gap: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  actionBar: { borderTopWidth: 1 },
});
