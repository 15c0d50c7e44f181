import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import type { FirmwarePackage } from '../../../types/firmware';

export const ReleaseNotes = ({ firmwarePackage }: { firmwarePackage: FirmwarePackage }) => {
  const { t } = useTranslation();
  const notes = firmwarePackage.releaseNotes.trim() || t('firmware.noNotes');
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="rowTitle">
        {t('firmware.notesTitle', { version: firmwarePackage.version })}
      </Text>
      <View style={styles.paragraphs}>
        {notes.split(/[\r\n]+/).map((paragraph, index) => (
          <Text key={index} color="textMuted" selectable>
            {paragraph}
          </Text>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  paragraphs: { gap: 6 },
});
