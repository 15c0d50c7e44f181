import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '../../constants/theme';

export type GradientName = keyof typeof gradients;

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export const GradientFill = ({ gradient }: { gradient: GradientName }) => {
  const gradientId = useId();
  const [startColor, endColor] = gradients[gradient];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: endColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.2" x2="1" y2="0.8">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
