import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { RowCard } from './Card';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonListProps {
  rowCount?: number;
  /** The shape at the start of each row. The default is a selection mark. */
  leadingStyle?: StyleProp<ViewStyle>;
}

/** The loading state of a list, in the shape of its rows. */
export const SkeletonList = ({ rowCount = 6, leadingStyle }: SkeletonListProps) => {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.border };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={!useReducedMotion() && PULSE_ANIMATION}
    >
      <RowCard>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.leading, fill, leadingStyle]} />
            <View style={styles.lines}>
              <View style={[styles.titleLine, fill]} />
              <View style={[styles.subtitleLine, fill]} />
            </View>
          </View>
        ))}
      </RowCard>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  leading: { borderRadius: radii.round, height: 26, width: 26 },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  titleLine: { borderRadius: radii.round, height: 14, width: '55%' },
  subtitleLine: { borderRadius: radii.round, height: 10, width: '80%' },
});
