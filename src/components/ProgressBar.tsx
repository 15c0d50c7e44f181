import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { fixedColors, radii } from '../constants/theme';
import { PROGRESS_INTERVAL_MS } from '../constants/timeouts';
import { useTheme } from '../context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
}

export const ProgressBar = ({ fraction, label }: ProgressBarProps) => {
  const { colors } = useTheme();
  const clampedFraction = Math.min(Math.max(fraction || 0, 0), 1);
  const fillStyle = {
    transform: [{ scaleX: clampedFraction }],
    transitionDuration: useReducedMotion() ? 0 : PROGRESS_INTERVAL_MS,
    transitionProperty: 'transform',
    transitionTimingFunction: 'linear',
  } as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(clampedFraction * 100)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, height: 6, overflow: 'hidden' },
  fill: { backgroundColor: fixedColors.progress, flex: 1, transformOrigin: 'left' },
});
