import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { fixedColors } from '../../constants/theme';
import { GradientFill } from './GradientFill';

const CORNER_RATIO = 22 / 96;

export const AppLogo = ({ size = 40 }: { size?: number }) => (
  <View aria-hidden style={[styles.logo, { borderRadius: size * CORNER_RATIO }]}>
    <GradientFill gradient="announcer500" />
    <View>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" strokeLinecap="round">
        <Path d="M20 26c12 20 22 34 50 34" stroke={fixedColors.white} strokeWidth={8} />
        <Circle cx={72} cy={60} r={7} fill={fixedColors.onHeroAccent} />
        <Path
          d="M20 75h10M42 75h12M66 75h10"
          stroke={fixedColors.white}
          strokeOpacity={0.55}
          strokeWidth={4}
        />
      </Svg>
    </View>
  </View>
);

const styles = StyleSheet.create({
  logo: { overflow: 'hidden' },
});
