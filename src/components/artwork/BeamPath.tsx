import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { fixedColors } from '../../constants/theme';

/** A LiDAR beam with the SVG path `outline`, which fades towards the ground. */
export const BeamPath = ({ outline }: { outline: string }) => {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={fixedColors.onHeroAccent} stopOpacity={0.95} />
          <Stop offset="1" stopColor={fixedColors.onHeroAccent} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={`url(#${gradientId})`} />
    </>
  );
};
