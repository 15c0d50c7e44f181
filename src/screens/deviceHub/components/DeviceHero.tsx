import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { HeroArtworkRow, HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';
import { fixedColors, spacing } from '../../../constants/theme';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useAppSelector } from '../../../hooks/useRedux';
import { describeModel } from '../../../i18n/descriptions';
import { selectLastCheckedAt } from '../../../redux/connectionSlice';
import type { DeviceConnectionStatus } from '../../../redux/deviceSelectors';
import type { Device } from '../../../types/devices';

/** A tail number fits on one line in the largest type. */
const MAX_TITLE_LENGTH = 10;

const Field = ({ label, value }: { label: string; value: string }) => (
  <View accessible style={styles.field}>
    <Text variant="caption" color="onHeroMuted">
      {label}
    </Text>
    <Text variant="rowTitle" color="white" isTabular>
      {value}
    </Text>
  </View>
);

const LastCheckedField = () => {
  const { t } = useTranslation();
  const { formatTimeWithSeconds } = useDateFormatter();
  const lastCheckedAt = useAppSelector(selectLastCheckedAt);
  const value = lastCheckedAt ? formatTimeWithSeconds(lastCheckedAt) : t('deviceHub.notChecked');
  return <Field label={t('deviceHub.lastChecked')} value={value} />;
};

interface DeviceHeroProps {
  device: Device;
  status: DeviceConnectionStatus;
}

export const DeviceHero = ({ device, status }: DeviceHeroProps) => {
  const { t } = useTranslation();
  const isConnected = status === 'connected';
  const model = describeModel(device.family);
  const name = device.nickname ?? model;

  return (
    <HeroCard gradient={isConnected ? device.family : 'disconnected'}>
      <HeroArtworkRow family={device.family}>
        <View style={styles.status}>
          <Badge
            tone="onHero"
            icon="ellipse"
            iconColor={isConnected ? 'onHeroSuccess' : 'onHeroMuted'}
            label={t(`deviceHub.status.${status}`)}
          />
        </View>
        <View>
          <Text variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} color="white">
            {name}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {device.nickname ? model : t(`families.${device.family}.kind`)}
          </Text>
        </View>
      </HeroArtworkRow>
      <View style={styles.fields}>
        <Field label={t('deviceHub.serial')} value={device.serial} />
        <Field label={t('deviceHub.firmware')} value={device.firmwareVersion} />
        <LastCheckedField />
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start' },
  fields: {
    borderTopColor: fixedColors.onHeroTint,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
  },
  field: { flexGrow: 1, maxWidth: '100%' },
});
