import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { ToastContext, type ToastTone } from '../context/ToastContext';
import { announceMessage } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATIONS_MS: Record<ToastTone, number> = { success: 2_500, danger: 6_000 };
const ENTERING_ANIMATION = FadeInUp.duration(MOTION_DURATION_MS);

export const ToastProvider = ({ children }: PropsWithChildren) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

  const showToast = useCallback((message: string, tone: ToastTone = 'success') => {
    announceMessage(message);
    setToast({ message, tone });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: top + spacing.xs }]}>
          <Animated.View
            entering={ENTERING_ANIMATION}
            style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.border }]}
          >
            <Icon
              name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
              color={toast.tone}
            />
            <Text variant="rowTitle" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    left: spacing.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.lg,
  },
  toast: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(2, 6, 23, 0.24)',
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { flexShrink: 1 },
});
