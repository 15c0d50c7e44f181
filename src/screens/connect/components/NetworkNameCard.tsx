import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { WIFI_NAME_PATTERNS, type DeviceFamily } from '../../../constants/deviceFamilies';
import { spacing } from '../../../constants/theme';
import { useLayoutClass } from '../../../hooks/useLayout';

export const NetworkNameCard = ({ family }: { family: DeviceFamily }) => {
  const { t } = useTranslation();
  const { isCompact } = useLayoutClass();
  return (
    <Card style={styles.card}>
      <IconTile icon="wifi" />
      <View style={styles.text}>
        <Text variant="captionStrong" color="textMuted">
          {t('connect.networkLabel')}
        </Text>
        <Text variant={isCompact ? 'subheading' : 'heading'}>{WIFI_NAME_PATTERNS[family]}</Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1 },
});
