import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme';

export const ReminderSection = () => {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('aboutDevice.sections.reminders')} />
      <Card style={styles.reminders}>
        {t('aboutDevice.reminders', { returnObjects: true }).map(reminder => (
          <Badge key={reminder} tone="accent" label={reminder} />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  reminders: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
