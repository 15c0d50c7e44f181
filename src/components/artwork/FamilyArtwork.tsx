import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import type { DeviceFamily } from '../../constants/deviceFamilies';
import { fixedColors } from '../../constants/theme';
import { Aircraft } from './Aircraft';
import { BeamPath } from './BeamPath';

const { onHeroAccent, white } = fixedColors;

const LidarBeam = () => (
  <>
    <BeamPath outline="M100.5 44h3L109 112H95z" />
    <Ellipse cx={102} cy={112} rx={11} ry={2.5} fill={onHeroAccent} />
    <G stroke={white} strokeWidth={2}>
      <Path d="M10 112h76M118 112h32" opacity={0.6} />
      <Path d="M24 121h16M54 121h16M84 121h16M114 121h16" opacity={0.25} />
      <Path d="M122 66h12M122 76h6M122 86h12M122 96h6" strokeWidth={1.5} opacity={0.5} />
    </G>
  </>
);

const HeadUpDisplay = () => (
  <Path
    d="M30 74v-6h6M62 68h6v6M68 92v6h-6M36 98h-6v-6M37 83h7l5 5 5-5h7"
    stroke={onHeroAccent}
    strokeWidth={2}
    strokeLinejoin="round"
  />
);

const RadarOverWater = () => (
  <>
    <G stroke={onHeroAccent} strokeWidth={2.5}>
      <Path d="M88 69q9 5 18 0" />
      <Path d="M80 80q17 9 34 0" opacity={0.7} />
      <Path d="M72 91q25 13 50 0" opacity={0.45} />
    </G>
    <G stroke={white} strokeWidth={2}>
      <Path d="M14 113q8-6 16 0t16 0 16 0 16 0 16 0 16 0 16 0 16 0" opacity={0.6} />
      <Path d="M30 122q8-6 16 0t16 0 16 0 16 0 16 0 16 0" opacity={0.25} />
    </G>
  </>
);

interface FamilyArtworkProps {
  family: DeviceFamily;
  /** Gives the size. The drawing keeps its 5:4 shape inside it. */
  style: StyleProp<ViewStyle>;
}

/** A family's illustration, for a dark gradient. */
export const FamilyArtwork = memo(({ family, style }: FamilyArtworkProps) => (
  <View aria-hidden style={style}>
    <Svg width="100%" height="100%" viewBox="0 0 160 128">
      <G fill="none" strokeLinecap="round">
        {family === 'radar400' ? <RadarOverWater /> : <LidarBeam />}
        {family === 'announcer1000' && <HeadUpDisplay />}
      </G>
      <G transform="translate(18 12) rotate(-5 70 30)">
        <Aircraft hasFloats={family === 'radar400'} />
      </G>
    </Svg>
  </View>
));
