import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppLogo } from '../../components/artwork/AppLogo';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { DoNotFlyBanners } from '../../components/firmware/DoNotFlyBanners';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { usePeriodicProbe } from '../../hooks/usePeriodicProbe';
import { useAppSelector } from '../../hooks/useRedux';
import { selectConnectedIdentity } from '../../redux/connectionSlice';
import { selectDevices } from '../../redux/deviceSelectors';
import { selectUnreadableRecordCount } from '../../redux/launchSlice';
import { SavedDevices } from './components/SavedDevices';
import { Welcome } from './components/Welcome';

export const HomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const devices = useAppSelector(selectDevices);
  const unreadableCount = useAppSelector(selectUnreadableRecordCount);
  // "Connected now" must not outlast the connection.
  usePeriodicProbe(useAppSelector(selectConnectedIdentity) !== null);

  return (
    <Screen header={<TabHeader title={t('common.appName')} leading={<AppLogo />} />}>
      <ScrollContent>
        <DoNotFlyBanners />
        {unreadableCount > 0 && (
          <Banner
            tone="warning"
            title={t('home.unreadableRecords', { count: unreadableCount })}
            message={t('home.unreadableRecordsMessage')}
          />
        )}
        {devices.length > 0 ? <SavedDevices devices={devices} /> : <Welcome />}
        <RowCard>
          <ListRow
            icon="play-circle-outline"
            title={t('home.videosTitle')}
            subtitle={t('home.videosSubtitle')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Videos' })}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
};
