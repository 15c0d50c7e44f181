import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { ActionBar, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useLayoutClass } from '../../hooks/useLayout';
import type { RootScreenProps } from '../../types/navigation';
import { AnnouncerDiagram } from './components/AnnouncerDiagram';
import { AnnunciatorDiagram } from './components/AnnunciatorDiagram';
import { FactSection } from './components/FactSection';
import { ReminderSection } from './components/ReminderSection';
import { ANNOUNCER_FACTS, ANNUNCIATOR_FACTS } from './deviceFacts';

export const AboutDeviceScreen = ({ navigation, route }: RootScreenProps<'AboutDevice'>) => {
  const { family } = route.params;
  const { t } = useTranslation();
  const { isWide } = useLayoutClass();
  const isAnnouncer = family !== 'radar400';
  const facts = isAnnouncer ? ANNOUNCER_FACTS : ANNUNCIATOR_FACTS;

  const showVideos = () =>
    navigation.navigate('Tabs', { screen: 'Videos', params: { family } }, { pop: true });

  return (
    <Screen
      header={<ScreenHeader title={t('aboutDevice.title')} />}
      footer={
        <ActionBar>
          <Button
            label={t('aboutDevice.watchVideos')}
            icon="play-circle-outline"
            onPress={showVideos}
          />
        </ActionBar>
      }
    >
      {/* It holds no controls, so a hardware keyboard needs the view itself to take focus. */}
      <ScrollContent tabIndex={0}>
        <HeroCard gradient={family} style={isWide && styles.wideHero}>
          <View style={isWide && styles.widePart}>
            <Text variant="caption" color="onHeroMuted">
              {t(`families.${family}.kind`)}
            </Text>
            <Text role="heading" variant={isWide ? 'title' : 'heading'} color="white">
              {t(`families.${family}.name`)}
            </Text>
          </View>
          <View style={isWide && styles.widePart}>
            {isAnnouncer ? <AnnouncerDiagram /> : <AnnunciatorDiagram />}
          </View>
        </HeroCard>
        <FactSection title={t('aboutDevice.sections.heights')} factNames={facts.heights} />
        {isAnnouncer && <ReminderSection />}
        <FactSection title={t('aboutDevice.sections.equipment')} factNames={facts.equipment} />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  wideHero: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.xl },
  widePart: { flex: 1 },
});
