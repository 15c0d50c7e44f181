import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { fixedColors, typography } from '../../../constants/theme';

const WIDTH = 320;
const HEIGHT = 272;
const TOP_Y = 54;
const TICK_INTERVAL_FT = 20;
const LABEL_INTERVAL_FT = 100;

export const AXIS_X = 28;
export const RIGHT_X = WIDTH - 2;
export const GROUND_Y = 244;
/** The baseline of the labels under the ground. */
export const CAPTION_Y = HEIGHT - 4;

/** The scale is linear, from the ground to `maxHeightFt`. */
export const getHeightY = (heightFt: number, maxHeightFt: number) =>
  GROUND_Y - (heightFt / maxHeightFt) * (GROUND_Y - TOP_Y);

const LABEL_STYLES = {
  value: { fontFamily: typography.title.fontFamily, fontSize: 19, fill: fixedColors.white },
  caption: { fontFamily: typography.label.fontFamily, fontSize: 12, fill: fixedColors.onHeroMuted },
  tick: { fontFamily: typography.caption.fontFamily, fontSize: 11, fill: fixedColors.onHeroMuted },
};

interface DiagramLabelProps {
  variant: keyof typeof LABEL_STYLES;
  x: number;
  y: number;
  text: string;
  textAnchor?: 'start' | 'middle' | 'end';
}

export const DiagramLabel = ({ variant, text, ...position }: DiagramLabelProps) => (
  <SvgText textAnchor="middle" {...LABEL_STYLES[variant]} {...position}>
    {text}
  </SvgText>
);

const HeightScale = ({ maxHeightFt }: { maxHeightFt: number }) => {
  const ticks = Array.from({ length: maxHeightFt / TICK_INTERVAL_FT + 1 }, (_value, index) => {
    const heightFt = index * TICK_INTERVAL_FT;
    return { heightFt, y: getHeightY(heightFt, maxHeightFt) };
  });
  const majorTicks = ticks.filter(({ heightFt }) => heightFt % LABEL_INTERVAL_FT === 0);
  const drawLines = (lines: typeof ticks, length: number) =>
    lines.map(({ y }) => `M${AXIS_X} ${y}h${length}`).join('');
  return (
    <>
      <G stroke={fixedColors.white}>
        <Path d={drawLines(majorTicks.slice(1), RIGHT_X - AXIS_X)} opacity={0.1} />
        <Path d={drawLines(ticks, 4)} opacity={0.4} />
        <Path d={drawLines(majorTicks, 9)} strokeWidth={1.5} opacity={0.7} />
      </G>
      {majorTicks.map(({ heightFt, y }) => (
        <DiagramLabel
          key={heightFt}
          variant="tick"
          text={String(heightFt)}
          textAnchor="end"
          x={AXIS_X - 6}
          y={y + 4}
        />
      ))}
    </>
  );
};

interface HeightDiagramProps {
  /** For screen readers. */
  label: string;
  maxHeightFt: number;
}

/** A drawing for a dark gradient, with an altimeter tape at its left edge. */
export const HeightDiagram = ({
  label,
  maxHeightFt,
  children,
}: PropsWithChildren<HeightDiagramProps>) => (
  <View accessible role="img" aria-label={label} style={styles.diagram}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <HeightScale maxHeightFt={maxHeightFt} />
        {children}
      </G>
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  diagram: { alignSelf: 'center', aspectRatio: WIDTH / HEIGHT, maxWidth: 420, width: '100%' },
});
