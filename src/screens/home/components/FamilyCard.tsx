import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FamilyArtwork } from '../../../components/artwork/FamilyArtwork';
import { HeroArtworkRow, HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { DeviceFamily } from '../../../constants/deviceFamilies';
import { spacing } from '../../../constants/theme';
import { useLayoutClass } from '../../../hooks/useLayout';

interface FamilyCardProps {
  family: DeviceFamily;
  /** One of three side by side, with the illustration on top. */
  isInGrid: boolean;
}

/** The large entry point of a family, for a user with no saved device. */
export const FamilyCard = ({ family, isInGrid }: FamilyCardProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useLayoutClass();
  const model = t(`families.${family}.name`);
  const text = (
    <>
      <View style={styles.heading}>
        <Text variant="heading" color="white">
          {model}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t(`families.${family}.tagline`)}
        </Text>
      </View>
      <View style={styles.link}>
        <Text variant="rowTitle" color="white">
          {t('home.connect')}
        </Text>
        <Icon name="arrow-forward" color="white" size={16} />
      </View>
    </>
  );

  return (
    <Touchable
      aria-label={t('home.connectFamily', { model })}
      onPress={() => navigation.navigate('Connect', { family })}
      style={isInGrid && styles.gridCell}
    >
      <HeroCard gradient={family} style={styles.card}>
        {isInGrid ? (
          <>
            <FamilyArtwork
              family={family}
              style={isShort ? styles.shortArtwork : styles.gridArtwork}
            />
            {text}
          </>
        ) : (
          <HeroArtworkRow family={family}>{text}</HeroArtworkRow>
        )}
      </HeroCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  gridCell: { flex: 1 },
  gridArtwork: { height: 140 },
  shortArtwork: { height: 64 },
  card: { flexGrow: 1 },
  heading: { flexGrow: 1, gap: 2 },
  link: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
