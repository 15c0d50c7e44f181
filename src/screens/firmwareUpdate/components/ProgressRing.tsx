import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { fixedColors } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLayoutClass } from '../../../hooks/useLayout';

const VIEW_BOX_SIZE = 100;
const CENTER = VIEW_BOX_SIZE / 2;
const STROKE_WIDTH = 6;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** The text has to fit inside the ring. */
const MAX_FONT_SCALE = 1.3;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
  /** Without a value, the ring shows a spinner. */
  value?: string;
  caption?: string;
}

export const ProgressRing = ({ fraction, label, value, caption }: ProgressRingProps) => {
  const { colors } = useTheme();
  const { hasLargeText, isCompact, isShort } = useLayoutClass();
  const sizeStyle = (isCompact || isShort) && !hasLargeText ? styles.compactSize : styles.size;
  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, sizeStyle]}>
      <Svg viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE}
            stroke={fixedColors.progress}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {value ? (
        <>
          <Text
            variant="title"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.value}
          >
            {value}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Text>
        </>
      ) : (
        <ActivityIndicator size="large" color={fixedColors.progress} aria-hidden />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  size: { height: 208, width: 208 },
  compactSize: { height: 160, width: 160 },
  // A circle's stroke starts at three o'clock.
  drawing: {
    height: '100%',
    position: 'absolute',
    transform: [{ rotate: '-90deg' }],
    width: '100%',
  },
  value: { fontSize: 44, lineHeight: 52 },
});
