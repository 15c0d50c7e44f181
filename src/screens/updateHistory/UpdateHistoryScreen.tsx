import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppSelector } from '../../hooks/useRedux';
import { useRouteDevice } from '../../hooks/useRouteDevice';
import { getDeviceName } from '../../i18n/descriptions';
import { selectInstallHistory } from '../../redux/firmwareSelectors';
import type { RootScreenProps } from '../../types/navigation';
import { HistoryCard } from './components/HistoryCard';

export const UpdateHistoryScreen = ({ navigation, route }: RootScreenProps<'UpdateHistory'>) => {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const device = useRouteDevice(deviceId);
  const entries = useAppSelector(state => selectInstallHistory(state, deviceId));

  if (!device) {
    return <Screen />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('updateHistory.title')} subtitle={getDeviceName(device)} />}
    >
      <ScrollContent>
        {entries.map(entry => (
          <HistoryCard key={entry.id} device={device} entry={entry} />
        ))}
        {entries.length === 0 && (
          <EmptyState
            icon="time-outline"
            title={t('updateHistory.emptyTitle')}
            message={t('updateHistory.emptyMessage')}
            action={{
              label: t('updateHistory.emptyAction'),
              onPress: () => navigation.navigate('FirmwareUpdate', { deviceId }),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};
