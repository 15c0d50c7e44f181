import { useTranslation } from 'react-i18next';
import { Ellipse, G, Path } from 'react-native-svg';
import { Aircraft } from '../../../components/artwork/Aircraft';
import { BeamPath } from '../../../components/artwork/BeamPath';
import { fixedColors } from '../../../constants/theme';
import { HEIGHTS_FT } from '../deviceFacts';
import {
  AXIS_X,
  CAPTION_Y,
  DiagramLabel,
  getHeightY,
  GROUND_Y,
  HeightDiagram,
  RIGHT_X,
} from './HeightDiagram';

const { onHeroAccent, white } = fixedColors;

const MAX_HEIGHT_FT = 600;
const LIDAR = { x: 104, y: getHeightY(HEIGHTS_FT.lidarRange, MAX_HEIGHT_FT) };
const GEAR = { x: 196, y: getHeightY(HEIGHTS_FT.gearWarning, MAX_HEIGHT_FT) };
const CALLOUTS = { x: 280, y: getHeightY(HEIGHTS_FT.firstCallout, MAX_HEIGHT_FT) };

const COLUMN_LABELS = [
  { name: 'lidar', heightFt: HEIGHTS_FT.lidarRange, x: LIDAR.x, y: LIDAR.y - 32 },
  { name: 'gear', heightFt: HEIGHTS_FT.gearWarning, x: GEAR.x, y: GEAR.y - 8 },
  { name: 'callouts', heightFt: HEIGHTS_FT.firstCallout, x: CALLOUTS.x, y: CALLOUTS.y - 8 },
] as const;

const CHEVRON_COUNT = 8;
/** Half widths of the bars of a speech waveform, from top to bottom. */
const WAVEFORM = [3, 9, 15, 8, 3, 6, 13, 17, 11, 4, 8, 15, 10, 4, 7, 13, 8, 3];

const LidarBeam = () => (
  <>
    <BeamPath outline={`M${LIDAR.x - 1.5} ${LIDAR.y}h3L${LIDAR.x + 15} ${GROUND_Y}h-30z`} />
    <Ellipse cx={LIDAR.x} cy={GROUND_Y} rx={18} ry={3} fill={onHeroAccent} />
    <G transform={`translate(${LIDAR.x - 73} ${LIDAR.y - 29}) scale(0.86)`}>
      <Aircraft hasFloats={false} />
    </G>
  </>
);

/** The warnings have no lower limit in feet, so they fade out. */
const GearWarnings = () => (
  <G stroke={white} strokeWidth={3}>
    <Path d={`M${GEAR.x - 24} ${GEAR.y}h48`} strokeWidth={2} />
    {Array.from({ length: CHEVRON_COUNT }, (_value, index) => (
      <Path
        key={index}
        d={`M${GEAR.x - 11} ${GEAR.y + 14 + index * 20}l11 8 11-8`}
        opacity={1 - index / CHEVRON_COUNT}
      />
    ))}
  </G>
);

const Callouts = () => {
  const barSpacing = (GROUND_Y - CALLOUTS.y) / (WAVEFORM.length + 1);
  const bars = WAVEFORM.map(
    (halfWidth, index) =>
      `M${CALLOUTS.x - halfWidth} ${CALLOUTS.y + (index + 1) * barSpacing}h${2 * halfWidth}`,
  );
  return (
    <>
      <Path d={`M${CALLOUTS.x - 24} ${CALLOUTS.y}h48`} stroke={white} strokeWidth={2} />
      <Path d={bars.join('')} stroke={onHeroAccent} strokeWidth={3} />
    </>
  );
};

export const AnnouncerDiagram = () => {
  const { t } = useTranslation();
  const formatFeet = (count: number) => t('aboutDevice.feet', { count });
  return (
    <HeightDiagram
      label={t('aboutDevice.diagram.announcerLabel', HEIGHTS_FT)}
      maxHeightFt={MAX_HEIGHT_FT}
    >
      <Path d={`M${AXIS_X} ${GROUND_Y}H${RIGHT_X}`} stroke={white} strokeWidth={2} opacity={0.7} />
      <LidarBeam />
      <GearWarnings />
      <Callouts />
      {COLUMN_LABELS.map(({ name, heightFt, x, y }) => (
        <G key={name}>
          <DiagramLabel variant="value" text={formatFeet(heightFt)} x={x} y={y} />
          <DiagramLabel
            variant="caption"
            text={t(`aboutDevice.diagram.${name}`)}
            x={x}
            y={CAPTION_Y}
          />
        </G>
      ))}
      <DiagramLabel
        variant="caption"
        text={formatFeet(HEIGHTS_FT.lastCallout)}
        x={CALLOUTS.x + 24}
        y={GROUND_Y - 6}
      />
    </HeightDiagram>
  );
};
