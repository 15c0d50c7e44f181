import { Circle, G, Path, Rect } from 'react-native-svg';
import { artworkColors, fixedColors } from '../../constants/theme';

/** A high-wing single in side view, 120 by 50 units. */
export const Aircraft = ({ hasFloats }: { hasFloats: boolean }) => (
  <G>
    <G fill={fixedColors.white}>
      <Path d="M3 3.5c0-1 .8-1.5 1.8-1.5h4c1 0 1.8.5 2.4 1.3L22 17.5l30 .2 9-6.7h19.5c1.5 0 2.8.5 3.9 1.5l6.6 6 17 1.5c2.6.3 4 1.8 4 4.3v2.2c0 2.4-1.3 4-3.7 4.7-5.5 1.7-12 2.8-20.3 2.8H64c-3 0-5.7-.3-8.6-.9L10 24.8c-1.7-.3-2.7-1.3-2.9-3z" />
      <Path d="M55 10.2c7-2.6 19-3.9 26-3.3 2.6.2 4 1.2 4 2.4 0 .9-.8 1.4-2 1.4H55.2z" />
      <Path d="M112 21.5c3 .4 5.5 1.7 7 3.3-1.5 1.6-4 2.9-7 3.3z" />
      <Rect x={113.5} y={10} width={1.6} height={29.5} rx={0.8} opacity={0.55} />
      {hasFloats ? (
        <>
          <Path d="M50 42.5h62c2 0 3 .6 1.5 2.2-2.5 2.6-7 4.3-13 4.3H80l-.5-1.2L50 44.5z" />
          <Path d="M70 33h2l-3 10h-2zM95 33h2l3 10h-2z" />
        </>
      ) : (
        <>
          <Path d="M72 33h3l-2.5 8h-2.2zM100 32h2.2l1.5 9h-2.2z" />
          <Circle cx={71} cy={42.5} r={3.8} />
          <Circle cx={103} cy={42.8} r={3.4} />
        </>
      )}
    </G>
    <Path
      d="M72.5 13.5H81c.8 0 1.5.3 2.1.8l4.9 5.2H72.5zM63 13.5h7.5v6H55.5z"
      fill={artworkColors.window}
    />
    <Path
      d="M16 22.6l48 2.6h44"
      fill="none"
      stroke={artworkColors.stripe}
      strokeWidth={1.5}
      strokeLinecap="round"
    />
  </G>
);
