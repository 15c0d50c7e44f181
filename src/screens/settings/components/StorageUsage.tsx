import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { fixedColors, radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAppSelector } from '../../../hooks/useRedux';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';
import { selectStoredPackages } from '../../../redux/firmwareSelectors';
import { selectLogFiles } from '../../../redux/logSelectors';

/** The total, and the shares of logs and packages as a bar with its legend. */
export const StorageUsage = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const logFiles = useAppSelector(selectLogFiles);
  const packages = useAppSelector(selectStoredPackages);
  const shares = [
    {
      label: t('common.logCount', { count: logFiles.length }),
      sizeBytes: sumSizeBytes(logFiles),
      fill: { backgroundColor: fixedColors.progress },
    },
    {
      label: t('settings.packageCount', { count: packages.length }),
      sizeBytes: sumSizeBytes(packages),
      fill: { backgroundColor: fixedColors.onHeroAccent },
    },
  ];
  const totalBytes = sumSizeBytes(shares);

  return (
    <View style={styles.usage}>
      <Text color="textMuted">
        <Text variant="heading">{formatSize(totalBytes)}</Text> {t('settings.storageUsed')}
      </Text>
      <View
        aria-hidden
        style={[styles.bar, totalBytes === 0 && { backgroundColor: colors.border }]}
      >
        {shares
          .filter(share => share.sizeBytes > 0)
          .map(({ label, sizeBytes, fill }) => (
            <View
              key={label}
              style={[styles.segment, fill, { flexGrow: sizeBytes / totalBytes }]}
            />
          ))}
      </View>
      {shares.map(({ label, sizeBytes, fill }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.swatch, fill]} />
          <Text variant="caption" color="textMuted" style={styles.legendLabel}>
            {label}
          </Text>
          <Text variant="captionStrong" isTabular>
            {formatSize(sizeBytes)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  usage: { gap: 6, paddingVertical: spacing.lg },
  bar: {
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: 2,
    height: 10,
    marginVertical: spacing.xs,
    overflow: 'hidden',
  },
  segment: { minWidth: 6 },
  legendRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  swatch: { borderRadius: radii.round, height: 10, width: 10 },
  legendLabel: { flex: 1 },
});
