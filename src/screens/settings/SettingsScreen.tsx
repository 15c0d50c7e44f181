import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/artwork/AppLogo';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { useSupportEmail } from '../../hooks/useSupportEmail';
import { StorageCard } from './components/StorageCard';
import { ThemeRow } from './components/ThemeRow';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appConfig, platformModules } = useDependencies();
  const openSupportEmail = useSupportEmail();
  const version = platformModules.deviceInfo.getVersion();
  const buildNumber = platformModules.deviceInfo.getBuildNumber();

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <ScrollContent>
        <RowCard>
          <ThemeRow />
        </RowCard>
        <SectionLabel title={t('settings.storage')} />
        <StorageCard />
        <SectionLabel title={t('settings.help')} />
        <RowCard>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('settings.privacy')}
            subtitle={t('settings.privacySubtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="mail-outline"
            title={t('settings.contactSupport')}
            subtitle={appConfig.supportEmail}
            onPress={() => openSupportEmail(t('settings.supportSubject', { version }))}
          />
        </RowCard>
        <View style={styles.version}>
          <AppLogo size={20} />
          <Text variant="caption" color="textMuted" style={styles.versionText}>
            {t('settings.version', { version, buildNumber })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
  versionText: { flexShrink: 1 },
});
