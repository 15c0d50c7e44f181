import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Badge } from '../../../components/Badge';
import { describeStep } from '../../../components/firmware/updateDescriptions';
import { HeroCard } from '../../../components/HeroCard';
import { Text, type ColorName } from '../../../components/Text';
import { fixedColors, spacing, typography } from '../../../constants/theme';
import { useLayoutClass } from '../../../hooks/useLayout';
import type { UpdatePlan } from '../../../redux/firmwareSelectors';
import type { Device } from '../../../types/devices';

const Version = ({
  label,
  version,
  color,
}: {
  label: string;
  version: string;
  color: ColorName;
}) => (
  <View accessible style={styles.version}>
    <Text variant="caption" color="onHeroMuted">
      {label}
    </Text>
    <Text variant={useLayoutClass().isCompact ? 'heading' : 'title'} color={color}>
      {version}
    </Text>
  </View>
);

const Connector = ({ isDashed }: { isDashed?: boolean }) => (
  <View aria-hidden style={styles.connector}>
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Line
        x1="0"
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={fixedColors.onHeroMuted}
        strokeOpacity={0.5}
        strokeWidth={2}
        strokeDasharray={isDashed ? '5 5' : undefined}
      />
    </Svg>
  </View>
);

export const PathHero = ({ device, plan }: { device: Device; plan: UpdatePlan }) => {
  const { t } = useTranslation();
  const { latestVersion, nextPackage, packages, stepCount, stepNumber } = plan;
  const isLastStep = packages.length === 1;
  return (
    <HeroCard gradient={device.family}>
      <View style={styles.badge}>
        <Badge tone="onHero" label={describeStep(stepNumber, stepCount, nextPackage.version)} />
      </View>
      <View style={styles.path}>
        <Version label={t('firmware.current')} version={device.firmwareVersion} color="white" />
        <Connector />
        <Version
          label={t(isLastStep ? 'firmware.latest' : 'firmware.next')}
          version={nextPackage.version}
          color="onHeroAccent"
        />
        {!isLastStep && (
          <>
            <Connector isDashed />
            <Version
              label={t(packages.length === 2 ? 'firmware.then' : 'firmware.latest')}
              version={latestVersion}
              color="onHeroMuted"
            />
          </>
        )}
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
  path: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  version: { maxWidth: '100%' },
  connector: { flex: 1, height: typography.title.lineHeight, minWidth: spacing.md },
});
