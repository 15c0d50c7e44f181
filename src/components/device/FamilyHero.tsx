import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeviceFamily } from '../../constants/deviceFamilies';
import { HeroArtworkRow, HeroCard } from '../HeroCard';
import { Text } from '../Text';

export const FamilyHero = ({ family }: { family: DeviceFamily }) => {
  const { t } = useTranslation();
  return (
    <HeroCard gradient={family}>
      <HeroArtworkRow family={family}>
        <View>
          <Text variant="caption" color="onHeroMuted">
            {t(`families.${family}.kind`)}
          </Text>
          <Text variant="heading" color="white">
            {t(`families.${family}.name`)}
          </Text>
        </View>
        <Text variant="caption" color="onHeroMuted">
          {t(`families.${family}.keyFact`)}
        </Text>
      </HeroArtworkRow>
    </HeroCard>
  );
};
