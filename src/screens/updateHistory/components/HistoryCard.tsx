import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useCopyText } from '../../../hooks/useCopyText';
import { describeModel } from '../../../i18n/descriptions';
import type { Device } from '../../../types/devices';
import type { InstallHistoryEntry } from '../../../types/firmware';

const RESULT_STYLES: Record<InstallHistoryEntry['result'], Omit<BadgeProps, 'label'>> = {
  unverified: { tone: 'warning', icon: 'help-circle' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  laterVersion: { tone: 'neutral', icon: 'arrow-up-circle' },
  clearedBySupport: { tone: 'neutral', icon: 'help-buoy' },
};

function describeOutcome({ reportedVersion, result }: InstallHistoryEntry, t: TFunction) {
  if (result === 'clearedBySupport') {
    return t('updateHistory.clearanceNote');
  }
  if (reportedVersion) {
    return t('updateHistory.reported', { version: reportedVersion });
  }
  return result === 'failed' ? t('updateHistory.noAnswer') : null;
}

/** The entry as text for the aircraft's maintenance record. */
function formatRecordText(device: Device, entry: InstallHistoryEntry, date: string, t: TFunction) {
  const { fromVersion, result, sha256, toVersion } = entry;
  return [
    t('updateHistory.record.heading'),
    t('updateHistory.record.date', { value: date }),
    device.nickname && t('updateHistory.record.name', { value: device.nickname }),
    t('updateHistory.record.model', { value: describeModel(device.family) }),
    t('updateHistory.record.serial', { value: device.serial }),
    fromVersion && t('updateHistory.record.fromVersion', { value: fromVersion }),
    toVersion && t('updateHistory.record.toVersion', { value: toVersion }),
    t('updateHistory.record.result', { value: t(`updateHistory.results.${result}`) }),
    describeOutcome(entry, t),
    sha256 && t('updateHistory.record.checksum', { value: sha256 }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Groups of eight digits can wrap, and are easier to compare. */
const groupDigits = (sha256: string) => sha256.replace(/(.{8})(?!$)/g, '$1 ');

export const HistoryCard = ({ device, entry }: { device: Device; entry: InstallHistoryEntry }) => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const date = useDateFormatter().formatFullDateTime(entry.createdAt);
  const { fromVersion: from, result, sha256, toVersion: to } = entry;
  const outcome = describeOutcome(entry, t);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text role="heading" variant="subheading">
            {from && to
              ? t('updateHistory.versions', { from, to })
              : t('updateHistory.unknownVersions')}
          </Text>
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          color="accent"
          label={t('updateHistory.copy')}
          onPress={() => copyText(formatRecordText(device, entry, date, t))}
        />
      </View>
      <View style={styles.result}>
        <Badge {...RESULT_STYLES[result]} label={t(`updateHistory.results.${result}`)} />
        {outcome && (
          <Text variant="caption" color="textMuted" style={styles.outcome}>
            {outcome}
          </Text>
        )}
      </View>
      {sha256 && (
        <>
          <Divider />
          <View>
            <Text variant="label" color="textMuted">
              {t('updateHistory.checksum')}
            </Text>
            <Text variant="caption" color="textMuted" isTabular>
              {groupDigits(sha256)}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  header: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.sm },
  text: { flex: 1 },
  result: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  outcome: { flexShrink: 1 },
});
