import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useAppSelector } from '../../../hooks/useRedux';
import { selectDeviceLogs, selectNewLogs } from '../../../redux/logSelectors';

interface LogsRowProps {
  deviceId: string;
  isAvailable: boolean;
  /** In place of the subtitle, during an install. */
  installNote: string | null;
}

export const LogsRow = ({ deviceId, isAvailable, installNote }: LogsRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listing = useAppSelector(state => selectDeviceLogs(state, deviceId).listing);
  const newLogCount = useFocusedSelector(state => selectNewLogs(state, deviceId).length);
  const subtitle =
    isAvailable && listing
      ? t('deviceHub.logsOnDevice', { count: listing.logs.length })
      : t('deviceHub.logsSubtitle');

  return (
    <ListRow
      icon="documents-outline"
      title={t('deviceHub.logs')}
      subtitle={installNote ?? subtitle}
      accessory={
        isAvailable &&
        newLogCount > 0 && (
          <Badge tone="accent" label={t('deviceHub.newLogs', { count: newLogCount })} />
        )
      }
      isDisabled={!isAvailable}
      onPress={() => navigation.navigate('DeviceLogs', { deviceId })}
    />
  );
};
