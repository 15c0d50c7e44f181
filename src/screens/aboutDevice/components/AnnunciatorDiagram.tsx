import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { Aircraft } from '../../../components/artwork/Aircraft';
import { fixedColors } from '../../../constants/theme';
import { HEIGHTS_FT } from '../deviceFacts';
import {
  AXIS_X,
  CAPTION_Y,
  DiagramLabel,
  getHeightY,
  GROUND_Y,
  HeightDiagram,
} from './HeightDiagram';

const { onHeroAccent, white } = fixedColors;

/** The radar points at the shoreline. */
const RADAR = { x: 156, y: getHeightY(HEIGHTS_FT.radarRange, HEIGHTS_FT.radarRange) };
const DIMENSION_X = 276;
const ARC_COUNT = 8;

const RadarArcs = () => (
  <G stroke={onHeroAccent} strokeWidth={2.5}>
    {Array.from({ length: ARC_COUNT }, (_value, index) => {
      const radius = 18 + index * 22;
      const halfWidth = radius * 0.44;
      const endY = RADAR.y + Math.sqrt(radius ** 2 - halfWidth ** 2);
      return (
        <Path
          key={index}
          d={`M${RADAR.x - halfWidth} ${endY}a${radius} ${radius} 0 0 0 ${2 * halfWidth} 0`}
          opacity={1 - index * 0.1}
        />
      );
    })}
  </G>
);

const LandAndWater = () => (
  <G stroke={white} strokeWidth={2}>
    <Path d={`M${AXIS_X} ${GROUND_Y}H${RADAR.x}q8-6 16 0${'t16 0'.repeat(9)}`} opacity={0.7} />
    <Path d={`M${AXIS_X + 14} ${GROUND_Y + 8}${'h16m12 0'.repeat(4)}`} opacity={0.25} />
    <Path d={`M${RADAR.x + 16} ${GROUND_Y + 8}q8-6 16 0${'t16 0'.repeat(7)}`} opacity={0.25} />
  </G>
);

const DimensionLine = () => (
  <G stroke={white} strokeWidth={2}>
    <Path d={`M${DIMENSION_X - 24} ${RADAR.y}h48`} />
    <Path
      d={`M${DIMENSION_X - 6} ${RADAR.y + 13}l6-6 6 6m-6-6V${GROUND_Y - 9}m-6-6 6 6 6-6`}
      opacity={0.7}
    />
  </G>
);

export const AnnunciatorDiagram = () => {
  const { t } = useTranslation();
  const range = t('aboutDevice.feet', { count: HEIGHTS_FT.radarRange });
  return (
    <HeightDiagram
      label={t('aboutDevice.diagram.annunciatorLabel', HEIGHTS_FT)}
      maxHeightFt={HEIGHTS_FT.radarRange}
    >
      <LandAndWater />
      <RadarArcs />
      <DimensionLine />
      <G transform={`translate(${RADAR.x - 82} ${RADAR.y - 49})`}>
        <Aircraft hasFloats />
      </G>
      <DiagramLabel
        variant="caption"
        text={t('aboutDevice.diagram.radar')}
        x={DIMENSION_X}
        y={RADAR.y - 28}
      />
      <DiagramLabel variant="value" text={range} x={DIMENSION_X} y={RADAR.y - 8} />
      <DiagramLabel variant="caption" text={t('aboutDevice.diagram.land')} x={92} y={CAPTION_Y} />
      <DiagramLabel variant="caption" text={t('aboutDevice.diagram.water')} x={236} y={CAPTION_Y} />
    </HeightDiagram>
  );
};
