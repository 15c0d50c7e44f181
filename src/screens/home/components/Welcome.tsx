import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { DEVICE_FAMILIES } from '../../../constants/deviceFamilies';
import { spacing } from '../../../constants/theme';
import { useLayoutClass } from '../../../hooks/useLayout';
import { FamilyCard } from './FamilyCard';

export const Welcome = () => {
  const { t } = useTranslation();
  const { isWide } = useLayoutClass();
  return (
    <>
      <View style={styles.intro}>
        <Text role="heading" variant="heading">
          {t('home.welcomeTitle')}
        </Text>
        <Text color="textMuted">{t('home.welcomeMessage')}</Text>
      </View>
      <View style={[styles.cards, isWide && styles.grid]}>
        {DEVICE_FAMILIES.map(family => (
          <FamilyCard key={family} family={family} isInGrid={isWide} />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  intro: { gap: 2 },
  cards: { gap: spacing.md },
  grid: { flexDirection: 'row' },
});
