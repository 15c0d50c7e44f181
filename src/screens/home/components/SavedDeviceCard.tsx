import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FamilyThumbnail } from '../../../components/artwork/FamilyThumbnail';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { UpdateBadge } from '../../../components/firmware/UpdateBadge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../hooks/useRedux';
import { describeModel, getDeviceName } from '../../../i18n/descriptions';
import { joinDetails } from '../../../lib/formatting';
import { selectDeviceConnectionStatus } from '../../../redux/deviceSelectors';
import { selectHasUpdateBadge } from '../../../redux/firmwareSelectors';
import { selectUploadCounts } from '../../../redux/logSelectors';
import type { Device } from '../../../types/devices';

const ConnectionLine = ({ device }: { device: Device }) => {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useDateFormatter();
  const isConnected = useAppSelector(
    state => selectDeviceConnectionStatus(state, device.id) === 'connected',
  );
  if (isConnected) {
    return (
      <View style={styles.connected}>
        <Icon name="ellipse" color="success" size={9} />
        <Text variant="captionStrong" color="success">
          {t('home.connectedNow')}
        </Text>
      </View>
    );
  }
  return (
    device.lastConnectedAt && (
      <Text variant="caption" color="textMuted">
        {t('home.lastConnected', { time: formatInlineDateTime(device.lastConnectedAt) })}
      </Text>
    )
  );
};

const DeviceBadges = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const hasUpdateBadge = useAppSelector(state => selectHasUpdateBadge(state, deviceId));
  const queuedCount = useAppSelector(state => selectUploadCounts(state, deviceId).queuedCount);
  const failedCount = useAppSelector(state => selectUploadCounts(state, deviceId).failedCount);
  if (!hasUpdateBadge && queuedCount + failedCount === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      <UpdateBadge deviceId={deviceId} />
      {queuedCount > 0 && (
        <Badge tone="warning" icon="time" label={t('home.queuedLogs', { count: queuedCount })} />
      )}
      {failedCount > 0 && (
        <Badge
          tone="danger"
          icon="alert-circle"
          label={t('home.failedLogs', { count: failedCount })}
        />
      )}
    </View>
  );
};

export const SavedDeviceCard = ({ device }: { device: Device }) => {
  const navigation = useNavigation();
  const { isCompact } = useLayoutClass();
  return (
    <Touchable onPress={() => navigation.navigate('DeviceHub', { deviceId: device.id })}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <FamilyThumbnail
            family={device.family}
            style={isCompact ? styles.compactThumbnail : styles.thumbnail}
          />
          <View style={styles.text}>
            <Text variant="subheading">{getDeviceName(device)}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(describeModel(device.family), device.firmwareVersion)}
            </Text>
            <ConnectionLine device={device} />
          </View>
          <Icon name="chevron-forward" color="textMuted" size={20} />
        </View>
        <DeviceBadges deviceId={device.id} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  thumbnail: { height: 68, width: 84 },
  compactThumbnail: { height: 48, width: 58 },
  text: { flex: 1, gap: 1 },
  connected: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
