import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';

const RequestSection = ({ destination }: { destination: 'device' | 'internet' }) => {
  const { t } = useTranslation();
  const requests = t(`privacy.${destination}Requests`, { returnObjects: true });
  return (
    <>
      <SectionLabel title={t(`privacy.${destination}Section`)} />
      <RowCard>
        {Object.values(requests).map(({ title, detail }) => (
          <ListRow key={title} title={title} subtitle={detail} />
        ))}
      </RowCard>
      <Text variant="caption" color="textMuted" style={styles.note}>
        {t(`privacy.${destination}Note`)}
      </Text>
    </>
  );
};

export const PrivacyScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      {/* It holds no controls, so a hardware keyboard needs the view itself to take focus. */}
      <ScrollContent tabIndex={0}>
        <Card style={styles.summary}>
          <IconTile icon="shield-checkmark-outline" />
          <Text role="heading" variant="heading">
            {t('privacy.summaryTitle')}
          </Text>
          <Text color="textMuted">{t('privacy.summary')}</Text>
        </Card>
        <RequestSection destination="internet" />
        <RequestSection destination="device" />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
